import { createMove } from '@/queue/queue-edits';
import { createSectionSwap } from '@/queue/queue-sections';
import { waitForPromise } from '@dev/testing/wait-until';

import { startQueueApp, UP_NEXT_PROFILES } from './start-queue-app';

const ROW_MISSING = 'That’s no longer in the queue, so nothing was changed.';
const REPAIRED = 'The queue changed at the same moment, so Divan corrected your edit.';

describe.each(UP_NEXT_PROFILES)('editing on %s', (profile) => {
  test('displays an edit before the player has it', async () => {
    const app = await startQueueApp(profile, 'ABCD');
    const move = app.moveTo(2, 0);
    expect([app.getDisplayedTitles(), app.getPlayerQueue()]).toEqual(['DBC', 'A|BCD']);
    await waitForPromise(move);
    expect([app.getDisplayedTitles(), app.getPlayerQueue()]).toEqual(['DBC', 'A|DBC']);
  });

  test('removes the selected occurrence of a duplicate', async () => {
    const app = await startQueueApp(profile, 'ABCBDB');
    await waitForPromise(app.removeAt(2));
    expect(app.getPlayerQueue()).toBe('A|BCDB');
  });

  test('applies overlapping removals to the displayed rows', async () => {
    const app = await startQueueApp(profile, 'ABCBDBE');
    await waitForPromise(Promise.all([app.removeAt(0), app.removeAt(3), app.removeAt(0)]));
    expect(app.getPlayerQueue()).toBe('A|BDE');
    expect(app.getNotice().message).toBe('Removed 3 tracks');
  });

  test('drops a row after the same neighbour when the track ended during the drag', async () => {
    const app = await startQueueApp(profile, 'ABCDEF');
    const move = createMove(app.getRows(), [app.getRows()[4]], 2);
    app.player.endTrack();
    await waitForPromise(app.queue.moveRows(move));
    expect(app.getPlayerQueue()).toBe('B|CFDE');
  });

  test('sends no edit for a row that has started playing, despite a duplicate', async () => {
    const app = await startQueueApp(profile, 'ABCB');
    app.player.endTrack();
    await waitForPromise(app.removeAt(0));
    expect(app.player.getRequests('playqueue-edit')).toEqual([]);
    expect(app.getNotice()).toEqual({ message: ROW_MISSING });
  });

  test('displays the row again when the player refuses the removal', async () => {
    const app = await startQueueApp(profile, 'ABC');
    app.player.faults.replaceReply('command=remove', { status: 500 });
    await waitForPromise(app.removeAt(0));
    expect(app.getDisplayedTitles()).toBe('BC');
    expect(app.getNotice()).toEqual({ message: 'The player couldn’t do that.' });
  });

  test('does not repeat a removal whose reply was lost', async () => {
    const app = await startQueueApp(profile, 'ABCD');
    app.player.faults.dropReply('command=remove', { times: 1 });
    await waitForPromise(app.removeAt(0));
    await app.flushRequests();
    expect([app.getDisplayedTitles(), app.getPlayerQueue()]).toEqual(['CD', 'A|CD']);
  });

  test('reports a conflict when the player ignores every attempt', async () => {
    const app = await startQueueApp(profile, 'ABCD');
    app.player.faults.replaceReply('command=move', { status: 204 });
    await waitForPromise(app.moveTo(2, 0));
    expect(app.getNotice().message).toBe('The queue keeps changing. Check it and try again.');
  });

  test('jumps to the selected occurrence of a duplicate', async () => {
    const app = await startQueueApp(profile, 'ABCBD');
    await waitForPromise(app.queue.playRow(app.getRows()[2]));
    expect(app.getPlayerQueue()).toBe('B|D');
  });

  test('replays the selected history row after a further track change', async () => {
    const app = await startQueueApp(profile, 'ABCD');
    app.player.endTrack();
    await waitForPromise(app.queue.playedTracks.loadRows());
    app.player.endTrack();
    await waitForPromise(app.queue.replayRow(app.queue.playedTracks.store.getState().rows[0]));
    expect(app.getPlayerQueue()).toBe('A|D');
  });

  test.each(['next', 'append'])('leaves a paused player paused after mode %s', async (mode) => {
    const app = await startQueueApp(profile, 'A');
    app.player.pause();
    await waitForPromise(app.playTitles('CB', mode));
    expect([app.getPlayerQueue(), app.player.getPlayback().state]).toEqual(['A|CB', 'paused']);
  });
});

