import assert from 'node:assert/strict';
import { MINUTE } from '@feria/domain/time';
import { PASSWORD } from '../server/testing/client.js';
import { postOrder } from '../server/testing/orders.js';
import { choose, fill, press, see, story } from './support/story.js';

const register = async (page, username) => {
  await press(page, 'Crear una cuenta');
  await fill(page, 'Nombre de usuario', username);
  await fill(page, 'Correo', `${username}@example.com`);
  await fill(page, 'Contraseña', PASSWORD);
  await press(page, 'Crear mi cuenta');
};

story(
  'a grower sees a real price and posts her harvest; a buyer finds it and gets her number',
  async ({ server, open }) => {
    const { items: crops } = (await server.guest.get('/crops')).body;
    assert.ok(crops.filter(crop => crop.latestPrice > 0).length > 140);

    const grower = await open('/');
    await press(grower, 'Precios', 'tab');
    await fill(grower, 'Buscar cultivo', 'cacao');
    await press(grower, /Cacao CCN-51 seco/);
    await see(grower, 'Promedio');
    await press(grower, 'Publicar un anuncio de este cultivo');
    await register(grower, 'finca_rosa');

    await fill(grower, 'Cantidad', '100');
    await fill(grower, 'Precio', '25');
    await choose(grower, 'Cantón', 'quevedo', 'Quevedo');
    await fill(grower, 'Celular con WhatsApp', '099 000 0001');
    await press(grower, 'Publicar anuncio');
    await grower.waitForURL('anuncio/1');
    await see(grower, 'Total: $2.500,00');

    const buyer = await open('/');
    await press(buyer, 'Mercado', 'tab');
    await fill(buyer, 'Buscar anuncios', 'cacao');
    await press(buyer, /Cacao CCN-51 seco.*100 quintales/);
    await see(buyer, 'Referencia oficial');
    assert.doesNotMatch(await buyer.content(), /000 ?0001/);

    await press(buyer, 'Mensaje');
    const chat = buyer
      .context()
      .waitForEvent('request', request =>
        request.url().startsWith('https://wa.me/'),
      );
    await register(buyer, 'acopio_luis');
    const { pathname, searchParams } = new URL((await chat).url());
    assert.equal(pathname, '/593990000001');
    assert.match(searchParams.get('text'), /«Cacao CCN-51 seco»/);

    await press(buyer, 'Llamar');
    await see(buyer, '099 000 0001');
  },
);

story(
  'the order form opens after she has spent minutes reading a price',
  async ({ server, open }) => {
    const user = await server.signUp('finca_rosa');
    const page = await open('precios/cacao-ccn51', { user });
    await see(page, 'Promedio');
    await page.clock.setFixedTime(Date.now() + 5 * MINUTE);
    await press(page, 'Publicar un anuncio de este cultivo');
    await see(page, 'Cantidad y precio');
  },
);

story(
  'an order opens from its card after the signal is lost',
  async ({ server, open }) => {
    await postOrder(await server.signUp('finca_rosa'));
    const page = await open('mercado');
    await see(page, 'finca_rosa');
    await page.context().setOffline(true);
    await press(page, /finca_rosa/);
    await see(page, 'Total: $2.500,00');
    await see(page, 'Sin conexión – datos del');
  },
);
