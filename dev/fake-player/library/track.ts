import { createHash } from 'node:crypto';

import type { CoverSpec } from '@dev/fake-player/covers/render-cover';

/** The value of `com.apple.itunes.extended-media-kind` for each kind of track. */
export const MEDIA_KIND_CODES = {
  song: 1,
  station: 1,
  movie: 2,
  rental: 2,
  podcast: 4,
  audiobook: 8,
  tvshow: 64,
  course: 2097152,
};
export type TrackKind = keyof typeof MEDIA_KIND_CODES;

export interface Track {
  id: number;
  /** Differs between the occurrences of a track in a playlist. */
  containerItemId: number;
  albumId: bigint;
  /** The id of `albumArtist`. */
  artistId: bigint;
  kind: TrackKind;
  title: string;
  artist: string;
  albumArtist: string;
  album: string;
  /** Also the radio container of a station. */
  genre: string;
  composer: string;
  description: string;
  seriesName: string;
  seasonNumber: number;
  discNumber: number;
  /** Also the number of a TV episode. */
  trackNumber: number;
  year: number;
  /** 0 for a stream. */
  durationMs: number;
  /** The initial rating, 0 to 100. */
  rating: number;
  /** Milliseconds since 1970. */
  dateAdded: number;
  hasBeenPlayed: boolean;
  /** Playback fails to start, as with a dead station. */
  isUnavailable: boolean;
  cover: CoverSpec | null;
}

export const isCompilation = (track: Track) => track.albumArtist === 'Various Artists';

/** A stable unsigned 64-bit id. */
export function hashToId(text: string): bigint {
  return createHash('md5').update(text).digest().readBigUInt64BE();
}

export function formatHexId(id: bigint): string {
  return id.toString(16).toUpperCase().padStart(16, '0');
}
