import type { QueueEntry } from './play-queue';
import type { PlayerState } from './player-state';

/**
 * Starts a queue that has no current entry, at `firstEntry` or else at the head of the active order.
 * With shuffle on, all other entries follow `firstEntry`. Returns false when nothing could play.
 */
export function startQueue({ queue, transport }: PlayerState, firstEntry?: QueueEntry): boolean {
  if (queue.isShuffled()) {
    queue.reshuffle();
    if (firstEntry) queue.moveToIndex(firstEntry, 0);
  }
  return transport.startEntry(firstEntry ?? queue.getEntries()[0]);
}

export function replaceQueue(state: PlayerState, entries: QueueEntry[], firstEntry?: QueueEntry) {
  state.transport.stopAndClearQueue();
  state.queue.append(entries);
  return startQueue(state, firstEntry);
}

const markUserAdded = (entries: QueueEntry[]) =>
  entries.map((entry) => ({ ...entry, isUserAdded: true }));

export function enqueueNext({ profile, queue }: PlayerState, entries: QueueEntry[]) {
  // OwnTone uses the sequential index in the shuffled order too, where it is not the next one.
  if (profile.family === 'owntone') queue.insertAtIndex(queue.getSequentialIndex() + 1, entries);
  else queue.insertAfterPosition(0, markUserAdded(entries));
}

export function enqueueLast({ profile, queue }: PlayerState, entries: QueueEntry[]) {
  if (profile.family === 'apple') {
    // The end of Up Next comes before the album or playlist that playback then goes back to.
    queue.insertAfterPosition(queue.countUserAdded(), markUserAdded(entries));
    return;
  }
  queue.append(entries);
  if (profile.family === 'owntone' && queue.isShuffled()) queue.reshuffle();
}

export function removeAtPosition({ queue }: PlayerState, position: number) {
  const entry = queue.getEntryAt(position);
  queue.removeWhere((candidate) => candidate === entry);
}
