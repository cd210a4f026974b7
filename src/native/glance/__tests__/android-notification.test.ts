import { openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { createAndroidNotification } from '../android-notification';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-linking');
jest.mock('expo-notifications');
jest.mock('expo-task-manager');

const CONTENT = {
  title: 'Low Tide',
  artist: 'Harbour Lights',
  channelName: 'Playback controls',
  buttons: [
    { action: 'previous', label: 'Previous' },
    { action: 'pause', label: 'Pause' },
    { action: 'next', label: 'Next' },
  ],
};

function createNotification() {
  const handler = jest.fn(async () => {});
  const waitForServiceStop = jest.fn(async () => {});
  const notification = createAndroidNotification({
    tapUrl: 'divan://now-playing',
    waitForServiceStop,
  });
  notification.setCommandHandler(handler);
  return { notification, handler, waitForServiceStop };
}

/** The library always calls the listener, and also the task while the app is in the background. */
async function deliverResponse(actionIdentifier, appState) {
  AppState.currentState = appState;
  const [, runTask] = defineTask.mock.lastCall;
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  if (appState === 'background') await runTask({ data: { actionIdentifier } });
  listener({ actionIdentifier });
}

test('posts the track under a fixed identifier, so that an update replaces it', async () => {
  await createNotification().notification.show(CONTENT);
  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'playback',
    content: { title: 'Low Tide', body: 'Harbour Lights', categoryIdentifier: 'playback' },
    trigger: { channelId: 'playback' },
  });
});

test('offers buttons that do not open the app', async () => {
  await createNotification().notification.show(CONTENT);
  const options = { opensAppToForeground: false };
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenLastCalledWith('playback', [
    { identifier: 'previous', buttonTitle: 'Previous', options },
    { identifier: 'pause', buttonTitle: 'Pause', options },
    { identifier: 'next', buttonTitle: 'Next', options },
  ]);
});

test.each(['active', 'background'])('handles a press once in the %s state', async (appState) => {
  const { handler } = createNotification();
  await deliverResponse('next', appState);
  expect(handler.mock.calls).toEqual([[{ type: 'next' }]]);
});

test('holds the background task open for the foreground service', async () => {
  const { waitForServiceStop } = createNotification();
  await deliverResponse('play', 'background');
  expect(waitForServiceStop).toHaveBeenCalled();
});

test('opens Now Playing on a tap', async () => {
  createNotification();
  await deliverResponse(Notifications.DEFAULT_ACTION_IDENTIFIER, 'active');
  expect(openURL).toHaveBeenCalledWith('divan://now-playing');
});

test.each([true, false])('resolves a permission request to %p', async (granted) => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted, canAskAgain: true });
  expect(await createNotification().notification.permission.request()).toBe(granted);
});
