import {
  idParams,
  noContent,
  object,
  string,
} from '../platform/http/schemas.js';
import { idempotencyHeader } from '../platform/idempotency.js';
import { contactOwner } from './contact.js';
import { closeOrder, createOrder, deleteOrder, editOrder } from './posting.js';
import { readOrderDetail } from './reading.js';
import { orderBody, orderSchema } from './schemas.js';
import { searchRoutes } from './search/routes.js';

const onOrder = (access, summary, schema) => ({
  config: { access },
  schema: {
    summary,
    params: idParams,
    response: { 200: orderSchema },
    ...schema,
  },
});

export const orderRoutes = async (app, { context }) => {
  await app.register(searchRoutes, { context });

  const answerAfter =
    change =>
    async ({ user, params, body }) => {
      await change(context, user, { orderId: params.id, input: body });
      return readOrderDetail(context, user, params.id);
    };

  app.post(
    '/orders',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Post an order',
        headers: idempotencyHeader,
        body: orderBody,
        response: { 201: orderSchema },
      },
    },
    async ({ user, body, headers }, reply) => {
      const orderId = await createOrder(context, user, {
        input: body,
        key: headers['idempotency-key'],
      });
      reply.code(201);
      return readOrderDetail(context, user, orderId);
    },
  );

  app.get(
    '/orders/:id',
    onOrder(
      'guest',
      'An order, with the reference price where the units convert',
    ),
    ({ user, params }) => readOrderDetail(context, user, params.id),
  );

  app.patch(
    '/orders/:id',
    onOrder('user', 'Edit my open order; null clears a field', {
      body: orderBody,
    }),
    answerAfter(editOrder),
  );

  app.post(
    '/orders/:id/close',
    onOrder('user', 'Close my open order'),
    answerAfter(closeOrder),
  );

  app.delete(
    '/orders/:id',
    onOrder('user', 'Delete my order', { response: { 204: noContent } }),
    async ({ user, params }, reply) => {
      await deleteOrder(context, user, { orderId: params.id });
      return reply.code(204).send();
    },
  );

  app.post(
    '/orders/:id/contact',
    onOrder('user', "Get an open order's phone, and be recorded as a contact", {
      response: { 200: object({ phone: string }) },
    }),
    ({ user, params }) => contactOwner(context, user, params.id),
  );
};
