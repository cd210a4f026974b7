import { createDemoLibrary } from '@dev/fake-player/library/demo/demo-library';
import { waitForPromise, waitUntil } from '@dev/testing/wait-until';

import { startQueueApp, UP_NEXT_PROFILES } from './start-queue-app';

const POSITION_TOLERANCE_MS = 1500;

describe.each([...UP_NEXT_PROFILES, 'music', 'monkeytunes'])('Undo on %s', (profile) => {
  test.each(['playing', 'paused'])('restores a replaced queue that was %s', async (state) => {
    const app = await startQueueApp(profile, 'DCBCA');
    app.player.seek(47_000);
    await jest.advanceTimersByTimeAsync(5000);
    if (state === 'paused') app.player.pause();
    await app.flushRequests();
    const { positionMs } = app.player.getPlayback();
    await waitForPromise(app.playTitles('XY'));
    await app.pressNoticeAction();

    const playback = app.player.getPlayback();
    expect([app.getPlayerQueue(), playback.state]).toEqual(['D|CBCA', state]);
    expect(Math.abs(playback.positionMs - positionMs)).toBeLessThan(POSITION_TOLERANCE_MS);
    expect(app.getNotice()).toEqual({ message: 'Queue restored' });
  });

  test('restores the queue from before two consecutive taps', async () => {
    const app = await startQueueApp(profile, 'ABC');
    await waitForPromise(app.playTitles('XY'));
    await app.flushRequests();
    await waitForPromise(app.playTitles('Z'));
    await app.pressNoticeAction();
    expect(app.getPlayerQueue()).toBe('A|BC');
  });

  test('restores a cleared queue', async () => {
    const app = await startQueueApp(profile, 'ADBDC');
    await waitForPromise(app.queue.clearQueue());
    expect(app.player.getQueueTitles()).toEqual([]);
    await app.pressNoticeAction();
    expect(app.getPlayerQueue()).toBe('A|DBDC');
  });

  test('restores the rows that a jump passed', async () => {
    const app = await startQueueApp(profile, 'ABCDE');
    await waitForPromise(app.queue.playRow(app.getRows()[2]));
    expect(app.getPlayerQueue()).toBe('D|E');
    await app.pressNoticeAction();
    expect(app.getPlayerQueue()).toBe('A|BCDE');
  });
});

describe.each(UP_NEXT_PROFILES)('Undo of Up Next on %s', (profile) => {
  test('restores several quick removals with one press', async () => {
    const app = await startQueueApp(profile, 'ABCBDE');
    await waitForPromise(Promise.all([app.removeAt(2), app.removeAt(0), app.removeAt(2)]));
    await app.pressNoticeAction();
    expect(app.getPlayerQueue()).toBe('A|BCBDE');
  });

  test('restores a removed row after its neighbour when the track has changed', async () => {
    const app = await startQueueApp(profile, 'ABCDE');
    await waitForPromise(app.removeAt(2));
    app.player.endTrack();
    await app.pressNoticeAction();
    expect(app.getPlayerQueue()).toBe('B|CDE');
  });

  test.each([
    ['a replacement', (app) => app.playTitles('XY')],
    ['a removal', (app) => app.removeAt(3)],
    ['a clear', (app) => app.queue.clearQueue()],
  ])('restores the shuffled order after %s', async (_name, changeQueue) => {
    const app = await startQueueApp(profile, 'ABCDBEFGCH');
    app.player.setShuffle(true);
    app.player.endTrack();
    await app.flushRequests();
    const originalQueue = app.getPlayerQueue();
    await waitForPromise(changeQueue(app));
    await app.pressNoticeAction();
    expect([app.getPlayerQueue(), app.player.getPlayback().shuffle]).toEqual([originalQueue, true]);
  });

  test('keeps the original queue when a tap interrupts the restore', async () => {
    const app = await startQueueApp(profile, 'AFEDCB');
    await waitForPromise(app.playTitles('X'));
    void app.getNotice().action.onPress();
    await waitUntil(() => app.getPlayerQueue().startsWith('A|F'));
    await waitForPromise(app.playTitles('YZ'));
    await app.flushRequests();
    expect(app.getPlayerQueue()).toBe('Y|Z');
    await app.pressNoticeAction();
    expect(app.getPlayerQueue()).toBe('A|FEDCB');
  });
});

test('restores the queue that a mix replaced', async () => {
  const app = await startQueueApp('itunes12', 'ABC');
  await waitForPromise(app.queue.startMix(app.getItemRef('X')));
  expect(app.player.getPlayback().title).toBe('X');
  await app.pressNoticeAction();
  expect(app.getPlayerQueue()).toBe('A|BC');
});

test('restores the listed part of a longer queue and says so', async () => {
  const app = await startQueueApp('itunes12', 'ABCDEFGHIJKLMNOPQRST'.repeat(60));
  const listedTitles = app.getDisplayedTitles();
  await waitForPromise(app.playTitles('X'));
  await app.pressNoticeAction();
  expect(app.getPlayerQueue()).toBe(`A|${listedTitles}`);
  expect(app.getNotice().message).toBe('Restored as much of the queue as the player had shown.');
});

test('counts the tracks that have left the library', async () => {
  const app = await startQueueApp('itunes12', 'ABCD');
  await waitForPromise(app.playTitles('X'));
  app.player.removeTracks(['C']);
  await app.pressNoticeAction();
  expect(app.getPlayerQueue()).toBe('A|BD');
  expect(app.getNotice().message).toMatch('except for 1 track');
});

