import type { TrackKind } from '@dev/fake-player/library/track';
import type { TagWidths } from '@dev/fake-player/wire/dmap-encoder';

export type ChangeKind =
  | 'playback'
  | 'seek'
  | 'trackRestart'
  | 'shuffle'
  | 'repeat'
  | 'visualizer'
  | 'volume'
  | 'speakers'
  | 'queue'
  | 'rating'
  | 'playCount'
  | 'library'
  | 'pairing'
  | 'lifecycle';

/** Everything in which one kind of player differs from another. */
export interface Profile {
  /** The code base, which decides the layout of responses and the semantics of queue commands. */
  family: 'apple' | 'dacpNet' | 'touchRemote' | 'owntone' | 'rhythmbox';

  service: {
    /** TXT `DvTy`. */
    deviceType: string;
    nameDigitCount: number;
    advertisesWhileUnpaired: boolean;
    changesPortOnRestart: boolean;
    /** After a wrong code the remote has to advertise again. */
    forgetsRemoteAfterWrongCode: boolean;
    sendsPairingHeaders: boolean;
  };

  http: {
    serverHeader: string;
    gzip: 'never' | 'onRequest' | 'listsAlways';
    /** A `Content-Encoding` value that is sent with uncompressed bodies. */
    identityEncodingLabel: string | null;
    isChunked: boolean;
    /** Closes the connection after each 204, without announcing it in a header. */
    closesAfterNoContent: boolean;
    /** Lower-case names of the headers that every request must have. */
    requiredHeaders: string[];
    acceptsEncodedQuotes: boolean;
    requiresSessionIdLast: boolean;
    tagWidths: TagWidths;
  };

  session: {
    loginRefusalStatus: number;
    loginRefusalDelayMs: number;
    /** The status for an unknown session id under `/ctrl-int/`. */
    expiredControlStatus: number;
    /** The status for an unknown session id on other paths. */
    expiredLibraryStatus: number;
    /** What requests in flight get when the player quits. Null closes them without a response. */
    shutdownStatus: number | null;
  };

  poll: {
    wakingChanges: ChangeKind[];
    wakesForOwnCommands: boolean;
    holdsFutureRevision: boolean;
    /** A new poll closes the session's older one, and a poll that the client aborts ends it. */
    isTiedToSession: boolean;
    /** The revision also rises at this interval while playing. */
    tickIntervalMs: number | null;
    /** The changes that raise the library revision. */
    libraryChanges: ChangeKind[];
  };

  control: {
    /** Names under `/ctrl-int/1/` that get `unsupportedStatus`. */
    unsupportedCommands: string[];
    unsupportedStatus: number;
    /** Properties whose `setproperty` gets 204 and changes nothing. */
    ignoredProperties: string[];
    /** How long the status says "paused" after playback starts. */
    bufferingMs: number;
    pauseToggles: boolean;
    /** Seek, next and previous start a paused player. */
    resumesOnNavigation: boolean;
    /** Lower ratings are ignored. */
    minRating: number;
    ratesOnlyCurrentTrack: boolean;
    /** With shuffle on, `cue` continues with the whole library and not with its query. */
    cueShufflesLibrary: boolean;
    reportsPlayingContainer: boolean;
    maxHistoryLength: number;
    hasMultipleSpeakers: boolean;
    speakerPasswordStatus: number;
  };

  library: {
    mainDatabaseId: number;
    kinds: TrackKind[];
    hasGenius: boolean;
    hasSharedLibraries: boolean;
    hasPlaylistFolders: boolean;
    maxPlaylistLength: number;
    /** `unreliable` omits the last row of a range and reports the page's size as the total. */
    paging: 'exact' | 'unreliable' | 'ignored';
    sortOrders: string[];
    sortHeaders: 'wholeList' | 'page' | 'none';
    /** Track tags that are never sent. */
    omittedTags: string[];
    omitsEmptyValues: boolean;
    missingTagText: { artist: string; album: string; genre: string } | null;
  };

  query: {
    fields: string[];
    hasWildcards: boolean;
    /** In terms that ask for equality. Wildcard terms always ignore case. */
    ignoresCase: boolean;
    foldsAccents: boolean;
    /** Characters that a value cannot hold, since no escape for them is known. */
    reservedCharacters: string[];
    maxTermCount: number;
    invalidQueryResult: 'everything' | 'nothing' | 'error';
  };
}

export type ProfileOverrides = { [Group in keyof Profile]?: Partial<Profile[Group]> };

export function extendProfile(base: Profile, overrides: ProfileOverrides): Profile {
  return {
    family: overrides.family ?? base.family,
    service: { ...base.service, ...overrides.service },
    http: { ...base.http, ...overrides.http },
    session: { ...base.session, ...overrides.session },
    poll: { ...base.poll, ...overrides.poll },
    control: { ...base.control, ...overrides.control },
    library: { ...base.library, ...overrides.library },
    query: { ...base.query, ...overrides.query },
  };
}
