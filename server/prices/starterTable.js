import { readFile, writeFile } from 'node:fs/promises';
import { chooseHeadline } from '@feria/domain/priceSeries';
import { compareText } from '@feria/domain/text';
import { CROPS } from './catalogue.js';
import { seriesId } from './import/places.js';
import { loadAllSeries, loadPoints } from './store.js';

// A line of credits, then a line for each series with its points as [date, price, pack, packKg].
export const STARTER_TABLE = new URL('starterTable.jsonl', import.meta.url);

const CREDITS = {
  mag: 'Ministerio de Agricultura y Ganadería del Ecuador: SIPA and open data',
  world_bank: 'World Bank Commodity Price Data (the Pink Sheet), CC BY 4.0',
  fao: 'FAO, FAOSTAT Producer Prices, CC BY 4.0',
};

// A year's chart where people will look first, and elsewhere just enough to show a change.
const CHART_POINTS = 13;
const CHANGE_POINTS = 2;

const pointsToKeep = (series, headline) => {
  const isProvincialFarmGate = series.level === 'farm_gate' && series.province;
  if (series === headline || isProvincialFarmGate) return CHART_POINTS;
  return series.publisher === 'fao' ? 0 : CHANGE_POINTS;
};

/** Writes the table from a database that holds the publishers' full files. Returns its number of series. */
export const writeStarterTable = async (db, file = STARTER_TABLE) => {
  const allSeries = await loadAllSeries(db);
  allSeries.sort((a, b) => compareText(a.id, b.id));
  const lines = [];
  for (const crop of CROPS) {
    const ofCrop = allSeries.filter(series => series.cropId === crop.id);
    const headline = chooseHeadline(ofCrop);
    if (!headline) throw new Error(`The database has no price for ${crop.id}`);
    for (const series of ofCrop) {
      const count = pointsToKeep(series, headline);
      if (count === 0) continue;
      const { cropId, publisher, level, place, province } = series;
      const points = (await loadPoints(db, series))
        .slice(-count)
        .map(({ date, price, pack, packKg }) => [date, price, pack, packKg]);
      lines.push({ cropId, publisher, level, place, province, points });
    }
  }
  await writeFile(
    file,
    [{ credits: CREDITS }, ...lines].map(line => `${JSON.stringify(line)}\n`),
  );
  return lines.length;
};

export const readStarterTable = async () => {
  const [, ...lines] = (await readFile(STARTER_TABLE, 'utf8'))
    .trim()
    .split('\n');
  return lines
    .map(line => JSON.parse(line))
    .map(({ points, ...series }) => ({
      id: seriesId(series),
      ...series,
      figures: points.map(([date, price, pack, packKg]) => ({
        date,
        price,
        pack,
        packKg,
        status: 'shown',
        isReleased: false,
      })),
    }));
};
