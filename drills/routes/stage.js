import assert from 'node:assert/strict';
import { copyDatabase } from '../../server/operations/copyDatabase.js';
import { readConfig } from '../../server/platform/config.js';
import { openContext } from '../../server/platform/context.js';
import { importPrices } from '../../server/testing/prices.js';
import { photoWithMetadata, setScene } from '../../server/testing/scene.js';
import { startTestServer } from '../../server/testing/testServer.js';
import { routeTable } from './routeTable.js';

const PRICES = [
  { cropId: 'cacao-ccn51', month: '2026-10', price: 140, province: '12' },
  { cropId: 'cacao-ccn51', month: '2026-11', price: 150, province: '12' },
];

const uploadForm = async () => {
  const form = new FormData();
  form.append('file', new Blob([await photoWithMetadata()]), 'foto.jpg');
  return form;
};

const listRoutes = (document, table) =>
  Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => {
      const name = `${method.toUpperCase()} ${path}`;
      assert.ok(table[name], `${name} needs a row in routeTable.js`);
      const [statuses, example] = table[name];
      return {
        name,
        method,
        path,
        operation,
        statuses,
        queries: [''],
        ...example,
      };
    }),
  );

export const urlOf = ({ path, at, query }) =>
  path.replace(/\{\w+\}/, () => at) + (query ? `?${query}` : '');

/**
 * A test server with the scene set and its log kept. `routes` joins the OpenAPI document to the table, and `reset()`
 * puts every row back, so that no request depends on an earlier one.
 */
export const setStage = async () => {
  const logged = [];
  const server = await startTestServer(null, {
    env: { LOG_LEVEL: 'info' },
    logTo: { write: line => logged.push(line) },
  });
  await importPrices(server.context, PRICES);
  const scene = { ...(await setScene(server)), upload: await uploadForm() };
  const { body: document } = await server.guest.get('/openapi.json');
  const table = routeTable(scene);

  const config = readConfig({ DATA_DIR: server.storage.dir });
  const { db: saved } = await openContext({ config });
  await copyDatabase(server.db, saved);

  return {
    server,
    scene,
    logged,
    document,
    table,
    routes: listRoutes(document, table),
    reset: () => copyDatabase(saved, server.db),
    close: () => saved.close().then(server.close),
  };
};

/** What every answer has, whatever was asked: the security headers and, on a refusal, the API's error shape. */
export const assertWellFormed = ({ status, headers, body }, about) => {
  assert.ok(status < 500, `${status} for ${about}`);
  assert.equal(headers['x-content-type-options'], 'nosniff', about);
  assert.equal(headers['referrer-policy'], 'no-referrer', about);
  assert.match(
    headers['content-security-policy'],
    /frame-ancestors 'none'/,
    about,
  );
  if (status < 400) return;
  assert.equal(headers['cache-control'], 'no-store', about);
  assert.match(body.error?.code ?? '', /^[a-z_]+$/, about);
  assert.match(body.error.message, /\w \w/, about);
};
