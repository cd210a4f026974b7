import { createCache } from '@dev/fake-player/cache';

import type { Track } from './track';

/** The index letter of names that do not start with A to Z. They sort last. */
export const NON_LETTER = '0';

/** An arbitrary but stable order, like that of Rhythmbox's unsorted lists. */
export const HASH_TABLE_ORDER = 'hashTable';

/** OwnTone's sort tag: no leading article or bracket, and numbers padded to sort by value. */
export function getSortName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/^(?:(?:an?|the) |[[('"])(?=.)/i, '')
    .replace(/\d+/g, padNumber);
}

/** Ignores case. Names that start with a letter of any script come first. */
function getCollationKey(name: string): string {
  const key = getSortName(name).toLowerCase();
  return /^\p{L}/u.test(key) ? key : `\uffff${key}`;
}

function padNumber(value: number | string): string {
  return String(value).padStart(5, '0');
}

function sortByKey<Row>(rows: readonly Row[], getKey: (row: Row) => string | number): Row[] {
  return rows
    .map((row) => ({ row, key: getKey(row) }))
    .sort((left, right) => (left.key < right.key ? -1 : Number(left.key > right.key)))
    .map(({ row }) => row);
}

export interface LetterRange {
  letter: string;
  firstIndex: number;
  rowCount: number;
}

export type Collator = ReturnType<typeof createCollator>;

export function createCollator() {
  const keys = createCache<string>();
  const getKey = (name: string) => keys.getOrCompute(name, getCollationKey);

  // Two albums of one name interleave in this order, as they do on real players.
  const getAlbumKey = ({ album, discNumber, trackNumber }: Track) =>
    [getKey(album), padNumber(discNumber), padNumber(trackNumber)].join('\0');

  const trackKeyGetters: Record<string, (track: Track) => string | number> = {
    name: (track) => getKey(track.title),
    album: getAlbumKey,
    artist: (track) => [getKey(track.albumArtist), getAlbumKey(track)].join('\0'),
    releasedate: (track) => track.dateAdded,
    [HASH_TABLE_ORDER]: (track) => Math.imul(track.id, 0x9e3779b1),
  };

  return {
    sortByName: <Row>(rows: readonly Row[], getName: (row: Row) => string) =>
      sortByKey(rows, (row) => getKey(getName(row))),

    /** An `order` of null keeps the given order. */
    sortTracks(tracks: readonly Track[], order: string | null): readonly Track[] {
      const getTrackKey = trackKeyGetters[order ?? ''];
      return getTrackKey ? sortByKey(tracks, getTrackKey) : tracks;
    },

    /** One range for each run of `names` with the same index letter. */
    getLetterRanges(names: string[]): LetterRange[] {
      const ranges: LetterRange[] = [];
      names.forEach((name, index) => {
        const initial = getKey(name).charAt(0);
        const letter = /[a-z]/.test(initial) ? initial.toUpperCase() : NON_LETTER;
        const lastRange = ranges.at(-1);
        if (lastRange?.letter === letter) lastRange.rowCount += 1;
        else ranges.push({ letter, firstIndex: index, rowCount: 1 });
      });
      return ranges;
    },
  };
}
