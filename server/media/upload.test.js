import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { after, before, test } from 'node:test';
import { PHOTO } from '@feria/domain/photos';
import { DAY } from '@feria/domain/time';
import sharp from 'sharp';
import { sql } from '../platform/sql.js';
import { statusesOf } from '../testing/client.js';
import { picture, sendFile, uploadPhoto } from '../testing/photos.js';
import { startTestServer } from '../testing/testServer.js';

let server;
let ana;
before(async () => {
  server = await startTestServer();
  ana = await server.signUp('ana');
});
after(() => server.close());

const fetched = async url => (await server.guest.get(url)).body;
const stored = async image =>
  fetched((await sendFile(ana, await image.toBuffer())).body.url);
const refusal = ({ status, body }) => [status, body.error?.code];
const padded = async size =>
  Buffer.concat([await picture().jpeg().toBuffer()], size);

test('a 4000×3000 photo on its side is stored upright at 1200×1600, with no metadata', async () => {
  const original = await picture(4000, 3000)
    .composite([
      {
        input: await picture(400, 400).negate().png().toBuffer(),
        gravity: 'northwest',
      },
    ])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Artist: 'finca secreta' },
      IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '1/1 48/1 7/1' },
    })
    .jpeg()
    .toBuffer();
  assert.ok(original.includes('finca secreta'));

  const { status, body } = await sendFile(ana, original);
  assert.equal(status, 201);
  for (const [url, size] of [
    [body.url, [1200, 1600]],
    [body.thumbnailUrl, [360, 480]],
  ]) {
    const bytes = await fetched(url);
    const { width, height, exif, icc, xmp } = await sharp(bytes).metadata();
    assert.deepEqual([width, height], size);
    assert.deepEqual([exif, icc, xmp].filter(Boolean), []);
    const [topRightRed] = await sharp(bytes)
      .extract({ left: width - 2, top: 1, width: 1, height: 1 })
      .raw()
      .toBuffer();
    assert.ok(topRightRed > 150, 'the marked corner turned with the photo');
  }
});

test('a small transparent PNG becomes a JPEG on white, and is not enlarged', async () => {
  const bytes = await stored(picture(40, 30).ensureAlpha(0).png());
  const { format, width } = await sharp(bytes).metadata();
  assert.deepEqual([format, width], ['jpeg', 40]);
  assert.equal((await sharp(bytes).raw().toBuffer())[0], 255);
});

test('the thumbnail of a busy scene stays near 25 KB', async () => {
  const raw = { width: 160, height: 120, channels: 3 };
  const busy = sharp(randomBytes(160 * 120 * 3), { raw }).resize(1600);
  const { body } = await sendFile(ana, await busy.jpeg().toBuffer());
  assert.ok((await fetched(body.thumbnailUrl)).length < 32_000);
});

test('a file is judged by its bytes, whatever it is called', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const [gif, webp] = [picture().gif(), picture().webp()];
  for (const bytes of [svg, '', await gif.toBuffer(), await webp.toBuffer()])
    assert.deepEqual(refusal(await sendFile(ana, bytes)), [415, 'photo_type']);
});

test('a photo that is cut short is refused, not stored half grey', async () => {
  for (const image of [picture(900, 900).jpeg(), picture(900, 900).png()]) {
    const whole = await image.toBuffer();
    for (const length of [12, whole.length / 2]) {
      const answer = await sendFile(ana, whole.subarray(0, length));
      assert.deepEqual(refusal(answer), [400, 'photo_damaged']);
    }
  }
});

test('8 MB is accepted and one byte more is not', async () => {
  assert.equal((await sendFile(ana, await padded(PHOTO.maxBytes))).status, 201);
  const answer = await sendFile(ana, await padded(PHOTO.maxBytes + 1));
  assert.deepEqual(refusal(answer), [413, 'photo_too_large']);
});

test('a file whose chunk ends exactly at the limit is still seen to be too large', async () => {
  const chunks = [
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n',
    await padded(PHOTO.maxBytes),
    'more',
    '\r\n--x--\r\n',
  ];
  const answer = await ana.post('/media', Readable.from(chunks), {
    'content-type': 'multipart/form-data; boundary=x',
    'transfer-encoding': 'chunked',
  });
  assert.deepEqual(refusal(answer), [413, 'photo_too_large']);
});

test('small files that would unpack into huge pictures are refused', async () => {
  for (const image of [
    picture(7100, 7100).jpeg({ optimiseCoding: false }),
    picture(PHOTO.maxSourceSide + 1, 10).png(),
    picture(4000, 4000).png({ progressive: true }),
  ]) {
    const answer = await sendFile(ana, await image.toBuffer());
    assert.deepEqual(refusal(answer), [413, 'photo_too_many_pixels']);
  }
});

test('a request that is not a whole form with a file is refused', async () => {
  const misnamed = await sendFile(ana, 'x', { field: 'photo' });
  assert.deepEqual(misnamed.body.error.fields, { file: 'required' });
  assert.equal((await ana.post('/media', { file: 'x' })).status, 415);
  assert.equal((await sendFile(server.guest, 'x')).status, 401);

  const cutOff =
    '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
  for (const type of [
    'multipart/form-data',
    'multipart/form-data; boundary=x',
  ]) {
    const answer = await ana.post('/media', cutOff, { 'content-type': type });
    assert.deepEqual(refusal(answer), [400, 'invalid']);
  }
});

test('the daily limit is exact when uploads arrive together, and ends at midnight', async () => {
  const luis = await server.signUp('luis');
  await uploadPhoto(luis);
  await server.db.run(
    sql`UPDATE counters SET used = ${PHOTO.uploadsPerDay - 3} WHERE user_id = ${luis.id}`,
  );
  const bytes = await picture().jpeg().toBuffer();
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => sendFile(luis, bytes)),
  );
  assert.deepEqual(
    statusesOf(answers),
    [201, 201, 201, 429, 429, 429, 429, 429],
  );
  server.clock.advance(DAY);
  assert.equal((await sendFile(luis, bytes)).status, 201);
});

test('a phone may keep a photo, and a proxy may not', async () => {
  const { url } = await uploadPhoto(ana);
  const { headers } = await server.guest.get(url);
  assert.equal(headers['content-type'], 'image/jpeg');
  assert.match(headers['cache-control'], /^private, .*immutable/);
  const again = await server.guest.get(url, undefined, {
    'if-none-match': headers.etag,
  });
  assert.equal(again.status, 304);

  for (const name of [`${'0'.repeat(20)}.jpg`, '..%2Fferia.sqlite']) {
    const missing = await server.guest.get(`/media/${name}`);
    assert.equal(missing.status, 404);
    assert.equal(missing.headers['cache-control'], 'no-store');
  }
});

test('an upload that breaks off is no error in the log', async t => {
  const lines = [];
  const own = await startTestServer(t, {
    logTo: { write: line => lines.push(line) },
    env: { LOG_LEVEL: 'error' },
  });
  const { status } = await (
    await own.signUp('luis')
  ).post(
    '/media',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nhalf',
    { 'content-type': 'multipart/form-data; boundary=b' },
  );
  assert.deepEqual([status, lines], [400, []]);
});
