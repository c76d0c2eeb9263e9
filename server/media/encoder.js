// A program of its own, run once a photo: `node encoder.js FILE` writes `{ full, thumbnail }` or `{ refusal }`.
import { constants, getPriority, setPriority } from 'node:os';
import { serialize } from 'node:v8';
import { PHOTO } from '@feria/domain/photos';
import sharp from 'sharp';

const QUALITY = 78;
const THUMBNAIL = { side: 480, bytes: 27_000, qualities: [75, 60, 45, 30, 20] };
// A progressive JPEG or an interlaced PNG cannot be read line by line: all of it is held, at up to 2 bytes a sample.
const MAX_SAMPLES_HELD = 40_000_000;

const isTooBig = ({ width, height, channels, isProgressive }) =>
  width * height > PHOTO.maxPixels ||
  Math.max(width, height) > PHOTO.maxSourceSide ||
  (isProgressive && width * height * channels > MAX_SAMPLES_HELD);

const within = side => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});

// Leaves and grain take several times the bytes of a plain scene, so the quality drops until the size fits.
const makeThumbnail = async full => {
  const small = sharp(full).resize(within(THUMBNAIL.side));
  let thumbnail;
  for (const quality of THUMBNAIL.qualities) {
    thumbnail = await small.jpeg({ quality }).toBuffer();
    if (thumbnail.length <= THUMBNAIL.bytes) break;
  }
  return thumbnail;
};

const encode = async file => {
  // Cheap cameras write JPEGs that raise warnings and look fine.
  const photo = sharp(file, { failOn: 'error', limitInputPixels: false });
  if (isTooBig(await photo.metadata()))
    return { refusal: 'photo_too_many_pixels' };
  // sharp writes no metadata unless asked to.
  const full = await photo
    .autoOrient()
    .resize(within(PHOTO.maxSide))
    .flatten({ background: 'white' })
    .jpeg({ quality: QUALITY })
    .toBuffer();
  return { full, thumbnail: await makeThumbnail(full) };
};

// Readers come first. A priority that is lower already cannot be raised.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
sharp.cache(false);
sharp.concurrency(1);
const result = await encode(process.argv[2]).catch(() => ({
  refusal: 'photo_damaged',
}));
process.stdout.write(serialize(result));
