import { PLACES_TABLE } from './placesTable.js';
import { fold, sortedByName, squash } from './text.js';

const readPlace = line => {
  const [heading, point, seat, ...aliases] = line.split(';');
  const [, code, name] = /^(\d+) (.+)$/.exec(heading);
  if (!point) return { code, name };
  const [lat, lng] = point.split(' ').map(Number);
  const province = code.slice(0, 2);
  return { code, name, province, seat: seat || name, aliases, lat, lng };
};

const ENTRIES = sortedByName(
  PLACES_TABLE.trim().split('\n').map(readPlace),
  place => place.name,
);

/** `{ code, name }`, by name. */
export const PROVINCES = ENTRIES.filter(entry => !entry.province);

/** `{ code, name, province, seat, aliases, lat, lng }`, by name. */
export const CANTONS = ENTRIES.filter(entry => entry.province);

const lookUpIn = places => {
  const byCode = new Map(places.map(place => [place.code, place]));
  return code => byCode.get(code);
};

export const provinceByCode = lookUpIn(PROVINCES);
export const cantonByCode = lookUpIn(CANTONS);

export const cantonsOf = province =>
  CANTONS.filter(canton => canton.province === province);

/** "Quevedo, Los Ríos". The province tells apart the two Bolívars and the two Olmedos. */
export const placeName = cantonCode => {
  const canton = cantonByCode(cantonCode);
  return canton
    ? `${canton.name}, ${provinceByCode(canton.province).name}`
    : '';
};

/** Every name that people know a place by. */
export const namesOf = ({ name, seat = name, aliases = [] }) => [
  ...new Set([name, seat, ...aliases]),
];

const spell = text => ({ spaced: ` ${fold(text)}`, squashed: squash(text) });

// Worked out at the first search and kept, so that a keystroke only compares.
const spellings = new Map();
const spellingsOf = place => {
  if (!spellings.has(place)) spellings.set(place, namesOf(place).map(spell));
  return spellings.get(place);
};

const RANKS = [
  (name, query) => name.squashed === query.squashed,
  (name, query) => name.squashed.startsWith(query.squashed),
  (name, query) => name.spaced.includes(query.spaced),
];

/** The provinces or cantons among `places` that a typed name, seat or alias finds, best first. */
export const searchPlaces = (text, places = CANTONS) => {
  const query = spell(text);
  const matches = RANKS.flatMap(matchesName => [
    ...places.filter(place => matchesName(spellingsOf(place)[0], query)),
    ...places.filter(place =>
      spellingsOf(place).some(name => matchesName(name, query)),
    ),
  ]);
  return [...new Set(matches)];
};
