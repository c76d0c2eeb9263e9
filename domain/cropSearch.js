import { fold } from './text.js';

const MIN_FRAGMENT = 3;
const ENDINGS = ['', 's', 'es'];

// Letters that sound alike in Ecuador's Spanish, and so are often swapped: "sebolla", "arros", "avas".
const bySound = squashed =>
  squashed
    .replace(/c(?=[ei])|z/g, 's')
    .replace(/qu|k/g, 'c')
    .replace(/v/g, 'b')
    .replace(/ll|y/g, 'i')
    .replace(/h/g, '');

const readText = text => {
  const words = fold(text).split(' ');
  const squashed = words.join('');
  return { words, squashed, sound: bySound(squashed) };
};

const readQuery = text => {
  const query = readText(text);
  const sounds = query.words
    .map(word => bySound(word).replace(/s$/, ''))
    .filter(sound => sound.length >= MIN_FRAGMENT);
  return { ...query, sounds };
};

const isWordOrPlural = (typed, word) =>
  typed.startsWith(word) && ENDINGS.includes(typed.slice(word.length));

const startsWord = (typed, word) =>
  word.startsWith(typed) || isWordOrPlural(typed, word);

const hasEvery = (query, words, matches) =>
  query.words.every(typed => words.some(word => matches(typed, word)));

// From the closest match to the loosest. Whole words come before beginnings, which puts papa before papaya.
const MATCHES = [
  (query, name) =>
    query.squashed === name.squashed ||
    query.words.every((typed, i) =>
      isWordOrPlural(typed, name.words[i] ?? '?'),
    ),
  (query, name) => hasEvery(query, name.words, isWordOrPlural),
  (query, name) => name.squashed.startsWith(query.squashed),
  (query, name) => hasEvery(query, name.words, startsWord),
  (query, name) =>
    query.squashed.length >= MIN_FRAGMENT &&
    name.squashed.includes(query.squashed),
];

// The last resort: each longer word, as it sounds and without its plural, anywhere in the name.
const SOUNDS_ALIKE = [
  ({ sounds }, name) =>
    sounds.length > 0 && sounds.every(sound => name.sound.includes(sound)),
];

// Every one of MATCHES needs this much in the name, and a glance for it rules out most names.
const clueOf = ({ words, squashed }) =>
  (squashed.length < MIN_FRAGMENT ? ' ' : '') + words[0].replace(/e?s$/, '');

/** The crops of the `names` that match. Of two equal matches, the one on the name that the reader sees comes first. */
const closestFirst = (names, query, matches) => {
  const places = matches.flatMap(() => [[], []]);
  for (const name of names) {
    const tier = matches.findIndex(match => match(query, name));
    if (tier >= 0) places[2 * tier + (name.isShown ? 0 : 1)].push(name.crop);
  }
  return [...new Set(places.flat())];
};

export const cropName = (crop, language) =>
  language === 'en' ? crop.nameEn : crop.nameEs;

/**
 * Returns a function that finds crops by any name in either language, whatever the accents, case and spacing. Names
 * are read once here, so that a keystroke only compares. Equal matches keep the order of `crops`.
 */
export const createCropSearch = (crops, language) => {
  const names = crops.flatMap(crop => {
    const spellings = new Set([
      cropName(crop, language),
      crop.nameEs,
      crop.nameEn,
      ...crop.aliases,
    ]);
    return [...spellings].map((spelling, position) => {
      const { words, squashed, sound } = readText(spelling);
      const allText = ` ${words.join(' ')} ${squashed}`;
      return { crop, isShown: position === 0, words, squashed, sound, allText };
    });
  });

  return text => {
    const query = readQuery(text);
    if (query.squashed === '') return crops;
    const clue = clueOf(query);
    const likely = names.filter(({ allText }) => allText.includes(clue));
    const found = closestFirst(likely, query, MATCHES);
    return found.length > 0 ? found : closestFirst(names, query, SOUNDS_ALIKE);
  };
};
