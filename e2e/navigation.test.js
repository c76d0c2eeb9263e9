import assert from 'node:assert/strict';
import { inspect } from './support/inspect.js';
import { press, see, story } from './support/story.js';

const pathOf = page => new URL(page.url()).pathname;

story(
  'tabs and screens have addresses, and Back retraces them',
  async ({ open }) => {
    const page = await open('/');
    await press(page, 'Panel', 'tab');
    await see(page, 'Entra a tu cuenta');
    assert.equal(pathOf(page), '/app/panel');
    await inspect(page, 'guest-dashboard');

    await press(page, 'Iniciar sesión');
    await page.waitForURL('entrar');
    await page.goBack();
    await page.waitForURL('panel');
    await see(page, 'Entra a tu cuenta');
  },
);

story(
  'a link opens its screen over its tab, and an unknown one opens Home',
  async ({ open }) => {
    const page = await open('precios/cacao-ccn51');
    await press(page, 'Volver');
    await page.waitForURL('precios');

    await page.goto('no-existe');
    await page.waitForURL('inicio');
  },
);

story('a wide window keeps the width of a phone', async ({ open }) => {
  const page = await open('precios', { width: 1280 });
  const { width } = await page.getByRole('tablist').last().boundingBox();
  assert.equal(width, 480);
});
