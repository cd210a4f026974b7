import { createCache } from '@dev/fake-player/cache';

import { hashToId, type Track } from './track';

const FIRST_TRACK_ID = 101;
const CONTAINER_ITEM_ID_OFFSET = 2_000_000;
const FIRST_DATE_ADDED = Date.UTC(2020, 0, 1);

export type PartialTrack = Partial<Omit<Track, 'containerItemId' | 'albumId' | 'artistId'>>;

export interface PlaylistDefinition {
  name: string;
  /** `plain` by default. */
  type?: 'plain' | 'smart' | 'folder' | 'mix';
  /** The name of the folder that holds it. */
  parent?: string;
  /** Track titles in playlist order, or a predicate. */
  tracks?: string[] | ((track: Track) => boolean);
}

/** Immutable, so that several players can share one. */
export interface FakeLibrary {
  tracks: readonly Track[];
  playlists: PlaylistDefinition[];
  /** By name. Their track ids overlap with this library's, as between real libraries. */
  sharedLibraries: Record<string, FakeLibrary>;
}

/** Fills in defaults. Ids count up from `firstId`, and later tracks were added later. */
export function createTracks(partials: Iterable<PartialTrack>, firstId = FIRST_TRACK_ID): Track[] {
  const ids = createCache<bigint>();
  return Array.from(partials, (partial, index) => {
    const { id = firstId + index, kind = 'song' } = partial;
    const isStation = kind === 'station';
    const { artist = isStation ? '' : 'Test Artist', albumArtist = artist } = partial;
    const { album = isStation ? '' : 'Test Album' } = partial;
    const albumId = ids.getOrCompute(`${albumArtist}\n${album}`, hashToId);
    return {
      id,
      containerItemId: CONTAINER_ITEM_ID_OFFSET + id,
      albumId,
      artistId: ids.getOrCompute(albumArtist, hashToId),
      kind,
      title: partial.title ?? `Track ${index + 1}`,
      artist,
      albumArtist,
      album,
      genre: partial.genre ?? 'Rock',
      composer: partial.composer ?? '',
      description: partial.description ?? '',
      seriesName: partial.seriesName ?? '',
      seasonNumber: partial.seasonNumber ?? 0,
      discNumber: partial.discNumber ?? 1,
      trackNumber: partial.trackNumber ?? (index % 0xffff) + 1,
      year: partial.year ?? 2020,
      durationMs: partial.durationMs ?? (isStation ? 0 : 180_000),
      rating: partial.rating ?? 0,
      dateAdded: partial.dateAdded ?? FIRST_DATE_ADDED + id * 60_000,
      hasBeenPlayed: partial.hasBeenPlayed ?? false,
      isUnavailable: partial.isUnavailable ?? false,
      cover: partial.cover === undefined ? { seed: Number(albumId >> 32n) } : partial.cover,
    };
  });
}

export function createLibrary(
  tracks: Iterable<PartialTrack>,
  { playlists = [], sharedLibraries = {} }: Partial<Omit<FakeLibrary, 'tracks'>> = {},
): FakeLibrary {
  return { tracks: createTracks(tracks), playlists, sharedLibraries };
}
