import type { QueueCapabilities } from '@/player/capabilities';
import type { PlayerProduct, ServerInfo } from '@/player/server-info';

import type { PlayerProfile } from './player-profile';

/** No escape exists for `\` and `*`. The rest are control characters and broken Unicode. */
const UNSAFE_QUERY_TEXT = /[\\*\0-\x1f\ud800-\udfff\ufffd]/u;

const NO_QUEUE: QueueCapabilities = {
  listing: 'none',
  canAppend: false,
  canPlayNext: false,
  canJump: false,
  canRemove: false,
  canMove: false,
  canClear: false,
};

const UP_NEXT: QueueCapabilities = {
  listing: 'upNext',
  canAppend: true,
  canPlayNext: true,
  canJump: true,
  canRemove: true,
  canMove: true,
  canClear: true,
};

const ITUNES_10: PlayerProfile = {
  capabilities: {
    queue: NO_QUEUE,
    canSelectSpeakers: true,
    canSortByDateAdded: true,
    canPlayShuffled: true,
  },
  expiredSessionStatuses: [401, 403],
  control: {
    closesAfterNoContent: false,
    hasPlayCommand: true,
    isPauseToggle: false,
    canControlWhenStopped: true,
    canSetProperties: true,
    reportsBufferingAsPaused: false,
    startsPlaybackOnEdit: false,
    reportsEveryKindAsSong: false,
    ratesOnlyLoadedTrack: false,
    ratingFactor: 1,
    minRating: 0,
    roundsVolumeUp: false,
    storesAbsoluteVolumes: false,
  },
  library: {
    canPage: true,
    canSort: true,
    canSearch: true,
    unsafeQueryText: UNSAFE_QUERY_TEXT,
    // OwnTone answers a longer query with the whole library.
    maxIdsPerQuery: 50,
    hasExtendedMediaKinds: false,
    canQueryByKindAlone: true,
    canQueryDatabase: true,
    countsContainerItems: false,
    artistListing: 'names',
    hasAlbumIds: true,
    hasComposers: true,
    hasListArtwork: true,
    hasNowPlayingArtwork: true,
    announcesChanges: true,
    hasPerPageSortHeaders: false,
    matchesAlbumArtistOnly: false,
    listsStreamsAsMusic: false,
    crashesOnMissingPlaylist: false,
    pagesPastPlaylistLimit: false,
  },
  queue: {
    startCommand: 'cue',
    shuffleCommand: 'cue',
    addCommand: 'cueAdd',
    playspecScope: 'media',
    expandsTrackToAlbum: false,
    queueFilters: [],
    nextEntryNumber: 2,
    numbersHistoryFromOldest: false,
    insertsAtUnshuffledIndex: false,
    hidesQueueWhenStopped: false,
  },
};

type ProfileChanges = {
  [Group in 'capabilities' | 'control' | 'library' | 'queue']?: Partial<PlayerProfile[Group]>;
} & { expiredSessionStatuses?: number[] };

function extendProfile(base: PlayerProfile, changes: ProfileChanges): PlayerProfile {
  return {
    capabilities: { ...base.capabilities, ...changes.capabilities },
    expiredSessionStatuses: changes.expiredSessionStatuses ?? base.expiredSessionStatuses,
    control: { ...base.control, ...changes.control },
    library: { ...base.library, ...changes.library },
    queue: { ...base.queue, ...changes.queue },
  };
}

const ITUNES_WITH_UP_NEXT = extendProfile(ITUNES_10, {
  capabilities: { queue: UP_NEXT },
  library: { hasExtendedMediaKinds: true, artistListing: 'ids' },
  queue: {
    startCommand: 'queueEdit',
    shuffleCommand: 'queueEdit',
    addCommand: 'queueEdit',
    queueFilters: ['album', 'artist', 'genre', 'composer'],
  },
});

const MUSIC = extendProfile(ITUNES_WITH_UP_NEXT, { queue: { startCommand: 'cue' } });

