import assert from 'node:assert/strict';
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import axe from 'axe-core';
import { layoutProblems } from './layout.js';
import { sideBySide } from './pictures.js';

const SHOTS = fileURLToPath(new URL('../shots/', import.meta.url));

const seriousProblems = async () => {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
      ),
    );
};

const settle = async () => {
  await document.fonts.ready;
  await new Promise(resolve =>
    requestAnimationFrame(() => requestAnimationFrame(resolve)),
  );
  const ending = document
    .getAnimations()
    .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
  await Promise.allSettled(ending.map(animation => animation.finished));
};

/**
 * Checks the screen's layout as it stands, and runs axe-core in dark and in light. With SHOTS=1 it also saves both pictures side by
 * side as e2e/shots/NAME.png.
 */
export const inspect = async (page, name) => {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(axe.source);
  const pictures = [];
  const problems = [];
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(settle);
    if (process.env.SHOTS)
      pictures.unshift(await page.screenshot({ scale: 'css' }));
    problems.push(
      ...(await page.evaluate(seriousProblems)).map(
        problem => `${name}, ${colorScheme}: ${problem}`,
      ),
    );
  }
  if (process.env.SHOTS) {
    await mkdir(SHOTS, { recursive: true });
    await sideBySide(pictures, page.viewportSize()).toFile(
      `${SHOTS}${name}.png`,
    );
  }
  problems.push(
    ...(await page.evaluate(layoutProblems)).map(
      problem => `${name}: ${problem}`,
    ),
  );
  assert.ok(problems.length === 0, problems.join('\n'));
};