test('offers Retry when the restore fails', async () => {
  const app = await startQueueApp('itunes12', 'ABC');
  await waitForPromise(app.playTitles('X'));
  app.player.faults.replaceReply('mode=0', { status: 500 }, { times: 1 });
  await app.pressNoticeAction();
  expect(app.getNotice().action.label).toBe('Retry');
  await app.pressNoticeAction();
  expect(app.getPlayerQueue()).toBe('A|BC');
});

test('offers Undo when the reply to a replacement is lost', async () => {
  const app = await startQueueApp('itunes12', 'ABC');
  app.player.faults.dropReply('mode=1', { times: 1 });
  await waitForPromise(app.playTitles('X'));
  expect(app.getPlayerQueue()).toBe('X|');
  await app.pressNoticeAction();
  expect(app.getPlayerQueue()).toBe('A|BC');
});

test.each([
  ['the player lists no queue', 'itunes10', 'ABC'],
  ['nothing was loaded', 'itunes12', ''],
])('offers no Undo when %s', async (_name, profile, titles) => {
  const app = await startQueueApp(profile, titles);
  await waitForPromise(app.playTitles('X'));
  expect(app.getNotice()).toEqual({ message: 'Playing 1 track' });
});

test('starts a new step once the merge window has passed', async () => {
  const app = await startQueueApp('itunes12', 'ABC');
  await waitForPromise(app.playTitles('XY'));
  await jest.advanceTimersByTimeAsync(11_000);
  await waitForPromise(app.playTitles('Z'));
  await app.pressNoticeAction();
  expect(app.getPlayerQueue()).toBe('X|Y');
});

test('expires the steps after five minutes', async () => {
  const app = await startQueueApp('itunes12', 'ABC');
  await waitForPromise(app.playTitles('XY'));
  await jest.advanceTimersByTimeAsync(301_000);
  expect(app.queue.undoStore.getState().steps).toEqual([]);
});

test('offers Undo when the reply to a clear is lost', async () => {
  const app = await startQueueApp('owntone', 'ABC');
  app.player.faults.dropReply('command=clear', { times: 1 });
  await waitForPromise(app.queue.clearQueue());
  expect(app.getPlayerQueue()).toBe('A|');
  await app.pressNoticeAction();
  expect(app.getPlayerQueue()).toBe('A|BC');
});

test('discards the steps when the player restarts', async () => {
  const app = await startQueueApp('itunes12', 'ABC');
  await waitForPromise(app.playTitles('X'));
  await waitForPromise(app.player.restart());
  await waitUntil(() => expect(app.queue.undoStore.getState().steps).toEqual([]));
});

test('discards the steps when a restarted player is playing again by the reconnect', async () => {
  const app = await startQueueApp('itunes12', 'ABC');
  await waitForPromise(app.playTitles('X'));
  app.device.network.setType('none');
  await waitForPromise(app.player.restart());
  app.player.playTracks(['Y']);
  app.device.network.setType('wifi');
  await app.waitForSession({ state: 'connected' });
  await app.flushRequests();
  expect(app.queue.undoStore.getState().steps).toEqual([]);
});

test('restores the queue after a reconnect with a new session', async () => {
  const app = await startQueueApp('itunes12', 'ABC');
  await waitForPromise(app.playTitles('X'));
  app.device.network.setType('none');
  app.player.faults.expireSessions();
  await app.flushRequests();
  app.device.network.setType('wifi');
  await app.pressNoticeAction();
  expect(app.getPlayerQueue()).toBe('A|BC');
});

test('withdraws its offer when the user switches servers', async () => {
  const app = await startQueueApp('itunes12', 'ABC');
  await waitForPromise(app.playTitles('X'));
  const second = await app.addPairedPlayer();
  app.services.session.connect(second.serverId);
  expect(app.getNotice()).toBeNull();
});

test.each(UP_NEXT_PROFILES)(
  'returns to a station that this phone started on %s',
  async (profile) => {
    const app = await startQueueApp(profile, '', { library: createDemoLibrary() });
    const title = 'Blue Hour FM';
    const item = { ...app.getItemRef(title), type: 'item', kind: 'station', title };
    const [firstSong, secondSong] = app.player.getTracks();
    await waitForPromise(app.queue.playMedia({ target: { type: 'item', item }, mode: 'play' }));
    await waitForPromise(app.playTitles([firstSong.title], 'append'));
    await app.flushRequests();
    const originalQueue = app.getPlayerQueue();

    await waitForPromise(app.playTitles([secondSong.title]));
    await app.pressNoticeAction();
    expect(app.getPlayerQueue()).toBe(originalQueue);
  },
);

test('sends nothing to another server', async () => {
  const app = await startQueueApp('itunes12', 'ABC');
  await waitForPromise(app.playTitles('X'));
  const { action } = app.getNotice();
  const second = await app.addPairedPlayer();
  app.services.session.connect(second.serverId);
  await waitForPromise(action.onPress());
  expect(second.player.getRequests('playqueue-edit')).toEqual([]);
});

test('keeps the order of a shuffled OwnTone queue at every point of its playback', async () => {
  const app = await startQueueApp('owntone', 'ABCDEFGHIJ');
  app.player.setShuffle(true);
  while (app.player.getQueueTitles().length > 2) {
    app.player.endTrack();
    await app.flushRequests();
    const originalQueue = app.getPlayerQueue();
    await waitForPromise(app.removeAt(1));
    await app.pressNoticeAction();
    expect(app.getPlayerQueue()).toBe(originalQueue);
  }
});
