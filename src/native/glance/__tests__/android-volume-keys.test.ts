import { createAndroidVolumeKeys } from '../android-volume-keys';
import { mockLocalModule } from './mock-local-module';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));

function captureKeys() {
  const nativeModule = mockLocalModule('DivanVolumeKeys', ['setCapturing']);
  const onPress = jest.fn();
  return { nativeModule, onPress, releaseKeys: createAndroidVolumeKeys().capture(onPress) };
}

test('reports each press once', () => {
  const { nativeModule, onPress } = captureKeys();
  nativeModule.emit('onKeyDown', { direction: 'up', repeatCount: 0 });
  nativeModule.emit('onKeyDown', { direction: 'down', repeatCount: 0 });
  expect(onPress.mock.calls).toEqual([['up'], ['down']]);
});

test('turns twenty repeats of a held key into four presses', () => {
  const { nativeModule, onPress } = captureKeys();
  for (let repeatCount = 0; repeatCount < 20; repeatCount++) {
    nativeModule.emit('onKeyDown', { direction: 'up', repeatCount });
  }
  expect(onPress).toHaveBeenCalledTimes(4);
});

test('returns the keys to the phone on release', () => {
  const { nativeModule, releaseKeys } = captureKeys();
  releaseKeys();
  expect(nativeModule.setCapturing.mock.calls).toEqual([[true], [false]]);
  expect(nativeModule.listenerCount('onKeyDown')).toBe(0);
});