const OWNTONE = extendProfile(ITUNES_WITH_UP_NEXT, {
  control: {
    reportsBufferingAsPaused: true,
    startsPlaybackOnEdit: true,
    reportsEveryKindAsSong: true,
    minRating: 1,
    storesAbsoluteVolumes: true,
  },
  library: {
    announcesChanges: false,
    countsContainerItems: true,
    hasPerPageSortHeaders: true,
    matchesAlbumArtistOnly: true,
    listsStreamsAsMusic: true,
    pagesPastPlaylistLimit: true,
  },
  queue: {
    playspecScope: 'stations',
    expandsTrackToAlbum: true,
    queueFilters: ['album', 'artist', 'genre'],
    nextEntryNumber: 1,
    numbersHistoryFromOldest: true,
    insertsAtUnshuffledIndex: true,
    hidesQueueWhenStopped: true,
  },
});

const TOUCHREMOTE = extendProfile(ITUNES_10, {
  capabilities: {
    queue: { ...NO_QUEUE, canAppend: true, canClear: true },
    canSelectSpeakers: false,
    canSortByDateAdded: false,
  },
  expiredSessionStatuses: [401, 403, 404],
  control: { hasPlayCommand: false, isPauseToggle: true, ratesOnlyLoadedTrack: true },
  library: { canPage: false },
  queue: { playspecScope: 'playlists' },
});

const MONKEYTUNES = extendProfile(TOUCHREMOTE, {
  capabilities: {
    queue: { ...TOUCHREMOTE.capabilities.queue, listing: 'playQueue', canJump: true },
  },
  expiredSessionStatuses: [401, 403, 503],
  control: { isPauseToggle: false, ratesOnlyLoadedTrack: false },
  library: {
    canSearch: false,
    canQueryByKindAlone: false,
    // It drops a term that holds a colon, and takes any URL with "artwork" for an image request.
    unsafeQueryText: new RegExp(`${UNSAFE_QUERY_TEXT.source}|:|artwork`, 'iu'),
    maxIdsPerQuery: 1,
  },
});

/** Sends nothing that is known to crash or mislead any player. */
const CAUTIOUS = extendProfile(ITUNES_10, {
  capabilities: { canSelectSpeakers: false, canSortByDateAdded: false, canPlayShuffled: false },
  control: {
    hasPlayCommand: false,
    isPauseToggle: true,
    canControlWhenStopped: false,
    closesAfterNoContent: true,
  },
  library: {
    canPage: false,
    canSort: false,
    canSearch: false,
    maxIdsPerQuery: 1,
    canQueryDatabase: false,
    artistListing: 'browse',
    hasAlbumIds: false,
    hasComposers: false,
    hasListArtwork: false,
    crashesOnMissingPlaylist: true,
  },
  queue: { playspecScope: 'none' },
});

const RHYTHMBOX = extendProfile(CAUTIOUS, {
  capabilities: { canSortByDateAdded: true, canPlayShuffled: true },
  control: {
    isPauseToggle: false,
    canSetProperties: false,
    ratingFactor: 20,
    roundsVolumeUp: true,
  },
  library: { hasNowPlayingArtwork: false },
  queue: { addCommand: 'cuePastEnd' },
});

const PROFILE_BY_PRODUCT: Record<PlayerProduct, PlayerProfile> = {
  itunes: ITUNES_10,
  music: MUSIC,
  owntone: OWNTONE,
  rhythmbox: RHYTHMBOX,
  monkeytunes: MONKEYTUNES,
  albumplayer: MONKEYTUNES,
  touchremote: TOUCHREMOTE,
  unknown: CAUTIOUS,
};

/** `detectUpNext` costs a request, and is called only for iTunes, whose versions differ in it. */
export async function selectProfile(
  { product, isSupported }: ServerInfo,
  detectUpNext: () => Promise<boolean>,
): Promise<PlayerProfile> {
  if (!isSupported) return CAUTIOUS;
  if (product === 'itunes' && (await detectUpNext())) return ITUNES_WITH_UP_NEXT;
  return PROFILE_BY_PRODUCT[product];
}
