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

// redux-persist writes each key of a slice as JSON of its own.
const persisted = slice =>
  JSON.stringify(
    Object.fromEntries(
      Object.entries(slice).map(([key, value]) => [key, JSON.stringify(value)]),
    ),
  );

/** A new phone, optionally signed in as `user`, with `settings` and larger text. Other options are Playwright's. */
export const newPhone = async (
  browser,
  address,
  { user, settings, fontScale, width = 390, ...options } = {},
) => {
  const stored = {
    'feria.token': user?.token,
    'persist:session':
      user && persisted({ user: (await user.get('/me')).body }),
    'persist:settings': settings && persisted(settings),
  };
  const localStorage = Object.entries(stored).flatMap(([name, value]) =>
    value ? [{ name, value }] : [],
  );
  const context = await browser.newContext({
    baseURL: `${address}/app/`,
    viewport: { width, height: 844 },
    hasTouch: true,
    locale: 'es-EC',
    timezoneId: 'America/Guayaquil',
    storageState: { origins: [{ origin: address, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(20_000);
  // A chat link is answered here, so that no test reaches another host.
  await context.route(
    url => url.origin !== address,
    route => route.fulfill({ body: '' }),
  );
  const page = await context.newPage();
  if (fontScale) {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Page.setFontSizes', {
      fontSizes: { standard: 16 * fontScale },
    });
  }
  return page;
};
