import { createMove } from '@/queue/queue-edits';
import { groupBySection } from '@/queue/queue-sections';
import { getDisplayedContents } from '@/queue/queue-state';
import { createLibrary } from '@dev/fake-player/library/create-library';
import { startSimulatedApp } from '@dev/testing/test-app';
import { waitForPromise, waitUntil } from '@dev/testing/wait-until';

export const UP_NEXT_PROFILES = ['itunes12', 'owntone'];
export const TITLES = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

const ONE_HOUR_MS = 3_600_000;
const library = createLibrary(TITLES.map((title) => ({ title, durationMs: ONE_HOUR_MS })));

/**
 * Starts the app on a fake clock. Each track's title is one letter: the player plays the first of
 * `titles`, and a queue is written as `A|BCD`, with the loaded track before the bar.
 */
export async function startQueueApp(profile, titles, { isObserved = true, ...options } = {}) {
  const app = await startSimulatedApp({
    profile,
    library,
    beforeLaunch: ({ player }) => titles && player.playTracks([...titles]),
    ...options,
  });
  const { player } = app;
  const { queue } = app.services;
  const getContents = () => getDisplayedContents(queue.store.getState());
  const getRows = () => getContents().rows;
  const getDisplayedTitles = () => getRows().reduce((text, { title }) => text + title, '');
  const getItemRef = (title) => ({
    libraryId: player.locateTrack(title).database.id,
    id: String(player.getTrack(title).id),
  });
  /** Advances the fake clock past every pending status and read. */
  const flushRequests = () => jest.advanceTimersByTimeAsync(2000);

  if (isObserved) queue.observeContents();
  await flushRequests();

  return {
    ...app,
    queue,
    getContents,
    getRows,
    getDisplayedTitles,
    getItemRef,
    flushRequests,
    getSections: () => groupBySection(getContents()),
    getPlayerQueue: () => `${player.getPlayback().title ?? ''}|${player.getQueueTitles().join('')}`,
    removeAt: (index) => queue.removeRow(getRows()[index].key),
    moveTo: (fromIndex, toIndex) =>
      queue.moveRows(createMove(getRows(), [getRows()[fromIndex]], toIndex)),
    playTitles: (newTitles, mode = 'play') =>
      queue.playMedia({
        target: { type: 'itemList', items: [...newTitles].map(getItemRef) },
        mode,
      }),

    /** Runs `changeQueue` after the app has read the queue and before its command is handled. */
    async raceCommand(startCommand, changeQueue) {
      const requestCount = player.getRequests('playqueue-edit').length;
      const releaseCommand = player.faults.stall('playqueue-edit');
      const command = startCommand();
      await waitUntil(() => player.getRequests('playqueue-edit').length > requestCount);
      changeQueue();
      releaseCommand();
      await waitForPromise(command);
    },
  };
}
