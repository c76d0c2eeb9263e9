import { say } from '../platform/terminal.js';

/** An action that runs one of operator.js with the command's arguments, and prints the lines it returns. */
const running = name => async (where, options) => {
  const { readConfig } = await import('../platform/config.js');
  const operations = await import('./operator.js');
  (await operations[name](readConfig(), where, options)).forEach(say);
};

export const addOperationCommands = program => {
  program
    .command('backup')
    .description(
      'save the database and the photos; the server can keep running',
    )
    .argument('<dir>', 'a new or empty folder')
    .action(running('backup'));

  program
    .command('restore')
    .description('bring back a backup, into either database')
    .argument('<dir>', 'a folder made by "feria backup"')
    .option('--overwrite', 'replace the data that is there now')
    .action(running('restore'));

  program
    .command('copy-to-postgres')
    .description('copy the database into an empty PostgreSQL one')
    .argument('<url>', 'postgres://USER:PASSWORD@HOST/DATABASE')
    .action(running('copyToPostgres'));
};
