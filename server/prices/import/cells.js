import { squash } from '@feria/domain/text';
import { LRUCache } from 'lru-cache';

// A cell is trimmed text or, from a workbook, a number. An empty one is ''.

const MAX_QUOTED = 80;

/** Why one row cannot be used. Not an Error: a stack trace for each of half a million rows would take seconds. */
export class Refusal {
  constructor(reason) {
    this.reason = reason;
  }
}

export const refuse = reason => {
  throw new Refusal(reason);
};

/** What `read` returns, or the Refusal that stopped it. */
export const orRefusal = read => {
  try {
    return read();
  } catch (refusal) {
    if (refusal instanceof Refusal) return refusal;
    throw refusal;
  }
};

/** A cell for a message: short, and with no control character that a terminal would obey. */
export const quote = cell =>
  `"${String(cell)
    .slice(0, MAX_QUOTED)
    .replace(/\p{Cc}+/gu, ' ')}"`;

/** A file repeats a few hundred names on every row, so each is worked out once. */
export const remembering = work => {
  const results = new LRUCache({ max: 10_000, memoMethod: key => work(key) });
  return key => results.memo(key);
};

/** The form in which names are compared: with no case, accents, spaces or punctuation. */
export const keyOf = remembering(cell => squash(String(cell)));

/** Maps each name that `namesOf` gives a row, as a key, to that row. */
export const byNames = (rows, namesOf) =>
  new Map(rows.flatMap(row => namesOf(row).map(name => [keyOf(name), row])));

export const isFilled = cell => cell !== '';

/** A title or a footnote: words alone on their row. */
export const isNote = cells => {
  const filled = cells.filter(isFilled);
  return filled.length === 1 && /\p{L}.*[\s:]/u.test(filled[0]);
};
