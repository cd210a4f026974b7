import { i18n } from '@/i18n/i18n';
import { startSimulatedApp } from '@dev/testing/test-app';
import { waitForPromise, waitUntil } from '@dev/testing/wait-until';

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const playFirstTrack = ({ player }) => player.playTrack(player.getTracks()[0].title);

describe('launch', () => {
  it('shows the last known track before the player answers', async () => {
    const app = await startSimulatedApp({ beforeLaunch: playFirstTrack });
    await app.restartApp();
    expect(app.getSessionState()).toMatchObject({
      state: 'connecting',
      areControlsEnabled: true,
      nowPlaying: { title: app.player.getPlayback().title },
    });
  });

  it('does not wait for a stalled last address when discovery has a new one', async () => {
    const { player, getSessionState, restartApp, startPlayer } = await startSimulatedApp();
    await restartApp(async () => {
      const { port } = player.address;
      await player.restart({ port: 0 });
      (await startPlayer({ port, name: 'Stalled' })).faults.goSilent();
    });
    await advanceTime(300);
    expect(getSessionState().state).toBe('connected');
  });

  it('logs in once when the saved and the advertised address both answer', async () => {
    const { device, player, serverId, services, restartApp } = await startSimulatedApp();
    device.playerHosts.add('study.local');
    services.servers.updateServer(serverId, (server) => ({ ...server, host: 'study.local' }));
    await restartApp(() => (player.requests.length = 0));
    await advanceTime(1000);
    expect(player.getRequests('/login')).toHaveLength(1);
  });

  it('shows the notice for an unsupported player only the first time', async () => {
    const { noticeMessages, restartApp, waitForSession } = await startSimulatedApp({
      profile: 'itunes10',
      profileOverrides: { http: { serverHeader: 'DAAP-Server: iTunes/9.0.2' } },
    });
    await restartApp();
    await waitForSession({ state: 'connected' });
    expect(noticeMessages).toEqual([i18n.t('errors.unsupportedPlayer')]);
  });
});

describe('in the background', () => {
  async function startSuspendedApp(options) {
    const app = await startSimulatedApp(options);
    app.device.lifecycle.setForeground(false);
    await app.waitForSession({ state: 'suspended' });
    await advanceTime(5000);
    return app;
  }

  it('keeps no socket, timer or browse', async () => {
    const { device } = await startSuspendedApp();
    expect(device.sockets.getConnectionCount()).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
    expect(device.discovery.getBrowseCount()).toBe(0);
  });

  it('follows the player while it is held', async () => {
    const { player, services, waitForSession } = await startSuspendedApp();
    services.session.acquireHold();
    await waitForSession({ state: 'connected' });
    playFirstTrack({ player });
    await waitForSession({ nowPlaying: { playState: 'playing' } });
  });

  it('suspends when the last hold is released', async () => {
    const { services, waitForSession } = await startSuspendedApp();
    const releaseHold = services.session.acquireHold();
    await waitForSession({ state: 'connected' });
    releaseHold();
    await waitForSession({ state: 'suspended' });
  });

  it('runs an operation after a cold start, without polling', async () => {
    const { player, restartApp, waitForSession } = await startSuspendedApp();
    const { session } = await restartApp(() => (player.requests.length = 0));
    await waitForPromise(session.runOperation((client) => client.setMasterVolume(17)));
    await waitForSession({ state: 'suspended' });
    expect([player.getPlayback().volume, player.getRequests('playstatusupdate').length]).toEqual([
      17, 1,
    ]);
  });

  it('runs operations that follow each other directly', async () => {
    const { player, services } = await startSuspendedApp();
    async function setVolumes() {
      for (const volume of [15, 16, 17]) {
        await services.session.runOperation((client) => client.setMasterVolume(volume));
      }
    }
    await waitForPromise(setVolumes());
    expect(player.getPlayback().volume).toBe(17);
  });

  it('is not kept awake by a subscriber that answers each status with an operation', async () => {
    const { player, services } = await startSuspendedApp();
    const readVolume = () => services.session.runOperation((client) => client.getMasterVolume());
    services.session.store.subscribe((state, previous) => {
      if (state.statusCount !== previous.statusCount) setTimeout(readVolume, 500);
    });
    player.requests.length = 0;
    await waitForPromise(readVolume());
    await advanceTime(10_000);
    expect(player.getRequests('dmcp.volume')).toHaveLength(1);
  });

  it('keeps its session for the return to the foreground', async () => {
    const { device, player, waitForSession } = await startSuspendedApp({ profile: 'owntone' });
    device.lifecycle.setForeground(true);
    await waitForSession({ state: 'connected' });
    expect(player.getRequests('/login')).toHaveLength(1);
  });

  it('drops a tap that was waiting when the timers stopped', async () => {
    const { services } = await startSuspendedApp();
    const result = services.session.runOperation((client) => client.setMasterVolume(100));
    jest.setSystemTime(Date.now() + 11_000);
    await expect(waitForPromise(result)).rejects.toMatchObject({ code: 'notConnected' });
  });
});

it('raises the library revision when the library changes', async () => {
  const { player, getSessionState } = await startSimulatedApp();
  await advanceTime(1000);
  const { libraryRevision } = getSessionState();
  player.addTracks([{ title: 'New Track' }]);
  await waitUntil(() => expect(getSessionState().libraryRevision).toBe(libraryRevision + 1));
});

it('writes no snapshot while only the position changes', async () => {
  const { device } = await startSimulatedApp({
    profile: 'rhythmbox',
    beforeLaunch: playFirstTrack,
  });
  await advanceTime(1000);
  const setItem = jest.spyOn(device.storage, 'setItem');
  await advanceTime(60_000);
  expect(setItem).not.toHaveBeenCalled();
});
