import { BASIC_QUERY_FIELDS, ITUNES_12, UP_NEXT_COMMANDS } from './apple-profiles';
import { extendProfile } from './profile';

const VISUALIZER_PROPERTIES = ['dacp.visualizer', 'dacp.fullscreen'];

const THIRD_PARTY = extendProfile(ITUNES_12, {
  http: { requiredHeaders: [] },
  poll: { isTiedToSession: false, libraryChanges: ['library'] },
  control: { ignoredProperties: VISUALIZER_PROPERTIES, hasMultipleSpeakers: false },
  library: { mainDatabaseId: 1, kinds: ['song'], hasGenius: false, hasSharedLibraries: false },
});

/** Inferred from dacp-net, the open server library by the same author, and its MusicBee plug-in. */
export const MONKEY_TUNES = extendProfile(THIRD_PARTY, {
  family: 'dacpNet',
  service: { deviceType: 'MonkeyTunes' },
  http: {
    serverHeader: 'DAAP-Server: MonkeyTunes 1.6.9',
    gzip: 'never',
    identityEncodingLabel: 'utf-8',
    isChunked: true,
    requiredHeaders: ['host', 'user-agent'],
    requiresSessionIdLast: true,
    tagWidths: { aeMK: 4, asdn: 4, asyr: 4 },
  },
  session: { loginRefusalDelayMs: 5000, expiredControlStatus: 503, expiredLibraryStatus: 503 },
  control: {
    unsupportedCommands: [...UP_NEXT_COMMANDS, 'set-genius-seed', 'play'],
    unsupportedStatus: 204,
  },
  library: { maxPlaylistLength: 500, paging: 'unreliable', omittedTags: ['asda', 'aeGs', 'aeMk'] },
  query: { fields: BASIC_QUERY_FIELDS, foldsAccents: false, invalidQueryResult: 'nothing' },
});

/** Read from the 2013 source of the foobar2000 plug-in. */
export const TOUCH_REMOTE = extendProfile(THIRD_PARTY, {
  family: 'touchRemote',
  service: { deviceType: 'TouchRemote' },
  http: {
    serverHeader: 'DAAP-Server: TouchRemote v2',
    gzip: 'listsAlways',
    identityEncodingLabel: 'binary/octet-stream',
  },
  session: { loginRefusalStatus: 500, expiredControlStatus: 404, expiredLibraryStatus: 404 },
  poll: { wakesForOwnCommands: false },
  control: {
    unsupportedCommands: [...UP_NEXT_COMMANDS, 'set-genius-seed', 'play', 'items'],
    unsupportedStatus: 404,
    pauseToggles: true,
    ratesOnlyCurrentTrack: true,
  },
  library: { paging: 'ignored', omittedTags: ['asda', 'aeGs', 'aeMk'] },
  query: { fields: BASIC_QUERY_FIELDS, foldsAccents: false },
});

/** Observed on OwnTone 29.3. */
export const OWNTONE = extendProfile(THIRD_PARTY, {
  family: 'owntone',
  service: { forgetsRemoteAfterWrongCode: true, sendsPairingHeaders: false },
  http: { serverHeader: 'DAAP-Server: owntone/29.3', gzip: 'listsAlways' },
  session: { loginRefusalStatus: 401, expiredLibraryStatus: 401, shutdownStatus: 503 },
  poll: {
    wakingChanges: ['playback', 'seek', 'trackRestart', 'shuffle', 'volume', 'speakers', 'queue'],
    holdsFutureRevision: false,
    libraryChanges: [],
  },
  control: {
    unsupportedCommands: ['set-genius-seed', 'items'],
    unsupportedStatus: 400,
    bufferingMs: 2300,
    resumesOnNavigation: true,
    minRating: 1,
    maxHistoryLength: 20,
    hasMultipleSpeakers: true,
    speakerPasswordStatus: 902,
  },
  library: {
    kinds: ['song', 'movie', 'tvshow', 'podcast', 'audiobook', 'station'],
    sortHeaders: 'page',
    omittedTags: ['aeGs'],
    omitsEmptyValues: true,
    missingTagText: { artist: 'Unknown artist', album: 'Unknown album', genre: 'Unknown genre' },
  },
  query: {
    fields: [...ITUNES_12.query.fields, 'daap.songdatakind', 'daap.songcompilation'],
    ignoresCase: true,
    reservedCharacters: [],
    maxTermCount: 64,
    invalidQueryResult: 'everything',
  },
});

/** Observed on Rhythmbox 3.4.6. */
export const RHYTHMBOX = extendProfile(THIRD_PARTY, {
  family: 'rhythmbox',
  service: { nameDigitCount: 12 },
  http: {
    serverHeader: 'DMAP-Server: libdmapsharing2.9.41',
    gzip: 'never',
    closesAfterNoContent: true,
    tagWidths: { asai: 4, msma: 4 },
  },
  session: { loginRefusalStatus: 403 },
  poll: { wakingChanges: ['playback'], tickIntervalMs: 1000, libraryChanges: [] },
  control: {
    unsupportedCommands: [
      ...UP_NEXT_COMMANDS,
      'set-genius-seed',
      'items',
      'play',
      'stop',
      'playspec',
      'setspeakers',
    ],
    unsupportedStatus: 400,
    resumesOnNavigation: true,
    ignoredProperties: [
      ...VISUALIZER_PROPERTIES,
      'dacp.playingtime',
      'dacp.shufflestate',
      'dacp.repeatstate',
      'dacp.userrating',
    ],
  },
  library: {
    hasPlaylistFolders: false,
    paging: 'ignored',
    sortOrders: ['album'],
    sortHeaders: 'none',
    omittedTags: ['asaa', 'asai', 'asri', 'aeGs', 'aeMk', 'ashp', 'aspc', 'ased', 'asac'],
    missingTagText: { artist: 'Unknown', album: 'Unknown', genre: 'Unknown' },
  },
  query: {
    fields: [
      'dmap.itemid',
      'daap.songartist',
      'daap.songalbum',
      'daap.songalbumid',
      'daap.songgenre',
      'com.apple.itunes.mediakind',
    ],
    hasWildcards: false,
    ignoresCase: true,
    foldsAccents: false,
    reservedCharacters: ['\\'],
    invalidQueryResult: 'nothing',
  },
});
