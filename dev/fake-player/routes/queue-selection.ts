import { createEntries, type QueueEntry } from '@dev/fake-player/engine/play-queue';
import type { PlayerState } from '@dev/fake-player/engine/player-state';
import { listTerms, MATCH_ALL, type QueryNode } from '@dev/fake-player/library/query-parser';
import type { HttpRequest } from '@dev/fake-player/wire/http-messages';

import { getReachableContainers, readQuery, readSortOrder, readSourceDatabase } from './parameters';
import { ProtocolViolation } from './responses';

const FILTER_FIELDS: Record<string, string> = {
  album: 'daap.songalbumid',
  artist: 'daap.songartistid',
  genre: 'daap.songgenre',
  composer: 'daap.songcomposer',
};

export type AddMode = 'append' | 'play' | 'shuffle' | 'next';

export interface QueueSelection {
  entries: QueueEntry[];
  /** The entry that `query` picks out of the entries of `queuefilter`. */
  firstEntry?: QueueEntry;
}

/** The entries that a `playqueue-edit?command=add` request names. */
export function selectQueueEntries(
  state: PlayerState,
  request: HttpRequest,
  mode: AddMode,
): QueueSelection {
  const { params } = request;
  if (!params.has('query')) throw new ProtocolViolation('Missing parameter query');
  const isOwntone = state.profile.family === 'owntone';
  const database = readSourceDatabase(state, request);
  const query = readQuery(state, request);
  const terms = listTerms(query);
  const namesGroup = terms.some(({ field }) => /^daap\.song(album|artist)id$/.test(field));
  // OwnTone sorts lists by release date, but not what it queues.
  const ignoresSort = isOwntone && params.get('sort') === 'releasedate';

  function selectMatches(filter: QueryNode, defaultOrder: string | null = null) {
    const order = ignoresSort ? null : readSortOrder(state, request, defaultOrder);
    return createEntries(database.list.select(filter, order), database);
  }

  function selectContainer(id: number) {
    const container = getReachableContainers(state, database).find((other) => other.id === id);
    if (!container) return [];
    const order = isOwntone && container.type === 'plain' ? null : readSortOrder(state, request);
    return createEntries(container.list.select(MATCH_ALL, order), database, container);
  }

  function selectFilter(type: string, value: string) {
    if (type === 'playlist') return selectContainer(Number(value));
    const field = FILTER_FIELDS[type];
    if (!field) throw new ProtocolViolation(`Unknown queuefilter type "${type}"`);
    return selectMatches(readQuery(state, request, `'${field}:${value}'`));
  }

  function startAtMatch(entries: QueueEntry[]): QueueSelection {
    const matches = state.catalog.matcher.compileQuery(query);
    const firstEntry = entries.find(({ track }) => matches(track));
    return firstEntry || isOwntone ? { entries, firstEntry } : { entries: [] };
  }

  // Unlike a list request, a command with an invalid query selects nothing on OwnTone.
  if (query === MATCH_ALL) return { entries: [] };
  if (params.get('query-modifier') === 'containers') {
    return { entries: selectContainer(Number(terms[0]?.value)) };
  }

  const replacesQueue = mode === 'play' || mode === 'shuffle';
  const [, filterType, filterValue = ''] =
    /^(\w+):(.*)$/.exec(params.get('queuefilter') ?? '') ?? [];
  if (isOwntone) {
    const [track] = database.list.select(query, null);
    if (!track) return { entries: [] };
    if (mode === 'play' && !filterType && terms.some(({ field }) => field === 'dmap.itemid')) {
      const albumQuery = readQuery(state, request, `'daap.songalbumid:${track.albumId}'`);
      const entries = selectMatches(albumQuery, 'album');
      return { entries, firstEntry: entries.find((entry) => entry.track === track) };
    }
  }
  if (replacesQueue && filterType && !(isOwntone && filterType === 'composer')) {
    return startAtMatch(selectFilter(filterType, filterValue));
  }
  return { entries: selectMatches(query, namesGroup && !params.has('sort') ? 'album' : null) };
}
