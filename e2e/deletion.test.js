import { DAY } from '@feria/domain/time';
import { PASSWORD } from '../server/testing/client.js';
import { postOrder } from '../server/testing/orders.js';
import { inspect } from './support/inspect.js';
import { see, story } from './support/story.js';

story(
  'the screens that named a person open after the request and after the purge',
  async ({ server, open }) => {
    const [zoila, luis] = [
      await server.signUp('zoila'),
      await server.signUp('luis'),
    ];
    const order = await postOrder(luis);
    await zoila.post('/comments', {
      targetType: 'order',
      targetId: order.id,
      text: 'Lo compro',
    });
    const { body: deal } = await luis.post(`/orders/${order.id}/completions`, {
      counterpartyId: zoila.id,
    });
    await zoila.post(`/completions/${deal.id}/confirm`);
    await zoila.post('/me/deletion', { password: PASSWORD });

    const page = await open('usuario/zoila', { user: luis });
    await see(page, 'Ya no está disponible');
    const visitAll = async () => {
      for (const link of [
        `anuncio/${order.id}`,
        'perfil',
        `trato/${deal.id}`,
      ]) {
        await page.goto(link);
        await see(page, /^Usuario eliminado$/);
      }
    };
    await visitAll();
    server.clock.advance(14 * DAY);
    await server.runJobs();
    await visitAll();
    await inspect(page, 'deal-with-deleted-user');
  },
);
