// Compiled from open clients and one packet capture. No running Apple player has confirmed them.

import { extendProfile, type Profile } from './profile';

export const BASIC_QUERY_FIELDS = [
  'dmap.itemid',
  'dmap.itemname',
  'dmap.containeritemid',
  'daap.songalbum',
  'daap.songalbumid',
  'daap.songartist',
  'daap.songartistid',
  'daap.songalbumartist',
  'daap.songgenre',
  'daap.songcomposer',
  'com.apple.itunes.mediakind',
];

export const UP_NEXT_COMMANDS = ['playqueue-contents', 'playqueue-edit'];

export const ITUNES_12: Profile = {
  family: 'apple',
  service: {
    deviceType: 'iTunes',
    nameDigitCount: 16,
    advertisesWhileUnpaired: true,
    changesPortOnRestart: false,
    forgetsRemoteAfterWrongCode: false,
    sendsPairingHeaders: true,
  },
  http: {
    serverHeader: 'DAAP-Server: iTunes/12.9.5.5 (OS X)',
    gzip: 'onRequest',
    identityEncodingLabel: null,
    isChunked: false,
    closesAfterNoContent: false,
    requiredHeaders: ['host', 'viewer-only-client'],
    acceptsEncodedQuotes: true,
    requiresSessionIdLast: false,
    tagWidths: {},
  },
  session: {
    loginRefusalStatus: 503,
    loginRefusalDelayMs: 0,
    expiredControlStatus: 403,
    expiredLibraryStatus: 403,
    shutdownStatus: null,
  },
  poll: {
    wakingChanges: ['playback', 'seek', 'shuffle', 'repeat', 'visualizer', 'speakers', 'queue'],
    wakesForOwnCommands: true,
    holdsFutureRevision: true,
    isTiedToSession: true,
    tickIntervalMs: null,
    libraryChanges: ['library', 'playCount'],
  },
  control: {
    unsupportedCommands: ['items'],
    unsupportedStatus: 501,
    ignoredProperties: [],
    bufferingMs: 0,
    pauseToggles: false,
    resumesOnNavigation: false,
    minRating: 0,
    ratesOnlyCurrentTrack: false,
    cueShufflesLibrary: false,
    reportsPlayingContainer: true,
    maxHistoryLength: 200,
    hasMultipleSpeakers: true,
    speakerPasswordStatus: 500,
  },
  library: {
    mainDatabaseId: 39,
    kinds: ['song', 'movie', 'rental', 'tvshow', 'podcast', 'course', 'audiobook', 'station'],
    hasGenius: true,
    hasSharedLibraries: true,
    hasPlaylistFolders: true,
    maxPlaylistLength: Infinity,
    paging: 'exact',
    sortOrders: ['name', 'album', 'artist', 'releasedate'],
    sortHeaders: 'wholeList',
    omittedTags: [],
    omitsEmptyValues: false,
    missingTagText: null,
  },
  query: {
    fields: [...BASIC_QUERY_FIELDS, 'dmap.persistentid', 'com.apple.itunes.extended-media-kind'],
    hasWildcards: true,
    ignoresCase: false,
    foldsAccents: true,
    reservedCharacters: ['*', '\\'],
    maxTermCount: Infinity,
    invalidQueryResult: 'error',
  },
};

export const ITUNES_10 = extendProfile(ITUNES_12, {
  http: { serverHeader: 'DAAP-Server: iTunes/10.0.1 (Mac OS X)' },
  control: { unsupportedCommands: [...UP_NEXT_COMMANDS, 'items'] },
  library: {
    kinds: ['song', 'movie', 'rental', 'tvshow', 'podcast', 'course', 'audiobook'],
    omittedTags: ['aeGs'],
  },
  query: { fields: [...BASIC_QUERY_FIELDS, 'dmap.persistentid'] },
});

export const MUSIC = extendProfile(ITUNES_12, {
  service: { deviceType: 'Music', advertisesWhileUnpaired: false, changesPortOnRestart: true },
  http: { serverHeader: 'DAAP-Server: Music/1.7 (macOS)', acceptsEncodedQuotes: false },
  control: { cueShufflesLibrary: true, reportsPlayingContainer: false },
  library: { kinds: ['song'] },
});
