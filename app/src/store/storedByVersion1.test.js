// What release 0.1.0 left on a phone. Every later release must open it whole, so these values are never edited.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { CACAO_ORDER, postOrder } from '../../../server/testing/orders';
import i18n from '../i18n';
import { closeApp, openApp, press } from '../testing/app';
import { device } from '../testing/device';
import { withServer } from '../testing/server';
import { openStore } from '.';
import { selectLastContact } from './drafts';
import { selectNewestId } from './inbox';
import { selectSettings } from './settings';

const STORED = {
  'feria.hasToken': 'yes',
  'persist:settings': String.raw`{"language":"\"en\"","theme":"\"dark\"","province":"\"12\"","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:inbox': String.raw`{"unreadCount":"3","newestId":"41","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:session': String.raw`{"user":"{\"id\":\"1\",\"username\":\"rosa\",\"avatarUrl\":null,\"isPress\":false,
    \"trustScore\":10,\"displayName\":\"rosa\",\"province\":null,\"roles\":[\"producer\"],\"completedCount\":0,
    \"createdAt\":\"2027-01-06T09:45:21.018Z\",\"language\":\"en\",\"theme\":\"dark\",\"email\":\"rosa@example.com\",
    \"phone\":null,\"mutedNotifications\":[],\"isAdmin\":false,\"nextRenameAt\":null,\"pressRequestedAt\":null,
    \"deletionRequestedAt\":null}","_persist":"{\"version\":1,\"rehydrated\":true}"}`,
  'persist:drafts': String.raw`{"ownerId":"\"1\"","byKey":"{
    \"order\":{\"values\":{\"kind\":\"sell\",\"title\":\"Cacao de mayo\",\"cropId\":\"cacao-ccn51\",\"quantity\":\"12,5\",
      \"unit\":\"saco\",\"packUnit\":\"kg\",\"packKg\":\"50\",\"price\":\"140\",\"payRate\":\"\",\"priceUnit\":\"quintal\",
      \"startDate\":\"\",\"province\":\"12\",\"canton\":\"1205\",\"geo\":{\"lat\":-1.03,\"lng\":-79.46},\"photos\":[],
      \"description\":\"Bien seco\",\"contactPhone\":\"099 000 0777\"},\"requestKey\":\"GGA7KLwxG0oGBZv5Q3Lv_\"},
    \"order/1\":{\"values\":{\"kind\":\"sell\",\"title\":\"Rebajado\",\"cropId\":\"cacao-ccn51\",\"quantity\":\"100\",
      \"unit\":\"quintal\",\"packUnit\":\"lb\",\"packKg\":\"\",\"price\":\"24\",\"payRate\":\"\",\"priceUnit\":\"quintal\",
      \"startDate\":\"\",\"province\":\"12\",\"canton\":\"1205\",\"geo\":null,\"photos\":[],\"description\":\"\",
      \"contactPhone\":\"099 000 0001\"},\"requestKey\":\"q1uVb7hYx0mN3cRk8sTdA\"},
    \"post\":{\"values\":{\"text\":\"Llueve en Quevedo\",\"photos\":[{\"uri\":\"file:///cache/lluvia.jpg\"}],
      \"cropId\":\"cacao-ccn51\",\"isNews\":false},\"requestKey\":\"Zp4-eW9aLk2JfH6oXy1Bn\"},
    \"comment/order/1\":{\"values\":{\"text\":\"Sigue disponible\"},\"requestKey\":\"m8Tr_5GcQs0vDu3NiE7wK\"},
    \"report:order:2\":{\"values\":{\"topic\":\"scam\",\"reason\":\"Pide un adelanto\"},\"requestKey\":\"Hb6yC2nP9xV4kMa1Lz0Fj\"},
    \"profile\":{\"values\":{\"photos\":[],\"displayName\":\"Finca La Loma\",\"province\":\"12\",\"phone\":\"\",
      \"roles\":[\"producer\"]},\"requestKey\":\"s3Wd8RoU5gYq7tIe2XvAc\"}}",
    "lastContact":"{\"contactPhone\":\"+593990000001\",\"province\":\"12\",\"canton\":\"1205\"}",
    "_persist":"{\"version\":1,\"rehydrated\":true}"}`,
};

const server = withServer();
let rosa;

beforeAll(async () => {
  rosa = await server.signUp('rosa');
  await postOrder(rosa);
});

beforeEach(async () => {
  device.keychain = { 'ec.feria.app.session': rosa.token };
  // The line breaks above are for the reader.
  for (const [key, text] of Object.entries(STORED))
    await AsyncStorage.setItem(key, text.replace(/\n */g, ''));
});

test('her session, settings and bell open with no signal', async () => {
  device.isOnline = false;
  await openApp();
  await screen.findByRole('button', { name: 'Notifications: 3 unread' });
  expect(device.colorScheme).toBe('dark');
  await openApp({ link: 'ajustes' });
  await screen.findByText('rosa@example.com');

  await closeApp();
  const state = (await openStore()).getState();
  expect(selectSettings(state).province).toBe('12');
  expect(selectNewestId(state)).toBe(41);
  expect(selectLastContact(state)).toEqual({
    contactPhone: '+593990000001',
    province: '12',
    canton: '1205',
  });
});

test('her order’s draft is posted as she typed it, and as the same request', async () => {
  await openApp({ link: 'nuevo-anuncio' });
  await press(i18n.t('orderForm.publish'));
  await screen.findByText(i18n.t('orderForm.published'));
  await screen.findByText('Bien seco');

  const repeat = await rosa.post('/orders', CACAO_ORDER, {
    'idempotency-key': 'GGA7KLwxG0oGBZv5Q3Lv_',
  });
  expect(repeat.body).toMatchObject({
    id: '2',
    title: 'Cacao de mayo',
    cropId: 'cacao-ccn51',
    quantity: 12.5,
    unit: 'saco',
    packKg: 50,
    price: 140,
    priceUnit: 'quintal',
    canton: '1205',
    geo: { lat: -1.03, lng: -79.46 },
    description: 'Bien seco',
    contactPhone: '+593990000777',
  });
});

test('her post’s draft opens with its photo', async () => {
  await openApp({ link: 'nueva-publicacion' });
  await screen.findByDisplayValue('Llueve en Quevedo');
  const source = { uri: 'file:///cache/lluvia.jpg' };
  expect(
    screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source),
  ).toEqual([source]);
});

test.each([
  ['anuncio/1/editar', 'Rebajado'],
  ['anuncio/1', 'Sigue disponible'],
  ['denunciar/order/2', 'Pide un adelanto'],
  ['ajustes/perfil', 'Finca La Loma'],
])('%s opens with her draft', async (link, typed) => {
  await openApp({ link });
  expect(await screen.findByDisplayValue(typed)).toBeOnTheScreen();
});
