import uniq from 'lodash/uniq';

import { buildIdsRequest, URGENT } from '@/dacp/library/item-lookup';
import type { LibraryScope } from '@/dacp/library/list-plans';
import { readItemId, type ServerSort } from '@/dacp/library/list-request';
import { buildIdClause } from '@/dacp/query-language';
import type { ItemRef, PlayMode } from '@/player/play-request';

import {
  buildCueScript,
  buildSelectionScript,
  isReplacement,
  type PlayScript,
  type Selection,
} from './play-commands';

/** With more runs than this, asking for a second order is likely to save requests. */
const MAX_ACCEPTED_RUNS = 2;

export interface IdBatch {
  libraryId: number;
  itemIds: string[];
}

/** Splits `items` into batches that one query can name: of one library, and few enough. */
export function splitIntoBatches(items: ItemRef[], maxIdCount: number): IdBatch[] {
  const batches: IdBatch[] = [];
  for (const { libraryId, id } of items) {
    const batch = batches.at(-1);
    if (batch?.libraryId === libraryId && batch.itemIds.length < maxIdCount) batch.itemIds.push(id);
    else batches.push({ libraryId, itemIds: [id] });
  }
  return batches;
}

/** Splits `itemIds` into runs that ascend in `playerOrder`, and drops the ids that it lacks. */
function splitIntoRuns(itemIds: string[], playerOrder: string[]): string[][] {
  const runs: string[][] = [];
  let previousRank = Infinity;
  for (const id of itemIds) {
    const rank = playerOrder.indexOf(id);
    if (rank === -1) continue;
    if (rank <= previousRank) runs.push([]);
    runs.at(-1)?.push(id);
    previousRank = rank;
  }
  return runs;
}

/**
 * A query queues its tracks in the player's order, not in that of its terms. So the player is asked
 * how it orders them, and each stretch that already has that order takes one command.
 */
async function findRuns({ store, database }: LibraryScope, itemIds: string[]) {
  const request = await buildIdsRequest(store, database.id, uniq(itemIds));

  async function findUnderSort(sort: ServerSort) {
    const table = await store.fetchTable({ ...request, sort }, URGENT);
    const playerOrder = await table.mapRows((row) => String(readItemId(row)));
    return { sort, runs: splitIntoRuns(itemIds, playerOrder) };
  }

  const byAlbum = await findUnderSort('album');
  if (byAlbum.runs.length <= MAX_ACCEPTED_RUNS) return byAlbum;
  const byName = await findUnderSort('name');
  return byName.runs.length < byAlbum.runs.length ? byName : byAlbum;
}

/** Queues exactly `itemIds` in their order. The script is empty if none of them exists. */
export async function buildIdScript(
  scope: LibraryScope,
  itemIds: string[],
  mode: PlayMode,
): Promise<PlayScript> {
  // Where each track takes a command, looking it up first would double the time for nothing.
  const needsLookup = isReplacement(mode) || scope.store.profile.maxIdsPerQuery > 1;
  const { sort, runs } = needsLookup
    ? await findRuns(scope, itemIds)
    : { sort: undefined, runs: [itemIds] };
  const select = (ids: string[]): Selection => ({
    clauses: [buildIdClause(ids)],
    sort,
  });
  // iTunes puts additions ahead of the rest of what was started, so one track is started alone.
  const startId = isReplacement(mode) ? runs[0]?.shift() : undefined;
  // Each `next` goes ahead of the one before it.
  if (mode === 'next') runs.reverse();
  const addMode = mode === 'next' ? 'next' : 'append';
  const addCommands = runs
    .filter((run) => run.length > 0)
    .flatMap((run) => buildSelectionScript(scope, select(run), addMode).addCommands);
  if (startId === undefined) return { startCommands: [], addCommands, needsShuffleOff: false };

  const { startCommands } = scope.store.requester.profile.queue.expandsTrackToAlbum
    ? buildCueScript(scope, select([startId]), 0)
    : buildSelectionScript(scope, select([startId]), 'play');
  return { startCommands, addCommands, needsShuffleOff: true };
}
