import { Platform } from 'react-native';
import { device } from '../testing/device';
import PushService, { listenForTaps } from './PushService';

const data = { type: 'comment', refId: '7', actor: null };

const show = async id => {
  await PushService.show({ id, title: 'Cacao', body: 'Un comentario', data });
  return device.notifications.at(-1);
};

const tapsHeardDuring = async action => {
  const taps = [];
  const stop = PushService.onMessage(tapped => taps.push(tapped));
  await action?.();
  await new Promise(setImmediate);
  stop();
  return taps;
};

beforeAll(listenForTaps);

test('registering asks, and gives the answer', async () => {
  expect(await PushService.register()).toBe(true);
  device.promptAnswer = 'denied';
  expect(await PushService.register()).toBe(false);
});

test('a notification passes Notifee’s checks, shows once, and can be cleared', async () => {
  await show(1);
  expect(await show(1)).toMatchObject({
    title: 'Cacao',
    android: { pressAction: { id: 'default' } },
  });
  expect(device.notifications).toHaveLength(1);
  await PushService.clear();
  expect(device.notifications).toEqual([]);
});

test('what users wrote stays text', async () => {
  await PushService.show({ id: 1, title: 'Maíz & <b>soya' });
  expect(device.notifications[0].title).toBe(
    Platform.select({
      ios: 'Maíz & <b>soya',
      android: 'Maíz &amp; &lt;b>soya',
    }),
  );
});

test('a tap gives the notification’s data once', async () => {
  const shown = await show('2');
  expect(await tapsHeardDuring(() => device.tapNotification(shown))).toEqual([
    data,
  ]);
});

test('a tap before anything listens waits for the first listener', async () => {
  device.launchNotification = await show('3');
  device.tapNotification(device.launchNotification);
  expect(await tapsHeardDuring()).toEqual([data]);
  expect(await tapsHeardDuring()).toEqual([]);
});

test('only Android is asked what launched the app', async () => {
  device.launchNotification = await show('4');
  expect(await tapsHeardDuring()).toEqual(
    Platform.select({ android: [data], ios: [] }),
  );
});
