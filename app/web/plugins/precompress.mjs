import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Writes a .br and a .gz beside each text file, so that the server compresses nothing while it serves them. */
export const precompress = () => ({
  name: 'precompress',
  writeBundle: async ({ dir }, bundle) => {
    const texts = Object.values(bundle).filter(({ fileName }) =>
      /\.(js|css|html)$/.test(fileName),
    );
    const writes = texts.flatMap(({ fileName, code, source }) =>
      Object.entries(COMPRESSORS).map(async ([ending, compress]) =>
        writeFile(
          path.join(dir, `${fileName}.${ending}`),
          await compress(code ?? source),
        ),
      ),
    );
    await Promise.all(writes);
  },
});
