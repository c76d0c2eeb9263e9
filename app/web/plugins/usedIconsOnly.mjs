import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

const SOURCE = path.join(import.meta.dirname, '../../src');

const quotedWords = () =>
  new Set(
    readdirSync(SOURCE, { recursive: true })
      .filter(name => name.endsWith('.js'))
      .flatMap(
        name =>
          readFileSync(path.join(SOURCE, name), 'utf8').match(
            /(?<=['"])[a-z-]+(?=['"])/g,
          ) ?? [],
      ),
  );

const usedGlyphs = file => {
  const words = quotedWords();
  const isUsed = ([name]) =>
    words.has(name) || words.has(name.replace(/-outline$/, ''));
  return Object.fromEntries(
    Object.entries(JSON.parse(readFileSync(file))).filter(isUsed),
  );
};

/** Cuts the 390 KB icon font and its table down to the icons whose names the app's source quotes. */
export const usedIconsOnly = () => ({
  name: 'used-icons-only',
  apply: 'build',
  enforce: 'pre',
  async load(id) {
    if (id.endsWith('/Ionicons.json')) return JSON.stringify(usedGlyphs(id));
    if (!id.endsWith('/Ionicons.ttf')) return null;
    const glyphs = usedGlyphs(path.join(id, '../../glyphmaps/Ionicons.json'));
    const characters = String.fromCodePoint(...Object.values(glyphs));
    const source = await subsetFont(readFileSync(id), characters, {
      targetFormat: 'woff2',
    });
    const reference = this.emitFile({
      type: 'asset',
      name: 'Ionicons.woff2',
      source,
    });
    return `export default import.meta.ROLLUP_FILE_URL_${reference};`;
  },
});
