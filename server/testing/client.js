export const PASSWORD = 'una clave larga';

const METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/**
 * Calls the API as a guest or with a token: `client.post('/orders', body, headers)` gives `{ status, body, headers }`.
 * `send` takes `{ method, url, headers, payload }` and returns that same answer.
 */
export const createClient = (send, token) => {
  const authorization = token && { authorization: `Bearer ${token}` };
  const call = method => (url, payload, headers) =>
    send({
      method: method.toUpperCase(),
      url,
      payload,
      headers: { ...authorization, ...headers },
    });
  return {
    token,
    ...Object.fromEntries(METHODS.map(method => [method, call(method)])),
  };
};

/** Registers a user, and returns their client together with their `id` and `username`. */
export const signUp = async (send, username) => {
  const account = {
    username,
    email: `${username}@example.com`,
    password: PASSWORD,
    roles: ['producer'],
  };
  const { status, body } = await createClient(send).post(
    '/auth/register',
    account,
  );
  if (status !== 201)
    throw new Error(`Could not register ${username}: ${JSON.stringify(body)}`);
  return { ...createClient(send, body.token), id: body.user.id, username };
};

/** The statuses of answers that raced each other, lowest first. */
export const statusesOf = answers => answers.map(({ status }) => status).sort();

const readBody = (type, bytes) =>
  type?.includes('json') && bytes.length > 0 ? JSON.parse(bytes) : bytes;

export const sendByInjection = app => async request => {
  const { statusCode: status, headers, rawPayload } = await app.inject(request);
  return {
    status,
    headers,
    body: readBody(headers['content-type'], rawPayload),
  };
};

export const sendByHttp =
  address =>
  async ({ method, url, payload, headers }) => {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(address + url, {
      method,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const body = readBody(response.headers.get('content-type'), bytes);
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body,
    };
  };
