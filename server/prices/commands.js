const run =
  name =>
  async (...args) => {
    const actions = await import('./commandActions.js');
    const { withContext } = await import('../platform/context.js');
    await withContext(context => actions[name](context, ...args));
  };

export const addPriceCommands = program => {
  const prices = program
    .command('prices')
    .description('keep the reference prices fresh');

  prices
    .command('import')
    .description('import price files, CSV or .xlsx, of up to 100 MB each')
    .argument('<files...>', 'each is recognised by its columns')
    .option('--dry-run', 'report what would change, and change nothing')
    .action(run('importFiles'));

  prices
    .command('sync')
    .description("download the publishers' current files and import them")
    .action(run('syncSources'));

  prices
    .command('held')
    .description('list the prices that are held back as likely errors')
    .action(run('showHolds'));

  prices
    .command('release')
    .description('show a held price, after checking that it is right')
    .argument('<series>', 'as the report names it')
    .argument('<month>', 'YYYY-MM')
    .action(run('release'));
};
