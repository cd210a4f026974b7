import { Platform, Share } from 'react-native';

import { createNativeSystem } from '../native-system';

jest.mock('expo-constants', () => ({ deviceName: 'Pixel 9' }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes.fill(7) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'pt-BR' }, { languageTag: 'en-GB' }],
}));

test.each([
  ['18.4.1', 18],
  [36, 36],
])('reads the OS version %p as %d', (version, expected) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  expect(createNativeSystem().osVersion).toBe(expected);
});

test('takes the device name from the system', () => {
  expect(createNativeSystem().deviceName).toBe('Pixel 9');
});

test('lists the language tags in order of preference', () => {
  expect(createNativeSystem().getLanguageTags()).toEqual(['pt-BR', 'en-GB']);
});

test('takes random bytes from getRandomValues', () => {
  expect(createNativeSystem().getRandomBytes(2)).toEqual(Uint8Array.of(7, 7));
});

test('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await createNativeSystem().shareText('Report');
  expect(share).toHaveBeenCalledWith({ message: 'Report' });
});
