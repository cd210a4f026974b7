import { createCache } from '@dev/fake-player/cache';
import type { Profile } from '@dev/fake-player/profiles/profile';

import { getWildcardText, type QueryNode, type QueryTerm } from './query-parser';
import { isCompilation, MEDIA_KIND_CODES, type Track } from './track';

/** Puts persistent ids above 2^63, where signed or floating-point handling corrupts them. */
const PERSISTENT_ID_BASE = 0xd1a4_7e5c_0000_0000n;

export type FieldValue = string | number | bigint;
type TrackPredicate = (track: Track) => boolean;

export interface QueryField {
  readValue(track: Track): FieldValue;
  parseValue(text: string): FieldValue;
  /** Present on the fields that can be searched. */
  readText?(track: Track): string;
}

/** The `mper` of a track, container or database. The Linux players repeat the `miid`. */
export function toPersistentId({ family }: Profile, id: number): bigint {
  const repeatsId = family === 'owntone' || family === 'rhythmbox';
  return (repeatsId ? 0n : PERSISTENT_ID_BASE) + BigInt(id);
}

const getBaseLetter = (letter: string) => letter.normalize('NFD').charAt(0);

function createFields(profile: Profile): Record<string, QueryField> {
  const artistProperty = profile.family === 'owntone' ? 'albumArtist' : 'artist';
  const normalizeText = (text: string) => (profile.query.ignoresCase ? text.toLowerCase() : text);
  const createTextField = (readText: (track: Track) => string): QueryField => ({
    readValue: (track) => normalizeText(readText(track)),
    parseValue: normalizeText,
    readText,
  });
  // Streams and rentals are reached through their containers, not by media kind.
  const mediaKind: QueryField = {
    readValue: ({ kind }) => (kind === 'station' || kind === 'rental' ? 0 : MEDIA_KIND_CODES[kind]),
    parseValue: Number,
  };
  return {
    'dmap.itemid': { readValue: (track) => track.id, parseValue: Number },
    'dmap.containeritemid': { readValue: (track) => track.containerItemId, parseValue: Number },
    'dmap.persistentid': { readValue: ({ id }) => toPersistentId(profile, id), parseValue: BigInt },
    'daap.songalbumid': { readValue: (track) => track.albumId, parseValue: BigInt },
    'daap.songartistid': { readValue: (track) => track.artistId, parseValue: BigInt },
    'daap.songdatakind': {
      readValue: ({ kind }) => Number(kind === 'station'),
      parseValue: Number,
    },
    'daap.songcompilation': {
      readValue: (track) => Number(isCompilation(track)),
      parseValue: Number,
    },
    'dmap.itemname': createTextField((track) => track.title),
    'daap.songalbum': createTextField((track) => track.album),
    'daap.songartist': createTextField((track) => track[artistProperty]),
    'daap.songalbumartist': createTextField((track) => track.albumArtist),
    'daap.songgenre': createTextField((track) => track.genre),
    'daap.songcomposer': createTextField((track) => track.composer),
    'com.apple.itunes.mediakind': mediaKind,
    'com.apple.itunes.extended-media-kind': mediaKind,
  };
}

export type QueryMatcher = ReturnType<typeof createQueryMatcher>;

export function createQueryMatcher(profile: Profile) {
  const fields = createFields(profile);
  const foldedTexts = createCache<string>();

  /** Players fold one character at a time, so a combining accent is not ignored. */
  function foldForSearch(text: string): string {
    if (!profile.query.foldsAccents) return text.toLowerCase();
    return text.replace(/[\u00c0-\u024f\u1e00-\u1eff]/g, getBaseLetter).toLowerCase();
  }

  function getField(name: string): QueryField {
    const field = fields[name];
    if (!field) throw new Error(`No query field named ${name}`);
    return field;
  }

  const getSearchText = (term: QueryTerm) =>
    profile.query.hasWildcards ? getWildcardText(term) : null;

  function compileTerm(term: QueryTerm): TrackPredicate {
    const { readValue, parseValue, readText = () => '' } = getField(term.field);
    const searchText = getSearchText(term);
    if (searchText === null) {
      const expected = parseValue(term.value);
      return (track) => readValue(track) === expected;
    }
    const substring = foldForSearch(searchText);
    return (track) => foldedTexts.getOrCompute(readText(track), foldForSearch).includes(substring);
  }

  function compileQuery(node: QueryNode): TrackPredicate {
    if (node.type === 'term') {
      const matches = compileTerm(node);
      return node.isNegated ? (track) => !matches(track) : matches;
    }
    const predicates = node.operands.map(compileQuery);
    return node.type === 'and'
      ? (track) => predicates.every((matches) => matches(track))
      : (track) => predicates.some((matches) => matches(track));
  }

  return {
    getField,
    compileQuery,
    isEqualityTerm: (term: QueryTerm) => !term.isNegated && getSearchText(term) === null,
  };
}
