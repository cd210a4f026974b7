import type { Container, Database } from '@dev/fake-player/library/databases';
import type { Track } from '@dev/fake-player/library/track';
import type { ChangeKind } from '@dev/fake-player/profiles/profile';
import type { Random } from '@dev/fake-player/seeded-random';

export interface TrackSource {
  databaseId: number;
  /** 0 when the tracks come from no container. */
  containerId: number;
  /** The album or playlist, as Up Next names it. */
  name: string;
}

export interface QueueEntry {
  track: Track;
  source: TrackSource;
  /** Added to a queue that was already playing. iTunes lists these in a section of their own. */
  isUserAdded: boolean;
}

export function createEntries(
  tracks: readonly Track[],
  database: Database,
  container?: Container,
): QueueEntry[] {
  const isOneAlbum = tracks.every((track) => track.albumId === tracks[0]?.albumId);
  const name = container?.name ?? (isOneAlbum ? tracks[0]?.album : undefined) ?? 'Music';
  const source = { databaseId: database.id, containerId: container?.id ?? 0, name };
  return tracks.map((track) => ({ track, source, isUserAdded: false }));
}

const insertAt = (order: QueueEntry[], index: number, entries: QueueEntry[]) =>
  order.slice(0, index).concat(entries, order.slice(index));

export type PlayQueue = ReturnType<typeof createPlayQueue>;

/**
 * The same entries in two orders, sequential and shuffled. Played entries stay in both. A position
 * is relative to the current entry in the active order: 0 is that entry and 1 the next one.
 */
export function createPlayQueue(random: Random, emitChange: (kind: ChangeKind) => void) {
  const orders = { sequential: [] as QueueEntry[], shuffled: [] as QueueEntry[] };
  let activeOrder: keyof typeof orders = 'sequential';
  let current: QueueEntry | null = null;
  /** `size` positions before `nextEntry` that address nothing. */
  let gap: { nextEntry: QueueEntry; size: number } | null = null;

  const getEntries = () => orders[activeOrder];
  const findCurrentIndex = (order: QueueEntry[]) => (current ? order.indexOf(current) : -1);

  function getEntryAt(position: number): QueueEntry | undefined {
    const entries = getEntries();
    const index = findCurrentIndex(entries) + position;
    const gapIndex = gap ? entries.indexOf(gap.nextEntry) : -1;
    if (!gap || gapIndex < 0 || index < gapIndex) return entries[index];
    return index < gapIndex + gap.size ? undefined : entries[index - gap.size];
  }

  function updateOrders(update: (order: QueueEntry[]) => QueueEntry[]) {
    orders.sequential = update(orders.sequential);
    orders.shuffled = update(orders.shuffled);
    emitChange('queue');
  }

  /** Shuffles what follows the current entry in sequential order. */
  function reshuffle() {
    const fixedCount = findCurrentIndex(orders.sequential) + 1;
    const rest = random.shuffle(orders.sequential.slice(fixedCount));
    orders.shuffled = orders.sequential.slice(0, fixedCount).concat(rest);
  }

  function moveToIndex(entry: QueueEntry, index: number) {
    const others = getEntries().filter((other) => other !== entry);
    orders[activeOrder] = insertAt(others, index, [entry]);
    emitChange('queue');
  }

  function countUserAdded() {
    const upcoming = getUpcoming();
    const sourceIndex = upcoming.findIndex((entry) => !entry.isUserAdded);
    return sourceIndex < 0 ? upcoming.length : sourceIndex;
  }

  function getUpcoming() {
    return getEntries().slice(findCurrentIndex(getEntries()) + 1);
  }

  return {
    getEntries,
    getEntryAt,
    getUpcoming,
    /** The length of the run of user-added entries that follows the current one. */
    countUserAdded,
    reshuffle,
    moveToIndex,
    getSequentialEntries: () => orders.sequential,
    getSequentialIndex: () => findCurrentIndex(orders.sequential),
    getCurrent: () => current,
    isShuffled: () => activeOrder === 'shuffled',

    setCurrent(entry: QueueEntry | null) {
      current = entry;
    },

    setShuffled(isShuffled: boolean) {
      const order = isShuffled ? 'shuffled' : 'sequential';
      if (order === activeOrder) return;
      activeOrder = order;
      if (isShuffled) reshuffle();
      emitChange('shuffle');
    },

    append: (entries: QueueEntry[]) => updateOrders((order) => order.concat(entries)),

    insertAtIndex: (index: number, entries: QueueEntry[]) =>
      updateOrders((order) => insertAt(order, index, entries)),

    insertAfterPosition: (position: number, entries: QueueEntry[]) =>
      updateOrders((order) => insertAt(order, findCurrentIndex(order) + position + 1, entries)),

    removeWhere: (shouldRemove: (entry: QueueEntry) => boolean) =>
      updateOrders((order) => order.filter((entry) => !shouldRemove(entry))),

    /**
     * Both positions are counted before the move. Only the active order changes. With `leavesGap`,
     * an entry that is moved past the end keeps that position.
     */
    move(fromPosition: number, afterPosition: number, { leavesGap = false } = {}) {
      const entry = getEntryAt(fromPosition);
      if (!entry) return;
      const position = afterPosition < fromPosition ? afterPosition + 1 : afterPosition;
      entry.isUserAdded = position <= countUserAdded();
      const index = findCurrentIndex(getEntries()) + position;
      const gapSize = index - (getEntries().length - 1);
      if (leavesGap && gapSize > 0) gap = { nextEntry: entry, size: gapSize };
      else if (gap?.nextEntry === entry) gap = null;
      moveToIndex(entry, index);
    },
  };
}
