import type { PlayerState } from '@dev/fake-player/engine/player-state';
import type { Database } from '@dev/fake-player/library/databases';
import { toPersistentId } from '@dev/fake-player/library/query-matcher';
import { getSortName } from '@dev/fake-player/library/sorting';
import { isCompilation, MEDIA_KIND_CODES, type Track } from '@dev/fake-player/library/track';
import type { DmapElement } from '@dev/fake-player/wire/dmap-encoder';

type TrackField = [tag: string, readValue: (track: Track) => string | number | bigint | boolean];

/** OwnTone sends these even when their value is 0. */
const TAGS_SENT_WHEN_ZERO = ['asdk'];

const toSeconds = (timeMs: number) => Math.floor(timeMs / 1000);
const hasVideo = ({ kind }: Track) => kind === 'movie' || kind === 'rental' || kind === 'tvshow';

const SORT_NAME_FIELDS: Record<string, TrackField> = {
  'daap.sortname': ['assn', (track) => getSortName(track.title)],
};

/** Fields by `meta` name. */
function createTrackFields(state: PlayerState, database: Database): Record<string, TrackField> {
  const { profile, catalog } = state;
  const ratingDivisor = profile.family === 'rhythmbox' ? 20 : 1;
  const claimsCover = (track: Track) => track.cover !== null || profile.family === 'owntone';
  const getRating = (track: Track) =>
    database.kind === 'main' ? catalog.getRating(track) : track.rating;
  return {
    ...(profile.family === 'owntone' && SORT_NAME_FIELDS),
    'dmap.itemid': ['miid', (track) => track.id],
    'dmap.itemname': ['minm', (track) => track.title],
    'dmap.persistentid': ['mper', (track) => toPersistentId(profile, track.id)],
    'dmap.containeritemid': ['mcti', (track) => track.containerItemId],
    'daap.songartist': ['asar', (track) => track.artist],
    'daap.songalbumartist': ['asaa', (track) => track.albumArtist],
    'daap.songalbum': ['asal', (track) => track.album],
    'daap.songalbumid': ['asai', (track) => track.albumId],
    'daap.songartistid': ['asri', (track) => track.artistId],
    'daap.songgenre': ['asgn', (track) => track.genre],
    'daap.songcomposer': ['ascp', (track) => track.composer],
    'daap.songdescription': ['asdt', (track) => track.description],
    'daap.songcontentdescription': ['ascn', (track) => track.description],
    'daap.songtime': ['astm', (track) => track.durationMs],
    'daap.songtracknumber': ['astn', (track) => (track.seriesName ? 0 : track.trackNumber)],
    'daap.songdiscnumber': ['asdn', (track) => track.discNumber],
    'daap.songyear': ['asyr', (track) => track.year],
    'daap.songuserrating': ['asur', (track) => Math.floor(getRating(track) / ratingDivisor)],
    'daap.songdateadded': ['asda', (track) => toSeconds(track.dateAdded)],
    'daap.songdatereleased': ['asdr', (track) => toSeconds(track.dateAdded)],
    'daap.songdisabled': ['asdb', () => false],
    'daap.songdatakind': ['asdk', (track) => track.kind === 'station'],
    'daap.songcompilation': ['asco', isCompilation],
    'daap.songextradata': ['ased', claimsCover],
    'daap.songartworkcount': ['asac', claimsCover],
    'daap.songhasbeenplayed': ['ashp', (track) => track.hasBeenPlayed],
    'daap.songuserplaycount': ['aspc', (track) => track.hasBeenPlayed],
    'com.apple.itunes.mediakind': ['aeMK', (track) => MEDIA_KIND_CODES[track.kind] & 0xff],
    'com.apple.itunes.extended-media-kind': ['aeMk', (track) => MEDIA_KIND_CODES[track.kind]],
    'com.apple.itunes.has-video': ['aeHV', hasVideo],
    'com.apple.itunes.series-name': ['aeSN', (track) => track.seriesName],
    'com.apple.itunes.season-num': ['aeSU', (track) => track.seasonNumber],
    'com.apple.itunes.episode-sort': [
      'aeES',
      (track) => (track.seriesName ? track.trackNumber : 0),
    ],
    'com.apple.itunes.can-be-genius-seed': [
      'aeGs',
      (track) => track.kind === 'song' && database.kind === 'main',
    ],
  };
}

/** Returns the function that encodes the fields `metaNames` of a track. Unknown names are ignored. */
export function createTrackEncoder(state: PlayerState, database: Database, metaNames: string[]) {
  const { family, library } = state.profile;
  const fieldsByName = createTrackFields(state, database);
  const fields = metaNames
    .map((name) => fieldsByName[name])
    .filter((field) => field !== undefined)
    .filter(([tag]) => !library.omittedTags.includes(tag));
  if (family === 'apple') fields.unshift(['mikd', () => 2]);

  return (track: Track): DmapElement[] =>
    fields.map(([tag, readValue]) => {
      const value = readValue(track);
      const isOmitted = !value && library.omitsEmptyValues && !TAGS_SENT_WHEN_ZERO.includes(tag);
      return [tag, isOmitted ? undefined : value];
    });
}
