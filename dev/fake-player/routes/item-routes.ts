import type { PlayerState } from '@dev/fake-player/engine/player-state';
import type { Container, Database } from '@dev/fake-player/library/databases';
import { isMediaKindTerm, listTerms } from '@dev/fake-player/library/query-parser';
import { HASH_TABLE_ORDER } from '@dev/fake-player/library/sorting';
import type { Track } from '@dev/fake-player/library/track';
import type { HttpRequest } from '@dev/fake-player/wire/http-messages';

import { createPagedResponse, readMetaNames } from './list-response';
import { getDatabase, getReachableContainers, readQuery, readSortOrder } from './parameters';
import { createFailure, PlayerCrash, type RouteHandler, type Routes } from './responses';
import { createTrackEncoder } from './track-encoder';

const NAME_PROPERTIES: Record<string, 'album' | 'albumArtist'> = {
  album: 'album',
  artist: 'albumArtist',
};

function selectItems(
  state: PlayerState,
  request: HttpRequest,
  { list, type }: Pick<Container, 'list' | 'type'>,
): readonly Track[] {
  const { family } = state.profile;
  const query = readQuery(state, request);

  if (family === 'owntone') {
    const order = type === 'plain' ? null : readSortOrder(state, request, 'album');
    const tracks = list.select(query, order);
    return order === 'releasedate' ? [...tracks].reverse() : tracks;
  }
  if (family === 'rhythmbox') {
    if (type !== 'base') return list.tracks;
    return list.select(query, readSortOrder(state, request, HASH_TABLE_ORDER));
  }
  if (family === 'dacpNet') {
    const terms = listTerms(query);
    if (terms.length > 0 && terms.every(isMediaKindTerm)) return [];
  }
  const tracks = list.select(query, readSortOrder(state, request));
  return request.params.get('invert-sort-order') === '1' ? [...tracks].reverse() : tracks;
}

function createItemsResponse(
  state: PlayerState,
  request: HttpRequest,
  list: { rootTag: string; database: Database; rows: readonly Track[] },
) {
  const nameProperty = NAME_PROPERTIES[request.params.get('sort') ?? ''] ?? 'title';
  return createPagedResponse(state, request, {
    ...list,
    getName: (track) => track[nameProperty],
    encodeRow: createTrackEncoder(state, list.database, readMetaNames(request)),
  });
}

const listDatabaseItems: RouteHandler = (state, request, [databaseId]) => {
  const { family } = state.profile;
  const database = getDatabase(state, databaseId);
  const rows = selectItems(state, request, { list: database.list, type: 'base' });
  const rootTag = family === 'dacpNet' ? 'apso' : 'adbs';
  return createItemsResponse(state, request, { rootTag, database, rows });
};

const listContainerItems: RouteHandler = (state, request, [databaseId, containerId]) => {
  const database = getDatabase(state, databaseId);
  const container = getReachableContainers(state, database).find(({ id }) => id === containerId);
  if (!container) {
    if (state.profile.family === 'rhythmbox') throw new PlayerCrash('Unknown playlist id');
    return createFailure(state, 'apso', 'Could not start query');
  }
  const rows = selectItems(state, request, container);
  return createItemsResponse(state, request, { rootTag: 'apso', database, rows });
};

export const ITEM_ROUTES: Routes = {
  '/databases/:id/items': listDatabaseItems,
  '/databases/:id/containers/:id/items': listContainerItems,
};
