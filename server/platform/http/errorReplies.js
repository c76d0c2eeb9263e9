import { STATUS_CODES } from 'node:http';
import { errorText } from '@feria/domain/errors/index';
import { isMissingParent, isOutage } from '../database/failures.js';
import { ApiError, invalid, notFound } from '../errors.js';
import { API_HEADERS, setSecurityHeaders } from './securityHeaders.js';

const CODE_BY_STATUS = {
  404: 'not_found',
  408: 'no_answer',
  413: 'too_large',
  414: 'too_large',
  415: 'unsupported_type',
  431: 'too_large',
};
const CODE_BY_KEYWORD = {
  required: 'required',
  maxLength: 'too_long',
  maxItems: 'too_many',
};
const STATUS_BY_PARSER_CODE = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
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

const fromStatus = status =>
  new ApiError(status, CODE_BY_STATUS[status] ?? 'invalid');

const toApiError = error => {
  if (error instanceof ApiError) return error;
  if (error.validation) return fromValidation(error);
  if (isMissingParent(error)) return notFound();
  const { statusCode: status } = error;
  if (status >= 400 && status < 500) return fromStatus(status);
  if (isOutage(error))
    return new ApiError(503, 'unavailable', { retryAfterMs: OUTAGE_RETRY_MS });
  return new ApiError(500, 'internal');
};

const toBody = ({ code, fields }, language) => ({
  error: { code, message: errorText(code, language), fields },
});

/** Answers any failure as `{ error: { code, message, fields? } }`, in Spanish unless English is asked for. */
export const replyWithError = (error, request, reply) => {
  const refusal = toApiError(error);
  const { status, retryAfterMs } = refusal;
  if (status >= 500)
    request.log.error({ err: error, req: request }, 'request failed');
  if (retryAfterMs) reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  const language = /^en/i.test(request.headers['accept-language'])
    ? 'en'
    : 'es';
  // The router's own errors pass no hook, and a route may have set a cache lifetime before it failed.
  setSecurityHeaders(request, reply);
  reply.code(status).type('application/json').send(toBody(refusal, language));
};

/** The same answer, written straight to a connection whose bytes never became a request. */
export const refuseConnection = (error, socket) => {
  // A client that hangs up first must not end the process.
  socket.on('error', () => {});
  if (!socket.writable) return socket.destroy();
  const status = STATUS_BY_PARSER_CODE[error.code] ?? 400;
  const body = JSON.stringify(toBody(fromStatus(status), 'es'));
  const headers = Object.entries({
    ...API_HEADERS,
    connection: 'close',
    'content-type': 'application/json; charset=utf-8',
    'content-length': Buffer.byteLength(body),
  }).map(header => header.join(': '));
  const statusLine = `HTTP/1.1 ${status} ${STATUS_CODES[status]}`;
  socket.end([statusLine, ...headers, '', body].join('\r\n'), () =>
    socket.destroy(),
  );
};
