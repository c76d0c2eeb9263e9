import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { openApp, press } from '../testing/app';
import { withServer } from '../testing/server';
import { SPACE } from '../theme';
import { showToast } from './ToastHost';

const KEYBOARD = { screenX: 0, screenY: 340, width: 360, height: 300 };
const FIELD_TOP = 900;

const server = withServer();
const { scrollTo } = ScrollView.prototype;
const { measureLayout } = View.prototype;
let user;

const withNextFrame = action =>
  act(async () => {
    action();
    await new Promise(resolve => setTimeout(resolve, 20));
  });
const keyboard = event =>
  withNextFrame(() =>
    DeviceEventEmitter.emit(event, { endCoordinates: KEYBOARD }),
  );
const send = async (label, event) => {
  fireEvent(await screen.findByLabelText(label), event);
  await withNextFrame(() => {});
};

/** The labels of the fields scrolled to since the last call. */
const revealed = () => {
  const labels = measureLayout.mock.contexts.map(
    field => field.props.children[0].props.children,
  );
  if (labels.length > 0)
    expect(scrollTo).toHaveBeenLastCalledWith({ y: FIELD_TOP - SPACE.gap });
  measureLayout.mockClear();
  scrollTo.mockClear();
  return labels;
};

beforeAll(async () => {
  user = await server.signUp('rosa');
  measureLayout.mockImplementation((_content, answer) => answer(0, FIELD_TOP));
});
beforeEach(() => measureLayout.mockClear());
afterEach(() => keyboard('keyboardDidHide'));

test('the last field rises with the keyboard, and again once the page has made room', async () => {
  await openApp({ link: 'nuevo-anuncio', user });
  await send('Celular con WhatsApp', 'focus');
  expect(revealed()).toEqual([]);

  await keyboard('keyboardDidShow');
  expect(revealed()).toEqual(['Celular con WhatsApp']);
  await send('Celular con WhatsApp', 'layout');
  expect(revealed()).toEqual(['Celular con WhatsApp']);
});

test('so does the next field, with the keyboard already open', async () => {
  await openApp({ link: 'entrar' });
  await keyboard('keyboardDidShow');
  await send('Contraseña', 'focus');
  expect(revealed()).toEqual(['Contraseña']);
});

test('so does a field in a sheet', async () => {
  await openApp({ link: 'mercado' });
  await press('Filtros');
  await send('Cantidad mínima', 'focus');
  await keyboard('keyboardDidShow');
  expect(revealed()).toEqual(['Cantidad mínima']);
});

test('a sheet closes the keyboard, and searching in it leaves the form where it was', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await openApp({ link: 'nuevo-anuncio', user });
  await press(/^Cantón:/);
  await send('Buscar cantón o ciudad', 'focus');
  expect(dismiss).toHaveBeenCalled();

  await keyboard('keyboardDidShow');
  expect(revealed()).toEqual([]);
});

test('a toast shows above the keyboard', async () => {
  await openApp({ link: 'entrar' });
  await keyboard('keyboardDidShow');
  await withNextFrame(() => showToast('Sin señal'));
  const { style } = screen.UNSAFE_getByProps({ role: 'alert' }).props;
  expect(StyleSheet.flatten(style).bottom).toBeGreaterThan(KEYBOARD.height);
});
