import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  runningClock,
  startTestServer,
} from '../../server/testing/testServer.js';
import { CHROMIUM, launchBrowser, newPhone } from './browser.js';

/**
 * A test in Chromium against the real server, with the starter prices. `play({ server, open })` gets
 * `open(link, { user, … })`, which gives a new phone's page. An error thrown in any page fails the test.
 */
export const story = (name, play) =>
  test(name, { skip: !CHROMIUM && 'Chromium is not installed' }, async t => {
    const browser = await launchBrowser();
    t.after(() => browser.close());
    const server = await startTestServer(t, {
      starterPrices: true,
      clock: runningClock(),
    });
    const address = await server.listen();
    const crashes = [];

    const open = async (link, options) => {
      const page = await newPhone(browser, address, options);
      page.on('pageerror', error => crashes.push(error.stack));
      await page.goto(link);
      return page;
    };

    await play({ server, open });
    assert.deepEqual(crashes, []);
  });

export const press = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: typeof name === 'string' }).click();

/** Waits until the screen in front shows this text. */
export const see = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

export const fill = (page, label, text) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

/** Opens the field with this label, searches in its sheet, and takes the option whose name starts with `option`. */
export const choose = async (page, label, typed, option) => {
  await press(page, new RegExp(`^${label}:`));
  const sheet = page.getByRole('dialog', { name: label });
  await sheet.getByRole('searchbox').fill(typed);
  await sheet
    .getByRole('button', { name: new RegExp(`^${option}`) })
    .first()
    .click();
};
