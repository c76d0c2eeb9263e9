import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';
import { openApp, press, type } from '../testing/app';
import { device } from '../testing/device';
import { withServer } from '../testing/server';

const server = withServer();
const exitApp = jest.spyOn(BackHandler, 'exitApp');

// Android gives Back to the window in front, and each Modal is one.
const pressBack = () =>
  act(async () => {
    const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
    if (modal) modal.props.onRequestClose();
    else DeviceEventEmitter.emit('hardwareBackPress');
  });

const heading = name => screen.queryByRole('heading', { name });
const tab = name => screen.getByRole('tab', { name });

describe("Android's Back", () => {
  beforeEach(() => exitApp.mockClear());

  test('retraces screens and tabs, and only then leaves the app', async () => {
    await openApp();
    await press('Perfil');
    await press('Iniciar sesión');
    await screen.findByLabelText('Contraseña');

    await pressBack();
    expect(tab('Perfil')).toBeSelected();
    await pressBack();
    expect(tab('Inicio')).toBeSelected();
    expect(exitApp).not.toHaveBeenCalled();
    await pressBack();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('closes one sheet at a time', async () => {
    await openApp({ link: 'mercado' });
    await press('Filtros');
    await press(/^Cultivo:/);
    await screen.findByRole('heading', { name: 'Cultivo' });

    await pressBack();
    expect(heading('Cultivo')).toBeNull();
    expect(heading('Filtros')).toBeOnTheScreen();
    await pressBack();
    expect(heading('Filtros')).toBeNull();
  });

  test('closes a search of the prices', async () => {
    await openApp({ link: 'precios' });
    await type('Buscar cultivo', 'mora');
    await screen.findByText('Mora de Castilla');

    await pressBack();
    expect(screen.getByLabelText('Buscar cultivo')).toHaveDisplayValue('');
    expect(screen.getByRole('radio', { name: 'Todos' })).toBeChecked();
    expect(exitApp).not.toHaveBeenCalled();
  });

  test('answers no to a dialog', async () => {
    await openApp({ link: 'ajustes', user: await server.signUp('rosa') });
    await press(/rosa@/);
    await screen.findByRole('button', { name: 'Cancelar' });

    await pressBack();
    expect(screen.queryByRole('button', { name: 'Cancelar' })).toBeNull();
    expect(screen.getByText(/rosa@/)).toBeOnTheScreen();
  });

  test('returns from the map to the list', async () => {
    device.locationPermission = 'granted';
    device.position = { latitude: -1.03, longitude: -79.46 };
    await openApp({ link: 'mercado' });
    await press('Ver el mapa');
    await screen.findByTestId('map-frame');

    await pressBack();
    expect(screen.queryByTestId('map-frame')).toBeNull();
    expect(tab('Mercado')).toBeSelected();
    expect(exitApp).not.toHaveBeenCalled();
  });
});