describe.each(UP_NEXT_PROFILES)('a lost race on %s', (profile) => {
  test.each([
    ['the track ends', (player) => player.endTrack(), 'B|CEF'],
    ['an earlier row is removed', (player) => player.removeFromQueue(1), 'A|CEF'],
    ['a row is inserted', (player) => player.playNext(['X']), 'A|XBCEF'],
    ['a row is moved', (player) => player.moveInQueue(5, 1), 'A|FBCE'],
  ])('repairs a removal when %s', async (_name, changeQueue, expectedQueue) => {
    const app = await startQueueApp(profile, 'ABCDEF');
    await app.raceCommand(
      () => app.removeAt(2),
      () => changeQueue(app.player),
    );
    expect([app.getPlayerQueue(), app.getNotice().message]).toEqual([expectedQueue, REPAIRED]);
  });

  test.each([
    ['it starts playing', (player) => player.endTrack(), 'B|CD'],
    ['another remote removes it first', (player) => player.removeFromQueue(1), 'A|CD'],
  ])('restores the neighbour of a row when %s', async (_name, changeQueue, expectedQueue) => {
    const app = await startQueueApp(profile, 'ABCD');
    await app.raceCommand(
      () => app.removeAt(0),
      () => changeQueue(app.player),
    );
    expect([app.getPlayerQueue(), app.getNotice().message]).toEqual([expectedQueue, ROW_MISSING]);
  });

  test('repairs a removal among duplicates', async () => {
    const app = await startQueueApp(profile, 'ABCBCBD');
    await app.raceCommand(() => app.removeAt(2), app.player.endTrack);
    expect(app.getPlayerQueue()).toBe('B|CCBD');
  });

  test('repairs a move', async () => {
    const app = await startQueueApp(profile, 'ABCDEF');
    await app.raceCommand(() => app.moveTo(3, 0), app.player.endTrack);
    expect([app.getPlayerQueue(), app.getNotice().message]).toEqual(['B|ECDF', REPAIRED]);
  });

  test('repairs a jump that passed the row', async () => {
    const app = await startQueueApp(profile, 'ABCDEF');
    await app.raceCommand(() => app.queue.playRow(app.getRows()[2]), app.player.endTrack);
    expect([app.getPlayerQueue(), app.getNotice().message]).toEqual(['D|EF', REPAIRED]);
  });
});

describe('sections', () => {
  async function startWithSections(titles) {
    const app = await startQueueApp('itunes12', titles);
    app.player.addToQueue(['X', 'Y']);
    await app.flushRequests();
    return app;
  }

  test.each([
    [0, 'A|BCDEF'],
    [1, 'A|XY'],
  ])('removes only the section at index %i', async (index, expectedQueue) => {
    const app = await startWithSections('ABCDEF');
    await waitForPromise(app.queue.removeSection(app.getSections()[index]));
    expect(app.getPlayerQueue()).toBe(expectedQueue);
  });

  test('removes the unlisted rows of a section too', async () => {
    const app = await startWithSections('ABC'.repeat(400));
    await waitForPromise(app.queue.removeSection(app.getSections()[1]));
    expect(app.getPlayerQueue()).toBe('A|XY');
  });

  test('restores a long section after the rows that preceded it', async () => {
    const app = await startWithSections('ABCDEF'.repeat(5));
    const originalQueue = app.getPlayerQueue();
    await waitForPromise(app.queue.removeSection(app.getSections()[1]));
    await app.pressNoticeAction();
    expect(app.getPlayerQueue()).toBe(originalQueue);
  });

  test('offers Undo for the other section when adding it again fails', async () => {
    const app = await startWithSections('ABCDEF'.repeat(5));
    const originalQueue = app.getPlayerQueue();
    app.player.faults.replaceReply('command=add', { status: 500 }, { times: 1 });
    await waitForPromise(app.queue.removeSection(app.getSections()[1]));
    await app.pressNoticeAction();
    expect(app.getPlayerQueue()).toBe(originalQueue);
  });

  test('swaps two sections by moving the rows of the shorter one', async () => {
    const app = await startWithSections('AB');
    await waitForPromise(app.queue.moveRows(createSectionSwap(app.getSections(), 0)));
    expect(app.getPlayerQueue()).toBe('A|BXY');
    expect(app.player.getRequests('command=move')).toHaveLength(1);
  });
});

test.each(['AAAA', 'AAAAAAB'])(
  'Play Next keeps its order in the shuffled OwnTone queue %s',
  async (titles) => {
    const app = await startQueueApp('owntone', titles);
    app.player.setShuffle(true);
    const queuedTitles = app.player.getQueueTitles().join('');
    await waitForPromise(app.playTitles('AD', 'next'));
    expect(app.getPlayerQueue()).toBe(`A|AD${queuedTitles}`);
  },
);
