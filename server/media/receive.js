import { PHOTO } from '@feria/domain/photos';
import { isOutage } from '../platform/database/failures.js';
import { ApiError, invalid } from '../platform/errors.js';

const FORM_OVERHEAD_BYTES = 64 * 1024;

const LIMITS = {
  fileSize: PHOTO.maxBytes,
  files: 1,
  fields: 10,
  fieldSize: 1024,
};

const tooLarge = () => new ApiError(413, 'photo_too_large');

// The parser's errors for a broken form carry no status, so all but a failing disk are the sender's.
const refuseBrokenForm = error => {
  throw isOutage(error) ? error : invalid({ file: 'invalid' });
};

/** Streams the form's file to a temporary one, which goes when the request ends: a slow upload holds no memory. */
export const receiveFile = async request => {
  if (!request.isMultipart()) throw new ApiError(415, 'photo_type');
  if (request.headers['content-length'] > PHOTO.maxBytes + FORM_OVERHEAD_BYTES)
    throw tooLarge();
  // The parser's own size error can be missed, leaving a file cut short. `truncated` is always right.
  const { files } = await request
    .saveRequestFiles({ limits: LIMITS, throwFileSizeLimit: false })
    .catch(refuseBrokenForm);
  const part = files.find(each => each.fieldname === 'file');
  if (!part) throw invalid({ file: 'required' });
  if (part.file.truncated) throw tooLarge();
  return part.filepath;
};
