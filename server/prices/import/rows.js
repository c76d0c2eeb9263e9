import { open } from 'node:fs/promises';
import { readCsv } from './csv.js';
import { readWorkbook } from './workbook.js';

const MAX_FILE_MB = 100;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

const HEAD_BYTES = 16 * 1024;
const ZIP = '504b';
const OLD_OFFICE = 'd0cf';

const CAUSES = {
  ENOENT: 'there is no such file',
  EACCES: 'there is no permission to read it',
};

const readEnds = async file => {
  const handle = await open(file).catch(error => {
    throw new Error(CAUSES[error.code] ?? error.message);
  });
  const read = async (length, position) => {
    const { buffer, bytesRead } = await handle.read(Buffer.alloc(length), {
      position,
    });
    return buffer.subarray(0, bytesRead);
  };
  try {
    const stats = await handle.stat();
    if (!stats.isFile()) throw new Error('it is not a file');
    if (stats.size > MAX_FILE_BYTES)
      throw new Error(`it is larger than ${MAX_FILE_MB} MB: split it by year`);
    return {
      head: await read(HEAD_BYTES, 0),
      tail: await read(1, Math.max(stats.size - 1, 0)),
    };
  } finally {
    await handle.close();
  }
};

/** Yields a CSV file's or a workbook's rows in batches: `{ sheet, rows: [{ line, cells }] }`. */
export async function* readRows(file) {
  const ends = await readEnds(file);
  const signature = ends.head.toString('hex', 0, 2);
  if (signature === OLD_OFFICE)
    throw new Error(
      'it is an old .xls workbook, or has a password: save it as .xlsx or CSV UTF-8',
    );
  yield* signature === ZIP ? readWorkbook(file) : readCsv(file, ends);
}
