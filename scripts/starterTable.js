// Rebuilds server/prices/starterTable.jsonl from the configured database, into which the publishers' files were imported.
import { withContext } from '../server/platform/context.js';
import { writeStarterTable } from '../server/prices/starterTable.js';

const count = await withContext(({ db }) => writeStarterTable(db));
console.log(`Wrote ${count} series.`);
