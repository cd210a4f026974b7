import type { Capabilities } from '@/player/capabilities';
import type { CollectionType } from '@/player/library';

export interface ControlProfile {
  /** The connection is closed, unannounced, after a 204. A command sent on it would be lost. */
  closesAfterNoContent: boolean;
  /** Without `play`, only the toggle `playpause` resumes. */
  hasPlayCommand: boolean;
  isPauseToggle: boolean;
  /** False where a transport command can crash a stopped player. */
  canControlWhenStopped: boolean;
  /** False where seek, shuffle, repeat and rating are accepted and ignored. */
  canSetProperties: boolean;
  /** The status says paused for about two seconds after every start, skip or seek. */
  reportsBufferingAsPaused: boolean;
  /** A seek or a queue add starts a paused player, and a seek takes effect after its reply. */
  startsPlaybackOnEdit: boolean;
  /** The status calls podcasts and audiobooks songs too. */
  reportsEveryKindAsSong: boolean;
  /** A rating goes to the loaded track, whichever track it names. */
  ratesOnlyLoadedTrack: boolean;
  /** Converts the player's rating to 0 to 100. */
  ratingFactor: number;
  /** The lowest rating that the player stores. It stands for no rating. */
  minRating: number;
  /** A volume can read back one higher than it was set. */
  roundsVolumeUp: boolean;
  /** Each speaker, active or not, has a whole absolute level; percentages are rounded down. */
  storesAbsoluteVolumes: boolean;
}

export interface LibraryProfile {
  canPage: boolean;
  /** False where `sort` is ignored in lists or in `cue`. The phone sorts and plays by id. */
  canSort: boolean;
  /** Whether a query can hold wildcards and alternatives. Otherwise the phone searches. */
  canSearch: boolean;
  /** Matches text that a query value cannot carry. */
  unsafeQueryText: RegExp;
  maxIdsPerQuery: number;
  hasExtendedMediaKinds: boolean;
  /** False where a query for tracks that names only media kinds matches nothing. */
  canQueryByKindAlone: boolean;
  /** False where a query applies only to the items of a container. */
  canQueryDatabase: boolean;
  /** Every request for a container's items first counts all of them. The database's does not. */
  countsContainerItems: boolean;
  /** `ids` and `names` list groups and open them by that key. `browse` lists only names. */
  artistListing: 'ids' | 'names' | 'browse';
  /** False where tracks carry no album id, or it changes when the player restarts. */
  hasAlbumIds: boolean;
  hasComposers: boolean;
  hasListArtwork: boolean;
  hasNowPlayingArtwork: boolean;
  /** Whether a waiting `/update` is ever answered. */
  announcesChanges: boolean;
  /** Sort headers describe only the rows returned. */
  hasPerPageSortHeaders: boolean;
  /** The artist field of a query matches the album artist and never the track's own. */
  matchesAlbumArtistOnly: boolean;
  /** Radio streams count as music, and a media kind filter slows a list several times. */
  listsStreamsAsMusic: boolean;
  /** Asking for the items of a deleted playlist crashes the player. */
  crashesOnMissingPlaylist: boolean;
  /** Pages of a smart playlist ignore its row limit. */
  pagesPastPlaylistLimit: boolean;
}

export interface QueueProfile {
  /** The command that replaces the queue. */
  startCommand: 'queueEdit' | 'cue';
  /** The command that replaces it shuffled. A shuffled `cue` on Music draws from the whole library. */
  shuffleCommand: 'queueEdit' | 'cue';
  /** `cuePastEnd` is a `cue` of one track with an index past it, which only appends that track. */
  addCommand: 'queueEdit' | 'cueAdd' | 'cuePastEnd';
  /** What `playspec` starts. `media` is playlists, stations and every kind but songs. */
  playspecScope: 'none' | 'playlists' | 'stations' | 'media';
  /** `playqueue-edit` turns a track without a known filter into its whole album. */
  expandsTrackToAlbum: boolean;
  /** Besides playlists, the collections that `playqueue-edit` can queue around a track. */
  queueFilters: CollectionType[];
  /** The `ceQI` of the entry after the loaded track. */
  nextEntryNumber: number;
  /** History is numbered from its oldest row, and not back from the loaded track. */
  numbersHistoryFromOldest: boolean;
  /** "Play next" goes by the loaded track's index in the unshuffled queue. */
  insertsAtUnshuffledIndex: boolean;
  hidesQueueWhenStopped: boolean;
}

/** Everything in which one kind of player differs from another. */
export interface PlayerProfile {
  capabilities: Capabilities;
  /** The HTTP statuses that answer a request whose session has ended. */
  expiredSessionStatuses: number[];
  control: ControlProfile;
  library: LibraryProfile;
  queue: QueueProfile;
}
