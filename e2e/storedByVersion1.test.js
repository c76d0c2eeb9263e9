// What release 0.1.0 left in a browser. Every later release must open it whole, so these values are never edited.
import assert from 'node:assert/strict';
import sharp from 'sharp';
import { picture } from '../server/testing/photos.js';
import { press, see, story } from './support/story.js';

const PHOTO_KEY = '1799228721018-k3v9x0qz7b';

const draftsWith = preview =>
  JSON.stringify({
    ownerId: '"1"',
    byKey: JSON.stringify({
      post: {
        values: {
          text: 'Llueve en Quevedo',
          photos: [{ uri: `data:image/jpeg;base64,${preview}#${PHOTO_KEY}` }],
          cropId: '',
          isNews: false,
        },
        requestKey: 'Zp4-eW9aLk2JfH6oXy1Bn',
      },
    }),
    lastContact: 'null',
    _persist: '{"version":1,"rehydrated":true}',
  });

const leaveInBrowser = ({ drafts, key, bytes }) =>
  new Promise(resolve => {
    localStorage.setItem('persist:drafts', drafts);
    const opening = indexedDB.open('keyval-store');
    opening.onupgradeneeded = () =>
      opening.result
        .createObjectStore('keyval')
        .put(new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), key);
    opening.onsuccess = () => resolve();
  });

story(
  'a draft that 0.1.0 left in a browser is posted with its whole photo',
  async ({ server, open }) => {
    const photo = await picture(1200, 800).jpeg().toBuffer();
    const preview = await picture(240, 160).jpeg().toBuffer();
    // A page of the same origin where the app does not run, and so saves nothing over these.
    const page = await open('/health', { user: await server.signUp('rosa') });
    await page.evaluate(leaveInBrowser, {
      drafts: draftsWith(preview.toString('base64')),
      key: PHOTO_KEY,
      bytes: [...photo],
    });

    await page.goto('nueva-publicacion');
    await see(page, 'Fotos (1 de 4)');
    await press(page, 'Publicar');
    await page.waitForURL(/publicacion\/1/);

    const { text, photos } = (await server.guest.get('/posts/1')).body;
    assert.equal(text, 'Llueve en Quevedo');
    const sent = (await server.guest.get(photos[0])).body;
    assert.equal((await sharp(sent).metadata()).width, 1200);
  },
);
