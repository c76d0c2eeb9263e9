import {
  NOTIFICATION_GROUPS,
  NOTIFICATION_TYPES,
} from '@feria/domain/notifications';
import notifee from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { PASSWORD } from '../../../../server/testing/client';
import texts from '../../i18n/locales/es/notifications';
import { listenForTaps } from '../../services/PushService';
import { closeApp, openApp } from '../../testing/app';
import { device } from '../../testing/device';
import { withServer } from '../../testing/server';

const server = withServer();
const RealSocket = global.WebSocket;
let display;
let people = 0;

const newUser = () => server.signUp(`vecino_${++people}`);
const shownTitles = () => display.mock.calls.map(([{ title }]) => title);
const bellShows = count =>
  screen.findByRole('button', { name: `Avisos: ${count} sin leer` });

/** Resolves to the title of the notification that the user gets. */
const gainFollower = async ({ username }) => {
  const follower = await newUser();
  await follower.put(`/users/${username}/follow`);
  return `${follower.username} empezó a seguirte`;
};

const loseSockets = () => {
  global.WebSocket = class {
    close() {}
  };
};

beforeAll(listenForTaps);
beforeEach(() => {
  display = jest.spyOn(notifee, 'displayNotification');
  display.mockClear();
});
afterEach(() => {
  global.WebSocket = RealSocket;
});

test('a comment shows on the phone, a tap opens its post, and the open post follows', async () => {
  const [rosa, luis] = [await newUser(), await newUser()];
  const { body: post } = await rosa.post('/posts', { text: 'Buena cosecha' });
  const comment = text =>
    luis.post('/comments', { targetType: 'post', targetId: post.id, text });
  await openApp({ link: 'precios', user: rosa });

  await comment('Felicitaciones');
  await bellShows(1);
  await waitFor(() =>
    expect(shownTitles()).toEqual([`${luis.username} comentó tu publicación`]),
  );
  await act(async () => device.tapNotification(device.notifications[0]));
  expect(await screen.findByText('Felicitaciones')).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await rosa.get('/notifications')).body.unreadCount).toBe(0),
  );

  await comment('¿Vende semilla?');
  expect(await screen.findByText('¿Vende semilla?')).toBeOnTheScreen();
});

test('opening catches up with the newest three, and no restart shows one twice', async () => {
  const rosa = await newUser();
  const titles = [];
  for (let count = 0; count < 4; count++) titles.push(await gainFollower(rosa));
  await openApp({ user: rosa });
  await bellShows(4);

  await closeApp();
  titles.push(await gainFollower(rosa));
  await openApp();
  await bellShows(5);
  await act(async () => device.setAppState('active'));
  titles.push(await gainFollower(rosa));
  await bellShows(6);
  await waitFor(() => expect(shownTitles()).toEqual(titles.slice(1)));
});

test('with no socket it polls, and catches up on returning to the app or to the signal', async () => {
  const rosa = await newUser();
  const intervals = jest.spyOn(global, 'setInterval');
  loseSockets();
  await gainFollower(rosa);
  await openApp({ user: rosa });
  await bellShows(1);
  const [poll] = intervals.mock.calls.findLast(([, ms]) => ms === 30_000);
  intervals.mockRestore();

  await gainFollower(rosa);
  await act(poll);
  await bellShows(2);

  await gainFollower(rosa);
  await act(async () => device.setAppState('active'));
  await bellShows(3);

  await act(async () => device.setOnline(false));
  await gainFollower(rosa);
  await act(async () => device.setOnline(true));
  await bellShows(4);
  await waitFor(() => expect(shownTitles()).toHaveLength(4));
});

test('the bell stops counting what came from a deleted account', async () => {
  const [rosa, luis] = [await newUser(), await newUser()];
  await openApp({ user: rosa });
  await gainFollower(rosa);
  await luis.put(`/users/${rosa.username}/follow`);
  await bellShows(2);
  await luis.post('/me/deletion', { password: PASSWORD });
  expect(await bellShows(1)).toBeOnTheScreen();
});

test('a revoked token signs her out and leaves nothing in the tray', async () => {
  const rosa = await newUser();
  await openApp({ user: rosa });
  await gainFollower(rosa);
  await waitFor(() => expect(device.notifications).toHaveLength(1));
  await rosa.post('/auth/logout');
  expect(await screen.findByText(/Tu sesión terminó/)).toBeOnTheScreen();
  expect(device.notifications).toEqual([]);
});

test('every type has its words, and a group that Settings can mute', () => {
  for (const [type, { group }] of Object.entries(NOTIFICATION_TYPES)) {
    expect(texts.types).toHaveProperty([type, 'title']);
    expect(NOTIFICATION_GROUPS).toContain(group);
  }
});
