import swagger from '@fastify/swagger';
import { version } from '../../version.js';
import { object, string } from './schemas.js';

const errorSchema = object(
  {
    error: object(
      {
        code: { ...string, description: 'Stable, for programs to act on' },
        message: {
          ...string,
          description: 'In Spanish, or in English with Accept-Language: en',
        },
        fields: {
          type: 'object',
          additionalProperties: string,
          description: 'The code of what is wrong with each field',
        },
      },
      ['code', 'message'],
    ),
  },
  ['error'],
);

const failure = description => ({
  description,
  content: {
    'application/json': { schema: { $ref: '#/components/schemas/Error' } },
  },
});

const FAILURES = {
  '4XX': failure('Refused. A 429 has Retry-After, in seconds'),
  503: failure('The database or the disk is out of reach; try again'),
};

// Added to the document alone: as response schemas, they would each be compiled at every start.
const addFailures = ({ openapiObject }) => {
  for (const operations of Object.values(openapiObject.paths))
    for (const { responses } of Object.values(operations))
      Object.assign(responses, FAILURES);
  return openapiObject;
};

/** Serves /openapi.json, made from the schemas of the routes that are registered afterwards. */
export const describeApi = async app => {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Feria', version },
      components: {
        schemas: { Error: errorSchema },
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
    },
    transformObject: addFailures,
  });
  app.get(
    '/openapi.json',
    { config: { access: 'guest' }, schema: { hide: true } },
    async () => app.swagger(),
  );
};

/** The plugin `routes`, with each of its routes listed under `tag` in the document. */
export const tagged = (tag, routes) => async (app, options) => {
  app.addHook('onRoute', route => {
    route.schema.tags = [tag];
  });
  await routes(app, options);
};
