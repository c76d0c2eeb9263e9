import assert from 'node:assert/strict';
import test from 'node:test';
import { startTestServer } from '../testing/testServer.js';
import { removeLikesBy } from './lifecycle.js';
import { notificationsOf, publish, trustOf } from '../testing/community.js';

const start = async t => {
  const server = await startTestServer(t);
  const [rosa, luis] = await Promise.all(['rosa', 'luis'].map(server.signUp));
  const { id: postId } = await publish(rosa);
  const path = `/posts/${postId}`;
  return { server, rosa, luis, postId, path, like: `${path}/like` };
};

test('liking again and again counts once and notifies once', async t => {
  const { server, rosa, luis, postId, path, like } = await start(t);

  for (const method of ['put', 'put', 'delete', 'delete', 'put']) {
    const isLiked = method === 'put';
    const { body } = await luis[method](like);
    assert.deepEqual(body, {
      userId: luis.id,
      postId,
      isLiked,
      likeCount: Number(isLiked),
    });
    assert.equal(await trustOf(rosa), isLiked ? 12 : 10);
  }

  assert.deepEqual(await notificationsOf(rosa), ['like']);
  assert.equal((await luis.get(path)).body.isLiked, true);
  assert.equal((await rosa.get(path)).body.isLiked, false);
  assert.equal((await server.guest.put(like)).status, 401);
});

test('liking my own post earns no points and no notification', async t => {
  const { rosa, like } = await start(t);

  assert.equal((await rosa.put(like)).body.likeCount, 1);

  assert.equal(await trustOf(rosa), 10);
  assert.deepEqual(await notificationsOf(rosa), []);
});

test('the count is right after many people toggle at once', async t => {
  const { server, path, like } = await start(t);
  const fans = await Promise.all(
    ['ana', 'eva', 'juan', 'jose'].map(server.signUp),
  );

  await Promise.all(
    fans.flatMap(fan =>
      ['put', 'delete', 'put', 'put', 'delete', 'put'].map(method =>
        fan[method](like),
      ),
    ),
  );

  const views = await Promise.all(fans.map(fan => fan.get(path)));
  assert.equal(
    views[0].body.likeCount,
    views.filter(view => view.body.isLiked).length,
  );
});

test("removing someone's likes lowers the counts and the points they gave", async t => {
  const { server, rosa, luis, path, like } = await start(t);
  await luis.put(like);

  await server.db.transaction(tx => removeLikesBy(tx, luis.id));

  assert.equal((await rosa.get(path)).body.likeCount, 0);
  assert.equal(await trustOf(rosa), 10);
});
