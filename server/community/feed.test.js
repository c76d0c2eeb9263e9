import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, MINUTE } from '@feria/domain/time';
import { postOrder } from '../testing/orders.js';
import { startTestServer } from '../testing/testServer.js';
import { hidePost } from './lifecycle.js';
import { leave, publish, readPages } from '../testing/community.js';

const CACAO = 'cacao-ccn51';

const start = async t => {
  const server = await startTestServer(t);
  const rosa = await server.signUp('rosa');
  const press = await server.signUpPress('diario');
  const inTurn = async (...steps) => {
    const items = [];
    for (const step of steps) {
      server.clock.advance(MINUTE);
      items.push(await step());
    }
    return items;
  };
  const read = async (
    query,
    { client = server.guest, path = '/feed', between } = {},
  ) =>
    (await readPages(client, `${path}?limit=2&${query}`, between)).map(
      item => item.text ?? item.title,
    );
  return { server, rosa, press, inTurn, read };
};

test('acceptance check 1: a guest reads News, which holds only badged press posts', async t => {
  const { server, rosa, press, inTurn } = await start(t);
  await inTurn(
    () => publish(press, { text: 'noticia', isNews: true }),
    () => publish(press, { text: 'saludo' }),
    () => publish(rosa),
    () => postOrder(rosa),
  );

  const { status, body } = await server.guest.get('/feed?tab=news');

  assert.equal(status, 200);
  assert.deepEqual(
    body.items.map(({ text, isNews, author }) => [
      text,
      isNews,
      author.isPress,
    ]),
    [['noticia', true, true]],
  );
});

test("acceptance check 10: a linked post is in its crop's feed, after the crop's news", async t => {
  const { rosa, press, inTurn, read } = await start(t);
  const news = text => () =>
    publish(press, { text, isNews: true, cropId: CACAO });
  await inTurn(
    news('noticia 1'),
    () => publish(rosa, { text: 'mi cacao', cropId: CACAO }),
    news('noticia 2'),
    news('noticia 3'),
    () => postOrder(rosa, { title: 'vendo cacao' }),
    () => postOrder(rosa, { title: 'vendo maíz', cropId: 'maiz-duro' }),
    () => publish(rosa, { text: 'mi maíz', cropId: 'maiz-duro' }),
  );

  const allNews = ['noticia 3', 'noticia 2', 'noticia 1'];
  assert.deepEqual(await read(`tab=posts&cropId=${CACAO}`), [
    ...allNews,
    'mi cacao',
  ]);
  assert.deepEqual(await read(`tab=all&cropId=${CACAO}`), [
    ...allNews,
    'vendo cacao',
    'mi cacao',
  ]);
  assert.deepEqual(await read(`tab=news&cropId=${CACAO}`), allNews);
});

test('each tab lists its own kind, newest first, with no phone for a guest', async t => {
  const { server, rosa, inTurn, read } = await start(t);
  await inTurn(
    () => postOrder(rosa, { title: 'anuncio 1' }),
    () => publish(rosa, { text: 'texto 1' }),
    () => postOrder(rosa, { title: 'anuncio 2' }),
  );

  assert.deepEqual(await read('tab=all'), [
    'anuncio 2',
    'texto 1',
    'anuncio 1',
  ]);
  assert.deepEqual(await read('tab=orders'), ['anuncio 2', 'anuncio 1']);
  assert.deepEqual(await read('tab=posts'), ['texto 1']);

  await inTurn(
    () =>
      postOrder(rosa, {
        title: 'Llama al 0991234567',
        description: 'O al 0991234567',
      }),
    () => publish(rosa, { text: 'Llama al 0991234567' }),
  );
  const { body } = await server.guest.get('/feed?limit=2');
  assert.deepEqual(
    body.items.map(item => item.type),
    ['post', 'order'],
  );
  assert.doesNotMatch(JSON.stringify(body), /1234567/);
});

test('posting and deleting between pages repeats and misses nothing', async t => {
  const { rosa, press, read } = await start(t);
  const texts = ['uno', 'dos', 'tres'];
  const posts = [];
  for (const text of texts) {
    await postOrder(rosa, { title: `anuncio ${text}` });
    posts.push(await publish(rosa, { text }));
  }

  const seen = await read('tab=all', {
    between: async () => {
      await rosa.delete(`/posts/${posts.pop().id}`);
      await Promise.all([postOrder(press), publish(press)]);
    },
  });

  assert.deepEqual(seen, [
    'tres',
    'dos',
    'uno',
    'anuncio tres',
    'anuncio dos',
    'anuncio uno',
  ]);
});

test('what is closed, expired, hidden or by someone who left is not listed', async t => {
  const { server, rosa, press, read } = await start(t);
  await postOrder(rosa, { title: 'vencido' });
  server.clock.advance(60 * DAY);
  await rosa.post(`/orders/${(await postOrder(rosa)).id}/close`);
  const { id: postId } = await publish(rosa, { text: 'oculto' });
  await server.db.transaction(tx => hidePost(tx, { postId }));
  await Promise.all([postOrder(press), publish(press, { isNews: true })]);
  await leave(press);
  await publish(rosa, { text: 'visible' });

  assert.deepEqual(await read('tab=all', { client: rosa }), ['visible']);
  assert.deepEqual(await read('', { path: '/users/Rosa/posts' }), ['visible']);
  assert.deepEqual(
    await read('', { client: rosa, path: '/users/rosa/posts' }),
    ['visible', 'oculto'],
  );
  assert.equal((await rosa.get('/users/diario/posts')).status, 404);
});

test('news stops being news when its author loses the badge', async t => {
  const { server, rosa, press, read } = await start(t);
  const moderator = await server.signUpModerator('moderadora');
  const { id } = await publish(press, {
    text: 'antes',
    isNews: true,
    cropId: CACAO,
  });
  await rosa.put('/users/diario/follow');

  await moderator.delete('/admin/users/diario/press');

  assert.deepEqual(await read('tab=news'), []);
  assert.deepEqual(
    await read('', { client: rosa, path: '/feed/following' }),
    [],
  );
  assert.deepEqual(await read(`tab=posts&cropId=${CACAO}`), ['antes']);
  assert.equal((await rosa.get(`/posts/${id}`)).body.isNews, false);
});

test('followed news holds all the news of those I follow, and nothing else', async t => {
  const { server, rosa, press, inTurn, read } = await start(t);
  const [radio, other] = await Promise.all(
    ['radio', 'otro'].map(server.signUpPress),
  );
  await Promise.all(
    ['diario', 'radio'].map(name => rosa.put(`/users/${name}/follow`)),
  );
  const authors = [
    radio,
    press,
    press,
    other,
    press,
    radio,
    press,
    press,
    press,
  ];
  await inTurn(
    ...authors.map(
      (author, index) => () =>
        publish(author, { text: `n${index}`, isNews: true }),
    ),
    () => publish(press, { text: 'saludo' }),
  );

  assert.deepEqual(
    await read('', { client: rosa, path: '/feed/following' }),
    [8, 7, 6, 5, 4, 2, 1, 0].map(index => `n${index}`),
  );
});

test('a cursor from another list is refused', async t => {
  const { server } = await start(t);

  const { status, body } = await server.guest.get('/feed?tab=all&cursor=7');

  assert.deepEqual([status, body.error.fields], [400, { cursor: 'invalid' }]);
});
