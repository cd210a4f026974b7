import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { createIosVolumeKeys } from '../ios-volume-keys';

// The library's own JavaScript runs. Only its native modules are replaced.
jest.mock('react-native-volume-manager', () => {
  const emitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };
  Object.assign(jest.requireActual('react-native').NativeModules, {
    VolumeManager: { ...emitterMethods, showNativeVolumeUI: jest.fn() },
    VolumeManagerSilentListener: emitterMethods,
  });
  return jest.requireActual('react-native-volume-manager');
});

let phoneVolume;
let isAudioSessionActive;

/** Like iOS, it reports a change whoever made it, and nothing when the value stays the same. */
function setPhoneVolume(requestedVolume) {
  const volume = Math.min(1, Math.max(0, requestedVolume));
  if (volume === phoneVolume) return;
  phoneVolume = volume;
  if (isAudioSessionActive)
    setTimeout(() => DeviceEventEmitter.emit('RNVMEventVolume', { volume }));
}

async function pressKeys(...directions) {
  for (const direction of directions)
    setPhoneVolume(phoneVolume + (direction === 'up' ? 1 : -1) / 16);
  await jest.runAllTimersAsync();
}

async function captureKeys(initialVolume) {
  phoneVolume = initialVolume;
  const presses = [];
  const releaseKeys = createIosVolumeKeys().capture((direction) => presses.push(direction));
  await jest.runAllTimersAsync();
  return { presses, releaseKeys };
}

beforeEach(() => {
  jest.useFakeTimers();
  DeviceEventEmitter.removeAllListeners('RNVMEventVolume');
  AppState.currentState = 'active';
  // As after a return from the background.
  isAudioSessionActive = false;
  NativeModules.VolumeManager.enable = (isEnabled) => (isAudioSessionActive = isEnabled);
  NativeModules.VolumeManager.getVolume = async () => ({ volume: phoneVolume });
  NativeModules.VolumeManager.setVolume = setPhoneVolume;
});

test.each([0, 0.4, 0.9, 1])('reports each press once from a phone volume of %d', async (volume) => {
  const { presses } = await captureKeys(volume);
  await pressKeys('up');
  await pressKeys('up');
  await pressKeys('down');
  expect(presses).toEqual(['up', 'up', 'down']);
});

test('counts two presses that arrive before the reset', async () => {
  const { presses } = await captureKeys(0.5);
  await pressKeys('up', 'up');
  expect(presses).toEqual(['up', 'up']);
});

test('ignores the jump that a new audio route causes', async () => {
  const { presses } = await captureKeys(0.3);
  setPhoneVolume(0.8);
  await jest.runAllTimersAsync();
  expect(presses).toEqual([]);
});

test('restores the phone volume on release', async () => {
  const { releaseKeys } = await captureKeys(1);
  await pressKeys('down');
  releaseKeys();
  await jest.runAllTimersAsync();
  expect(phoneVolume).toBe(1);
});

test('leaves the volume to the phone while the app is inactive', async () => {
  const { presses } = await captureKeys(0.5);
  const [, reportState] = AppState.addEventListener.mock.lastCall;
  reportState('inactive');
  await jest.runAllTimersAsync();
  await pressKeys('up');
  expect(presses).toEqual([]);
  expect(phoneVolume).toBe(0.5625);
});
