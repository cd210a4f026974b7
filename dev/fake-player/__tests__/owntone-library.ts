import sortBy from 'lodash/sortBy';

import { createLibrary } from '@dev/fake-player/library/create-library';

import { readNumbers, readRows, readTexts } from './dmap-reader';

const KINDS_BY_RECORDING = {
  'songs-page-1': 'song',
  'songs-page-2': 'song',
  'songs-page-3': 'song',
  'items-movies': 'movie',
  'items-tvshows': 'tvshow',
  'items-podcasts': 'podcast',
  'items-audiobooks': 'audiobook',
  'radio-stations': 'station',
};

const DEAD_STATION_ID = 458;
/** The tracks for which a recording shows a cover. */
const TRACK_IDS_WITH_COVER = [194, 257, 258];

const toText = (payload) => payload?.toString() ?? '';
const toNumber = (payload) => payload?.readUIntBE(0, payload.length) ?? 0;

/** The tracks of the recorded library, with OwnTone's own album and artist ids. */
export function readRecordedTracks({ getRecording }) {
  return Object.entries(KINDS_BY_RECORDING).flatMap(([name, kind]) =>
    readRows(getRecording(name).body).map((row) => ({
      kind,
      id: toNumber(row.miid),
      recordedAlbumId: row.asai.readBigUInt64BE(),
      recordedArtistId: row.asri.readBigUInt64BE(),
      title: toText(row.minm),
      artist: toText(row.asar),
      albumArtist: toText(row.asaa),
      album: toText(row.asal),
      genre: kind === 'station' ? 'Local Stations' : toText(row.asgn),
      composer: toText(row.ascp),
      seriesName: toText(row.aeSN),
      seasonNumber: toNumber(row.aeSU),
      discNumber: toNumber(row.asdn),
      trackNumber: toNumber(row.astn ?? row.aeES),
      year: toNumber(row.asyr),
      durationMs: toNumber(row.astm),
      rating: toNumber(row.asur),
      isUnavailable: toNumber(row.miid) === DEAD_STATION_ID,
      cover: TRACK_IDS_WITH_COVER.includes(toNumber(row.miid)) ? { seed: 1 } : null,
    })),
  );
}

export function createRecordedLibrary(recordingSet) {
  const getTitles = (name) => readTexts(recordingSet.getRecording(name).body, 'minm');
  const smartPlaylistIds = readNumbers(recordingSet.getRecording('playlist-smart').body, 'miid');
  return createLibrary(sortBy(readRecordedTracks(recordingSet), 'id'), {
    playlists: [
      {
        name: 'All That Jazzish',
        type: 'smart',
        tracks: ({ id }) => smartPlaylistIds.includes(id),
      },
      { name: 'Empty List' },
      { name: getTitles('containers')[8], tracks: ({ id }) => [299, 381, 382].includes(id) },
      { name: 'Sunday Morning', tracks: getTitles('playlist-plain') },
    ],
  });
}
