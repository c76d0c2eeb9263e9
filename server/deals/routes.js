import { accountByUsername } from '../accounts/queries.js';
import { found } from '../platform/errors.js';
import {
  id,
  idParams,
  integer,
  object,
  pageOf,
  pageQuery,
  usernameParams,
} from '../platform/http/schemas.js';
import { readCandidates } from './candidates.js';
import { readConfirmedDeals, readDeal, readOwnDeals } from './reading.js';
import { answerRequest, requestDeal } from './requests.js';
import { candidateSchema, dealSchema, publicDealSchema } from './schemas.js';
import { timeOutRequests } from './timeouts.js';

const ANSWERS = {
  confirm: 'Confirm a deal, as its counterparty',
  decline: 'Decline a deal, as its counterparty',
  withdraw: 'Withdraw a request, as the order’s owner',
};

export const dealRoutes = async (app, { context }) => {
  // A deadline holds from its instant, whether or not the timed job has run since.
  const forParties = {
    config: { access: 'user' },
    preHandler: () => timeOutRequests(context),
  };

  app.get(
    '/orders/:id/candidates',
    {
      ...forParties,
      schema: {
        summary: 'List those with whom the owner can mark an order completed',
        params: idParams,
        querystring: object(pageQuery),
        response: { 200: pageOf(candidateSchema, { declinedCount: integer }) },
      },
    },
    ({ params, query, user }) =>
      readCandidates(context, {
        ...query,
        orderId: params.id,
        ownerId: user.id,
      }),
  );

  app.post(
    '/orders/:id/completions',
    {
      ...forParties,
      schema: {
        summary: 'Mark an order completed, and ask the counterparty to confirm',
        params: idParams,
        body: object({ counterpartyId: id }, ['counterpartyId']),
        response: { 201: dealSchema },
      },
    },
    async ({ params, body, user }, reply) => {
      const dealId = await requestDeal(context, {
        ...body,
        orderId: params.id,
        ownerId: user.id,
      });
      reply.code(201);
      return readDeal(context, { dealId, userId: user.id });
    },
  );

  for (const [action, summary] of Object.entries(ANSWERS)) {
    app.post(
      `/completions/:id/${action}`,
      {
        ...forParties,
        schema: { summary, params: idParams, response: { 200: dealSchema } },
      },
      async ({ params, user }) => {
        const own = { dealId: params.id, userId: user.id };
        await answerRequest(context, { ...own, action });
        return readDeal(context, own);
      },
    );
  }

  app.get(
    '/completions/:id',
    {
      ...forParties,
      schema: {
        summary: 'Read a deal, as one of its parties',
        params: idParams,
        response: { 200: dealSchema },
      },
    },
    ({ params, user }) =>
      readDeal(context, { dealId: params.id, userId: user.id }),
  );

  app.get(
    '/completions',
    {
      ...forParties,
      schema: {
        summary: 'List my deals, those that wait for my answer first',
        querystring: object(pageQuery),
        response: { 200: pageOf(dealSchema) },
      },
    },
    ({ query, user }) => readOwnDeals(context, { ...query, userId: user.id }),
  );

  app.get(
    '/users/:username/completions',
    {
      config: { access: 'guest' },
      schema: {
        summary:
          'List a user’s confirmed deals, latest first, with what each did to the score',
        params: usernameParams,
        querystring: object(pageQuery),
        response: { 200: pageOf(publicDealSchema) },
      },
    },
    async ({ params, query }) => {
      const user = found(await accountByUsername(context.db, params.username));
      return readConfirmedDeals(context, { ...query, userId: user.id });
    },
  );
};
