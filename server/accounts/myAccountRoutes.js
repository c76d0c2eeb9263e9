import { noContent } from '../platform/http/schemas.js';
import { requestDeletion } from './deletion.js';
import { editAccount, readAccount, requestPressBadge } from './myAccount.js';
import { changePassword } from './passwordChange.js';
import {
  accountSchema,
  changesBody,
  deletionBody,
  passwordBody,
} from './schemas.js';

const config = { access: 'user' };

export const myAccountRoutes = async (app, { context }) => {
  app.get('/me', {
    config,
    schema: { summary: 'My account', response: { 200: accountSchema } },
    handler: ({ user }) => readAccount(context, user.id),
  });

  app.patch('/me', {
    config,
    schema: {
      summary: 'Change my profile, username or settings',
      body: changesBody,
      response: { 200: accountSchema },
    },
    handler: ({ user, body }) => editAccount(context, user.id, body),
  });

  app.post('/me/press-request', {
    config,
    schema: {
      summary: 'Ask a moderator for the press badge',
      response: { 200: accountSchema },
    },
    handler: ({ user }) => requestPressBadge(context, user.id),
  });

  app.put('/me/password', {
    config,
    schema: {
      summary: 'Change my password and sign out my other devices',
      body: passwordBody,
      response: { 204: noContent },
    },
    handler: async ({ user, token, ip, body }, reply) => {
      await changePassword(
        context,
        { userId: user.id, token, address: ip },
        body,
      );
      return reply.code(204).send();
    },
  });

  app.post('/me/deletion', {
    config,
    schema: {
      summary: 'Hide my account now, sign out everywhere, and have it erased',
      body: deletionBody,
      response: { 204: noContent },
    },
    handler: async ({ user, ip, body }, reply) => {
      await requestDeletion(context, { userId: user.id, address: ip }, body);
      return reply.code(204).send();
    },
  });
};
