import { DAY } from './time.js';

export const PHOTO = {
  maxBytes: 8 * 1024 * 1024,
  maxSide: 1600,
  maxPixels: 50_000_000,
  maxSourceSide: 10_000,
  uploadsPerDay: 200,
  // How long an upload waits for the draft that will use it.
  unattachedMs: 30 * DAY,
};

const PHOTO_URL = /^\/media\/([0-9a-f]{20})\.jpg$/;

export const photoUrl = name => `/media/${name}.jpg`;

/** The stored name in one of our photo URLs, or null for any other text. */
export const photoName = url => PHOTO_URL.exec(url)?.[1] ?? null;

/** The small version of an uploaded photo. Any other address, such as a file on the phone, is returned as it is. */
export const thumbnailOf = url => url.replace(PHOTO_URL, '/media/$1-s.jpg');
