import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import App from '../../App';
import { saveToken } from '../services/tokenStore';
import * as stores from '../store';
import { api } from '../store/api';
import { device } from './device';

configure({ asyncUtilTimeout: 15_000 });

const opened = jest.spyOn(stores, 'openStore');
let running = null;

/** Ends the app as the system would. What it stored on the phone stays. */
export const closeApp = async () => {
  if (!running) return;
  // Lets the last change reach storage.
  await act(() => new Promise(resolve => setTimeout(resolve, 30)));
  running.unmount();
  running = null;
  const store = await opened.mock.results.at(-1).value;
  store.dispatch(api.util.resetApiState());
};

// A real server answers in its own time, outside any act().
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(closeApp);

/** Starts the whole app, again if it is running, on the screen that `link` names and signed in as `user`. */
export const openApp = async ({ link, user } = {}) => {
  await closeApp();
  if (user) {
    const { body } = await user.get('/me');
    await saveToken(user.token);
    await AsyncStorage.setItem(
      'persist:session',
      JSON.stringify({ user: JSON.stringify(body) }),
    );
  }
  device.launchLink = link ? `feria://app/${link}` : null;
  running = render(<App />);
  await screen.findAllByRole('heading');
};

/** Presses the control with this label or text, once it shows. */
export const press = async (
  name,
  role = /^(button|tab|radio|checkbox|switch)$/,
) => {
  // Not returned: a handler that opens a dialog ends only when that is answered.
  fireEvent.press(await screen.findByRole(role, { name }));
};

export const type = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

/** Opens a SearchField, types in its sheet, and takes the first option that matches. */
export const choose = async (label, typed, option) => {
  await press(new RegExp(`^${label}:`));
  fireEvent.changeText((await screen.findAllByRole('searchbox')).at(-1), typed);
  fireEvent.press(
    (await screen.findAllByRole('button', { name: option })).at(0),
  );
};

/** Chooses in a SelectField, which on iOS first opens a sheet. */
export const select = async (label, value) => {
  if (Platform.OS === 'ios') await press(label);
  const picker = screen.UNSAFE_root.find(
    ({ props }) => props.accessibilityLabel === label && props.onValueChange,
  );
  await act(async () => picker.props.onValueChange(value));
  if (Platform.OS === 'ios') await press('Listo');
};
