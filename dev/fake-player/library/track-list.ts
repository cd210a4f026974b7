import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';

import { createCache } from '@dev/fake-player/cache';

import type { FieldValue, QueryMatcher } from './query-matcher';
import { isMediaKindTerm, type QueryNode } from './query-parser';
import type { Collator } from './sorting';
import type { Track } from './track';

const MAX_CACHED_SELECTIONS = 64;
/** From this share of matching tracks on, filtering the sorted list is faster than sorting them. */
const MIN_PRESORTED_SHARE = 0.25;

export type TrackGroup = [Track, ...Track[]];

/** Groups are in the order of their first tracks. */
export function groupTracks<Key>(tracks: readonly Track[], getKey: (track: Track) => Key) {
  const groups = new Map<Key, TrackGroup>();
  for (const track of tracks) {
    const key = getKey(track);
    const group = groups.get(key);
    if (group) group.push(track);
    else groups.set(key, [track]);
  }
  return groups;
}

export type TrackList = ReturnType<typeof createTrackList>;

/** An immutable list whose indexes, sort orders and selections are computed on first use. */
export function createTrackList(
  tracks: readonly Track[],
  matcher: QueryMatcher,
  collator: Collator,
) {
  const indexes = createCache<Map<FieldValue, TrackGroup>>();
  const sortedLists = createCache<readonly Track[]>();
  const selections = createCache<readonly Track[]>(MAX_CACHED_SELECTIONS);

  function findByField(field: string, value: FieldValue): Track[] {
    const { readValue, parseValue } = matcher.getField(field);
    const index = indexes.getOrCompute(field, () => groupTracks(tracks, readValue));
    return index.get(parseValue(`${value}`)) ?? [];
  }

  /** A superset of the matches, taken from the indexes. Null when the query needs a full scan. */
  function findCandidates(node: QueryNode): Track[] | null {
    if (node.type === 'term') {
      if (!matcher.isEqualityTerm(node) || isMediaKindTerm(node)) return null;
      return findByField(node.field, node.value);
    }
    const lists = node.operands.map(findCandidates).filter((list) => list !== null);
    if (node.type === 'and') return minBy(lists, (list) => list.length) ?? null;
    if (lists.length < node.operands.length) return null;
    return sortBy([...new Set(lists.flat())], (track) => track.containerItemId);
  }

  function computeSelection(query: QueryNode, order: string | null) {
    const matches = matcher.compileQuery(query);
    const selection = (findCandidates(query) ?? tracks).filter(matches);
    if (selection.length < tracks.length * MIN_PRESORTED_SHARE) {
      return collator.sortTracks(selection, order);
    }
    const sortAll = () => collator.sortTracks(tracks, order);
    return sortedLists.getOrCompute(order ?? '', sortAll).filter(matches);
  }

  return {
    tracks,
    findByField,
    findById: (id: number) => findByField('dmap.itemid', id)[0],

    /** Equal arguments return the same array. An `order` of null keeps the list's own order. */
    select: (query: QueryNode, order: string | null) =>
      selections.getOrCompute(JSON.stringify([query, order]), () => computeSelection(query, order)),
  };
}
