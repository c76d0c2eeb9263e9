import { device } from '../testing/device';
import { openDialer, openMessage } from './contact';

const chat = { phone: '+593990000001', text: 'Maíz & soya #2' };

test('WhatsApp opens with the whole text, though canOpenURL denies it', async () => {
  expect(await openMessage(chat)).toBe('message');
  expect(device.openedLinks).toEqual([
    'whatsapp://send?phone=593990000001&text=Ma%C3%ADz%20%26%20soya%20%232',
  ]);
});

test('acceptance check 9: without WhatsApp the dialer opens with the number', async () => {
  device.linkSchemes = ['tel', 'https'];
  expect(await openMessage(chat)).toBe('dialer');
  expect(device.openedLinks).toEqual(['tel:+593990000001']);
});

test('a tablet with neither says that nothing opened', async () => {
  device.linkSchemes = ['https'];
  expect(await openMessage(chat)).toBeNull();
  expect(await openDialer(chat.phone)).toBe(false);
  expect(device.openedLinks).toEqual([]);
});
