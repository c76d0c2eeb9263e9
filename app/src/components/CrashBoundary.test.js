import { screen } from '@testing-library/react-native';
import AboutScreen from '../screens/account/AboutScreen';
import * as crashReports from '../services/crashReports';
import { openApp, press } from '../testing/app';
import { withServer } from '../testing/server';

jest.mock('../screens/account/AboutScreen');

withServer();

test('a crash in a screen is reported, and shows a way out', async () => {
  const crash = new Error('Broken screen');
  AboutScreen.mockImplementation(() => {
    throw crash;
  });
  const reportError = jest.spyOn(crashReports, 'reportError');
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});

  await openApp({ link: 'acerca' });
  expect(screen.getByText('Algo salió mal')).toBeOnTheScreen();
  expect(reportError).toHaveBeenCalledWith(crash);

  await press('Ir al inicio');
  await screen.findByRole('heading', { name: 'Feria' });
  await press('Perfil');
  await screen.findByRole('button', { name: 'Iniciar sesión' });
  expect(screen.queryByText('Algo salió mal')).toBeNull();
});
