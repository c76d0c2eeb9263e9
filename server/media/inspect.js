import { open } from 'node:fs/promises';
import { PHOTO } from '@feria/domain/photos';
import sharp from 'sharp';
import { ApiError } from '../platform/errors.js';

const JPEG_OR_PNG = /^(ffd8ff|89504e470d0a1a0a)/;
// A progressive JPEG or an interlaced PNG cannot be read line by line: all of it is held, at up to 2 bytes a sample.
const MAX_SAMPLES_HELD = 30_000_000;

export const refuseAsDamaged = () => {
  throw new ApiError(400, 'photo_damaged');
};

const signatureOf = async file => {
  const handle = await open(file);
  const { buffer } = await handle
    .read(Buffer.alloc(8))
    .finally(() => handle.close());
  return buffer.toString('hex');
};

const isTooBig = ({ width, height, channels, isProgressive }) =>
  width * height > PHOTO.maxPixels ||
  Math.max(width, height) > PHOTO.maxSourceSide ||
  (isProgressive && width * height * channels > MAX_SAMPLES_HELD);

/** Refuses, from its header alone, a file that is not a JPEG or PNG or that would take too much memory to decode. */
export const inspectPhoto = async file => {
  // sharp also reads SVG and much else, and none of those parsers should meet a stranger's file.
  if (!JPEG_OR_PNG.test(await signatureOf(file)))
    throw new ApiError(415, 'photo_type');
  const header = await sharp(file, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsDamaged);
  if (isTooBig(header)) throw new ApiError(413, 'photo_too_many_pixels');
};
