import { noContent, pageOf } from '../platform/http/schemas.js';
import { preparedCropList } from './cropList.js';
import { priceHistory } from './history.js';
import { sendPrepared } from './preparedJson.js';
import {
  cropListQuery,
  cropListSchema,
  cropParams,
  historyQuery,
  historySchema,
  watchBody,
  watchSchema,
} from './schemas.js';
import { listWatches, unwatchCrop, watchCrop } from './watches.js';

export const priceRoutes = async (app, { context }) => {
  app.get('/crops', {
    config: { access: 'guest' },
    schema: {
      summary: 'Every crop, with the price that applies in a province',
      querystring: cropListQuery,
      response: {
        200: cropListSchema,
        304: { ...noContent, description: 'The same as in If-None-Match' },
      },
    },
    handler: async (request, reply) =>
      sendPrepared(
        request,
        reply,
        await preparedCropList(context, request.query),
      ),
  });

  app.get('/crops/:id/prices', {
    config: { access: 'guest' },
    schema: {
      summary:
        "One series of a crop's prices, and the latest of all its series",
      params: cropParams,
      querystring: historyQuery,
      response: { 200: historySchema },
    },
    handler: ({ params, query: { range, series, province } }) =>
      priceHistory(context, {
        cropId: params.id,
        range,
        seriesId: series,
        province,
      }),
  });

  app.put('/crops/:id/watch', {
    config: { access: 'user' },
    schema: {
      summary:
        'Watch a crop, with an alert when its price moves by alertPct or more',
      params: cropParams,
      body: watchBody,
      response: { 200: watchSchema },
    },
    handler: ({ params, body, user }) =>
      watchCrop(context, { ...body, userId: user.id, cropId: params.id }),
  });

  app.delete('/crops/:id/watch', {
    config: { access: 'user' },
    schema: {
      summary: 'Stop watching a crop',
      params: cropParams,
      response: { 204: noContent },
    },
    handler: async ({ params, user }, reply) => {
      await unwatchCrop(context, { userId: user.id, cropId: params.id });
      return reply.code(204).send();
    },
  });

  app.get('/me/watches', {
    config: { access: 'user' },
    schema: {
      summary: 'The crops that I watch, with their prices and changes',
      response: { 200: pageOf(watchSchema) },
    },
    handler: async ({ user }) => ({
      items: await listWatches(context, user.id),
      next: null,
    }),
  });
};
