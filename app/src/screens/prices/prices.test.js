import { act, screen, within } from '@testing-library/react-native';
import { openApp, press, type } from '../../testing/app';
import { device } from '../../testing/device';
import { withServer } from '../../testing/server';

const server = withServer();

const CACAO =
  'precios/cacao-mezclado?seriesId=cacao-mezclado.mag.farm_gate.losrios';

const see = async text =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const setOnline = isOnline => act(async () => device.setOnline(isOnline));
const findChart = () =>
  screen.findByRole('img', { name: /^(Gráfico|En este período)/ });

const chooseProvince = async name => {
  await press(/^Tu provincia:/);
  await type('Buscar provincia', name);
  await press(name);
};

test('acceptance check 2: a year of a crop shows its chart, minimum, maximum, average and change', async () => {
  await openApp({ link: CACAO });
  await press(/^1M/);
  expect(await findChart()).toHaveAccessibleName(/^Gráfico de 2 precios/);

  await press(/^1A/);
  expect(await findChart()).toHaveAccessibleName(
    'Gráfico de 13 precios: de $330,86 en feb 2025 a $114,87 en feb 2026. ' +
      'El más bajo fue $114,87 en feb 2026 y el más alto, $345,48 en may 2025.',
  );
  for (const text of [
    '$114,87',
    '$245,72',
    '$345,48',
    '−34,3 %',
    'feb 2026, frente a ene 2026',
    '$2.532,37',
  ])
    await see(text);

  await press(/^5A/);
  await see('Solo tenemos precios desde feb 2025.');
});

test('a touch on the chart reads out the nearest price', async () => {
  await openApp({ link: CACAO });
  const chart = await findChart();
  await act(async () =>
    chart.props.onResponderGrant({ nativeEvent: { locationX: 0 } }),
  );
  await see('feb 2025 · $330,86');
});

test('a series of one point has a dash for its change, and still a chart', async () => {
  const { items } = (await server.guest.get('/crops')).body;
  await openApp({
    link: `precios/${items.find(crop => crop.changePct === null).id}`,
  });
  expect(await findChart()).toHaveAccessibleName(/un solo precio/);
  await see('—');
});

test('an unknown crop says so', async () => {
  await openApp({ link: 'precios/tractor' });
  await see('Ya no está disponible');
});

test("a guest's province, its prices and a visited chart are there after a restart with no signal", async () => {
  await openApp({ link: 'precios' });
  await chooseProvince('Los Ríos');
  await see('Al productor en Los Ríos');
  await press(/Cacao mezclado seco/);
  await findChart();

  await setOnline(false);
  await openApp({ link: 'precios' });
  await see('Al productor en Los Ríos');
  for (const [typed, name] of [
    ['BROCOLI', 'Brócoli'],
    ['pina', 'Piña nacional'],
    ['limón ', 'Limón sutil'],
    ['superchola', 'Papa superchola'],
  ]) {
    await type('Buscar cultivo', typed);
    await see(name);
  }

  await type('Buscar cultivo', 'cacao');
  await press(/Cacao mezclado seco/);
  await press(/^6M/);
  expect(await findChart()).toHaveAccessibleName(/^Gráfico de 7 precios/);
});

test('a province chosen with no signal keeps the last prices, and loads when the signal returns', async () => {
  await openApp({ link: 'precios' });
  await see('Cacao CCN-51 seco');
  await setOnline(false);
  await chooseProvince('Los Ríos');
  await see(/Los precios de Los Ríos se cargarán cuando haya señal/);

  await type('Buscar cultivo', 'cacao mezclado');
  expect(screen.queryByText('Productor · Los Ríos')).toBeNull();
  await setOnline(true);
  await see('Productor · Los Ríos');
});

test('a category keeps only its crops, a search looks through all, and the category is there after it', async () => {
  await openApp({ link: 'precios' });
  await press('Tubérculos');
  await see('Papa superchola');
  expect(screen.queryByText('Cacao CCN-51 seco')).toBeNull();

  await type('Buscar cultivo', 'cacao');
  await see('Cacao CCN-51 seco');
  await press('Borrar la búsqueda');
  await press('Cerrar la búsqueda');
  expect(screen.getByRole('radio', { name: 'Tubérculos' })).toBeChecked();
});

test('a row that a search reuses shows the whole of its new crop, and opens that one', async () => {
  const firstRow = () => screen.getAllByRole('button', { name: /\$\d/ })[0];
  await openApp({ link: 'precios' });
  await chooseProvince('Los Ríos');

  await type('Buscar cultivo', 'limon sutil');
  await see('Mayorista · Babahoyo');
  expect(firstRow()).toHaveTextContent(
    /^Limón sutilMayorista · Babahoyo.*\$0,65 \/kg.\+28,8\s%$/,
  );
  await type('Buscar cultivo', 'cacao mezclado');
  expect(firstRow()).toHaveTextContent(
    /^Cacao mezclado secoProductor · Los Ríos.*\$114,87 \/quintal.−34,3\s%$/,
  );
  expect(within(firstRow()).getByRole('img')).toHaveAccessibleName(
    'Puede estar desactualizado',
  );
  await press(/Cacao mezclado seco/);
  await see('$2.532,37');
});

test('she watches the price that she is looking at, with an alert, and later stops', async () => {
  const user = await server.signUp('rosa');
  const watches = async () => (await user.get('/me/watches')).body.items;
  await openApp({ link: CACAO, user });

  await press('Seguir este cultivo');
  await type('O escribe otro porcentaje', '0');
  await press('Seguir');
  await see('Escribe un porcentaje entre 0,1 y 1.000.');
  await type('O escribe otro porcentaje', '7,5');
  await press('Seguir');
  await see('Listo. Lo verás en tu Panel.');
  expect(await watches()).toMatchObject([
    { alertPct: 7.5, crop: { place: 'Los Ríos' } },
  ]);

  await press('Panel');
  await press(/Aviso desde 7,5/);
  await press('Sigues este cultivo');
  await press('Dejar de seguir');
  await see('Ya no sigues este cultivo.');
  expect(await watches()).toEqual([]);
});
