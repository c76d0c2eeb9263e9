import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  FARM_GATE,
  importPrices,
  typedFile,
  withFile,
} from '../testing/prices.js';
import { runFeria } from '../testing/processes.js';
import { startTestServer } from '../testing/testServer.js';

const MAIZE = `${FARM_GATE}
2025,Enero,Loja,Maíz Duro Seco,Quintal,100,Libra,15,0.33
2025,Febrero,Loja,Maíz Duro Seco,Quintal,100,Libra,90,1.98
2025,Febrero,Guayas,Maíz Duro Seco,Quintal,100,Libra,16,0.35
2025,Febrero,Manabí,Maíz Duro Seco,Quintal,100,Libra,18,0.40
2025,Marzo,Loja,Maíz Duro Seco,Quintal,100,Libra,0,0
2025,Marzo,Loja,Mais Duro Seko,Quintal,100,Libra,15,0.33
`;

const start = async t => {
  const { context, guest, storage } = await startTestServer(t);
  // With any price in it, the database does not get the starter table.
  await importPrices(context, [
    { cropId: 'soya', month: '2025-01', price: 25 },
  ]);
  return {
    feria: (...args) => runFeria(['prices', ...args], storage.env),
    priceInLoja: async () =>
      (await guest.get('/crops?province=11')).body.items.find(
        crop => crop.id === 'maiz-duro',
      )?.latestPrice,
  };
};

test('import reports each row, a running server sees the result, and a hold can be released', async t => {
  const { feria, priceInLoja } = await start(t);
  await withFile(MAIZE, async file => {
    const rehearsal = await feria('import', '--dry-run', file);
    assert.match(rehearsal.stdout, /3 added.*nothing was saved/s);
    assert.ok(!(await priceInLoja()));

    const { code, stdout } = await feria('import', file);
    assert.equal(code, 0);
    assert.deepEqual(stdout.trimEnd().split('\n'), [
      `${file} (SIPA farm gate): 3 added, 0 changed, 0 unchanged, 1 held, 1 refused`,
      '  held, line 3: $90.00 per quintal, against $15.00 before and $17.00 elsewhere. If it is right: feria prices release maiz-duro.mag.farm_gate.loja 2025-02',
      '  refused, line 6: the price "0" must be above 0 and at most 1000000',
      '  unknown product, line 7: "Mais Duro Seko". Did you mean "Maíz duro seco"?',
      '  skipped: 1 of unknown products',
    ]);
  });
  assert.equal(await priceInLoja(), 15);

  const [, command] = /feria prices (.+)/.exec((await feria('held')).stdout);
  assert.equal((await feria(...command.split(' '))).code, 0);
  assert.equal(await priceInLoja(), 90);
  assert.equal((await feria('held')).stdout, 'No price is held.\n');
});

test('a market that Feria does not list is named in the report', async t => {
  const { feria } = await start(t);
  const price = { cropId: 'yuca', month: '2026-01', price: 9, province: '17' };
  const content = typedFile(
    ['Quito', 'Quitto'].map(market => ({ ...price, market })),
  );
  const { stdout } = await withFile(content, file =>
    feria('import', '--dry-run', file),
  );
  assert.match(
    stdout,
    /2 added.*\n {2}unlisted market, line 3: "Quitto"\..*\n {2}dry run/,
  );
});

test('a bad file gets one line, changes nothing, and does not stop the next', async t => {
  const { feria, priceInLoja } = await start(t);
  await withFile(MAIZE.slice(0, -20), async file => {
    const { code, stdout, stderr } = await feria('import', file);
    assert.deepEqual([code, stdout], [1, '']);
    assert.match(stderr, /^feria: .*: it is cut off: line 7 .*\n$/);
  });
  assert.ok(!(await priceInLoja()));

  await withFile(MAIZE, async file => {
    const { code, stderr } = await feria('import', `${file}.lost`, file);
    assert.equal(code, 1);
    assert.equal(stderr, `feria: ${file}.lost: there is no such file\n`);
  });
  assert.equal(await priceInLoja(), 15);
});

test('an import into a new database goes on top of the starter table', async t => {
  const { guest, storage } = await startTestServer(t);
  await withFile(MAIZE, file =>
    runFeria(['prices', 'import', file], storage.env),
  );
  const { items } = (await guest.get('/crops')).body;
  assert.ok(items.every(crop => crop.latestPrice > 0));
});
