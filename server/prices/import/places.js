import { provinceByCode, PROVINCES } from '@feria/domain/places';
import { readTable } from '../tables.js';
import { byNames, keyOf, quote, refuse, remembering } from './cells.js';

// A place is `{ level, place, province }`: where in the trade, and where on the map, a series was measured.

const MAX_NAME_LENGTH = 80;

export const NATIONWIDE = {
  level: 'farm_gate',
  place: 'Ecuador',
  province: null,
};

const tableByNames = name =>
  byNames(readTable(`import/names/${name}`), row => [row.printed, row.name]);

const MARKETS = tableByNames('markets');
const COUNTRIES = tableByNames('countries');
const PROVINCE_BY_NAME = byNames(PROVINCES, ({ code, name }) => [
  name,
  name.replace(/ de los .*/, ''),
  code,
  Number(code),
]);

const readProvince = cell =>
  PROVINCE_BY_NAME.get(keyOf(cell)) ??
  refuse(`${quote(cell)} is not a province of Ecuador`);

// Publishers change a name's case from month to month, so it is written again in one way.
const titleCase = remembering(cell =>
  String(cell)
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/(?<!\p{L})(?!(?:del?|y) )\p{L}/gu, letter =>
      letter.toUpperCase(),
    ),
);

/** A name that Feria does not know keeps its accents if any month's spelling has them, in whatever order they come. */
export const betterSpelling = (a, b) => (a > b ? a : b);

const readName = (cell, label) =>
  keyOf(cell) !== '' && String(cell).length <= MAX_NAME_LENGTH
    ? titleCase(cell)
    : refuse(`${quote(cell)} is not the name of a ${label}`);

export const farmGateIn = cell => {
  if (['nacional', 'ecuador'].includes(keyOf(cell))) return NATIONWIDE;
  const { code, name } = readProvince(cell);
  return { level: 'farm_gate', place: name, province: code };
};

export const wholesaleAt = (marketCell, provinceCell) => {
  const { code: province } = readProvince(provinceCell);
  const market = MARKETS.get(keyOf(marketCell));
  if (market && market.province !== province)
    refuse(
      `${quote(marketCell)} is in ${provinceByCode(market.province).name}, not in ${quote(provinceCell)}`,
    );
  const place = market?.name ?? readName(marketCell, 'market');
  return { level: 'wholesale', place, province, isUnlisted: !market };
};

export const farmGateOfCountry = cell => ({
  level: 'farm_gate',
  place: COUNTRIES.get(keyOf(cell))?.name ?? readName(cell, 'country'),
  province: null,
});

export const worldMarket = place => ({ level: 'world', place, province: null });

/** Such as `cacao-ccn51.mag.farm_gate.losrios`. Two provinces can each have a market of one name. */
export const seriesId = ({ cropId, publisher, level, place, province }) => {
  const prefix = level === 'wholesale' ? `${province}-` : '';
  return `${cropId}.${publisher}.${level}.${prefix}${keyOf(place)}`;
};
