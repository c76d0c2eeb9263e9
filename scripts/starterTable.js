// Rebuilds server/prices/starterTable.jsonl from the publishers' files, given as arguments. DATA_DIR must be new.
import { withContext } from '../server/platform/context.js';
import { importFile } from '../server/prices/import/importFile.js';
import { writeStarterTable } from '../server/prices/starterTable.js';

const count = await withContext(async context => {
  // The import command would put the old table under them.
  for (const file of process.argv.slice(2)) await importFile(context, file);
  return writeStarterTable(context.db);
});
console.log(`Wrote ${count} series.`);
