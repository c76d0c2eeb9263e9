/* eslint-disable no-bitwise */
// A set of a segment's slots: an array while it is small, as for most words, and then one bit a slot.

export const SLOTS = 32_768;

const WORDS = SLOTS / 32;
const LONGEST_ARRAY = 256;

export const newBits = () => new Int32Array(WORDS);

const setBit = (bits, slot) => {
  bits[slot >>> 5] |= 1 << slot;
};

const setBits = (bits, set) => {
  if (Array.isArray(set)) for (const slot of set) setBit(bits, slot);
  else for (let i = 0; i < bits.length; i++) bits[i] |= set[i];
  return bits;
};

/** Returns the set, or the one that takes its place. */
export const withSlot = (set, slot) => {
  if (!set) return [slot];
  if (Array.isArray(set))
    return set.push(slot) > LONGEST_ARRAY ? setBits(newBits(), set) : set;
  setBit(set, slot);
  return set;
};

export const dropSlot = (set, slot) => {
  if (!Array.isArray(set)) set[slot >>> 5] &= ~(1 << slot);
  else if (set.includes(slot)) set.splice(set.indexOf(slot), 1);
};

// Reused by every search, none of which waits between filling and reading them.
const [remaining, union] = [newBits(), newBits()];
const found = new Uint16Array(SLOTS);
const NOTHING = found.subarray(0, 0);

const keepCommon = (bits, other) => {
  let any = 0;
  for (let i = 0; i < bits.length; i++) any |= bits[i] &= other[i];
  return any !== 0;
};

const unionOf = sets => {
  if (sets.length === 1 && !Array.isArray(sets[0])) return sets[0];
  return sets.reduce(setBits, union.fill(0));
};

const intersectBits = (listed, choices) => {
  remaining.set(listed);
  if (!choices.every(choice => keepCommon(remaining, unionOf(choice))))
    return NOTHING;
  let count = 0;
  for (let i = WORDS - 1; i >= 0; i--) {
    for (let word = remaining[i]; word !== 0;) {
      const bit = 31 - Math.clz32(word);
      found[count++] = i * 32 + bit;
      word ^= 1 << bit;
    }
  }
  return found.subarray(0, count);
};

// A rare term has few slots, and looking each of them up costs less than a pass over every word.
const lookUpEach = (slots, choices) => {
  let kept = slots;
  for (const choice of choices) {
    const bits = unionOf(choice);
    kept = kept.filter(slot => bits[slot >>> 5] & (1 << slot));
    if (kept.length === 0) return NOTHING;
  }
  found.set(kept);
  return found.subarray(0, kept.length).sort().reverse();
};

/**
 * The slots of `listed` that have a term of every clause, highest first. `sets` maps a term to its set. The result is
 * good until the next call.
 */
export const slotsMatching = ({ listed, sets }, clauses) => {
  const choices = clauses.map(terms =>
    terms.map(term => sets.get(term)).filter(Boolean),
  );
  if (choices.some(choice => choice.length === 0)) return NOTHING;
  const rare = choices.find(
    choice => choice.length === 1 && Array.isArray(choice[0]),
  );
  return rare
    ? lookUpEach(rare[0], [
        ...choices.filter(choice => choice !== rare),
        [listed],
      ])
    : intersectBits(listed, choices);
};
