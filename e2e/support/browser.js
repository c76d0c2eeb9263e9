import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, or the first Chromium on the PATH. */
export const CHROMIUM =
  process.env.CHROMIUM_PATH ??
  process.env.PATH.split(path.delimiter)
    .flatMap(folder => NAMES.map(name => path.join(folder, name)))
    .find(existsSync);

export const launchBrowser = () =>
  chromium.launch({ executablePath: CHROMIUM, args: ['--disable-quic'] });

/** A new phone with nothing stored, or signed in as `user`. Other options are Playwright's for a context. */
export const newPhone = async (
  browser,
  address,
  { user, width = 390, ...options } = {},
) => {
  const localStorage = user && [
    { name: 'feria.token', value: user.token },
    {
      name: 'persist:session',
      value: JSON.stringify({
        user: JSON.stringify((await user.get('/me')).body),
      }),
    },
  ];
  const context = await browser.newContext({
    baseURL: `${address}/app/`,
    viewport: { width, height: 844 },
    hasTouch: true,
    locale: 'es-EC',
    timezoneId: 'America/Guayaquil',
    storageState: user && { origins: [{ origin: address, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(20_000);
  // A chat link is answered here, so that no test reaches another host.
  await context.route(
    url => url.origin !== address,
    route => route.fulfill({ body: '' }),
  );
  return context.newPage();
};
