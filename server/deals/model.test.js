import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sql } from '../platform/sql.js';
import { startTestServer } from '../testing/testServer.js';
import {
  applyDeadlines,
  createWorld,
  DAY,
  shownStatus,
  standingOf,
} from '../testing/dealModel.js';
import { MOVES } from '../testing/dealMoves.js';
import { recountAllTrust } from './trust.js';

const SEED = Number(process.env.MODEL_SEED ?? 593);
const RUNS = Number(process.env.MODEL_RUNS ?? 6);

// Mostly whole days, so that deadlines are met on the very instant; 1 ms less to fall just short of them.
const jump = fc.record({
  ms: fc.constantFrom(
    DAY,
    DAY,
    3 * DAY,
    7 * DAY - 1,
    7 * DAY,
    23 * DAY,
    30 * DAY - 1,
    30 * DAY,
    1,
  ),
  runsJobs: fc.boolean(),
});
const attempt = name =>
  fc.record({
    name: fc.constant(name),
    rolls: fc.tuple(fc.nat(), fc.nat(), fc.nat()),
  });
const anyAttempt = fc.constantFrom(...Object.keys(MOVES)).chain(attempt);
const inTurn = (...names) => fc.tuple(...names.map(attempt));

const aroundDeadline = days =>
  fc.record({
    ms: fc.constantFrom(days * DAY - 1, days * DAY),
    runsJobs: fc.boolean(),
  });
const dealMade = inTurn('order', 'comment', 'request', 'confirm');
// The same rolls pick the same pair.
const dealRepeated = fc
  .tuple(dealMade, aroundDeadline(30))
  .map(([deal, wait]) => [...deal, wait, ...deal]);
const lateAnswer = fc.tuple(
  attempt('order'),
  attempt('contact'),
  attempt('request'),
  aroundDeadline(7),
  attempt('confirm'),
);

// Single random steps seldom add up to a deal or a penalty, so some come in the order that leads to one.
const script = fc
  .array(
    fc.oneof(
      { arbitrary: anyAttempt, weight: 10 },
      { arbitrary: jump, weight: 3 },
      {
        arbitrary: inTurn('order', 'comment', 'contact', 'request'),
        weight: 2,
      },
      { arbitrary: dealMade, weight: 2 },
      { arbitrary: dealRepeated, weight: 1 },
      { arbitrary: lateAnswer, weight: 1 },
      {
        arbitrary: inTurn('order', 'contact', 'request', 'withdraw'),
        weight: 1,
      },
      {
        arbitrary: inTurn('order', 'contact', 'request', 'decline', 'request'),
        weight: 1,
      },
      { arbitrary: inTurn('post', 'like'), weight: 2 },
      { arbitrary: inTurn('report', 'dismiss', 'report', 'uphold'), weight: 2 },
    ),
    { minLength: 45, maxLength: 45 },
  )
  .map(steps => steps.flat());

/** `pick` favours the newest of a list, and `usually` gives way to anyone one time in eight. */
const diceOf = (world, [a, b, c]) => {
  const anyone = world.users[b % world.users.length];
  return {
    anyone,
    pick: list =>
      list === world.users
        ? anyone
        : list.at(a % 4 ? -1 : (a / 4) % list.length),
    usually: user => (c % 8 === 7 ? anyone : user),
  };
};

const play = async ({ server, moderator, world, allowed }, step) => {
  if (step.ms) {
    world.now = server.clock.advance(step.ms);
    if (step.runsJobs) await server.runJobs();
    return;
  }
  const move = MOVES[step.name](world, diceOf(world, step.rolls));
  if (!move) return;
  const [method, url, payload] = move.call;
  const { status, body } = await (move.by?.client ?? moderator)[method](
    url,
    payload,
  );
  move.by?.requestsAt.push(world.now);
  assert.ok(
    status < 500 && status < 300 === move.isAllowed,
    `${method} ${url}: ${status} ${JSON.stringify(body)}`,
  );
  if (!move.isAllowed) return;
  move.apply(body);
  allowed.add(step.name);
};

const compare = async ({ server, moderator, world }) => {
  const read = async (client, url) => (await client.get(url)).body;
  const orders = await Promise.all(
    world.orders.map(order => read(moderator, `/orders/${order.id}`)),
  );
  assert.deepEqual(
    orders.map(order => order.status),
    world.orders.map(shownStatus),
  );

  // From the table, because a party who asked would earn activity.
  const deals = await server.db.all(
    sql`SELECT id, status FROM completions ORDER BY id`,
  );
  assert.deepEqual(
    deals,
    world.deals.map(({ id, status }) => ({ id, status })),
  );

  for (const user of world.users) {
    const { trustScore, completedCount, trust } = await read(
      server.guest,
      `/users/${user.client.username}`,
    );
    assert.deepEqual(
      {
        score: trustScore,
        sum: trust.sum,
        completedCount,
        partners: trust.partners,
      },
      standingOf(world, user),
    );
  }
};

test('random actions and clock jumps leave every status and score as an independent model has them', async () => {
  const allowed = new Set();
  const property = fc.asyncProperty(script, async steps => {
    const server = await startTestServer();
    try {
      const moderator = await server.signUpModerator('moderadora');
      const users = await Promise.all(
        ['ana', 'beto', 'carla'].map(server.signUp),
      );
      const game = {
        server,
        moderator,
        allowed,
        world: createWorld(server.clock.now(), users),
      };
      for (const step of steps) {
        await play(game, step);
        applyDeadlines(game.world);
        await compare(game);
      }
      assert.equal((await recountAllTrust(server.context)).corrected, 0);
    } finally {
      await server.close();
    }
  });
  await fc.assert(property, {
    unbiased: true,
    seed: SEED,
    numRuns: RUNS,
    endOnFailure: true,
    includeErrorInReport: true,
  });
  assert.deepEqual([...allowed].sort(), Object.keys(MOVES).sort());
});
