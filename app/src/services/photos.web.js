// A photo's bytes go to IndexedDB. Its uri, which drafts keep in the far smaller localStorage,
// is a small preview with the photo's key as its fragment.
import { PHOTO } from '@feria/domain/photos';
import { clear, delMany, get, keys, set } from 'idb-keyval';
import { JPEG_QUALITY, photoMissing } from './photoRules';

const PREVIEW_SIDE = 240;
const PHOTOS_KEPT = 60;

const chooseFiles = attributes =>
  new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', ...attributes });
    input.onchange = input.oncancel = () => resolve([...input.files]);
    input.click();
  });

const drawWithin = (bitmap, side) => {
  const scale = Math.min(1, side / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(bitmap.width * scale);
  canvas.height = Math.round(bitmap.height * scale);
  const pen = canvas.getContext('2d');
  // JPEG has no transparency, and would turn a PNG's into black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas;
};

const keepPhoto = async file => {
  const bitmap = await createImageBitmap(file);
  const jpeg = await new Promise(resolve =>
    drawWithin(bitmap, PHOTO.maxSide).toBlob(
      resolve,
      'image/jpeg',
      JPEG_QUALITY,
    ),
  );
  const preview = drawWithin(bitmap, PREVIEW_SIDE).toDataURL(
    'image/jpeg',
    JPEG_QUALITY,
  );
  bitmap.close();
  // Keys sort by age, so that the oldest can be dropped.
  const key = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
  await set(key, jpeg);
  await delMany((await keys()).slice(0, -PHOTOS_KEPT));
  return { uri: `${preview}#${key}` };
};

// One at a time, since a decoded photo takes some 50 MB.
const keepPhotos = async (files, onChosen) => {
  if (files.length > 0) onChosen();
  const result = { photos: [] };
  for (const file of files) {
    try {
      result.photos.push(await keepPhoto(file));
    } catch {
      result.failure = 'unreadable';
    }
  }
  return result;
};

/** `onChosen` is called when the shrinking starts, which on a slow phone takes a second for each photo. */
export const pickPhotos = async (limit, onChosen) =>
  limit < 1
    ? { photos: [] }
    : keepPhotos(
        (await chooseFiles({ multiple: limit > 1 })).slice(0, limit),
        onChosen,
      );

export const takePhoto = async onChosen =>
  keepPhotos(await chooseFiles({ capture: 'environment' }), onChosen);

export const photoFormData = async uri => {
  const jpeg = await get(uri.slice(uri.indexOf('#') + 1));
  if (!jpeg) throw photoMissing();
  const form = new FormData();
  form.append('file', jpeg, 'photo.jpg');
  return form;
};

/** For signing out, so that the next user of this browser finds none. */
export const forgetPhotos = () => clear();
