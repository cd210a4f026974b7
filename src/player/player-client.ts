import type { EncodedImage } from '@/device/image-cache';
import type { SocketAddress, Sockets } from '@/device/sockets';

import type { ArtworkRef } from './artwork-ref';
import type { Capabilities } from './capabilities';
import type {
  Library,
  LibrarySection,
  ListQuery,
  MediaItem,
  Page,
  RelatedCollections,
  SearchQuery,
} from './library';
import type { NowPlaying, PlayerStatus, RepeatMode } from './now-playing';
import type { ItemRef, PlayRequest } from './play-request';
import type { QueueListing } from './queue';
import type { ServerInfo } from './server-info';
import type { SpeakerListing } from './speaker';

export interface PlayerClientOptions {
  sockets: Sockets;
  address: SocketAddress;
  /** `DvTy` of the player's TXT record, where known. */
  advertisedType?: string;
  /**
   * Called before every login, silent ones included, with the answer of whatever now listens at
   * `address`. Returns the pairing GUID, or throws a `PlayerError` to keep it from being sent.
   */
  authorizeLogin(serverInfo: ServerInfo): string;
}

export interface LoginResult {
  serverInfo: ServerInfo;
  capabilities: Capabilities;
}

export interface ConnectionClient {
  /** Needs no login. */
  getServerInfo(): Promise<ServerInfo>;
  /** Afterwards, a request that meets an expired session logs in again once and is repeated. */
  logIn(): Promise<LoginResult>;
  logOut(): Promise<void>;
  /** Closes every socket and timer. Pending calls reject with `cancelled`. */
  close(): void;
}

export interface StatusClient {
  /** Answers immediately. */
  getStatus(): Promise<PlayerStatus>;
  /**
   * Long-polls until the status changes, renewing the request within 60 s. The result keeps
   * `revision` when only the client's correction of the status has changed.
   */
  waitForStatus(revision: number): Promise<PlayerStatus>;
}

export interface PlaybackClient {
  /** Resumes or starts playback. Does nothing on a player that is playing. */
  play(): Promise<void>;
  /** Does nothing on a player that is not playing. */
  pause(): Promise<void>;
  skipToNext(): Promise<void>;
  skipToPrevious(): Promise<void>;
  /** Keeps the play state. */
  seekTo(elapsedMs: number): Promise<void>;
  setShuffle(isEnabled: boolean): Promise<void>;
  setRepeat(mode: RepeatMode): Promise<void>;
  setVisualizer(isEnabled: boolean): Promise<void>;
  /** 0 to 100. */
  getRating(item: ItemRef): Promise<number>;
  setRating(item: ItemRef, rating: number): Promise<void>;
}

export interface SpeakerClient {
  /** 0 to 100. A value that this client set reads back unchanged. */
  getMasterVolume(): Promise<number>;
  setMasterVolume(volume: number): Promise<void>;
  getSpeakers(): Promise<SpeakerListing>;
  /** `speakerIds` is the whole active set and must not be empty. */
  setActiveSpeakers(speakerIds: string[]): Promise<void>;
  /** Sets one absolute level and leaves the others. `listing` is the player's current state. */
  setSpeakerVolume(speakerId: string, volume: number, listing: SpeakerListing): Promise<void>;
}

/** Edits take positions as they are when the request arrives. */
export interface QueueClient {
  getQueue(maxEntryCount: number): Promise<QueueListing>;
  getQueueHistory(maxEntryCount: number): Promise<QueueListing>;
  /** A negative `position` replays from history. */
  jumpToEntry(position: number): Promise<void>;
  removeEntry(position: number): Promise<void>;
  /** `toPosition` is the entry's position after the move. */
  moveEntry(fromPosition: number, toPosition: number): Promise<void>;
  /** Removes the coming entries. The loaded track goes on wherever the player allows it. */
  clearQueue(): Promise<void>;
}

export interface ArtworkClient {
  /** Resolves to null when there is no cover. An aborted request that is still queued is not sent. */
  getArtwork(
    artwork: ArtworkRef,
    sizePx: number,
    signal?: AbortSignal,
  ): Promise<EncodedImage | null>;
}

export interface PageOptions {
  offset: number;
  /** Defaults to `PAGE_SIZE`. */
  limit?: number;
  /** An aborted request that is still queued is not sent. */
  signal?: AbortSignal;
}

export interface LibraryClient {
  /** The main library comes first. */
  getLibraries(): Promise<Library[]>;
  /** The sections that list and play on this player, in `LIBRARY_SECTIONS` order. */
  getSections(libraryId: number): Promise<LibrarySection[]>;
  getPage(query: ListQuery | SearchQuery, options: PageOptions): Promise<Page>;
  /** Loads whatever a search needs regardless of its text. A search also works without this. */
  prepareSearch(libraryId: number): Promise<void>;
  /** The index of the first row at or after `letter` (`A` to `Z`, or `#`) in a list by name. */
  findLetterIndex(query: ListQuery, letter: string, signal?: AbortSignal): Promise<number>;
  getRelatedCollections(track: MediaItem | NowPlaying): Promise<RelatedCollections>;
  /** Long-polls until the library or the session changes. The cached lists are dropped by then. */
  waitForLibraryChange(): Promise<void>;
  /** Drops the cached lists, for players that do not announce changes. */
  clearLibraryCache(): void;
}

export interface CueClient {
  /** Leaves the queue untouched when it rejects with `notFound`. */
  playMedia(request: PlayRequest): Promise<void>;
  /** Starts a mix of songs similar to `seed`, replacing the queue. */
  startMix(seed: ItemRef): Promise<void>;
}

/**
 * Every call to a player. Methods reject with `PlayerError`, and never repeat a command that may
 * have arrived. Each kind of player behaves the same through this interface.
 */
export interface PlayerClient
  extends
    ConnectionClient,
    StatusClient,
    PlaybackClient,
    SpeakerClient,
    QueueClient,
    ArtworkClient,
    LibraryClient,
    CueClient {}
