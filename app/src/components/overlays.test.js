import { act, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { openApp, press } from '../testing/app';
import { device } from '../testing/device';
import { withServer } from '../testing/server';
import { showDialog } from './DialogHost';
import OverlayWindow from './OverlayWindow';

withServer();

const windows = () => screen.UNSAFE_queryAllByType(OverlayWindow);

test('a dialog opens over a sheet, and on iOS neither is a Modal', async () => {
  await openApp({ link: 'mercado' });
  await press('Filtros');
  let answer;
  await act(async () => {
    answer = showDialog({ title: '¿Seguir?', confirmLabel: 'Sí' });
  });
  expect(windows()).toHaveLength(2);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(
    Platform.select({ ios: 0, android: 2 }),
  );

  await press('Sí');
  expect(await answer).toBe(true);
  expect(screen.getByRole('heading', { name: 'Filtros' })).toBeOnTheScreen();
});

test('a toast shows over the sheet that opens after it, and outlasts that sheet', async () => {
  device.promptAnswer = 'denied';
  await openApp({ link: 'mercado' });
  await press(/cerca/i);
  await screen.findByRole('button', { name: 'Cerrar' });
  const toast = { role: 'alert' };
  expect(within(windows()[0]).UNSAFE_getByProps(toast)).toBe(
    screen.UNSAFE_getByProps(toast),
  );

  await press('Cerrar');
  expect(windows()).toEqual([]);
  expect(screen.UNSAFE_getByProps(toast)).toBeDefined();
});

test('a link closes the sheets that would cover its screen', async () => {
  await openApp({ link: 'mercado' });
  await press('Filtros');
  await press(/^Cultivo:/);
  await screen.findByRole('heading', { name: 'Cultivo' });

  await act(async () => device.openLink('feria://app/entrar'));
  await screen.findByLabelText('Contraseña');
  expect(windows()).toEqual([]);
});
