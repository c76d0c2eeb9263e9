import assert from 'node:assert/strict';
import test from 'node:test';
import { startTestServer } from '../testing/testServer.js';
import { leave, notificationsOf } from '../testing/community.js';

const FOLLOW_ROSA = '/users/Rosa/follow';

test('following again and again counts once and notifies once', async t => {
  const server = await startTestServer(t);
  const [rosa, luis] = await Promise.all(['rosa', 'luis'].map(server.signUp));

  for (const method of ['put', 'put', 'delete', 'delete', 'put']) {
    const isFollowed = method === 'put';
    assert.deepEqual((await luis[method](FOLLOW_ROSA)).body, {
      followerId: luis.id,
      followeeId: rosa.id,
      isFollowed,
      followerCount: Number(isFollowed),
      followingCount: 0,
    });
  }

  assert.deepEqual(await notificationsOf(rosa), ['follow']);
  assert.equal((await rosa.get('/users/luis')).body.followingCount, 1);
});

test('nobody follows themselves or an account that is gone, which leaves the counts', async t => {
  const server = await startTestServer(t);
  const [rosa, luis] = await Promise.all(['rosa', 'luis'].map(server.signUp));
  await rosa.put('/users/luis/follow');
  await luis.put(FOLLOW_ROSA);

  assert.equal((await rosa.put(FOLLOW_ROSA)).body.error.code, 'follow_self');
  await leave(rosa);

  assert.equal((await luis.put(FOLLOW_ROSA)).status, 404);
  const { body } = await luis.get('/users/luis');
  assert.deepEqual([body.followerCount, body.followingCount], [0, 0]);
});
