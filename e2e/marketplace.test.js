import assert from 'node:assert/strict';
import { postOrder } from '../server/testing/orders.js';
import { picture } from '../server/testing/photos.js';
import { inspect } from './support/inspect.js';
import { choose, fill, press, see, story } from './support/story.js';

const IN_QUEVEDO = {
  permissions: ['geolocation'],
  geolocation: { latitude: -1.0286, longitude: -79.4635 },
};
const WHOLE_PAGE = { viewport: { width: 390, height: 1900 } };

const KINDS = {
  Compro: {
    fillIn: async page => {
      await choose(page, 'Cultivo', 'maiz duro', 'Maíz duro seco');
      await fill(page, 'Cantidad', '3');
      await page.getByLabel('Unidad').selectOption('t');
      await page.getByLabel('Por cada').selectOption('quintal');
      await fill(page, 'Precio', '20');
    },
    shows: '3 t (3.000 kg) Total: $1.322,75',
  },
  'Alquilo terreno': {
    fillIn: async page => {
      await fill(page, 'Superficie', '2,5');
      await fill(page, 'Precio', '1.250,50');
      await page.getByLabel('Por cada').selectOption('year');
    },
    shows: '$1.250,50 /año',
  },
  'Alquilo equipo': {
    fillIn: page => fill(page, 'Precio', '35'),
    shows: '$35,00 /hora',
  },
  'Ofrezco trabajo': {
    fillIn: async page => {
      await fill(page, 'Pago', '20');
      await page.getByLabel('Fecha de inicio').fill('2099-01-18');
    },
    shows: 'Empieza el 18 ene',
  },
};

story(
  'each kind of order goes from its form to its screen',
  async ({ server, open }) => {
    const page = await open('mercado', {
      user: await server.signUp('rosa'),
      ...WHOLE_PAGE,
    });
    for (const [index, [kind, { fillIn, shows }]] of Object.entries(
      KINDS,
    ).entries()) {
      await press(page, 'Publicar un anuncio');
      await press(page, kind, 'radio');
      await fill(page, 'Título', `Mi anuncio ${index}`);
      await fillIn(page);
      // The first order's place and phone are remembered for the rest.
      if (index === 0) {
        await choose(page, 'Cantón', 'sangolqui', 'Rumiñahui');
        await fill(page, 'Celular con WhatsApp', '099 000 0001');
      }
      await inspect(page, `order-form-${index}`);
      await press(page, 'Publicar anuncio');
      await page.waitForURL(/anuncio\/\d+$/);
      await see(page, shows);
      await see(page, 'Rumiñahui, Pichincha');
      await press(page, 'Volver');
      await see(page, `Mi anuncio ${index}`);
    }
    await inspect(page, 'market-kinds');
  },
);

story(
  'a draft with photos survives a reload; its owner then closes it and posts it again',
  async ({ server, open }) => {
    const page = await open('nuevo-anuncio?cropId=banano-cavendish-spot', {
      user: await server.signUp('rosa'),
      ...IN_QUEVEDO,
    });
    await press(page, 'Publicar anuncio');
    await see(page, 'Revisa los campos marcados');
    await inspect(page, 'order-form-errors');

    await fill(page, 'Cantidad', '2.000');
    await press(page, '2000');
    await page.getByLabel('Unidad').selectOption('caja');
    await fill(page, 'Peso por caja', '43');
    await press(page, 'Marcar mi zona en el mapa', 'switch');
    await press(page, 'Quevedo', 'radio');
    await fill(page, 'Celular con WhatsApp', '0990000001');
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Galería');
    const buffer = await picture().jpeg().toBuffer();
    await (
      await chooser
    ).setFiles(
      ['a', 'b'].map(name => ({
        name: `${name}.jpg`,
        mimeType: 'image/jpeg',
        buffer,
      })),
    );
    await see(page, 'Fotos (2 de 6)');

    await page.reload();
    await see(page, 'Recuperamos tu borrador.');
    await press(page, 'Publicar anuncio');
    await page.waitForURL(/anuncio\/\d+$/);
    await see(page, 'caja de 19,5 kg (43 lb)');
    await inspect(page, 'order-own');
    await press(page, 'Foto 2 de 2');
    await inspect(page, 'order-photo');
    await press(page, 'Cerrar');

    await press(page, 'Cerrar anuncio');
    await inspect(page, 'order-close-dialog');
    await press(page, 'Sí, cerrar');
    await press(page, 'Publicar de nuevo');
    await press(page, 'Publicar anuncio');
    await see(page, 'Vence en 60 días');
    const [order] = (await server.guest.get('/orders')).body.items;
    assert.deepEqual(
      [order.id, order.quantity, order.photos.length, order.geo],
      ['2', 2000, 2, { lat: -1.03, lng: -79.46 }],
    );
  },
);

story(
  'a buyer narrows the list, sorts it by distance, and opens an order from the map',
  async ({ server, open }) => {
    const rosa = await server.signUp('finca_rosa');
    await postOrder(rosa, {
      title: 'Cacao de Quevedo',
      price: 120,
      geo: { lat: -1.3, lng: -79.2 },
    });
    await postOrder(rosa, {
      title: 'Poco cacao',
      cropId: 'cacao-mezclado',
      quantity: 2,
      canton: '1201',
    });
    await postOrder(rosa, {
      title: 'Papa de Ambato',
      cropId: 'papa-superchola',
      province: '18',
      canton: '1801',
    });
    await postOrder(rosa, {
      title: 'Cacao de Machala',
      price: null,
      province: '07',
      canton: '0701',
    });

    const page = await open('mercado', IN_QUEVEDO);
    await press(page, 'Ordenar: Más recientes');
    await page.getByRole('button', { name: /Cacao de Quevedo/ }).waitFor();
    await inspect(page, 'market');

    await press(page, 'Ver el mapa');
    await page
      .getByRole('button', { name: '1 anuncio en Machala, El Oro' })
      .waitFor();
    await inspect(page, 'market-map');
    await press(page, '1 anuncio en Ambato, Tungurahua');
    await see(page, 'Referencia oficial');
    await inspect(page, 'order');
    await press(page, 'Volver');
    await press(page, 'Ver la lista');

    await press(page, 'Filtros');
    await choose(page, 'Cultivo', 'cacao', 'Cacao: todas las variedades');
    await fill(page, 'Cantidad mínima', '50');
    await press(page, '100 km', 'radio');
    await inspect(page, 'market-filters');
    await press(page, 'Ver anuncios');
    await see(page, 'Filtros · 3');
    await see(page, 'Cacao de Quevedo');
    assert.equal(
      await page.getByRole('button', { name: /finca_rosa/ }).count(),
      1,
    );

    await fill(page, 'Buscar anuncios', 'tractor');
    await see(page, 'Ningún anuncio coincide');
    await inspect(page, 'market-empty');
    await press(page, 'Quitar filtros');
    await see(page, 'Papa de Ambato');
  },
);
