export const JPEG_QUALITY = 0.8;

/** What `photoFormData` rejects with when a draft has outlived its photo's file. */
export const photoMissing = () =>
  Object.assign(new Error('The photo is no longer on this device'), {
    code: 'photo_missing',
  });
