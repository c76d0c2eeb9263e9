import { Platform } from 'react-native';
import { device } from '../testing/device';
import { applyColorScheme } from './colorScheme';
import { prefersEnglish } from './deviceLocale';
import { shareText } from './share';

test('tests run without the parts of Intl that Hermes lacks', () => {
  expect([Intl.PluralRules, Intl.RelativeTimeFormat, Intl.ListFormat]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('text goes to the share sheet', async () => {
  expect(await shareText('Vendo cacao')).toBe('shared');
  expect(device.sharedTexts).toEqual(['Vendo cacao']);
});

test('the system’s dialogs follow the theme, or the phone', () => {
  applyColorScheme('dark');
  expect(device.colorScheme).toBe('dark');
  applyColorScheme('system');
  expect(device.colorScheme).toBe('unspecified');
});

test.each([
  [['en-US', 'es-EC'], true],
  [['es-EC', 'en-US'], false],
  [['qu-EC'], false],
])('a phone set to %s prefers English: %s', (languages, expected) => {
  device.languages = languages;
  expect(prefersEnglish()).toBe(expected);
});

test.each([
  ['', Platform.OS === 'ios'],
  ['a-key', true],
])('with the Maps key "%s" there is a map: %s', (key, expected) => {
  process.env.FERIA_MAPS_KEY = key;
  jest.isolateModules(() => {
    expect(require('./maps').NativeMap !== null).toBe(expected);
  });
});
