import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { postOrder } from '../../../../server/testing/orders';
import { choose, openApp, press, select, type } from '../../testing/app';
import { device } from '../../testing/device';
import { withServer } from '../../testing/server';

const server = withServer();
const PHOTO =
  require.resolve('../../../android/app/src/main/res/mipmap-xhdpi/ic_launcher.png');

const ordersOf = async user =>
  (await user.get(`/orders?owner=${user.username}`)).body.items;

const fillInCacao = async username => {
  const user = await server.signUp(username);
  await openApp({ link: 'nuevo-anuncio', user });
  await choose('Cultivo', 'ccn51', /Cacao CCN-51 seco/);
  await type('Cantidad', '100');
  await type('Precio', '25');
  await choose('Cantón', 'quevedo', /Quevedo/);
  await type('Celular con WhatsApp', '099 000 0001');
  return user;
};

const publish = async () => {
  await press('Publicar anuncio');
  await screen.findByText('Abierto');
};

test('acceptance check 4: a new sell order is open, on Home and on its crop', async () => {
  const user = await fillInCacao('rosa');
  await type('Título', 'Mi cosecha');
  await publish();
  expect(await ordersOf(user)).toMatchObject([
    {
      status: 'open',
      cropId: 'cacao-ccn51',
      quantity: 100,
      unit: 'quintal',
      price: 25,
      canton: '1205',
    },
  ]);

  for (const link of ['inicio', 'precios/cacao-ccn51']) {
    await openApp({ link });
    await screen.findByText('Mi cosecha');
    expect(screen.getByText('$25,00 /quintal')).toBeOnTheScreen();
  }
});

test('acceptance check 5: price 0 and phone 123 show errors and block saving', async () => {
  const user = await fillInCacao('ana');
  await type('Precio', '0');
  await type('Celular con WhatsApp', '123');
  await press('Publicar anuncio');
  expect(await screen.findByText('Debe ser mayor que 0.')).toBeOnTheScreen();
  expect(screen.getByText(/^Faltan dígitos/)).toBeOnTheScreen();
  expect(await ordersOf(user)).toEqual([]);
});

test('the form echoes the amount, the total and the official price in her unit', async () => {
  await fillInCacao('beto');
  await choose('Cultivo', 'cacao mezclado', /Cacao mezclado/);
  await type('Precio', '18,5');
  expect(await screen.findByText('$18,50 /quintal')).toBeOnTheScreen();
  expect(
    screen.getByText('100 quintales (4.536 kg) Total: $1.850,00'),
  ).toBeOnTheScreen();
  expect(await screen.findByText('$114,87 /quintal')).toBeOnTheScreen();
  await select('Por cada', 'kg');
  expect(await screen.findByText('$2,53 /kg')).toBeOnTheScreen();
});

test('a save whose reply is lost makes one order, with what she changed after a restart', async () => {
  const user = await fillInCacao('cris');
  device.fateOf = ({ method }) => method === 'POST' && 'replyLost';
  await press('Publicar anuncio');
  await screen.findByText(/No pudimos conectarnos/);

  device.fateOf = () => null;
  await openApp({ link: 'nuevo-anuncio' });
  await screen.findByText('Recuperamos tu borrador.');
  await type('Precio', '30');
  await publish();
  expect(await ordersOf(user)).toMatchObject([{ price: 30 }]);

  await openApp({ link: 'nuevo-anuncio' });
  expect(await screen.findByLabelText('Cantidad')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Celular con WhatsApp')).toHaveDisplayValue(
    '099 000 0001',
  );
});

test('when the signal drops on photo 2 of 3 and the app is killed, the retry sends photos 2 and 3', async () => {
  const user = await fillInCacao('dora');
  device.photos = [PHOTO, PHOTO, PHOTO];
  await press('Galería');
  await screen.findByText('Fotos (3 de 6)');
  let uploads = 0;
  device.fateOf = ({ path }) =>
    path === '/media' && ++uploads === 2 && 'dropped';
  await press('Publicar anuncio');
  await screen.findByText(/No pudimos conectarnos/);

  await openApp({ link: 'nuevo-anuncio' });
  await publish();
  expect(uploads).toBe(4);
  expect((await ordersOf(user))[0].photos).toHaveLength(3);
});

test('offline, the form stays editable and nothing posts by itself', async () => {
  const user = await fillInCacao('elsa');
  await act(async () => device.setOnline(false));
  await type('Cantidad', '7');
  expect(
    screen.getByRole('button', { name: 'Publicar anuncio' }),
  ).toBeDisabled();
  await act(async () => device.setOnline(true));
  await openApp({ link: 'nuevo-anuncio' });
  expect(await screen.findByLabelText('Cantidad')).toHaveDisplayValue('7');
  expect(await ordersOf(user)).toEqual([]);
});

test("the day's eleventh order shows the limit", async () => {
  const user = await fillInCacao('fausto');
  for (let count = 0; count < 10; count++) await postOrder(user);
  await press('Publicar anuncio');
  expect(await screen.findByText(/10 anuncios/)).toBeOnTheScreen();
});

test('an edit shows on its card before the list has reloaded', async () => {
  const user = await server.signUp('hilda');
  await postOrder(user, { title: 'Cacao de Hilda' });
  await openApp({ link: 'mercado', user });
  await press(/Cacao de Hilda/);
  await press('Editar');
  await type('Título', 'Cacao fino de Hilda');
  device.fateOf = ({ path }) => path === '/orders' && 'dropped';
  await press('Guardar');
  await screen.findByText('Guardamos los cambios.');
  await press('Volver');
  expect(
    await screen.findByRole('button', { name: /Cacao fino de Hilda/ }),
  ).toBeOnTheScreen();
});

test.each([
  ['es', 'Guardar', 'Abierto'],
  ['en', 'Save', 'Open'],
])(
  'an edit saved untouched changes nothing, in %s',
  async (language, save, open) => {
    const user = await server.signUp(`gina_${language}`);
    await user.patch('/me', { language });
    await AsyncStorage.setItem(
      'persist:settings',
      JSON.stringify({ language: JSON.stringify(language) }),
    );
    const order = await postOrder(user, {
      price: 1250.5,
      quantity: 2000,
      unit: 'saco',
      packKg: 90.72,
    });
    await openApp({ link: `anuncio/${order.id}/editar`, user });
    await press(save);
    await screen.findByText(open);
    expect((await user.get(`/orders/${order.id}`)).body).toEqual(order);
  },
);
