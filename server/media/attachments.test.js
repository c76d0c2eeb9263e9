import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { PHOTO } from '@feria/domain/photos';
import { sql } from '../platform/sql.js';
import { uploadPhoto } from '../testing/photos.js';
import { startTestServer } from '../testing/testServer.js';
import { setPhotos, setPhotosHidden } from './attachments.js';
import { sweepPhotos } from './sweep.js';

const setUp = async t => {
  const server = await startTestServer(t);
  const ana = await server.signUp('ana');
  const photo = await uploadPhoto(ana);
  const on = targetId => ({ targetType: 'post', targetId });
  return {
    server,
    ana,
    photo,
    attach: (targetId, urls, user = ana) =>
      server.db.transaction(tx =>
        setPhotos(tx, { ...on(targetId), userId: user.id, urls }),
      ),
    hide: (targetId, hidden) =>
      server.db.transaction(tx =>
        setPhotosHidden(tx, { ...on(targetId), hidden }),
      ),
    statuses: ({ url, thumbnailUrl } = photo) =>
      Promise.all(
        [url, thumbnailUrl].map(
          async each => (await server.guest.get(each)).status,
        ),
      ),
    filesAfterSweep: async () => {
      await sweepPhotos(server.context);
      const paths = await readdir(server.config.mediaDir, { recursive: true });
      return paths.filter(path => path.endsWith('.jpg')).length;
    },
  };
};

test('only its uploader can attach a photo', async t => {
  const { server, photo, attach } = await setUp(t);
  const refused = { fields: { photos: 'photo_not_yours' } };
  await assert.rejects(
    attach('1', [photo.url], await server.signUp('luis')),
    refused,
  );
  await assert.rejects(attach('1', [`//example.com${photo.url}`]), refused);
});

test('an unattached photo waits 30 days for its draft, and then is reported as gone', async t => {
  const { server, ana, photo, attach, filesAfterSweep } = await setUp(t);
  const forgotten = await uploadPhoto(ana);
  server.clock.advance(PHOTO.unattachedMs - 1);
  assert.equal(await filesAfterSweep(), 4);
  await attach('1', [photo.url]);

  server.clock.advance(1);
  assert.equal(await filesAfterSweep(), 2);
  await assert.rejects(attach('2', [forgotten.url]), {
    fields: { photos: 'photo_gone' },
  });
});

test('a photo goes with the last of its uses', async t => {
  const { photo, attach, statuses, filesAfterSweep } = await setUp(t);
  await attach('1', [photo.url, photo.url]);
  await attach('2', [photo.url]);
  await attach('1', []);
  await attach('2', [photo.url]);
  assert.equal(await filesAfterSweep(), 2);
  assert.deepEqual(await statuses(), [200, 200]);

  await attach('2', []);
  assert.deepEqual(await statuses(), [404, 404]);
  assert.equal(await filesAfterSweep(), 0);
});

test('a photo that moves between targets during a sweep is either kept or refused', async t => {
  const { server, ana, attach, statuses } = await setUp(t);
  for (let round = 1; round <= 6; round++) {
    const photo = await uploadPhoto(ana);
    await attach(`${round}1`, [photo.url]);
    const [, moved] = await Promise.allSettled([
      attach(`${round}1`, []),
      attach(`${round}2`, [photo.url]),
      sweepPhotos(server.context),
    ]);
    await sweepPhotos(server.context);
    const [status] = await statuses(photo);
    assert.equal(status, moved.status === 'fulfilled' ? 200 : 404);
  }
});

test('a hidden photo is not served, even through another use, until it is shown again', async t => {
  const { photo, attach, hide, statuses, filesAfterSweep } = await setUp(t);
  await attach('1', [photo.url]);
  await hide('1', true);
  await attach('2', [photo.url]);
  assert.deepEqual(await statuses(), [404, 404]);
  assert.equal(await filesAfterSweep(), 2);
  await hide('1', false);
  assert.deepEqual(await statuses(), [200, 200]);
});

test("a leaving user's photos stop at once, and their files go with the account", async t => {
  const { server, ana, photo, attach, statuses, filesAfterSweep } =
    await setUp(t);
  await attach('1', [photo.url]);
  await uploadPhoto(await server.signUp('luis'));
  await server.db.run(
    sql`UPDATE users SET deletion_requested_at = 1 WHERE id = ${ana.id}`,
  );
  assert.deepEqual(await statuses(), [404, 404]);
  await server.db.run(sql`DELETE FROM users WHERE id = ${ana.id}`);
  assert.equal(await filesAfterSweep(), 2);
});
