import assert from 'node:assert/strict';
import { inspect } from './support/inspect.js';
import { press, see, story } from './support/story.js';

const chartOf = page => page.getByRole('img', { name: /precio/ });

story(
  'a grower finds the price of her cacao in her province, and compares it',
  async ({ open }) => {
    const page = await open('precios');
    await see(page, 'Solo de referencia · datos hasta jun 2026');
    await inspect(page, 'prices');

    await press(page, 'Elegir');
    await see(page, 'Todo el país');
    await inspect(page, 'prices-provinces');
    await page.getByLabel('Buscar provincia').fill('los rios');
    await press(page, 'Los Ríos');
    await see(page, '$114,87');
    await inspect(page, 'prices-los-rios');

    await page.getByLabel('Buscar cultivo').fill('tractor');
    await see(page, 'No encontramos «tractor»');
    await inspect(page, 'prices-no-match');
    await page.getByLabel('Buscar cultivo').fill('CACAO');
    await press(page, /^Cacao mezclado seco/);
    await see(page, 'feb 2026 · $114,87');

    const { width, height } = await chartOf(page).boundingBox();
    await chartOf(page).tap({ position: { x: width - 52, y: height / 2 } });
    await see(page, 'dic 2025 · $221,44');
    await inspect(page, 'crop');

    await press(page, /^Precio mundial/);
    await see(page, 'Mundial · Nueva York y Londres · Banco Mundial');
    await see(page, '$154,09');
    await inspect(page, 'crop-world');
  },
);

story(
  'she watches a crop and finds it on her Dashboard',
  async ({ server, open }) => {
    const user = await server.signUp('rosa');
    const page = await open('precios/banano-cavendish-spot', { user });
    await press(page, 'Seguir este cultivo');
    await press(page, '10 %', 'radio');
    await inspect(page, 'crop-watch');
    await press(page, 'Seguir');
    await see(page, 'Lo verás en tu Panel');

    await press(page, 'Panel', 'tab');
    await see(page, 'Aviso desde 10 %');
    await inspect(page, 'watched-crops');
  },
);

story('the longest figures fit a phone 320 wide', async ({ open }) => {
  const page = await open('precios/pimienta', { width: 320 });
  await chartOf(page).waitFor();
  await inspect(page, 'crop-narrow');
  const beyondEdge = await page
    .getByText('$')
    .evaluateAll(texts =>
      texts
        .filter(text => text.getBoundingClientRect().right > 320)
        .map(text => text.textContent),
    );
  assert.deepEqual(beyondEdge, []);
});
