import { FIELDS } from '@/dacp/query-language';
import type { DmapNode } from '@/dmap/dmap-node';
import type { RowTable } from '@/dmap/row-table';
import type { SearchGroup } from '@/player/library';
import { createWordMatcher, foldText } from '@/text/fold-text';

import { ITEM_TAGS, readSeriesName, type TextField } from './collection-plans';
import {
  type LibraryScope,
  type ListPlan,
  narrowPlan,
  planArtists,
  planGroups,
  planItems,
} from './list-plans';
import type { Refinement } from './refinements';
import { ALBUM_TYPE_BY_SECTION } from './resolve-list';
import { buildSearchClauses, getSearchWords } from './search-clauses';

/** Folding is the cost of a search on the phone, so each table is folded once. */
const foldedTextsByTable = new WeakMap<RowTable, Promise<string[]>>();

export type PlannedGroup = Exclude<SearchGroup, 'playlists'>;

interface SearchTarget {
  plan: ListPlan;
  /** Empty where only the phone can match. */
  fields: TextField[];
  readText(row: DmapNode): string;
}

export interface SearchPlan extends ListPlan {
  readText(row: DmapNode): string;
  wordFilter: Refinement;
}

function joinTags(...tags: string[]) {
  return (row: DmapNode) => tags.map((tag) => row.getText(tag)).join(' ');
}

async function getSearchTarget(scope: LibraryScope, group: PlannedGroup): Promise<SearchTarget> {
  switch (group) {
    case 'songs': {
      const allFields: TextField[] = ['name', 'artist', 'album', 'composer', 'albumArtist'];
      const { matchesAlbumArtistOnly } = scope.store.profile;
      return {
        plan: await planItems(scope, 'song', 'name'),
        fields: allFields.filter((field) => field !== 'albumArtist' || !matchesAlbumArtistOnly),
        readText: joinTags(...allFields.map((field) => ITEM_TAGS[field])),
      };
    }
    case 'movies': {
      const plan = await planItems(scope, 'movie', 'name');
      return { plan, fields: ['name'], readText: joinTags('minm') };
    }
    case 'tvShows': {
      const plan = await planItems(scope, 'tvshow', 'album');
      return {
        plan,
        fields: [],
        readText: (row) => `${readSeriesName(row)} ${row.getText('minm')}`,
      };
    }
    case 'artists': {
      const plan = planArtists(scope);
      return { plan, fields: ['artist', 'albumArtist'], readText: (row) => plan.readRow(row).name };
    }
    default: {
      const plan = planGroups(scope, ALBUM_TYPE_BY_SECTION[group]);
      const fields: TextField[] = ['album', 'artist', 'albumArtist'];
      return { plan, fields, readText: joinTags('minm', 'asar', 'asaa') };
    }
  }
}

function createWordFilter(text: string, { readText }: SearchTarget): Refinement {
  const hasEveryWord = createWordMatcher(text);
  return {
    key: `search:${foldText(text)}`,
    async refineTable(table) {
      const folding =
        foldedTextsByTable.get(table) ?? table.mapRows((row) => foldText(readText(row)));
      foldedTextsByTable.set(table, folding);
      const foldedTexts = await folding;
      return table.filterRows((_, index) => hasEveryWord(foldedTexts[index] ?? ''));
    },
  };
}

export async function planSearch(
  scope: LibraryScope,
  group: PlannedGroup,
  text: string,
): Promise<SearchPlan> {
  const { profile } = scope.store;
  const target = await getSearchTarget(scope, group);
  const words = getSearchWords(text);
  const fields = target.fields.map((field) => FIELDS[field]);
  const { clauses, isExact } =
    fields.length > 0
      ? buildSearchClauses(words, fields, profile)
      : { clauses: [], isExact: false };
  // A query selects groups by their tracks, so a guest on one track would select the whole group.
  const matchesGuests = target.plan.request.groupType && !profile.matchesAlbumArtistOnly;
  const wordFilter = createWordFilter(text, target);
  return {
    ...narrowPlan(target.plan, { clauses, filters: isExact && !matchesGuests ? [] : [wordFilter] }),
    readText: target.readText,
    wordFilter,
  };
}
