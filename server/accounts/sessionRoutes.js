import {
  noContent,
  nullable,
  object,
  string,
} from '../platform/http/schemas.js';
import { registrationBody, sessionSchema, signInBody } from './schemas.js';
import { closeSession } from './sessions.js';
import { register, signIn } from './signIn.js';

export const sessionRoutes = async (app, { context }) => {
  app.post('/auth/register', {
    config: { access: 'guest' },
    schema: {
      summary: 'Create an account and sign in',
      body: registrationBody,
      response: { 201: sessionSchema },
    },
    handler: async ({ body, ip }, reply) =>
      reply.code(201).send(await register(context, { ...body, address: ip })),
  });

  app.post('/auth/login', {
    config: { access: 'guest' },
    schema: {
      summary: 'Sign in',
      body: signInBody,
      response: { 200: sessionSchema },
    },
    handler: ({ body, ip }) => signIn(context, { ...body, address: ip }),
  });

  app.get('/support', {
    config: { access: 'guest' },
    schema: {
      summary: "The operator's phone, for someone who cannot sign in",
      response: { 200: object({ phone: nullable(string) }) },
    },
    handler: async () => ({ phone: context.config.supportPhone }),
  });

  app.post('/auth/logout', {
    config: { access: 'user' },
    schema: { summary: 'Revoke this token', response: { 204: noContent } },
    handler: async ({ user, token }, reply) => {
      await closeSession(context, { userId: user.id, token });
      return reply.code(204).send();
    },
  });
};
