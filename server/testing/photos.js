import sharp from 'sharp';

/** A plain green picture, to be finished with `.jpeg()` or `.png()`. */
export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#4a7c35' } });

/** Sends any bytes to `POST /media` as the client of a user, and returns the answer. */
export const sendFile = (user, bytes, { field = 'file' } = {}) => {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return user.post('/media', form);
};

/** Uploads a small photo: `{ url, thumbnailUrl }`. */
export const uploadPhoto = async user => {
  const { status, body } = await sendFile(
    user,
    await picture().jpeg().toBuffer(),
  );
  if (status !== 201)
    throw new Error(`Could not upload a photo: ${JSON.stringify(body)}`);
  return body;
};
