import { errorText } from '@feria/domain/errors/index';
import { isMissingParent, isOutage } from '../database/failures.js';
import { ApiError, invalid, notFound } from '../errors.js';

const CODE_BY_STATUS = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
};
const CODE_BY_KEYWORD = {
  required: 'required',
  maxLength: 'too_long',
  maxItems: 'too_many',
};
const OUTAGE_RETRY_MS = 5000;

const fromValidation = ({ validation: [problem], validationContext }) => {
  if (validationContext === 'params') return notFound();
  const field =
    problem.instancePath.split('/')[1] ?? problem.params.missingProperty;
  return invalid(
    field && { [field]: CODE_BY_KEYWORD[problem.keyword] ?? 'invalid' },
  );
};

const toApiError = error => {
  if (error instanceof ApiError) return error;
  if (error.validation) return fromValidation(error);
  if (isMissingParent(error)) return notFound();
  const { statusCode: status } = error;
  if (status >= 400 && status < 500)
    return new ApiError(status, CODE_BY_STATUS[status] ?? 'invalid');
  if (isOutage(error))
    return new ApiError(503, 'unavailable', { retryAfterMs: OUTAGE_RETRY_MS });
  return new ApiError(500, 'internal');
};

/** Answers any failure as `{ error: { code, message, fields? } }`, in Spanish unless English is asked for. */
export const replyWithError = (error, request, reply) => {
  const { status, code, fields, retryAfterMs } = toApiError(error);
  if (status >= 500)
    request.log.error({ err: error, req: request }, 'request failed');
  if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  const language = /^en/i.test(request.headers['accept-language'])
    ? 'en'
    : 'es';
  reply
    .code(status)
    .type('application/json')
    .send({ error: { code, message: errorText(code, language), fields } });
};
