import { fold } from '@feria/domain/text';

const FILLERS = new Set(
  'a al con de del e el en es la las lo los mi o of para por que se su the un una y'.split(
    ' ',
  ),
);

/** The words of a text that are worth searching for. Digits part from letters, so "CCN51" meets "CCN-51". */
export const wordsOf = text =>
  (fold(text).match(/[a-z]+|\d+/g) ?? []).filter(word => !FILLERS.has(word));

const SHORTEST_STEM = 3;
const BEFORE_PLURAL = { z: 'c', y: 'i' };

/** What a singular and its plural share: limón and limones, maíz and maíces, tomate and tomates. */
export const stem = word => {
  let end = word.length;
  while (end > SHORTEST_STEM && 'es'.includes(word[end - 1])) end -= 1;
  const last = word[end - 1];
  return word.slice(0, end - 1) + (BEFORE_PLURAL[last] ?? last);
};
