import { PHOTO } from '@feria/domain/photos';
import { Image } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { JPEG_QUALITY, photoMissing } from './photoRules';

const OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO.maxSide,
  maxHeight: PHOTO.maxSide,
  quality: JPEG_QUALITY,
  // Makes iOS hand over JPEG instead of HEIC.
  assetRepresentationMode: 'compatible',
};

const toResult = ({ assets = [], errorCode }, limit) => {
  if (errorCode)
    return {
      photos: [],
      failure: errorCode === 'permission' ? 'denied' : 'unavailable',
    };
  // Older Android pickers ignore the limit, and a failed resize returns the original.
  const chosen = assets.slice(0, limit);
  const photos = chosen
    .filter(({ fileSize = 0 }) => fileSize <= PHOTO.maxBytes)
    .map(({ uri }) => ({ uri }));
  return photos.length < chosen.length
    ? { photos, failure: 'too_large' }
    : { photos };
};

/**
 * Gives `{ photos: [{ uri }], failure? }`, resized. Cancelling gives no photos and no failure.
 * A failure is 'denied', 'unavailable', 'too_large' or 'unreadable', and may come with photos.
 */
export const pickPhotos = async limit =>
  // To the library, a limit of 0 means no limit.
  limit < 1
    ? { photos: [] }
    : toResult(
        await launchImageLibrary({ ...OPTIONS, selectionLimit: limit }),
        limit,
      );

export const takePhoto = async () => toResult(await launchCamera(OPTIONS), 1);

/** The body of `POST /media`. */
export const photoFormData = async uri => {
  // The system may clear the picker's files, and uploading a missing one looks like a lost signal.
  await Image.getSize(uri).catch(() => Promise.reject(photoMissing()));
  const form = new FormData();
  // The picker's type and name are unreliable, and the server judges by the bytes.
  form.append('file', { uri, type: 'image/jpeg', name: 'photo.jpg' });
  return form;
};

/** The system clears the picker's temporary files by itself. */
export const forgetPhotos = async () => {};
