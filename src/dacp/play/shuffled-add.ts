import uniq from 'lodash/uniq';

import type { ControlContext } from '@/dacp/control/control-context';
import {
  buildMoveCommand,
  buildRemoveCommand,
  buildShuffleCommand,
} from '@/dacp/control/queue-commands';
import { fetchQueue } from '@/dacp/control/queue-listing';
import type { StatusReading } from '@/dacp/control/read-status';
import { buildEqualsTerm, FIELDS } from '@/dacp/query-language';

const MAX_LISTED_ENTRIES = 1000;
const MAX_ADDED_ENTRIES = 10_000;
const MAX_PROBE_COUNT = 4;
/** Each entry takes one command. A longer queue keeps its new shuffled order. */
const MAX_REORDERED_ENTRIES = 200;

export type AddMode = 'next' | 'append';

/**
 * Queues `itemId` as a marker to see where the player puts an addition. Resolves to that position
 * with the marker removed, or to undefined with the marker still queued and out of reach.
 */
async function probeWithMarker(context: ControlContext, queuedIds: string[], itemId: string) {
  const { requester } = context;
  await requester.sendCommand(
    `playqueue-edit?command=add&query=${buildEqualsTerm(FIELDS.id, itemId)}&mode=3`,
  );
  const { entries } = await fetchQueue(context, MAX_LISTED_ENTRIES);
  const marker = entries.find((entry, index) => entry.itemId !== queuedIds[index]);
  if (marker) await requester.sendCommand(buildRemoveCommand(marker.position));
  return marker?.position;
}

/**
 * A marker that follows a duplicate cannot be told from it, and removing the duplicate can shift
 * the insertion position. So other tracks are probed until one gives an unambiguous result.
 */
async function probeInsertion(
  context: ControlContext,
  queuedIds: string[],
  loadedItemId: string | null,
) {
  const markerIds = loadedItemId === null ? [] : uniq([loadedItemId, ...queuedIds]);
  for (const markerId of markerIds.slice(0, MAX_PROBE_COUNT)) {
    const position = await probeWithMarker(context, queuedIds, markerId);
    if (position === undefined) return { position, hasMarker: true };
    if (queuedIds[position - 2] !== markerId) return { position, hasMarker: false };
  }
  return { position: undefined, hasMarker: false };
}

/** Reverts a reshuffle, which also queues the played tracks again. */
async function restoreOrder(context: ControlContext, expectedIds: string[]) {
  const { requester } = context;
  const { entries } = await fetchQueue(context, MAX_LISTED_ENTRIES);
  const itemIds = entries.map(({ itemId }) => itemId);
  for (const [toIndex, itemId] of expectedIds.entries()) {
    const fromIndex = itemIds.indexOf(itemId, toIndex);
    if (fromIndex === -1) return;
    if (fromIndex === toIndex) continue;
    await requester.sendCommand(buildMoveCommand(fromIndex + 1, toIndex + 1));
    itemIds.splice(toIndex, 0, ...itemIds.splice(fromIndex, 1));
  }
  for (let position = itemIds.length; position > expectedIds.length; position--) {
    await requester.sendCommand(buildRemoveCommand(position));
  }
}

/** Makes the loaded track the first in both orders, so that the new shuffle covers every other. */
async function reshuffleFromLoadedTrack(
  { requester }: ControlContext,
  loadedIndex: number,
  hasMarker: boolean,
) {
  await requester.sendCommand(buildShuffleCommand(false));
  if (hasMarker) await requester.sendCommand(buildRemoveCommand(1));
  if (loadedIndex > 0) await requester.sendCommand(buildMoveCommand(0, -loadedIndex));
  await requester.sendCommand(buildShuffleCommand(true));
}

/**
 * Adds to a shuffled OwnTone queue. It inserts "next" at the loaded track's unshuffled index, which
 * is anywhere in the shuffled order, and an append drops the coming entries before that index. So
 * the tracks are inserted and then moved, or, where they would be out of reach, the queue is first
 * shuffled again and put back in order.
 */
export async function addToShuffledQueue(
  context: ControlContext,
  status: StatusReading,
  mode: AddMode,
  addTracks: (mode: AddMode) => Promise<void>,
): Promise<void> {
  const before = await fetchQueue(context, MAX_LISTED_ENTRIES);
  const queuedIds = before.entries.map(({ itemId }) => itemId);
  const insertion = await probeInsertion(context, queuedIds, status.nowPlaying.itemId);
  if (insertion.position === 1 && mode === 'next') return addTracks('next');
  if (insertion.position === undefined || !before.isComplete) {
    const { containerItemId: loadedIndex } = await context.status.getStatus();
    await reshuffleFromLoadedTrack(context, loadedIndex, insertion.hasMarker);
    if (!before.isComplete || queuedIds.length > MAX_REORDERED_ENTRIES) return addTracks(mode);
    await restoreOrder(context, queuedIds);
  }
  const position = insertion.position ?? 1;
  if (position === 1 && mode === 'next') return addTracks('next');

  await addTracks('next');
  const { entries } = await fetchQueue(context, MAX_LISTED_ENTRIES + MAX_ADDED_ENTRIES);
  const isInPlace = mode === 'append' && position > before.entries.length;
  for (let index = 0; !isInPlace && index < entries.length - before.entries.length; index++) {
    await context.requester.sendCommand(
      mode === 'next'
        ? buildMoveCommand(position + index, 1 + index)
        : buildMoveCommand(position, entries.length),
    );
  }
}
