import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY } from '@feria/domain/time';
import { uploadPhoto } from '../testing/photos.js';
import { startTestServer } from '../testing/testServer.js';
import { hidePost, unhidePost } from './lifecycle.js';
import {
  comment,
  notificationsOf,
  publish,
  trustOf,
} from '../testing/community.js';

test('a post keeps its text, photos and crop, and guests see no phone in it', async t => {
  const server = await startTestServer(t);
  const rosa = await server.signUp('rosa');
  const { url } = await uploadPhoto(rosa);
  const text = 'Cacao a $120,50 <b>hoy</b>, llama al 099 123 4567';

  const created = await rosa.post('/posts', {
    text: `  ${text}\n`,
    photos: [url],
    cropId: 'cacao-ccn51',
  });

  assert.equal(created.status, 201);
  assert.equal(created.body.text, text);
  assert.deepEqual(created.body.photos, [url]);
  assert.equal(created.body.cropId, 'cacao-ccn51');
  assert.equal(created.body.author.username, 'rosa');
  const seen = await server.guest.get(`/posts/${created.body.id}`);
  assert.match(seen.body.text, /\$120,50/);
  assert.doesNotMatch(seen.body.text, /4567/);
});

test('a post outside the limits is refused by field, and one at them is taken', async t => {
  const server = await startTestServer(t);
  const [rosa, luis] = await Promise.all(['rosa', 'luis'].map(server.signUp));
  const { url } = await uploadPhoto(luis);
  const refusals = [
    [{ text: ' \n' }, { text: 'text_empty' }],
    [{ text: 'a'.repeat(2001) }, { text: 'post_too_long' }],
    [{ photos: Array(5).fill(url) }, { photos: 'post_too_many_photos' }],
    [{ photos: [url] }, { photos: 'photo_not_yours' }],
    [{ cropId: 'unicornio' }, { cropId: 'crop_not_listed' }],
  ];

  for (const [fields, errors] of refusals) {
    const { status, body } = await rosa.post('/posts', {
      text: 'Hola',
      ...fields,
    });
    assert.deepEqual([status, body.error.fields], [400, errors]);
  }
  assert.deepEqual((await rosa.get('/feed')).body.items, []);
  await publish(rosa, { text: '🌽'.repeat(2000) });
});

test('only a press account publishes news', async t => {
  const server = await startTestServer(t);
  const rosa = await server.signUp('rosa');
  const press = await server.signUpPress('diario');

  const refused = await rosa.post('/posts', { text: 'Hola', isNews: true });
  const news = await publish(press, { isNews: true });

  assert.deepEqual(
    [refused.status, refused.body.error.code],
    [403, 'press_only'],
  );
  assert.deepEqual([news.isNews, news.author.isPress], [true, true]);
});

test('exactly 20 posts a day, deleted ones included, however they arrive', async t => {
  const server = await startTestServer(t);
  const rosa = await server.signUp('rosa');
  const send = () => rosa.post('/posts', { text: 'Hola' });
  await rosa.delete(`/posts/${(await publish(rosa)).id}`);

  const answers = await Promise.all(Array.from({ length: 40 }, send));

  assert.equal(answers.filter(answer => answer.status === 201).length, 19);
  const refused = answers.find(answer => answer.status === 429);
  assert.equal(refused.body.error.code, 'post_limit');
  assert.equal(refused.headers['retry-after'], String(12 * 3600));
  server.clock.advance(DAY / 2);
  assert.equal((await send()).status, 201);
});

test('a save repeated with its key makes one post and uses one of the 20', async t => {
  const server = await startTestServer(t);
  const rosa = await server.signUp('rosa');
  const send = () =>
    rosa.post('/posts', { text: 'Hola' }, { 'idempotency-key': 'draft' });

  const answers = await Promise.all(Array.from({ length: 25 }, send));

  assert.deepEqual([...new Set(answers.map(answer => answer.status))], [201]);
  assert.equal((await rosa.get('/feed')).body.items.length, 1);
  await publish(rosa);
});

test('only its author deletes a post, and its comments, photos, notices and points go too', async t => {
  const server = await startTestServer(t);
  const [rosa, luis] = await Promise.all(['rosa', 'luis'].map(server.signUp));
  const { url } = await uploadPhoto(rosa);
  const post = await publish(rosa, { photos: [url] });
  await luis.put(`/posts/${post.id}/like`);
  const { id: commentId } = await comment(luis, post);

  assert.equal((await luis.delete(`/posts/${post.id}`)).status, 403);
  assert.equal((await rosa.delete(`/posts/${post.id}`)).status, 204);

  assert.equal((await rosa.get(`/posts/${post.id}`)).status, 404);
  assert.equal((await luis.delete(`/comments/${commentId}`)).status, 404);
  assert.equal((await server.guest.get(url)).status, 404);
  assert.deepEqual(await notificationsOf(rosa), []);
  assert.equal(await trustOf(rosa), 10);
});

test('a hidden post is for its author and moderators, until it is shown again', async t => {
  const server = await startTestServer(t);
  const [rosa, luis] = await Promise.all(['rosa', 'luis'].map(server.signUp));
  const moderator = await server.signUpModerator('moderadora');
  const { url } = await uploadPhoto(rosa);
  const { id: postId } = await publish(rosa, { photos: [url] });
  await luis.put(`/posts/${postId}/like`);
  const statuses = () =>
    Promise.all(
      [server.guest, luis, rosa, moderator].map(
        async client => (await client.get(`/posts/${postId}`)).status,
      ),
    );

  await server.db.transaction(tx => hidePost(tx, { postId }));
  assert.deepEqual(await statuses(), [404, 404, 200, 200]);
  assert.equal((await server.guest.get(url)).status, 404);
  assert.equal((await moderator.put(`/posts/${postId}/like`)).status, 404);
  assert.equal(await trustOf(rosa), 10);

  await server.db.transaction(tx => unhidePost(tx, { postId }));
  assert.deepEqual(await statuses(), [200, 200, 200, 200]);
  assert.equal((await server.guest.get(url)).status, 200);
  assert.equal(await trustOf(rosa), 12);
});
