import { waitForPromise } from '@dev/testing/wait-until';

import { startQueueApp } from './start-queue-app';

const startUnobservedApp = (profile = 'itunes12') =>
  startQueueApp(profile, 'ABC', { isObserved: false });
const countReads = ({ player }) => player.getRequests('playqueue-contents').length;

test('reads once after connecting and not again in an idle minute', async () => {
  const app = await startUnobservedApp();
  await jest.advanceTimersByTimeAsync(65_000);
  expect(countReads(app)).toBe(1);
});

test('reads once for a burst of statuses', async () => {
  const app = await startUnobservedApp('owntone');
  await app.flushRequests();
  const readCount = countReads(app);
  for (let volume = 10; volume < 20; volume++) {
    app.player.setVolume(volume);
    await jest.advanceTimersByTimeAsync(100);
  }
  await app.flushRequests();
  expect(countReads(app)).toBe(readCount + 1);
});

test('defers the read while the app is in the background', async () => {
  const app = await startUnobservedApp();
  app.services.session.acquireHold();
  app.device.lifecycle.setForeground(false);
  app.player.endTrack();
  await app.flushRequests();
  expect(countReads(app)).toBe(1);
  app.device.lifecycle.setForeground(true);
  await app.flushRequests();
  expect(app.getDisplayedTitles()).toBe('C');
});

test('does not read before a tap when the contents are fresh', async () => {
  const app = await startUnobservedApp();
  await waitForPromise(app.playTitles('X'));
  expect(countReads(app)).toBe(1);
});

test('includes in Undo a change from just before the tap', async () => {
  const app = await startUnobservedApp();
  await waitForPromise(app.playTitles('D', 'next'));
  await waitForPromise(app.playTitles('X'));
  await app.pressNoticeAction();
  expect(app.getPlayerQueue()).toBe('A|DBC');
});

test('plays while the read of stale contents is stalled', async () => {
  const app = await startUnobservedApp();
  app.player.faults.stall('playqueue-contents');
  app.player.endTrack();
  await app.flushRequests();
  void app.playTitles('X');
  await jest.advanceTimersByTimeAsync(500);
  expect(app.getPlayerQueue()).toBe('X|');
});

test('keeps the order of a Play and an add that are requested together', async () => {
  const app = await startUnobservedApp();
  await waitForPromise(Promise.all([app.playTitles('X'), app.playTitles('Y', 'append')]));
  expect(app.getPlayerQueue()).toBe('X|Y');
});

test('loads the rest of a long queue on request', async () => {
  const app = await startQueueApp('owntone', 'ABC'.repeat(400));
  expect([app.getRows().length, app.getContents().isComplete]).toEqual([1000, false]);
  app.queue.loadMoreRows();
  await app.flushRequests();
  expect([app.getRows().length, app.getContents().isComplete]).toEqual([1199, true]);
});

test('stores the error of a failed read without repeating the read', async () => {
  const app = await startQueueApp('itunes12', 'ABC');
  const readCount = countReads(app);
  app.player.faults.replaceReply('playqueue-contents', { status: 500 });
  app.queue.reloadContents();
  await app.flushRequests();
  expect(app.queue.store.getState().error).toMatchObject({ code: 'requestFailed' });
  expect(countReads(app)).toBe(readCount + 1);
});

test('discards the rows when the user switches servers', async () => {
  const app = await startUnobservedApp();
  const second = await app.addPairedPlayer();
  app.services.session.connect(second.serverId);
  expect(app.getContents()).toBeNull();
});
