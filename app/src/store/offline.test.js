import AsyncStorage from '@react-native-async-storage/async-storage';
import { formatInstant } from '@feria/domain/format';
import { act, screen, waitFor } from '@testing-library/react-native';
import { postOrder } from '../../../server/testing/orders';
import { closeApp, openApp, press, type } from '../testing/app';
import { device } from '../testing/device';
import { withServer } from '../testing/server';

const server = withServer();

const offlineBanner = () =>
  `Sin conexión – datos del ${formatInstant(Date.now(), 'es')}`;

const findCacao = async () => {
  await type('Buscar cultivo', 'ccn51');
  return screen.findByText('Cacao CCN-51 seco');
};

const storedText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

test('acceptance check 12: offline, cached prices show under the banner and Create is disabled', async () => {
  await openApp({ link: 'precios' });
  await findCacao();

  await closeApp();
  device.isOnline = false;
  await openApp({ link: 'precios' });
  expect(await findCacao()).toBeOnTheScreen();
  expect(screen.getByText(offlineBanner())).toBeOnTheScreen();
  await press('Mercado');
  expect(
    await screen.findByRole('button', { name: 'Publicar un anuncio' }),
  ).toBeDisabled();
});

test('prices are kept even if she never opened them', async () => {
  await openApp();
  await waitFor(async () =>
    expect(await storedText()).toContain('cacao-ccn51'),
  );
  await closeApp();
  device.isOnline = false;
  await openApp({ link: 'precios' });
  expect(await findCacao()).toBeOnTheScreen();
});

test('a cold start with no signal is still signed in, with the chart and the feed that she saw', async () => {
  const user = await server.signUp('rosa');
  await postOrder(user, { title: 'Mi cosecha' });
  await openApp({ user });
  await screen.findByText('Mi cosecha');
  await openApp({ link: 'precios/maiz-duro' });
  await screen.findByText('Promedio');

  await closeApp();
  device.isOnline = false;
  await openApp({ link: 'precios/maiz-duro' });
  expect(await screen.findByText('Promedio')).toBeOnTheScreen();
  await press('Inicio');
  expect(await screen.findByText('Mi cosecha')).toBeOnTheScreen();
  await press('Panel');
  expect(screen.queryByText('Entra a tu cuenta')).toBeNull();
});

test('what was never loaded says so, and loads by itself when the signal is back', async () => {
  device.isOnline = false;
  await openApp({ link: 'precios' });
  await screen.findByText('Esto se cargará cuando vuelva la señal.');
  await act(async () => device.setOnline(true));
  expect(await findCacao()).toBeOnTheScreen();
});

test.each([502, 200, 'dropped'])(
  'a failed refresh (%s) shows a retry banner over the cached data',
  async fate => {
    await openApp({ link: 'precios' });
    await findCacao();
    device.fateOf = () => fate;
    await openApp({ link: 'precios' });
    await screen.findByText(/No pudimos actualizar/);
    expect(await findCacao()).toBeOnTheScreen();

    device.fateOf = () => null;
    await press('Reintentar');
    await screen.findByText('Cacao CCN-51 seco');
    await waitFor(() =>
      expect(screen.queryByText(/No pudimos actualizar/)).toBeNull(),
    );
  },
);

test.each(['{"data":', '[]', '{"data":7,"loadedAt":1}'])(
  'a corrupt cache (%s) is dropped quietly',
  async damage => {
    await openApp({ link: 'precios' });
    await findCacao();
    await closeApp();
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiSet(keys.map(key => [key, damage]));
    await openApp({ link: 'precios' });
    expect(await findCacao()).toBeOnTheScreen();
  },
);

test('a revoked token leads to sign-in, and leaves nothing private but her draft', async () => {
  const user = await server.signUp('ana');
  const order = await postOrder(user, { contactPhone: '0990000777' });
  await openApp({ link: 'nuevo-anuncio', user });
  await type('Título', 'A medio escribir');
  await openApp({ link: `anuncio/${order.id}` });
  await screen.findByText(/099 000 0777/);
  await closeApp();
  expect(await storedText()).not.toContain(user.token);

  await user.post('/auth/logout');
  await openApp();
  await screen.findByLabelText('Contraseña');
  await closeApp();
  expect(device.keychain).toEqual({});
  const stored = await storedText();
  expect(stored).not.toMatch(/990000777|ana@example/);
  expect(stored).toContain('A medio escribir');

  await openApp({ link: 'nuevo-anuncio', user: await server.signUp('beto') });
  expect(await screen.findByLabelText('Título')).toHaveDisplayValue('');
});
