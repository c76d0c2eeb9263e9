import { PROVINCES } from '@feria/domain/places';
import { DEFAULT_RANGE, RANGES } from '@feria/domain/prices';
import { LEVELS } from '@feria/domain/priceSeries';
import {
  arrayOf,
  date,
  id,
  integer,
  nullable,
  number,
  object,
  oneOf,
  pageOf,
  string,
  text,
} from '../platform/http/schemas.js';

const province = oneOf(PROVINCES.map(({ code }) => code));

const allNullable = properties =>
  Object.fromEntries(
    Object.entries(properties).map(([key, schema]) => [key, nullable(schema)]),
  );

export const cropParams = object({ id: text(100) }, ['id']);

export const cropListQuery = object({ province });

export const historyQuery = object({
  range: { ...oneOf(RANGES), default: DEFAULT_RANGE },
  series: text(200),
  province,
});

export const watchBody = object(allNullable({ alertPct: number, province }));

export const unitFields = { unit: string, kgPerUnit: number };

const latestFields = {
  source: oneOf(['national', 'international']),
  publisher: string,
  level: oneOf(LEVELS),
  place: string,
  province: nullable(string),
  frequency: oneOf(['monthly', 'annual']),
  latestPrice: number,
  latestDate: date,
  changePct: nullable(number),
};

export const seriesFields = {
  id: string,
  ...latestFields,
  previousDate: nullable(date),
  pointCount: integer,
};

/** A crop with its headline series' latest figures, which are null while it has no price. */
const cropSchema = object({
  id: string,
  nameEs: string,
  nameEn: string,
  aliases: arrayOf(string),
  category: string,
  family: string,
  ...unitFields,
  ...allNullable({ sourceSeries: string, ...latestFields }),
});

export const cropListSchema = pageOf(cropSchema, {
  province: nullable(string),
});

export const historySchema = object({
  nameEs: string,
  nameEn: string,
  ...unitFields,
  series: nullable(object(seriesFields)),
  points: arrayOf(object({ date, price: number })),
  ...allNullable({
    min: number,
    max: number,
    average: number,
    changePct: number,
  }),
  firstDate: nullable(date),
  printed: nullable(object({ price: number, pack: string, packKg: number })),
  allSeries: arrayOf(object(seriesFields)),
});

export const watchSchema = object({
  userId: id,
  cropId: string,
  alertPct: nullable(number),
  crop: cropSchema,
});
