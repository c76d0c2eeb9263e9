import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { parse } from 'csv-parse';
import { isFilled, isNote } from './cells.js';

const BATCH_ROWS = 2000;
const MAX_ROW_BYTES = 64 * 1024;

const CAUSES = {
  ERR_ENCODING_INVALID_ENCODED_DATA: () =>
    'it is not UTF-8 text, or is cut off inside a letter: save it as CSV UTF-8',
  CSV_QUOTE_NOT_CLOSED: () =>
    'it ends inside a quoted cell: it is cut off, or a quotation mark is unpaired',
  CSV_MAX_RECORD_SIZE: ({ lines }) =>
    `line ${lines} is longer than ${MAX_ROW_BYTES / 1024} KB, or a quotation mark before it is unpaired`,
};

// Decimal commas can be as many as the separators around them, so a comma counts for half.
const SEPARATOR_WEIGHTS = { ',': 0.5, ';': 1, '\t': 1, '|': 1 };

const separatorOf = head => {
  const score = mark =>
    head.filter(byte => byte === mark.charCodeAt(0)).length *
    SEPARATOR_WEIGHTS[mark];
  return Object.keys(SEPARATOR_WEIGHTS).sort((a, b) => score(b) - score(a))[0];
};

const LINE_BREAKS = /\r\n|\n|\r/g;

const linesIn = cells =>
  cells.reduce((sum, cell) => sum + (cell.match(LINE_BREAKS)?.length ?? 0), 1);

const readRecords = (file, head) =>
  pipeline(
    Readable.toWeb(createReadStream(file)).pipeThrough(
      new TextDecoderStream('utf-8', { fatal: true }),
    ),
    parse({
      delimiter: separatorOf(head),
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      max_record_size: MAX_ROW_BYTES,
    }),
    // A failure also ends the iteration, which is where it is handled.
    () => {},
  );

const endsUnfinished = (last, previous) => {
  const cell = last.cells.at(-1);
  return (
    /^\d+[.,]$/.test(cell) ||
    (cell === '' && previous?.cells[last.cells.length - 1])
  );
};

const refuseCutOff = (last, previous) => {
  if (previous?.cells.length > last.cells.length && !isNote(last.cells))
    throw new Error(
      `it is cut off: line ${last.line} ends after ${last.cells.length} of ${previous.cells.length} cells`,
    );
  if (endsUnfinished(last, previous))
    throw new Error(
      `it is cut off: line ${last.line} ends in an unfinished cell. If it is whole, end it with a line break`,
    );
};

/** Yields `{ sheet: null, rows }` in batches. `head` and `tail` are the file's first and last bytes. */
export async function* readCsv(file, { head, tail }) {
  let rows = [];
  let line = 1;
  let previous, last;
  try {
    const parser = readRecords(file, head);
    for await (const record of parser) {
      // The parser builds an error for each row that is not as wide as the first. Under a title, that triples the time.
      parser.state.expectedRecordLength = record.length;
      const row = { line, cells: record.map(cell => cell.trim()) };
      line += linesIn(record);
      if (row.cells.some(isFilled)) [previous, last] = [last, row];
      if (rows.push(row) < BATCH_ROWS) continue;
      yield { sheet: null, rows };
      rows = [];
    }
  } catch (error) {
    throw CAUSES[error.code] ? new Error(CAUSES[error.code](error)) : error;
  }
  yield { sheet: null, rows };
  if (last && !/[\r\n]/.test(tail.toString())) refuseCutOff(last, previous);
}
