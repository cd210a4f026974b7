import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';

import { URGENT } from '@/dacp/library/item-lookup';
import type { LibraryScope } from '@/dacp/library/list-plans';
import { buildItemsRequest, readItemId, type ServerSort } from '@/dacp/library/list-request';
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
export function splitIntoRuns(itemIds: string[], playerOrder: string[]): string[][] {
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
async function selectRuns({ store, database }: LibraryScope, itemIds: string[]) {
  const base = await store.catalog.findContainer(database, 'base');
  const clauses = [buildIdClause(uniq(itemIds))];

  async function selectUnderSort(sort: ServerSort): Promise<Selection[]> {
    const request = { ...buildItemsRequest(database.id, base?.id), sort, clauses };
    const table = await store.fetchTable(request, URGENT);
    const playerOrder = await table.mapRows((row) => String(readItemId(row)));
    const runs = splitIntoRuns(itemIds, playerOrder);
    return runs.map((run) => ({ clauses: [buildIdClause(run)], sort, trackCount: run.length }));
  }

  const albumRuns = await selectUnderSort('album');
  if (albumRuns.length <= MAX_ACCEPTED_RUNS) return albumRuns;
  return minBy([albumRuns, await selectUnderSort('name')], 'length') ?? albumRuns;
}

/** Queues exactly `itemIds` in their order. The script is empty if none of them exists. */
export async function buildIdScript(
  scope: LibraryScope,
  itemIds: string[],
  mode: PlayMode,
): Promise<PlayScript> {
  const runs = await selectRuns(scope, itemIds);
  // Each `next` goes ahead of the one before it.
  if (mode === 'next') runs.reverse();
  const { expandsTrackToAlbum } = scope.store.requester.profile.queue;

  const scripts = runs.map((run, index) => {
    if (!isReplacement(mode)) return buildSelectionScript(scope, run, mode);
    if (index > 0) return buildSelectionScript(scope, run, 'append');
    return expandsTrackToAlbum
      ? buildCueScript(scope, run, 0)
      : buildSelectionScript(scope, run, 'play');
  });
  return {
    startCommands: scripts.flatMap(({ startCommands }) => startCommands),
    addCommands: scripts.flatMap(({ addCommands }) => addCommands),
    needsShuffleOff: true,
  };
}
