import assert from 'node:assert/strict';
import { fillWithDemo } from '../server/demo/fill.js';
import { postOrder } from '../server/testing/orders.js';
import { picture } from '../server/testing/photos.js';
import { inspect } from './support/inspect.js';
import { choose, fill, press, see, story } from './support/story.js';

const NEWS = {
  text: 'Las lluvias de esta semana retrasan el secado del cacao en Los Ríos. Los centros de acopio piden entregar el grano con 7 % de humedad.',
  cropId: 'cacao-ccn51',
  isNews: true,
};

const choosePhotos = async (page, count) => {
  const buffer = await picture(1200, 800).jpeg().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Galería');
  await (
    await chooser
  ).setFiles(
    Array(count).fill({ name: 'finca.jpg', mimeType: 'image/jpeg', buffer }),
  );
};

const addPhotos = async (page, count) => {
  await choosePhotos(page, count);
  await see(page, `Fotos (${count} de 4)`);
};

story(
  'a guest reads the feed and the news, and is asked to sign in only to take part',
  async ({ server, open }) => {
    const page = await open('inicio');
    await see(page, 'Todavía no hay nada por aquí');
    await inspect(page, 'home-empty');

    const rosa = await server.signUp('finca_rosa');
    await rosa.post('/posts', {
      text: '¿Quién alquila secadora? Llamen al 0991234567',
    });
    await postOrder(rosa);
    const news = await (
      await server.signUpPress('radio_campo')
    ).post('/posts', NEWS);
    await rosa.put(`/posts/${news.body.id}/like`);
    await rosa.post('/comments', {
      targetType: 'post',
      targetId: news.body.id,
      text: 'En Mocache pasa lo mismo.',
    });
    await page.reload();
    await see(page, '¿Quién alquila secadora?');
    await inspect(page, 'home');

    await press(page, 'Noticias', 'tab');
    await page
      .getByText('¿Quién alquila secadora?')
      .waitFor({ state: 'hidden' });
    await press(page, '1 comentario');
    await see(page, 'En Mocache pasa lo mismo.');
    await inspect(page, 'post-guest');

    await press(page, 'Inicia sesión para comentar');
    await page.waitForURL('entrar');
  },
);

story(
  'a post with photos is written, liked, commented on and deleted',
  async ({ server, open }) => {
    const page = await open('inicio', {
      user: await server.signUpPress('radio_campo'),
    });
    await press(page, 'Crear');
    await inspect(page, 'home-create');
    await press(page, /Una publicación/);
    await fill(page, '¿Qué quieres contar?', NEWS.text);
    await choose(page, 'Cultivo', 'ccn', 'Cacao CCN-51 seco');
    await addPhotos(page, 2);
    await page.reload();
    await see(page, 'Recuperamos tu borrador.');
    await inspect(page, 'post-form');

    await press(page, 'Publicar');
    await press(page, 'Me gusta', 'checkbox');
    await fill(page, 'Tu comentario', 'Mañana ampliamos la información.');
    await press(page, 'Enviar comentario');
    await see(page, 'Comentarios · 1');
    await inspect(page, 'post');

    await press(page, 'Volver');
    await see(page, '1 me gusta');
    await inspect(page, 'home-liked');
    await press(page, '1 comentario');
    await press(page, 'Eliminar la publicación');
    await press(page, 'Eliminar');
    await see(page, 'Todavía no hay nada por aquí');
  },
);

story(
  'on a narrow phone with no signal, a post in the feed still opens and "+" is disabled',
  async ({ server, open }) => {
    await fillWithDemo(server.context, { orders: 30, posts: 30, comments: 90 });
    const page = await open('inicio', { width: 320 });
    await press(page, 'Noticias', 'tab');
    await page
      .getByText('Vendo', { exact: true })
      .first()
      .waitFor({ state: 'hidden' });
    await see(page, 'Noticia de demostración');

    await page.context().setOffline(true);
    await see(page, 'Sin conexión – datos del');
    assert.ok(await page.getByRole('button', { name: 'Crear' }).isDisabled());
    await inspect(page, 'home-offline');

    await page.getByText('Noticia de demostración').first().click();
    await see(page, 'Ver precios y anuncios');
    await inspect(page, 'post-offline');
  },
);

story(
  "news reaches its crop's screen and a follower's Dashboard, and orders take comments",
  async ({ server, open }) => {
    const [rosa, luis] = await Promise.all(
      ['finca_rosa', 'acopio_luis'].map(server.signUp),
    );
    await (await server.signUpPress('radio_campo')).post('/posts', NEWS);
    await luis.put('/users/radio_campo/follow');
    await postOrder(rosa);
    const page = await open('panel', {
      user: luis,
      viewport: { width: 390, height: 1600 },
    });
    await see(page, NEWS.text);
    await inspect(page, 'followed-news');

    await page.goto(`precios/${NEWS.cropId}`);
    await page.getByText(NEWS.text).scrollIntoViewIfNeeded();
    await inspect(page, 'crop-posts');

    await press(page, /Cacao seco de finca/);
    await fill(page, 'Tu comentario', '¿Con qué humedad está?');
    await press(page, 'Enviar comentario');
    await see(page, 'Comentarios · 1');
    await inspect(page, 'order-comments');

    await press(page, 'Volver');
    await page.getByLabel('1 comentario').waitFor();
  },
);

story(
  'a form is not sent while the browser shrinks her photos',
  async ({ server, open }) => {
    const page = await open('inicio', { user: await server.signUp('rosa') });
    await press(page, 'Crear');
    await press(page, /Una publicación/);
    await page.getByRole('textbox').fill('Llueve en Quevedo');
    await addPhotos(page, 1);
    await page.evaluate(() => {
      const decode = window.createImageBitmap;
      const held = new Promise(resolve => (window.letDecode = resolve));
      window.createImageBitmap = file => held.then(() => decode(file));
    });

    await choosePhotos(page, 2);
    await page.getByRole('progressbar').waitFor();
    assert.ok(await page.getByLabel('Quitar la foto 1').isDisabled());
    await press(page, 'Preparando las fotos…');
    await inspect(page, 'post-form-shrinking');

    await page.evaluate(() => window.letDecode());
    await see(page, 'Fotos (3 de 4)');
    assert.equal(await page.getByRole('progressbar').count(), 0);
    await press(page, 'Publicar');
    await page.waitForURL(/publicacion\/1/);
    assert.equal((await server.guest.get('/posts/1')).body.photos.length, 3);
  },
);
