import { PLACES_TABLE } from './placesTable.js';
import { compareText, fold, squash } from './text.js';

const ENTRIES = PLACES_TABLE.trim()
  .split('\n')
  .map(line => {
    const [heading, point, seat, ...aliases] = line.split(';');
    const [, code, name] = /^(\d+) (.+)$/.exec(heading);
    if (!point) return { code, name };
    const [lat, lng] = point.split(' ').map(Number);
    const province = code.slice(0, 2);
    return { code, name, province, seat: seat || name, aliases, lat, lng };
  })
  .sort((a, b) => compareText(fold(a.name), fold(b.name)));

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

const RANKS = [
  (name, query) => squash(name) === squash(query),
  (name, query) => squash(name).startsWith(squash(query)),
  (name, query) => ` ${fold(name)}`.includes(` ${fold(query)}`),
];

/** The provinces or cantons among `places` that a typed name, seat or alias finds, best first. */
export const searchPlaces = (query, places = CANTONS) => {
  const matches = RANKS.flatMap(matchesName => [
    ...places.filter(place => matchesName(place.name, query)),
    ...places.filter(place =>
      namesOf(place).some(name => matchesName(name, query)),
    ),
  ]);
  return [...new Set(matches)];
};
