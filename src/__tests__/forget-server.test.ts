import { startSimulatedApp } from '@dev/testing/test-app';
import { waitForPromise } from '@dev/testing/wait-until';

/** An app that has stored every kind of data about its server, with a sleep fade under way. */
async function startUsedApp() {
  const app = await startSimulatedApp();
  const { search, sleepCountdown, speakers } = app.services;
  app.player.playAlbum('Low Tide Almanac');
  await waitForPromise(speakers.setVolumeCap(app.player.getSpeakers()[0].id, 80));
  speakers.saveScene('Dinner');
  search.recents.addRecentSearch(app.serverId, 'tide');
  sleepCountdown.startCountdown({ type: 'time', pauseAtMs: Date.now() + 35_000 });
  await jest.advanceTimersByTimeAsync(20_000);
  return app;
}

async function listServerEntries({ device, serverId }) {
  await jest.advanceTimersByTimeAsync(60_000);
  return [...device.storage.entries].filter((entry) => entry.join().includes(serverId));
}

it('deletes every record of the server', async () => {
  const app = await startUsedApp();
  app.services.servers.forgetServer(app.serverId);
  expect(await listServerEntries(app)).toEqual([]);
});

it('deletes the quarantined copy of a damaged pairing', async () => {
  const app = await startSimulatedApp();
  app.device.storage.entries.set(`damaged:servers:v1:${app.serverId}`, app.player.pairingGuid);
  app.services.servers.forgetServer(app.serverId);
  expect(await listServerEntries(app)).toEqual([]);
});

it('stores nothing for an Undo that is pressed afterwards', async () => {
  const app = await startUsedApp();
  const { servers, speakers } = app.services;
  speakers.deleteScene(speakers.store.getState().scenes[0]);
  const { action } = app.getNotice();

  servers.forgetServer(app.serverId);
  await jest.advanceTimersByTimeAsync(1000);
  action.onPress();
  expect(await listServerEntries(app)).toEqual([]);
});

it('ends the pending commands without a notice', async () => {
  const { player, services, serverId, noticeMessages } = await startUsedApp();
  const { playback, queue, servers, speakers } = services;
  player.faults.stall('');
  const commands = [playback.skipToNext(), speakers.setMuted(true), queue.clearQueue()];
  await jest.advanceTimersByTimeAsync(100);

  noticeMessages.length = 0;
  servers.forgetServer(serverId);
  await waitForPromise(Promise.all(commands));
  expect(noticeMessages).toEqual([]);
});
