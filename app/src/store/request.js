import axios from 'axios';
import { serverUrl } from '../services/serverAddress';
import { selectToken, signedOut } from './session';

// No default Content-Type: with one, axios would turn a photo's form data into JSON.
const client = axios.create({ timeout: 25_000 });

// A proxy or a carrier's portal can answer with a page of its own instead of our JSON.
const toError = response => {
  if (!response) return { status: 0, code: 'no_answer' };
  const { code = 'unavailable', fields } = response.data?.error ?? {};
  return { status: response.status, code, fields };
};

const isOurAnswer = ({ status, data }) =>
  status === 204 || typeof data === 'object';

/**
 * Every call to the server. An endpoint gives a path or an axios config; a failure is `{ status, code, fields }`,
 * with status 0 when nothing answered.
 */
export const request = async (
  pathOrConfig,
  { dispatch, getState, signal },
  options,
) => {
  const config =
    typeof pathOrConfig === 'string' ? { url: pathOrConfig } : pathOrConfig;
  const token = selectToken(getState());
  const headers = {
    ...config.headers,
    ...(token && { Authorization: `Bearer ${token}` }),
  };
  try {
    const response = await client.request({
      ...config,
      url: serverUrl(config.url),
      headers,
      signal,
    });
    if (!isOurAnswer(response)) return { error: toError() };
    return { data: response.data || null, meta: { keptFor: options?.keptFor } };
  } catch ({ response }) {
    const isCurrentToken = token && token === selectToken(getState());
    if (response?.status === 401 && isCurrentToken)
      dispatch(signedOut({ hasExpired: true }));
    return { error: toError(response) };
  }
};
