/** Lower case, with no accents and single spaces between letters and digits: the form in which words are compared. */
export const fold = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** Folded, without spaces, so that "Súper Chola" meets "superchola". */
export const squash = text => fold(text).replace(/ /g, '');

/** Orders texts such as ids and ISO dates, the same on every machine. */
export const compareText = (a, b) => (a > b) - (a < b);

/** A copy of `items` in the order of the name that `nameOf` gives each, whatever its accents and case. */
export const sortedByName = (items, nameOf) =>
  items
    .map(item => ({ item, key: fold(nameOf(item)) }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ item }) => item);

/** Counts as people do: an emoji is one character, not two. */
export const characterCount = text => Array.from(text).length;
