import type { Profile } from '@dev/fake-player/profiles/profile';

import type { PlaylistDefinition } from './create-library';
import type { Track, TrackKind } from './track';
import { groupTracks } from './track-list';

/** Values of `aePS`. */
export const SPECIAL_CODES = { music: 6, genius: 12, mixFolder: 15, mix: 16 };

/** Offsets from the id of the base container. Fixed, so that ids survive a library change. */
const ID_OFFSETS = { media: 1, genius: 8, mixFolder: 9, playlists: 10, radio: 5000 };

const FIRST_PLAYLIST_ITEM_ID = 5_000_000;

const MEDIA_CONTAINERS: { name: string; kind: TrackKind; specialCode: number }[] = [
  { name: 'Music', kind: 'song', specialCode: SPECIAL_CODES.music },
  { name: 'Movies', kind: 'movie', specialCode: 4 },
  { name: 'TV Shows', kind: 'tvshow', specialCode: 5 },
  { name: 'Podcasts', kind: 'podcast', specialCode: 1 },
  { name: 'Audiobooks', kind: 'audiobook', specialCode: 7 },
  { name: 'Rentals', kind: 'rental', specialCode: 10 },
  { name: 'iTunes U', kind: 'course', specialCode: 13 },
];

export interface ContainerDefinition {
  id: number;
  name: string;
  type: 'base' | 'special' | 'plain' | 'smart' | 'folder' | 'mix';
  specialCode?: number;
  parentId?: number;
  tracks: readonly Track[];
}

const getBaseId = ({ family }: Profile) => (family === 'apple' ? 10_400 : 1);

function numberPlaylistItems({ family }: Profile, tracks: readonly Track[]): readonly Track[] {
  if (family === 'owntone' || family === 'rhythmbox') return tracks;
  return tracks.map((track, index) => ({
    ...track,
    containerItemId: FIRST_PLAYLIST_ITEM_ID + index,
  }));
}

/** The base container, followed by one container for each media kind that the player has. */
export function defineMediaContainers(
  profile: Profile,
  libraryName: string,
  tracks: readonly Track[],
): [ContainerDefinition, ...ContainerDefinition[]] {
  const baseId = getBaseId(profile);
  const name = profile.family === 'owntone' ? 'Library' : libraryName;
  const base: ContainerDefinition = { id: baseId, name, type: 'base', tracks };
  if (profile.family === 'rhythmbox') return [base];

  const tracksByKind = groupTracks<TrackKind>(tracks, ({ kind }) =>
    kind === 'station' ? 'song' : kind,
  );
  const containers = MEDIA_CONTAINERS.filter(({ kind }) => profile.library.kinds.includes(kind));
  return [
    base,
    ...containers.map(({ kind, ...container }, index) => ({
      ...container,
      id: baseId + ID_OFFSETS.media + index,
      type: 'special' as const,
      tracks: tracksByKind.get(kind) ?? [],
    })),
  ];
}

export function defineGeniusContainers(profile: Profile): ContainerDefinition[] {
  if (!profile.library.hasGenius) return [];
  return [
    {
      id: getBaseId(profile) + ID_OFFSETS.genius,
      name: 'Genius',
      type: 'plain',
      specialCode: SPECIAL_CODES.genius,
      tracks: [],
    },
    {
      id: getBaseId(profile) + ID_OFFSETS.mixFolder,
      name: 'Genius Mixes',
      type: 'folder',
      specialCode: SPECIAL_CODES.mixFolder,
      tracks: [],
    },
  ];
}

export function definePlaylistContainers(
  profile: Profile,
  playlists: PlaylistDefinition[],
  tracks: readonly Track[],
): ContainerDefinition[] {
  const { hasGenius, hasPlaylistFolders, maxPlaylistLength } = profile.library;
  const firstId = getBaseId(profile) + ID_OFFSETS.playlists;

  function selectTracks({ name, type, tracks: selector = [] }: PlaylistDefinition): Track[] {
    if (type === 'folder') {
      return playlists.filter(({ parent }) => parent === name).flatMap(selectTracks);
    }
    if (typeof selector === 'function') return tracks.filter(selector);
    return selector.flatMap((title) => tracks.find((track) => track.title === title) ?? []);
  }

  function getParentId({ type, parent }: PlaylistDefinition) {
    if (type === 'mix') return getBaseId(profile) + ID_OFFSETS.mixFolder;
    if (parent === undefined || !hasPlaylistFolders) return undefined;
    return firstId + playlists.findIndex(({ name }) => name === parent);
  }

  return playlists.flatMap((playlist, index) => {
    const { name, type = 'plain' } = playlist;
    if ((type === 'mix' && !hasGenius) || (type === 'folder' && !hasPlaylistFolders)) return [];
    return {
      id: firstId + index,
      name,
      type,
      specialCode: type === 'mix' ? SPECIAL_CODES.mix : undefined,
      parentId: getParentId(playlist),
      tracks: numberPlaylistItems(profile, selectTracks(playlist).slice(0, maxPlaylistLength)),
    };
  });
}

export function defineRadioContainers(profile: Profile, stations: Track[]): ContainerDefinition[] {
  return [...groupTracks(stations, ({ genre }) => genre)].map(([name, tracks], index) => ({
    id: getBaseId(profile) + ID_OFFSETS.radio + index,
    name,
    type: 'plain',
    tracks,
  }));
}
