import { openURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import type { Permission } from '@/device/glance/permission';
import type { PlaybackNotification } from '@/device/glance/playback-notification';
import { parseTransportAction } from '@/device/glance/transport-action';

/** Names the notification, its category and its channel. modules/media-controls shares the channel. */
const IDENTIFIER = 'playback';
const ACTION_TASK = 'DivanNotificationAction';

const permission: Permission = {
  isGranted: async () => (await Notifications.getPermissionsAsync()).granted,
  request: async () => (await Notifications.requestPermissionsAsync()).granted,
};

interface NotificationOptions {
  tapUrl: string;
  waitForServiceStop(): Promise<void>;
}

export function createAndroidNotification(options: NotificationOptions): PlaybackNotification {
  // Without a handler, a notification that is posted from the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowList: true,
      shouldShowBanner: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    permission,

    async show({ title, artist, buttons, channelName }) {
      await Notifications.setNotificationChannelAsync(IDENTIFIER, {
        name: channelName,
        importance: Notifications.AndroidImportance.LOW,
        showBadge: false,
      });
      await Notifications.setNotificationCategoryAsync(
        IDENTIFIER,
        buttons.map(({ action, label }) => ({
          identifier: action,
          buttonTitle: label,
          options: { opensAppToForeground: false },
        })),
      );
      await Notifications.scheduleNotificationAsync({
        identifier: IDENTIFIER,
        content: {
          title,
          body: artist,
          categoryIdentifier: IDENTIFIER,
          autoDismiss: false,
          sound: false,
        },
        trigger: { channelId: IDENTIFIER },
      });
    },

    hide: () => Notifications.dismissNotificationAsync(IDENTIFIER),

    setCommandHandler(handler) {
      // In the background a press reaches both the task and the listener. Only the task acts then.
      defineTask<Notifications.NotificationTaskPayload>(ACTION_TASK, async ({ data }) => {
        const type = 'actionIdentifier' in data && parseTransportAction(data.actionIdentifier);
        if (!type) return;
        await handler({ type });
        // expo-task-manager destroys a runtime that it started as soon as its last task ends.
        await options.waitForServiceStop();
      });
      void Notifications.registerTaskAsync(ACTION_TASK);

      Notifications.addNotificationResponseReceivedListener(({ actionIdentifier }) => {
        const type = parseTransportAction(actionIdentifier);
        if (actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER) {
          void openURL(options.tapUrl);
        } else if (type && AppState.currentState === 'active') {
          void handler({ type });
        }
      });
    },
  };
}
