import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { postOrder } from '../../../../server/testing/orders';
import { choose, openApp, press, type } from '../../testing/app';
import { device } from '../../testing/device';
import { withServer } from '../../testing/server';

const server = withServer();

test('acceptance check 3: an empty marketplace', async () => {
  await openApp({ link: 'mercado' });
  expect(await screen.findByText('Ningún anuncio coincide')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Quitar filtros' }),
  ).toBeOnTheScreen();
});

describe('with orders', () => {
  let buyer;
  let order;

  beforeAll(async () => {
    const rosa = await server.signUp('rosa');
    buyer = await server.signUp('luis');
    order = await postOrder(rosa, {
      title: 'Maíz & soya #2',
      contactPhone: '+593 099 000 0001',
    });
    await postOrder(rosa, {
      title: 'Papa de Ambato',
      cropId: 'papa-superchola',
      province: '18',
      canton: '1801',
    });
  });

  test('acceptance check 8: location denied', async () => {
    Object.assign(device, {
      locationPermission: 'denied',
      promptAnswer: 'denied',
    });
    await openApp({ link: 'mercado' });
    await press('Filtros');
    await screen.findByText('Cantidad mínima');
    expect(screen.queryByText('Distancia máxima')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Ver el mapa' })).toBeNull();
    await press('Cerrar');

    await choose('Provincia o cantón', 'tungurahua', /Toda la provincia/);
    expect(await screen.findByText('Papa de Ambato')).toBeOnTheScreen();
    expect(screen.queryByText('Maíz & soya #2')).toBeNull();
    expect(device.prompts).toEqual([]);
  });

  test('the sheet’s filters show over the list, where a tap removes each', async () => {
    await openApp({ link: 'mercado' });
    await screen.findByText('Papa de Ambato');
    await press('Filtros');
    await choose('Cultivo', 'papa', /^Papa: todas/);
    await type('Cantidad mínima', '500');
    await press('Ver anuncios');
    await screen.findByText('Ningún anuncio coincide');

    await press('Quitar el filtro: 500 quintales o más');
    await screen.findByText('Papa de Ambato');
    expect(screen.queryByText('Maíz & soya #2')).toBeNull();
    await press('Quitar el filtro: Papa: todas las variedades');
    expect(await screen.findByText('Maíz & soya #2')).toBeOnTheScreen();
  });

  test('a filter on a family of crops outlasts her session', async () => {
    const user = await server.signUp('marta');
    await openApp({ link: 'mercado', user });
    await press('Filtros');
    await choose('Cultivo', 'papa', /^Papa: todas/);
    await press('Ver anuncios');
    await screen.findByText('Papa de Ambato');

    await user.post('/auth/logout');
    await screen.findByLabelText('Contraseña');
    await press('Volver');
    await press('Quitar el filtro: Papa: todas las variedades');
    expect(await screen.findByText('Maíz & soya #2')).toBeOnTheScreen();
  });

  test('a deleted order leaves the list before it has reloaded', async () => {
    const user = await server.signUp('hilda');
    await postOrder(user, { title: 'Ya vendido' });
    await openApp({ link: 'mercado', user });
    await press(/Ya vendido/);
    await press('Eliminar');
    await screen.findByText('¿Eliminar el anuncio?');
    device.fateOf = ({ path }) => path === '/orders' && 'dropped';
    fireEvent.press(screen.getAllByRole('button', { name: 'Eliminar' }).at(-1));
    await screen.findByText('Papa de Ambato');
    expect(screen.queryByText('Ya vendido')).toBeNull();
  });

  test('location is asked for in context, and brings distances and the map', async () => {
    device.position = { latitude: -1.0286, longitude: -79.4635 };
    await openApp({ link: 'mercado' });
    await press('Cerca de mí');
    await screen.findByRole('button', { name: 'Ordenar: Más cercanos' });
    await screen.findByText('Ambato, Tungurahua · 97 km');
    expect(screen.getAllByText(/ (km|muy cerca)$/)[0]).toHaveTextContent(
      'Quevedo, Los Ríos · muy cerca',
    );

    await press('Ver el mapa');
    const layout = { nativeEvent: { layout: { width: 358, height: 500 } } };
    await act(async () =>
      fireEvent(screen.getByTestId('map-frame'), 'layout', layout),
    );
    fireEvent.press(
      await screen.findByLabelText('1 anuncio en Ambato, Tungurahua'),
    );
    expect(await screen.findByText('Referencia oficial')).toBeOnTheScreen();
  });

  test('a phone that gets no fix is offered the places instead', async () => {
    await openApp({ link: 'mercado' });
    await press('Cerca de mí');
    expect(
      await screen.findByRole('heading', { name: 'Provincia o cantón' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/ km$/)).toBeNull();
  });

  const message = async () => {
    await openApp({ link: `anuncio/${order.id}`, user: buyer });
    await press('Mensaje');
  };

  test('Message opens WhatsApp with the number, her username and the whole title', async () => {
    await message();
    await waitFor(() => expect(device.openedLinks).toHaveLength(1));
    const { protocol, searchParams } = new URL(device.openedLinks[0]);
    expect([protocol, searchParams.get('phone')]).toEqual([
      'whatsapp:',
      '593990000001',
    ]);
    expect(searchParams.get('text')).toMatch(/soy luis .*«Maíz & soya #2»/);
  });

  test('acceptance check 9: without the messaging app, Message opens the dialer', async () => {
    device.linkSchemes = ['tel'];
    await message();
    await waitFor(() =>
      expect(device.openedLinks).toEqual(['tel:+593990000001']),
    );
  });

  test('with no dialer either, the number is shown', async () => {
    device.linkSchemes = [];
    await message();
    expect(await screen.findByText('099 000 0001')).toBeOnTheScreen();
  });

  test('a shared order has its terms and its link, and no phone', async () => {
    await openApp({ link: `anuncio/${order.id}` });
    await press('Compartir');
    expect(device.sharedTexts).toEqual([
      `Vendo: Maíz & soya #2\n$25,00/quintal · 100 quintales\nQuevedo, Los Ríos\n${server.address}/app/anuncio/${order.id}`,
    ]);
  });
});
