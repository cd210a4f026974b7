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

export type AddMode = 'next' | 'append';

/**
 * Queues `itemId` as a marker to see where the player puts an addition. Resolves to that
 * position with the marker removed, or to undefined with the marker still queued and out of reach.
 */
async function probeWithMarker(context: ControlContext, itemId: string) {
  const { requester } = context;
  const before = await fetchQueue(context, MAX_LISTED_ENTRIES);
  await requester.sendCommand(
    `playqueue-edit?command=add&query=${buildEqualsTerm(FIELDS.id, itemId)}&mode=3`,
  );
  const { entries } = await fetchQueue(context, MAX_LISTED_ENTRIES);
  const marker = entries.find((entry, index) => entry.itemId !== before.entries[index]?.itemId);
  if (!marker) return undefined;
  await requester.sendCommand(buildRemoveCommand(marker.position));
  return { position: marker.position, before };
}

/**
 * A marker beside its duplicates appears at the end of their run, so another track is probed too.
 * `position` is undefined when the queue holds no other track.
 */
async function probeInsertion(context: ControlContext, loadedItemId: string) {
  const probe = await probeWithMarker(context, loadedItemId);
  if (probe?.before.entries[probe.position - 2]?.itemId !== loadedItemId) return probe;
  const otherEntry = probe.before.entries.find(({ itemId }) => itemId !== loadedItemId);
  const otherProbe = otherEntry && (await probeWithMarker(context, otherEntry.itemId));
  return { ...probe, position: otherProbe && Math.min(probe.position, otherProbe.position) };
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
 * shuffled again.
 */
export async function addToShuffledQueue(
  context: ControlContext,
  status: StatusReading,
  mode: AddMode,
  addTracks: (mode: AddMode) => Promise<void>,
): Promise<void> {
  const { itemId } = status.nowPlaying;
  const insertion = itemId === null ? undefined : await probeInsertion(context, itemId);
  if (insertion?.position === 1 && mode === 'next') return addTracks('next');
  if (insertion?.position === undefined || !insertion.before.isComplete) {
    const hasMarker = itemId !== null && !insertion;
    await reshuffleFromLoadedTrack(context, status.containerItemId, hasMarker);
    return addTracks(mode);
  }

  await addTracks('next');
  const { entries } = await fetchQueue(context, MAX_LISTED_ENTRIES + MAX_ADDED_ENTRIES);
  const { position, before } = insertion;
  const isInPlace = mode === 'append' && position > before.entries.length;
  for (let index = 0; !isInPlace && index < entries.length - before.entries.length; index++) {
    await context.requester.sendCommand(
      mode === 'next'
        ? buildMoveCommand(position + index, 1 + index)
        : buildMoveCommand(position, entries.length),
    );
  }
}
