import { AppRegistry } from 'react-native';

import { createAndroidMediaControls } from '../android-media-controls';
import { mockLocalModule } from './mock-local-module';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));

const NOTICE = { title: 'Connected to Den', channelName: 'Connection' };
const CONTENT = { artworkUri: 'file:///a', isPlaying: true, elapsedMs: 1000, elapsedAtMs: 0 };

function createControls() {
  const methodNames = ['loadArtwork', 'updateSession', 'startService', 'stopService'];
  const nativeModule = mockLocalModule('DivanMediaControls', methodNames);
  const tasks = {};
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, getTask) => {
    tasks[name] = getTask();
  });
  const controls = createAndroidMediaControls('divan://now-playing');
  const handler = jest.fn(async () => {});
  controls.mediaSession.setCommandHandler(handler);
  return { ...controls, nativeModule, tasks, handler };
}

beforeEach(() => jest.useFakeTimers({ now: 500 }));

test.each([
  [true, 1500],
  [false, 1000],
])('with isPlaying %p, sends the position %d', async (isPlaying, elapsedMs) => {
  const { mediaSession, nativeModule } = createControls();
  await mediaSession.update({ ...CONTENT, isPlaying });
  expect(nativeModule.updateSession).toHaveBeenCalledWith({
    isPlaying,
    elapsedMs,
    tapUrl: 'divan://now-playing',
  });
});

test('decodes artwork only when it changes', async () => {
  const { mediaSession, nativeModule } = createControls();
  await mediaSession.update(CONTENT);
  await mediaSession.update(CONTENT);
  await mediaSession.update({ ...CONTENT, artworkUri: null });
  expect(nativeModule.loadArtwork.mock.calls).toEqual([['file:///a'], [null]]);
});

test('passes a session event on as a command', () => {
  const { nativeModule, handler } = createControls();
  nativeModule.emit('onSessionEvent', { type: 'seek', elapsedMs: 9000 });
  expect(handler).toHaveBeenCalledWith({ type: 'seek', elapsedMs: 9000 });
});

test('steps the volume for raise and lower, and not for a key release or mute', () => {
  const { nativeModule, handler } = createControls();
  for (const direction of [1, 0, -1, 100, 101]) {
    nativeModule.emit('onSessionEvent', { type: 'adjustVolume', direction });
  }
  expect(handler.mock.calls.map(([command]) => command.direction)).toEqual(['up', 'down']);
});

test('handles a notification button in a headless task', async () => {
  const { tasks, handler } = createControls();
  await tasks.DivanMediaAction({ action: 'next' });
  expect(handler).toHaveBeenCalledWith({ type: 'next' });
});

test('keeps the headless task pending until the service stops', async () => {
  const { foregroundService, nativeModule, tasks } = createControls();
  nativeModule.startService.mockResolvedValue(true);
  await foregroundService.start(NOTICE);
  const onTaskEnd = jest.fn();
  const task = tasks.DivanKeepAlive().then(onTaskEnd);
  await jest.runAllTimersAsync();
  expect(onTaskEnd).not.toHaveBeenCalled();

  await foregroundService.stop();
  await task;
  expect(nativeModule.stopService).toHaveBeenCalled();
});

test('counts a refused service as stopped', async () => {
  const { foregroundService, nativeModule, waitForServiceStop } = createControls();
  nativeModule.startService.mockResolvedValue(false);
  expect(await foregroundService.start(NOTICE)).toBe(false);
  await expect(waitForServiceStop()).resolves.toBeUndefined();
});
