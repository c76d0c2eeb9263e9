import {
  commentOn,
  confirmedDeal,
  pendingDeal,
  succeeded,
} from '../server/testing/deals.js';
import { postOrder } from '../server/testing/orders.js';
import { inspect } from './support/inspect.js';
import { press, see, story } from './support/story.js';

const TALL = { viewport: { width: 390, height: 1500 } };

const twoTraders = server =>
  Promise.all(['finca_rosa', 'acopio_luis'].map(server.signUp));

const seeScore = async (page, score) => {
  await page.goto('perfil');
  await page
    .getByRole('progressbar', { name: 'Confianza' })
    .and(page.locator(`[aria-valuenow="${score}"]`))
    .waitFor();
};

story('acceptance check 6: completion confirmed', async ({ server, open }) => {
  const [rosa, luis] = await twoTraders(server);
  const order = await postOrder(rosa);
  await commentOn(luis, order);
  await luis.post(`/orders/${order.id}/contact`);
  const seller = await open(`anuncio/${order.id}`, { user: rosa });
  const buyer = await open('panel', { user: luis });
  await see(buyer, 'Aún no tienes anuncios');

  await press(seller, 'Marcar completado');
  await see(seller, /Comentó: ahora\s+Te contactó: ahora/);
  await inspect(seller, 'deal-picker');
  await press(seller, /acopio_luis/);
  await press(seller, 'Pedir confirmación');
  await see(seller, 'Falta que acopio_luis confirme.');
  await see(seller, '100 quintales');
  await inspect(seller, 'deal-waiting');

  await see(buyer, 'finca_rosa dice que hizo este trato contigo.');
  await inspect(buyer, 'dashboard-to-confirm');
  await press(buyer, 'Confirmar');
  await inspect(buyer, 'deal-question');
  await press(buyer, 'Sí, confirmar');

  for (const page of [buyer, seller]) {
    await see(page, 'Este trato sumó 8 puntos a cada uno.');
    await see(page, 'Completado');
  }
  await inspect(seller, 'deal-confirmed');
  for (const page of [buyer, seller]) await seeScore(page, 18);
});

story('acceptance check 7: completion declined', async ({ server, open }) => {
  const [rosa, luis] = await twoTraders(server);
  const { order } = await pendingDeal(rosa, luis);
  const seller = await open('panel', { user: rosa });
  const buyer = await open(`anuncio/${order.id}`, { user: luis });
  await see(seller, 'Falta que acopio_luis confirme.');

  await see(buyer, 'Falta tu respuesta');
  await inspect(buyer, 'order-with-deal');
  await press(buyer, /Trato por confirmar/);
  await see(buyer, 'Responde antes del');
  await inspect(buyer, 'deal-to-confirm');
  await press(buyer, 'Rechazar');
  await press(buyer, 'No hubo trato');
  await see(buyer, 'No cambió para ninguno de los dos');
  await inspect(buyer, 'deal-declined');

  await see(seller, 'acopio_luis dijo que no hubo trato.');
  await seller
    .getByRole('button', { name: /Abierto.*Vence en 60 días/ })
    .waitFor();
  await seller.goto(`anuncio/${order.id}/completar`);
  await see(seller, 'ya dijeron que no hubo trato');
  await inspect(seller, 'deal-nobody');
  for (const page of [buyer, seller]) await seeScore(page, 10);
});

story(
  'a profile shows the score as its sum, and a deal says why it added nothing',
  async ({ server, open }) => {
    const [rosa, luis] = await twoTraders(server);
    const marta = await server.signUp('piladora_santa_marta');
    await confirmedDeal(rosa, luis);
    await confirmedDeal(marta, rosa);
    const repeated = await confirmedDeal(rosa, luis);
    await confirmedDeal(marta, luis);
    await rosa.delete(`/orders/${repeated.orderId}`);
    await pendingDeal(rosa, marta);
    await pendingDeal(luis, rosa);
    const post = await succeeded(
      rosa.post('/posts', { text: 'Empezó la cosecha' }),
    );
    await luis.put(`/posts/${post.id}/like`);

    const visitor = await open('usuario/finca_rosa', TALL);
    await see(visitor, /con 2 personas distintas · 8 cada uno\s+1 no suma/);
    await see(visitor, 'no sumó: misma persona');
    await inspect(visitor, 'trust-public');

    const own = await open('perfil', { user: rosa, ...TALL });
    await see(own, 'Tu próximo punto llega el');
    await inspect(own, 'trust-own');
    await press(own, 'Panel', 'tab');
    await see(own, '100 quintales');
    await inspect(own, 'dashboard');
    await own.goto('tratos');
    await press(own, /^Venta · Cacao/);
    await see(own, 'con la misma persona solo suma uno cada 30 días');
    await inspect(own, 'deal-uncounted');
  },
);
