import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { requestDeal } from '../server/testing/market.js';
import { postOrder } from '../server/testing/orders.js';
import { uploadPhoto } from '../server/testing/photos.js';
import { inspect } from './support/inspect.js';
import { story } from './support/story.js';

// The app is not a module package to Node, so its table of screens is loaded from its text.
const routesSource = readFileSync(
  new URL('../app/src/navigation/routes.js', import.meta.url),
  'utf8',
);
const { ROUTES } = await import(
  `data:text/javascript,${encodeURIComponent(routesSource)}`
);

// The longest names and the largest figures that people are likely to meet.
const fillStage = async server => {
  const me = await server.signUpModerator('asociacion_los_andes');
  const other = await server.signUpPress('comercializadora_sur');
  const { url } = await uploadPhoto(other);
  const big = {
    title:
      'Fréjol tierno cargabello de primera, recién cosechado y clasificado',
    quantity: 12500,
    price: 1250.5,
    province: '23',
    canton: '2301',
  };
  const [theirs, mine, done, waiting] = [
    await postOrder(other, {
      ...big,
      photos: [url],
      description: 'Se entrega en la finca, con transporte a convenir.',
    }),
    await postOrder(me, big),
    await postOrder(me),
    await postOrder(other),
  ];
  const confirmed = await requestDeal(me, other, done.id);
  await other.post(`/completions/${confirmed.id}/confirm`);
  const pending = await requestDeal(other, me, waiting.id);
  const { body: post } = await other.post('/posts', {
    text: 'El cacao cerró la semana a la baja.',
    isNews: true,
    cropId: 'cacao-ccn51',
    photos: [url],
  });
  for (const [targetType, { id }] of [
    ['order', mine],
    ['order', theirs],
    ['post', post],
  ]) {
    await other.post('/comments', {
      targetType,
      targetId: id,
      text: '¿Con qué humedad está el producto?',
    });
  }
  await me.post('/reports', {
    targetType: 'order',
    targetId: theirs.id,
    reason: 'El precio no parece real.',
  });
  await me.put(`/users/${other.username}/follow`);
  await me.put('/crops/cacao-ccn51/watch', { alertPct: 5 });
  await me.patch('/me', {
    province: '23',
    displayName: 'Asociación de Productores',
  });

  const visits = [
    ['Home'],
    ['Home', {}, /^(Crear|Create)$/],
    ['Post', { postId: post.id }],
    ['PostForm'],
    ['Report', { targetType: 'order', targetId: mine.id }],
    ['Prices'],
    ['Crop', { cropId: 'cacao-ccn51' }],
    ['Crop', { cropId: 'banano-cavendish-spot' }, /^(Seguir|Watch)/],
    ['Market'],
    ['Market', {}, /^(Filtros|Filters)/],
    ['Order', { orderId: theirs.id }],
    ['Order', { orderId: mine.id }],
    ['Order', { orderId: mine.id }, /^(Cerrar anuncio|Close order)/],
    ['OrderForm'],
    ['OrderEdit', { orderId: mine.id }],
    ['Profile', { username: other.username }],
    ['Counterparty', { orderId: mine.id }],
    ['Deal', { completionId: pending.id }],
    ['Deal', { completionId: confirmed.id }],
  ];
  const plain = Object.keys(ROUTES).filter(
    name =>
      !ROUTES[name].path.includes(':') &&
      !visits.some(([visited]) => visited === name),
  );
  return { me, visits: [...visits, ...plain.map(name => [name])] };
};

for (const [language, fontScale] of [
  ['es', 2],
  ['en', 2],
  ['es', 1],
]) {
  story(
    `every screen fits 320 dp and passes axe, in ${language} at ${100 * fontScale}% text`,
    async ({ server, open }) => {
      const { me, visits } = await fillStage(server);
      assert.deepEqual(
        new Set(visits.map(([name]) => name)),
        new Set(Object.keys(ROUTES)),
      );
      const phone = {
        settings: { language, province: '23' },
        fontScale,
        viewport: { width: 320, height: fontScale > 1 ? 1500 : 568 },
      };
      const [signedIn, guest] = [
        await open('inicio', { ...phone, user: me }),
        await open('inicio', phone),
      ];

      const problems = [];
      for (const [index, [name, params, opener]] of visits.entries()) {
        const page = ['SignIn', 'Register'].includes(name) ? guest : signedIn;
        await page.goto(
          ROUTES[name].path.replace(/:(\w+)/g, (_, key) => params[key]),
          { waitUntil: 'networkidle' },
        );
        if (opener)
          await page.getByRole('button', { name: opener }).first().click();
        await inspect(page, `${language}${fontScale}-${index}-${name}`).catch(
          error => problems.push(error.message),
        );
      }
      assert.ok(problems.length === 0, problems.join('\n'));
    },
  );
}
