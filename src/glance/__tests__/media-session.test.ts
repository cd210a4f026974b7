import times from 'lodash/times';

import { waitForPromise } from '@dev/testing/wait-until';

import { advanceSeconds, startGlanceApp } from './glance-app';

describe('lock screen', () => {
  test('shows the track and its artwork by default', async () => {
    const { player, getPhone } = await startGlanceApp();
    const { title, album, durationMs } = player.getPlayback().track;
    expect(getPhone().mediaSession).toMatchObject({
      title,
      album,
      totalMs: durationMs,
      artworkUri: expect.stringMatching(/^data:image/),
      isPlaying: true,
      hasNotification: true,
      remoteVolume: null,
    });
  });

  test('seeks from the background', async () => {
    const { player, device, controls, getPhone } = await startGlanceApp();
    device.lifecycle.setForeground(false);
    await waitForPromise(controls.sendSessionCommand({ type: 'seek', elapsedMs: 90_000 }));
    expect(player.getPlayback().positionMs).toBeCloseTo(90_000, -3);
    expect(getPhone().mediaSession.elapsedMs).toBeCloseTo(90_000, -3);
  });

  test('is not updated for the status that Rhythmbox sends each second', async () => {
    const { getPhone } = await startGlanceApp({ profile: 'rhythmbox' });
    const shownContent = getPhone().mediaSession;
    await advanceSeconds(30);
    expect(shownContent.isPlaying).toBe(true);
    expect(getPhone().mediaSession).toBe(shownContent);
  });

  test('does not show the stored track of a player that is gone', async () => {
    const { player, device, restartApp } = await startGlanceApp();
    const update = jest.spyOn(device.glance.android.mediaSession, 'update');
    await restartApp(player.stop);
    await advanceSeconds(20);
    expect(update).not.toHaveBeenCalled();
  });
});

describe('watch', () => {
  const WATCH_ONLY = { settings: { watchBridge: true, lockControls: false } };

  test('gets a session with the player volume and no media notification', async () => {
    const { getPhone } = await startGlanceApp(WATCH_ONLY);
    expect(getPhone().mediaSession).toMatchObject({ remoteVolume: 50, hasNotification: false });
  });

  test.each([
    [{ type: 'stepVolume', direction: 'up' }, 55],
    [{ type: 'setVolume', volume: 20 }, 20],
    [{ type: 'setVolume', volume: 100 }, 60],
  ])('turns %j into a volume of %d', async (command, volume) => {
    const { player, device, controls, waitForPhone } = await startGlanceApp(WATCH_ONLY);
    device.lifecycle.setForeground(false);
    await waitForPromise(controls.sendSessionCommand(command));
    expect(player.getPlayback().volume).toBe(volume);
    await waitForPhone({ mediaSession: { remoteVolume: volume } });
  });

  test('cannot exceed a volume cap', async () => {
    const { player, services, controls } = await startGlanceApp(WATCH_ONLY);
    for (const { id } of services.speakers.store.getState().speakers) {
      await waitForPromise(services.speakers.setVolumeCap(id, 55));
    }
    await waitForPromise(controls.sendSessionCommand({ type: 'setVolume', volume: 100 }));
    expect(player.getPlayback().volume).toBe(55);
  });

  test('moves a volume that was lowered without a status only by its travel', async () => {
    const { player, controls } = await startGlanceApp({ ...WATCH_ONLY, profile: 'rhythmbox' });
    player.pause();
    await advanceSeconds(15);
    player.setVolume(10);
    await waitForPromise(controls.sendSessionCommand({ type: 'setVolume', volume: 55 }));
    expect(player.getPlayback().volume).toBe(15);
  });

  test('drops the raises that were pressed during an outage', async () => {
    const { player, device, controls } = await startGlanceApp(WATCH_ONLY);
    const releaseRequests = player.faults.stall('');
    device.sockets.setLinkState('cut');
    device.sockets.setLinkState('up');
    await advanceSeconds(0.1);
    const presses = times(10, () =>
      controls.sendSessionCommand({ type: 'stepVolume', direction: 'up' }),
    );
    await advanceSeconds(6);
    releaseRequests();
    await waitForPromise(Promise.all(presses));
    expect(player.getPlayback().volume).toBe(50);
  });
});

describe('audio focus', () => {
  async function startWithFocus() {
    const app = await startGlanceApp();
    await waitForPromise(app.services.playback.pause());
    await waitForPromise(app.services.playback.play());
    await app.waitForPhone({ hasAudioFocus: true });
    return app;
  }

  test('is not taken for playback that the computer started', async () => {
    const { getPhone } = await startGlanceApp();
    expect(getPhone().hasAudioFocus).toBe(false);
  });

  test('is taken when the library starts playback', async () => {
    const { services, getSessionState, waitForPhone } = await startGlanceApp();
    const target = { type: 'allSongs', libraryId: getSessionState().nowPlaying.libraryId };
    await waitForPromise(services.queue.playMedia({ target, mode: 'play' }));
    await waitForPhone({ hasAudioFocus: true });
  });

  test('is not taken with lock-screen controls off', async () => {
    const { services, getPhone } = await startGlanceApp({ settings: { lockControls: false } });
    await waitForPromise(services.playback.play());
    expect(getPhone().hasAudioFocus).toBe(false);
  });

  test('is released with the session when lock-screen controls are turned off', async () => {
    const { services, waitForPhone } = await startWithFocus();
    services.settings.setSetting('lockControls', false);
    await waitForPhone({ hasAudioFocus: false, mediaSession: null });
  });

  test('stays with another app across a track change, and the player plays on', async () => {
    const { player, controls, getPhone } = await startWithFocus();
    controls.takeAudioFocus();
    player.endTrack();
    await advanceSeconds(5);
    expect(getPhone().hasAudioFocus).toBe(false);
    expect(player.getPlayback().state).toBe('playing');
  });
});
