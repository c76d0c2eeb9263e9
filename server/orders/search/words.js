import { fold } from '@feria/domain/text';

const FILLERS = new Set(
  'a al con de del e el en es la las lo los mi o of para por que se su the un una y'.split(
    ' ',
  ),
);

/** The words of a text that are worth searching for. Digits part from letters, so "CCN51" meets "CCN-51". */
export const wordsOf = text =>
  (fold(text).match(/[a-z]+|\d+/g) ?? []).filter(word => !FILLERS.has(word));

/** What a singular and its plural share: limón and limones, maíz and maíces, tomate and tomates. */
export const stem = word =>
  word
    .replace(/^(.{3,}?)[es]+$/, '$1')
    .replace(/z$/, 'c')
    .replace(/y$/, 'i');
