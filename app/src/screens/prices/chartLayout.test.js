import fc from 'fast-check';
import {
  layOutChart,
  nearestDot,
  priceTicks,
  unbrokenRuns,
} from './chartLayout';

const SEEDED = { seed: 593 };
const PLOT = { left: 40, right: 320, top: 10, bottom: 150 };
const LABEL_WIDTH = 70;

const price = fc.double({ min: 0.001, max: 1e7, noNaN: true });

const pointIn = (month, dollars = 10) => ({
  date: new Date(Date.UTC(2021, month + 1, 0)).toISOString().slice(0, 10),
  price: dollars,
});

const layOut = points =>
  layOutChart({
    points,
    frequency: 'monthly',
    prices: priceTicks(points.map(point => point.price)),
    plot: PLOT,
    dateLabelWidth: LABEL_WIDTH,
  });

test('the price axis has a few round, distinct figures that enclose the prices', () => {
  expect(priceTicks([114.87, 345.48])).toEqual([100, 200, 300, 400]);
  fc.assert(
    fc.property(fc.array(price, { minLength: 1 }), prices => {
      const ticks = priceTicks(prices);
      expect([2, 3, 4, 5]).toContain(new Set(ticks).size);
      expect(ticks[0]).toBeGreaterThanOrEqual(0);
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(...prices) + 1e-6);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...prices) - 1e-6);
    }),
    SEEDED,
  );
});

test('any history lies inside the plot, over dates that do not collide', () => {
  const months = fc.uniqueArray(fc.nat(60), { minLength: 1 });
  fc.assert(
    fc.property(months, price, (unordered, dollars) => {
      const ordered = unordered.sort((a, b) => a - b);
      const { dots, dates } = layOut(
        ordered.map(month => pointIn(month, dollars * (1 + month))),
      );
      for (const { x, y } of dots) {
        expect(x >= PLOT.left && x <= PLOT.right).toBe(true);
        expect(y >= PLOT.top - 0.01 && y <= PLOT.bottom + 0.01).toBe(true);
      }
      dates
        .slice(1)
        .forEach(({ x }, index) =>
          expect(x - dates[index].x).toBeGreaterThanOrEqual(LABEL_WIDTH),
        );
    }),
    SEEDED,
  );
});

test('missing months take their room and break the line', () => {
  const points = [0, 1, 4].map(month => pointIn(month));
  const { dots } = layOut(points);
  expect(dots[2].x - dots[1].x).toBeCloseTo(3 * (dots[1].x - dots[0].x));
  expect(unbrokenRuns(points, 'monthly').map(run => run.length)).toEqual([
    2, 1,
  ]);
  expect(nearestDot(dots, dots[1].x + 20)).toBe(dots[1]);
});

test('a yearly line breaks only where a year is missing', () => {
  const points = [11, 23, 47].map(month => pointIn(month));
  expect(unbrokenRuns(points, 'annual').map(run => run.length)).toEqual([2, 1]);
});
