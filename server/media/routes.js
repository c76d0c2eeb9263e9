import { mkdir } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { found } from '../platform/errors.js';
import { object, string } from '../platform/http/schemas.js';
import { storedPath } from './files.js';
import { findServable } from './queries.js';
import { receiveFile } from './receive.js';
import { storePhoto } from './upload.js';

// A photo never changes, so a phone keeps it. A proxy may not: it would go on serving one that was hidden.
const KEPT_BY_THE_PHONE = 'private, max-age=31536000, immutable';

const fileName = { ...string, pattern: '^[0-9a-f]{20}(-s)?\\.jpg$' };

// The form is streamed, so its schema is for the API's document alone.
const withFormInDocument = ({ schema, url }) => ({
  url,
  schema: {
    ...schema,
    body: object({ file: { ...string, format: 'binary' } }, ['file']),
  },
});

export const mediaRoutes = async (app, { context }) => {
  const { db, config } = context;
  await mkdir(config.mediaDir, { recursive: true });
  await app.register(multipart);
  await app.register(fastifyStatic, {
    root: config.mediaDir,
    serve: false,
    cacheControl: false,
    setHeaders: reply => reply.header('cache-control', KEPT_BY_THE_PHONE),
  });

  app.post(
    '/media',
    {
      config: { access: 'user', swaggerTransform: withFormInDocument },
      schema: {
        summary: 'Upload one JPEG or PNG photo, as the form field `file`',
        consumes: ['multipart/form-data'],
        response: { 201: object({ url: string, thumbnailUrl: string }) },
      },
    },
    async (request, reply) => {
      const file = await receiveFile(request);
      reply.code(201);
      return storePhoto(context, { userId: request.user.id, file });
    },
  );

  app.get(
    '/media/:file',
    {
      config: { access: 'guest' },
      schema: {
        summary: 'A photo or its thumbnail',
        params: object({ file: fileName }, ['file']),
      },
    },
    async ({ params: { file } }, reply) => {
      const [name] = file.split(/[-.]/);
      found(await findServable(db, name));
      return reply.sendFile(storedPath(file));
    },
  );
};
