import assert from 'node:assert/strict';
import { postOrder } from '../server/testing/orders.js';
import { inspect } from './support/inspect.js';
import { press, see, story } from './support/story.js';

const rowsOf = page => page.getByRole('button', { name: /\$\d/ });

const scrollTo = async (page, row) => {
  await page.mouse.move(200, 600);
  for (let turns = 0; turns < 500 && (await row.count()) === 0; turns++)
    await page.mouse.wheel(0, 600);
  await row.scrollIntoViewIfNeeded();
};

story(
  'a price search draws a screenful, more as she scrolls, and starts from the top at the next letter',
  async ({ server, open }) => {
    const { items } = (await server.guest.get('/crops')).body;
    const page = await open('precios');
    await see(page, '/quintal');
    await page.getByRole('searchbox').click();
    await inspect(page, 'prices-search-open');
    assert.ok((await rowsOf(page).count()) < 10);

    await scrollTo(page, rowsOf(page).nth(items.length - 1));
    await page.keyboard.type('papa');
    await rowsOf(page).first().filter({ hasText: /^Papa/ }).waitFor();
    await page.waitForFunction(
      row => row.getBoundingClientRect().top > 0,
      await rowsOf(page).first().elementHandle(),
    );
    assert.ok((await rowsOf(page).count()) < 10);

    await press(page, 'Borrar la búsqueda');
    await press(page, 'Cerrar la búsqueda');
    await see(page, 'Tubérculos');
  },
);

story(
  'the marketplace keeps the keyboard when a search takes its list back to the top',
  async ({ server, open }) => {
    const grower = await server.signUp('rosa');
    for (let lot = 1; lot <= 9; lot++)
      await postOrder(grower, { title: `Cacao del lote ${lot}` });
    const page = await open('mercado');
    await scrollTo(page, page.getByRole('button', { name: /lote 1\D/ }));

    const searched = page.waitForResponse(/q=cacao/);
    await page.getByRole('searchbox').pressSequentially('cacao');
    await searched;
    await see(page, 'lote 9');
    await page.keyboard.type(' seco');
    assert.equal(await page.getByRole('searchbox').inputValue(), 'cacao seco');
  },
);
