import { createSettings } from '@/settings/settings';
import { createRecordStorage } from '@/storage/record-storage';
import { startSimulatedApp } from '@dev/testing/test-app';
import { waitUntil } from '@dev/testing/wait-until';

export const PLAIN_NOTIFICATION = {
  settings: { lockControls: false },
  phone: { hasNotificationPermission: true },
};

/** Starts the app on the fake clock, with stored `settings` and a player that plays an album. */
export async function startGlanceApp({ settings = {}, phone = {}, ...options } = {}) {
  const app = await startSimulatedApp({
    ...options,
    async beforeLaunch({ player, device }) {
      player.playAlbum('Low Tide Almanac');
      player.setVolume(50);
      device.glance.store.setState(phone);
      const records = createRecordStorage(device.storage, jest.fn());
      const { setSetting } = createSettings(records);
      for (const [key, value] of Object.entries(settings)) setSetting(key, value);
      await records.flushWrites();
    },
  });
  const { store, controls } = app.device.glance;
  await advanceSeconds(3);

  return Object.assign(app, {
    controls,
    getPhone: store.getState,
    waitForPhone: (expected) => waitUntil(() => expect(store.getState()).toMatchObject(expected)),
    waitForPlayer: (expected) =>
      waitUntil(() => expect(app.player.getPlayback()).toMatchObject(expected)),
    /** Kills the app and starts it with no screen, as a press on one of its surfaces does. */
    restartHeadless: (whileKilled = () => {}) =>
      app.restartApp(() => {
        app.device.lifecycle.setForeground(false);
        return whileKilled();
      }),
  });
}

export function advanceSeconds(seconds) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}
