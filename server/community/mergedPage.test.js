import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { mergedPage } from './mergedPage.js';

const sourceOf = (times, index) => {
  const rows = times
    .sort((a, b) => a - b)
    .map((createdAt, at) => ({ id: at + 1, createdAt, source: index }))
    .reverse();
  return {
    rows,
    isPinned: index === 0,
    load: async ({ fromId, count }) =>
      rows.filter(row => row.id <= fromId).slice(0, count),
    present: row => row,
  };
};

test('pages of any size give every row once: the pinned source, then the rest by date', async () => {
  const times = fc.array(fc.nat(9), { maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(times, times, times),
      fc.integer({ min: 1, max: 8 }),
      async (lists, limit) => {
        const sources = lists.map(sourceOf);
        const seen = [];
        let cursor;
        do {
          const page = await mergedPage(sources, { cursor, limit });
          assert.ok(page.next === null || page.items.length === limit);
          seen.push(...page.items);
          cursor = page.next;
        } while (cursor);

        const [pinned, ...rest] = sources.map(source => source.rows);
        assert.deepEqual(seen, [
          ...pinned,
          ...rest.flat().sort((a, b) => b.createdAt - a.createdAt),
        ]);
      },
    ),
    { seed: 6 },
  );
});
