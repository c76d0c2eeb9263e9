import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { deserialize } from 'node:v8';
import pLimit from 'p-limit';
import { ApiError } from '../platform/errors.js';

const ENCODER = fileURLToPath(new URL('encoder.js', import.meta.url));
const OPTIONS = { encoding: 'buffer', maxBuffer: Infinity, timeout: 60_000 };
const STATUS = { photo_too_many_pixels: 413, photo_damaged: 400 };

const run = promisify(execFile);
const inTurn = pLimit(1);

/**
 * `{ full, thumbnail }` as JPEG: upright, resized and with no metadata. Photos are encoded one at a time, each by a
 * process that then ends. Inside the server, the memory that a few large ones take would never be given back.
 */
export const renderPhoto = async file => {
  const { stdout } = await inTurn(
    run,
    process.execPath,
    [ENCODER, file],
    OPTIONS,
  );
  const { refusal, ...images } = deserialize(stdout);
  if (refusal) throw new ApiError(STATUS[refusal], refusal);
  return images;
};
