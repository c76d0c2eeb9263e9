import { invalid } from '../../platform/errors.js';
import { object, pageOf } from '../../platform/http/schemas.js';
import { cardSchema } from '../cards.js';
import { readOrdersOf } from '../reading.js';
import { FILTERS, listQuery, mapSchema } from '../schemas.js';
import { createCardLoader } from './cardLoader.js';
import { mapOrders } from './map.js';
import { createOrderIndex } from './orderIndex.js';
import { searchOrders } from './search.js';

// A filter that the chosen list would ignore is refused, so that nobody takes it to have been applied.
const refuseIgnored = query => {
  const ignored = query.owner
    ? Object.keys(FILTERS).find(name => name in query)
    : (query.status ?? 'open') !== 'open' && 'status';
  if (ignored) throw invalid({ [ignored]: 'invalid' });
};

export const searchRoutes = async (app, { context }) => {
  const index = createOrderIndex(context);
  const loadCards = createCardLoader(context);

  // Loads while other routes already answer. If it fails, the first search tries again and reports why.
  let loading;
  app.addHook('onListen', async () => {
    loading = index.current().catch(() => {});
  });
  app.addHook('onClose', async () => loading);

  app.get(
    '/orders',
    {
      config: { access: 'guest' },
      schema: {
        summary: "Search the open orders, or list one person's",
        querystring: listQuery,
        response: { 200: pageOf(cardSchema) },
      },
    },
    ({ user, query }) => {
      refuseIgnored(query);
      return query.owner
        ? readOrdersOf(context, user, query)
        : searchOrders({ index, loadCards }, user, query);
    },
  );

  app.get(
    '/orders/map',
    {
      config: { access: 'guest' },
      schema: {
        summary: 'Open orders counted by canton, and the newest pins',
        querystring: object(FILTERS),
        response: { 200: mapSchema },
      },
    },
    ({ query }) => mapOrders(index, query),
  );
};
