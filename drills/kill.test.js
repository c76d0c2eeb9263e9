import { test } from 'node:test';
import fc from 'fast-check';
import { createSite } from '../server/testing/site.js';
import { assertNothingHalfMade, assertNothingLost } from './support/audit.js';
import { ROUNDS, SEED } from './support/rounds.js';
import { addPeople, tradeUntilKilled } from './support/trading.js';

const PEOPLE_PER_ROUND = 200;

const killPoints = fc.sample(fc.nat(300), {
  seed: SEED,
  numRuns: ROUNDS,
  unbiased: true,
  examples: [0],
});

const killUnderWrites = async (site, server, ledger, writesAfterPhoto) => {
  const people = await site.inspect(context =>
    addPeople(context, PEOPLE_PER_ROUND),
  );
  await tradeUntilKilled(server, { people, ledger, writesAfterPhoto });
};

const audit = async (t, site, server, ledger) => {
  await assertNothingLost(server, ledger);
  await site.inspect(assertNothingHalfMade);
  const count = step => ledger.deals.filter(entry => entry[step]).length;
  t.diagnostic(
    `kept ${count('order')} orders, ${count('confirmation')} confirmed deals and ${ledger.photos.length} photos`,
  );
};

test(`${ROUNDS} rounds of kill -9 under writes lose nothing acknowledged and leave nothing half made`, async t => {
  const site = await createSite(t);
  const ledger = { deals: [], photos: [] };
  for (const point of killPoints)
    await killUnderWrites(site, await site.serve(), ledger, point);
  await audit(t, site, await site.serve(), ledger);
});

test('when one of two processes is killed under writes, the other has everything and carries on', async t => {
  const site = await createSite(t);
  const [doomed, survivor] = await Promise.all([site.serve(), site.serve()]);
  const ledger = { deals: [], photos: [] };
  await killUnderWrites(site, doomed, ledger, killPoints.at(-1));
  await audit(t, site, survivor, ledger);
});
