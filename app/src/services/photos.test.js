import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchImageLibrary } from 'react-native-image-picker';
import { device } from '../testing/device';
import { photoFormData, pickPhotos, takePhoto } from './photos';

const folder = mkdtempSync(join(tmpdir(), 'feria-photos-'));
afterAll(() => rmSync(folder, { recursive: true }));

const file = (name, bytes = 10) => {
  writeFileSync(join(folder, name), new Uint8Array(bytes));
  return join(folder, name);
};

test('the picker is told to resize, and the limit holds even if it ignores it', async () => {
  device.photos = ['a', 'b', 'c'].map(name => file(name));
  expect((await pickPhotos(2)).photos).toHaveLength(2);
  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    maxWidth: 1600,
    maxHeight: 1600,
    selectionLimit: 2,
  });
});

test('with no room left the picker stays closed', async () => {
  launchImageLibrary.mockClear();
  expect(await pickPhotos(0)).toEqual({ photos: [] });
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('a photo over 8 MB is left out and the rest are kept', async () => {
  device.photos = [file('huge', 9_000_000), file('small')];
  expect(await pickPhotos(6)).toEqual({
    photos: [{ uri: expect.stringMatching(/small$/) }],
    failure: 'too_large',
  });
});

test.each([
  [null, undefined],
  ['permission', 'denied'],
  ['camera_unavailable', 'unavailable'],
])('the camera ending with %s gives the failure %s', async (code, failure) => {
  device.photoError = code;
  expect(await takePhoto()).toEqual({ photos: [], failure });
});

test('an upload carries the file, and says so when the file is gone', async () => {
  device.photos = [file('harvest', 123)];
  const [{ uri }] = (await takePhoto()).photos;
  const part = (await photoFormData(uri)).get('file');
  expect([part.size, part.type]).toEqual([123, 'image/jpeg']);

  rmSync(device.photos[0]);
  await expect(photoFormData(uri)).rejects.toMatchObject({
    code: 'photo_missing',
  });
});
