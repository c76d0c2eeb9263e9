import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

/** The rows of one of the CSV tables that ship in this folder. A line that starts with # is a note. */
export const readTable = name =>
  parse(readFileSync(new URL(`${name}.csv`, import.meta.url)), {
    columns: true,
    comment: '#',
    comment_no_infix: true,
    relax_column_count_less: true,
  });

export const splitList = text => text.split('|').filter(Boolean);
