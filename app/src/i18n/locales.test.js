import { ERROR_AREAS } from '@feria/domain/errors/index';
import en from './locales/en';
import es from './locales/es';

const placeholdersOf = text => [...new Set(text.match(/\{\{\w+\}\}/g))].sort();

const outline = texts =>
  Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [
      key,
      typeof text === 'string' ? placeholdersOf(text) : outline(text),
    ]),
  );

test('Spanish and English have the same keys and placeholders', () => {
  expect(outline(en)).toEqual(outline(es));
});

test('every error code is defined once, in both languages', () => {
  const entries = ERROR_AREAS.flatMap(Object.entries);
  const codes = entries.map(([code]) => code);
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual(
    [],
  );
  expect(entries.filter(([, text]) => !text.es || !text.en)).toEqual([]);
});
