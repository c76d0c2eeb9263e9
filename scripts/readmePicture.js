// Remakes docs/screens.png from the built web app and the demo data.
import { fileURLToPath } from 'node:url';
import { launchBrowser, newPhone } from '../e2e/support/browser.js';
import { sideBySide } from '../e2e/support/pictures.js';
import { fillWithDemo } from '../server/demo/fill.js';
import { runningClock, startTestServer } from '../server/testing/testServer.js';

const SCREENS = [
  ['precios', 'light'],
  ['precios/cacao-mezclado', 'light'],
  ['mercado', 'light'],
  ['usuario/demo_rosa', 'dark'],
];

const server = await startTestServer(null, { clock: runningClock() });
await fillWithDemo(server.context, { orders: 300, posts: 40, comments: 200 });
const browser = await launchBrowser();
const page = await newPhone(browser, await server.listen(), {
  settings: { province: '12' },
});

const pictures = [];
for (const [link, colorScheme] of SCREENS) {
  await page.emulateMedia({ colorScheme });
  await page.goto(link, { waitUntil: 'networkidle' });
  pictures.push(await page.screenshot());
}
await sideBySide(pictures, page.viewportSize())
  .png({ palette: true })
  .toFile(fileURLToPath(new URL('../docs/screens.png', import.meta.url)));
await browser.close();
await server.close();
