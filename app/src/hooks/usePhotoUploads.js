import { useState } from 'react';
import { useUploadPhotoMutation } from '../store/media';

/**
 * Sends a form's `photos`, each `{ uri, url? }`, one by one. Each address is written into the form, and so into its
 * draft, as it arrives: after a failure only the rest are sent again.
 */
export const usePhotoUploads = () => {
  const [upload] = useUploadPhotoMutation();
  const [progress, setProgress] = useState(null);

  const sendOne = async (photos, index) => {
    const onProgress = fraction =>
      setProgress({ number: index + 1, count: photos.length, fraction });
    onProgress(0);
    const { data, error } = await upload({
      uri: photos[index].uri,
      onProgress,
    });
    if (!error) return data.url;
    throw [400, 413, 415].includes(error.status)
      ? { ...error, fields: { photos: error.code } }
      : error;
  };

  /** Calls `save(urls)` once every photo is on the server, and resolves to its result. */
  const withPhotos = async (form, save) => {
    let { photos } = form.values;
    const store = changed =>
      form.setFieldValue('photos', (photos = changed), false);
    try {
      for (let index = 0; index < photos.length; index++) {
        if (photos[index].url) continue;
        const url = await sendOne(photos, index);
        store(
          photos.map((photo, at) => (at === index ? { ...photo, url } : photo)),
        );
      }
      setProgress(null);
      return await save(photos.map(photo => photo.url));
    } catch (error) {
      // The server clears photos that a draft left unused for long, so the next try sends them afresh.
      if (error.fields?.photos === 'photo_gone')
        store(photos.map(photo => (photo.uri ? { uri: photo.uri } : photo)));
      throw error;
    } finally {
      setProgress(null);
    }
  };

  return { progress, withPhotos };
};
