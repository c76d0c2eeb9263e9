import { formatMoney } from '@feria/domain/format';
import { monthOf } from '@feria/domain/time';
import { quote } from './cells.js';
import { nearMatch } from './products.js';

const SKIPPED = {
  unknown: 'of unknown products',
  notCrop: 'of products outside the catalogue',
  noPrice: 'with no price',
  otherMeasure: 'that are not an annual "Producer Price (USD/tonne)"',
  repeated: 'repeating a month and pack at no lower price',
};

const position = ({ sheet, line }) =>
  sheet === null ? `line ${line}` : `sheet ${quote(sheet)}, line ${line}`;

export const describeHold = ({ seriesId, point, previous, elsewhere }) => {
  const month = monthOf(point.date);
  const perPack = usdPerKg => formatMoney(usdPerKg * point.packKg, 'en');
  return (
    `${formatMoney(point.price, 'en')} per ${point.pack}, against ${perPack(previous)} before and ` +
    `${perPack(elsewhere)} elsewhere. If it is right: feria prices release ${seriesId} ${month}`
  );
};

const describeName = ({ name, count, ...first }) =>
  `${position(first)}: ${quote(name)}${count > 1 ? ` (${count} rows)` : ''}`;

const describeUnknown = product => {
  const match = nearMatch(product.name);
  const hint = match ? `. Did you mean ${quote(match)}?` : '';
  return `unknown product, ${describeName(product)}${hint}`;
};

const describeMarket = market =>
  `unlisted market, ${describeName(market)}. It gets a series of its own, so check its spelling`;

const describeSheet = ({ name, layout, problem }) =>
  `sheet ${quote(name)}: ${layout ?? `passed over, as ${problem}`}`;

/** The lines of an import's report: a summary, then what the operator may want to look into. */
export const describeImport = (name, result) => {
  const { dryRun, sheets, counts, holds, refused, unknown, skipped } = result;
  const layouts = new Set(sheets.flatMap(sheet => sheet.layout ?? []));
  const totals = Object.entries({ ...counts, refused: refused.count })
    .map(([outcome, count]) => `${count} ${outcome}`)
    .join(', ');
  const unlisted = refused.count - refused.listed.length;
  const details = [
    ...(sheets.length > 1 ? sheets.map(describeSheet) : []),
    ...holds.map(
      hold =>
        `held, ${hold.row ? position(hold.row) : 'from an earlier import'}: ${describeHold(hold)}`,
    ),
    ...refused.listed.map(row => `refused, ${position(row)}: ${row.reason}`),
    ...(unlisted > 0 ? [`refused: ${unlisted} more`] : []),
    ...unknown.map(describeUnknown),
    ...result.unlistedMarkets.map(describeMarket),
    ...Object.keys(SKIPPED)
      .filter(why => skipped[why] > 0)
      .map(why => `skipped: ${skipped[why]} ${SKIPPED[why]}`),
  ];
  return [
    `${name} (${[...layouts].join(', ')}): ${totals}`,
    ...details.map(line => `  ${line}`),
    ...(dryRun ? ['  dry run: nothing was saved'] : []),
  ];
};
