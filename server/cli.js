#!/usr/bin/env node
import { program } from 'commander';
import { addUserCommands } from './accounts/commands.js';
import { addDemoCommand } from './demo/commands.js';
import { addOperationCommands } from './operations/commands.js';
import { remark } from './platform/terminal.js';
import { addPriceCommands } from './prices/commands.js';
import { version } from './version.js';

// Each command loads its own code when it runs, so that `--help` and the small commands start at once.
program
  .name('feria')
  .description("Feria's server and the operator's tools")
  .version(version);

program
  .command('serve')
  .description('serve the API and the web app')
  .action(async () => (await import('./serve.js')).serve());

addPriceCommands(program);
addUserCommands(program);
addDemoCommand(program);
addOperationCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  remark(`feria: ${error.message || error.code}`);
  process.exitCode = 1;
}
