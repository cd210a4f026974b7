import { assertSupported } from '@/dacp/connection/exchange';
import { SONG_META } from '@/dacp/library/read-rows';
import { formatPath } from '@/dacp/query-language';
import { PlayerError } from '@/player/player-error';
import type { QueueEntry, QueueListing } from '@/player/queue';

import type { ControlContext } from './control-context';
import { type QueueDirection, readPlayQueue, readUpNext } from './read-queue';
import type { StatusReading } from './read-status';

/** One for the loaded track, which counts toward the span, and one to learn whether more follow. */
const EXTRA_SPAN = 2;

/** The index of the loaded track in a flat play queue, or -1. */
export function getLoadedIndex({ nowPlaying, containerItemId }: StatusReading): number {
  return nowPlaying.playState === 'stopped' ? -1 : containerItemId;
}

async function fetchPlayQueue(context: ControlContext, direction: QueueDirection) {
  const { requester, status, store } = context;
  const resource = formatPath('items', { meta: SONG_META.join(','), type: 'music' });
  const [reply, reading, database] = await Promise.all([
    requester.readControl(resource, 'apso'),
    status.getStatus(),
    requester.runWithRelogin(() => store.catalog.getMainDatabase()),
  ]);
  const loadedIndex = getLoadedIndex(reading);
  const source = { session: requester.session, libraryId: database.id, loadedIndex };
  return { ...(await readPlayQueue(reply, direction, source)), isHidden: false };
}

async function fetchUpNext(context: ControlContext, direction: QueueDirection, entryCount: number) {
  const { requester, status } = context;
  const span = (entryCount + EXTRA_SPAN) * (direction === 'coming' ? 1 : -1);
  const reply = await requester.readControl(`playqueue-contents?span=${span}`, 'ceQR');
  const contents = await readUpNext(reply, direction, requester.session);
  // A stopped OwnTone with a queue answers exactly as one that is playing its last track.
  const mayBeHidden =
    requester.profile.queue.hidesQueueWhenStopped &&
    contents.entries.length === 0 &&
    reply.getNumber('mrco') > 0;
  return { ...contents, isHidden: mayBeHidden && (await status.getPlayState()) === 'stopped' };
}

async function fetchListing(
  context: ControlContext,
  direction: QueueDirection,
  maxEntryCount: number,
): Promise<QueueListing> {
  const { listing } = context.requester.profile.capabilities.queue;
  assertSupported(listing !== 'none', 'listing its queue');
  const contents = await (listing === 'upNext'
    ? fetchUpNext(context, direction, maxEntryCount)
    : fetchPlayQueue(context, direction));
  const entries = contents.entries.filter(({ position }) => Math.abs(position) <= maxEntryCount);
  const sectionKeys = new Set(entries.map(({ section }) => section));
  return {
    sections: contents.sections.filter(({ key }) => sectionKeys.has(key)),
    entries,
    isComplete: !contents.isHidden && entries.length === contents.entries.length,
  };
}

export function fetchQueue(context: ControlContext, maxEntryCount: number) {
  return fetchListing(context, 'coming', maxEntryCount);
}

export function fetchQueueHistory(context: ControlContext, maxEntryCount: number) {
  return fetchListing(context, 'history', maxEntryCount);
}

export async function fetchQueueEntry(
  context: ControlContext,
  position: number,
): Promise<QueueEntry> {
  const direction = position < 0 ? 'history' : 'coming';
  const { entries } = await fetchListing(context, direction, Math.abs(position));
  const entry = entries.find((candidate) => candidate.position === position);
  if (!entry) throw new PlayerError('notFound', `The queue has no entry at position ${position}`);
  return entry;
}
