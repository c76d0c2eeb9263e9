export const API_HEADERS = {
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  // Answers can hold private data. A route that is safe to keep sets its own value.
  'cache-control': 'no-store',
};

/** The web build's pages may load from this server alone. react-native-web writes its styles inline. */
export const PAGE_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "connect-src 'self' data: blob:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

export const setSecurityHeaders = (request, reply) => {
  reply.headers(API_HEADERS);
  if (request.protocol === 'https')
    reply.header('strict-transport-security', 'max-age=31536000');
};

export const secureAnswers = app =>
  app.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request, reply);
    done();
  });
