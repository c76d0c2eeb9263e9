import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parse } from 'csv-parse/sync';

const FOLDER = new URL('../../../shared/', import.meta.url);

/** The publishers' full files may not be redistributed, so they lie beside the project, in `../shared`. */
export const sharedFile = name => fileURLToPath(new URL(name, FOLDER));

export const readSharedCsv = name =>
  parse(readFileSync(sharedFile(name)), { columns: true });

/** Options for a test that reads them. */
export const needsSharedFiles = {
  skip: !existsSync(FOLDER) && '../shared is absent',
};
