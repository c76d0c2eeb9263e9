import { PHOTO } from '@feria/domain/photos';
import pLimit from 'p-limit';
import sharp from 'sharp';

const QUALITY = 78;
const THUMBNAIL = { side: 480, bytes: 27_000, qualities: [75, 60, 45, 30, 20] };

// One photo at a time, on one thread and with nothing kept: the other cores and the memory stay with the readers.
const inTurn = pLimit(1);
sharp.cache(false);
sharp.concurrency(1);

const within = side => ({
  width: side,
  height: side,
  fit: 'inside',
  withoutEnlargement: true,
});

// Leaves and grain take several times the bytes of a plain scene, so the quality drops until the size fits.
const renderThumbnail = async full => {
  const small = sharp(full).resize(within(THUMBNAIL.side));
  let thumbnail;
  for (const quality of THUMBNAIL.qualities) {
    thumbnail = await small.jpeg({ quality }).toBuffer();
    if (thumbnail.length <= THUMBNAIL.bytes) break;
  }
  return thumbnail;
};

const render = async file => {
  // Cheap cameras write JPEGs that raise warnings and look fine. sharp writes no metadata unless asked to.
  const full = await sharp(file, { autoOrient: true, failOn: 'error' })
    .resize(within(PHOTO.maxSide))
    .flatten({ background: 'white' })
    .jpeg({ quality: QUALITY })
    .toBuffer();
  return { full, thumbnail: await renderThumbnail(full) };
};

/** `{ full, thumbnail }` as JPEG: upright, resized and with no metadata. */
export const renderPhoto = file => inTurn(render, file);
