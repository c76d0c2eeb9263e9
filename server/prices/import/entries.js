import { isFilled, isNote, orRefusal } from './cells.js';
import { explainUnknown, recogniseHeader } from './layouts/index.js';
import { createNumberReader } from './numbers.js';
import { readRows } from './rows.js';

const MAX_ROWS_ABOVE_HEADER = 50;

/** Follows one sheet: passes over its title, finds its header, and then reads its rows by that layout. */
const createSheet = (name, today) => {
  const tools = { numbers: createNumberReader(), today };
  const sheet = {
    name,
    layout: undefined,
    top: [],
    learn: tools.numbers.learn,
  };
  let header;

  const findHeader = cells => {
    if (sheet.top.length >= MAX_ROWS_ABOVE_HEADER) return;
    sheet.layout = recogniseHeader(cells, sheet.top);
    sheet.top.push(cells);
    header = cells;
  };

  // Files joined end to end, or printed by the page, repeat their header.
  const isHeader = cells => header.every((cell, at) => cell === cells[at]);

  sheet.entriesOf = cells => {
    if (!cells.some(isFilled)) return [];
    if (!sheet.layout) {
      findHeader(cells);
      return [];
    }
    if (isNote(cells) || isHeader(cells)) return [];
    const entries = orRefusal(() => sheet.layout.read(cells, tools));
    return Array.isArray(entries) ? entries : [entries];
  };
  return sheet;
};

/**
 * Calls `onEntry(entry, sheetName, line)` for all that a file says, and returns its sheets as `{ name, layout, problem }`.
 * Throws, naming the cause, when the file as a whole cannot be read.
 */
export const readEntries = async (file, { today, onEntry }) => {
  const sheets = [];
  let count = 0;
  for await (const { sheet: name, rows } of readRows(file)) {
    if (sheets.at(-1)?.name !== name) sheets.push(createSheet(name, today));
    const sheet = sheets.at(-1);
    for (const { cells } of rows) sheet.learn(cells);
    for (const { cells, line } of rows) {
      for (const entry of sheet.entriesOf(cells)) {
        count += 1;
        onEntry(entry, name, line);
      }
    }
  }
  if (!sheets.some(sheet => sheet.layout))
    throw new Error(explainUnknown(sheets.flatMap(sheet => sheet.top)));
  if (count === 0) throw new Error('it has a header but no rows');
  return sheets.map(({ name, layout, top }) => ({
    name,
    layout: layout?.name,
    problem: layout ? undefined : explainUnknown(top),
  }));
};
