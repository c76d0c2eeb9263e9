import { open } from 'node:fs/promises';
import { PHOTO } from '@feria/domain/photos';
import { ApiError, invalid } from '../platform/errors.js';

const JPEG_OR_PNG = /^(ffd8ff|89504e470d0a1a0a)/;
const FORM_OVERHEAD_BYTES = 64 * 1024;

const LIMITS = {
  fileSize: PHOTO.maxBytes,
  files: 1,
  fields: 10,
  fieldSize: 1024,
};

const wrongType = () => new ApiError(415, 'photo_type');
const tooLarge = () => new ApiError(413, 'photo_too_large');

// The parser's errors carry no status, and it logs each of them. All but the disk's come from a broken form or a
// dropped connection, which is no news for the operator: that request's log stays silent.
const saveQuietly = async request => {
  const { log } = request;
  request.log = log.child({}, { level: 'silent' });
  try {
    const saved = await request.saveRequestFiles({
      limits: LIMITS,
      throwFileSizeLimit: false,
    });
    request.log = log;
    return saved;
  } catch (error) {
    if (!error.syscall) throw invalid({ file: 'invalid' });
    request.log = log;
    throw error;
  }
};

const signatureOf = async file => {
  const handle = await open(file);
  const { buffer } = await handle
    .read(Buffer.alloc(8))
    .finally(() => handle.close());
  return buffer.toString('hex');
};

/** Streams the form's file to a temporary one, which goes when the request ends: a slow upload holds no memory. */
export const receiveFile = async request => {
  if (!request.isMultipart()) throw wrongType();
  if (request.headers['content-length'] > PHOTO.maxBytes + FORM_OVERHEAD_BYTES)
    throw tooLarge();
  // The parser's own size error can be missed, leaving a file cut short. `truncated` is always right.
  const { files } = await saveQuietly(request);
  const part = files.find(each => each.fieldname === 'file');
  if (!part) throw invalid({ file: 'required' });
  if (part.file.truncated) throw tooLarge();
  // The encoder also reads SVG and much else, and none of those parsers should meet a stranger's file.
  if (!JPEG_OR_PNG.test(await signatureOf(part.filepath))) throw wrongType();
  return part.filepath;
};
