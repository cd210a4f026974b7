import { PermissionsAndroid } from 'react-native';

import { createAndroidPhoneCalls } from '../android-phone-calls';
import { mockLocalModule } from './mock-local-module';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));

const nativeModule = mockLocalModule('DivanPhoneCalls');

test('translates the states of the phone state broadcast', () => {
  const listener = jest.fn();
  createAndroidPhoneCalls().subscribe(listener);
  for (const state of ['RINGING', 'OFFHOOK', 'IDLE']) nativeModule.emit('onStateChange', { state });
  expect(listener.mock.calls).toEqual([['ringing'], ['offHook'], ['idle']]);
});

test.each([
  ['granted', true],
  ['denied', false],
  ['never_ask_again', false],
])('maps the permission result %s to %s', async (result, expected) => {
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);
  expect(await createAndroidPhoneCalls().permission.request()).toBe(expected);
  expect(request).toHaveBeenLastCalledWith(PermissionsAndroid.PERMISSIONS.READ_PHONE_STATE);
});
