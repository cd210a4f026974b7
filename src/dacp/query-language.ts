import type { MediaKind } from '@/player/library';

import { MEDIA_KIND_CODES } from './media-kinds';
import type { LibraryProfile } from './player-profile';

export const FIELDS = {
  id: 'dmap.itemid',
  persistentId: 'dmap.persistentid',
  containerItemId: 'dmap.containeritemid',
  name: 'dmap.itemname',
  artist: 'daap.songartist',
  artistId: 'daap.songartistid',
  albumArtist: 'daap.songalbumartist',
  album: 'daap.songalbum',
  albumId: 'daap.songalbumid',
  genre: 'daap.songgenre',
  composer: 'daap.songcomposer',
  dateAdded: 'daap.songdateadded',
  dataKind: 'daap.songdatakind',
  compilation: 'daap.songcompilation',
  mediaKind: 'com.apple.itunes.mediakind',
  extendedMediaKind: 'com.apple.itunes.extended-media-kind',
} as const;
export type Field = (typeof FIELDS)[keyof typeof FIELDS];

/** Percent-encoded terms, of which a row must match one. A query is clauses that must all hold. */
export type Clause = string[];

/** `value` must not match the profile's `unsafeQueryText`. Apostrophes stay bare for Music. */
export function encodeValue(value: string | number): string {
  return encodeURIComponent(String(value).replace(/'/g, "\\'"));
}

export function buildEqualsTerm(field: Field, value: string | number): string {
  return `'${field}:${encodeValue(value)}'`;
}

export function buildNotEqualsTerm(field: Field, value: string | number): string {
  return `'${field}!:${encodeValue(value)}'`;
}

export function buildContainsTerm(field: Field, text: string): string {
  return `'${field}:*${encodeValue(text)}*'`;
}

export function buildIdClause(itemIds: (string | number)[]): Clause {
  return itemIds.map((id) => buildEqualsTerm(FIELDS.id, id));
}

export function buildKindClause(kind: MediaKind, profile: LibraryProfile): Clause {
  const field = profile.hasExtendedMediaKinds ? FIELDS.extendedMediaKind : FIELDS.mediaKind;
  return MEDIA_KIND_CODES[kind].map((code) => buildEqualsTerm(field, code));
}

/** MonkeyTunes cannot parse brackets around a single operand. */
function joinOperands(operands: string[], operator: '+' | ','): string {
  return operands.length > 1 ? `(${operands.join(operator)})` : operands.join('');
}

export function formatQuery(clauses: Clause[]): string {
  const operands = clauses.map((terms) => joinOperands(terms, ','));
  return joinOperands(operands, '+');
}

export function formatHexId(decimalId: string | number, digitCount = 1): string {
  return `0x${BigInt(decimalId).toString(16).toUpperCase().padStart(digitCount, '0')}`;
}

/** The value of a `*-spec` parameter, by persistent id where there is one. */
export function formatSpec(target: { id: string | number; persistentId?: string | null }): string {
  return target.persistentId
    ? buildEqualsTerm(FIELDS.persistentId, formatHexId(target.persistentId, 16))
    : buildEqualsTerm(FIELDS.id, formatHexId(target.id));
}

export type PathParameters = Record<string, string | number | undefined>;

/** Keeps the order, on which MonkeyTunes routes, and omits empty values. It encodes nothing. */
export function formatPath(path: string, parameters: PathParameters): string {
  const pairs = Object.entries(parameters)
    .filter(([, value]) => value !== undefined && value !== '')
    .map(([name, value]) => `${name}=${value}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
