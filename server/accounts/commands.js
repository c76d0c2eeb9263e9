import { say } from '../platform/terminal.js';

/** An action that runs `tool` of operator.js against the configured database and prints the line it returns. */
const running = tool => async username => {
  const { withContext } = await import('../platform/context.js');
  const tools = await import('./operator.js');
  say(await withContext(context => tools[tool](context, username)));
};

export const addUserCommands = program => {
  const user = program
    .command('user')
    .description("the operator's account tools");

  user
    .command('grant-admin <username>')
    .description('make a user a moderator')
    .action(running('grantAdmin'));

  user
    .command('revoke-admin <username>')
    .description('make a moderator an ordinary user again')
    .action(running('revokeAdmin'));

  user
    .command('reset-password <username-or-email>')
    .description(
      'print a new password for someone who is locked out, and sign out their devices',
    )
    .action(running('resetPassword'));

  user
    .command('recount-trust')
    .description('work out every trust score again from the stored facts')
    .action(running('recountTrust'));
};
