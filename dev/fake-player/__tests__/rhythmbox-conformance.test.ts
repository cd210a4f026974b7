import { createLibrary } from '@dev/fake-player/library/create-library';
import { loadRecordings } from '@dev/recordings/load-recordings';

import { readNumbers, readRows, readStructure, readTexts } from './dmap-reader';
import { sendRequest, startSession, stopPlayers } from './raw-client';

const RECORDED_GUID = 'A1B2C3D4E5F60718';
const RECORDED_ALBUM_ID = '94684469719920';

/** Not requests that a remote sends, or ones that depend on a revoked pairing. */
const NOT_REPLAYED = /^(pair|content-codes|login-revoked)/;

const { recordings: allRecordings, getRecording } = loadRecordings('rhythmbox');
const recordings = allRecordings.filter(
  ({ name, status }) => status !== null && !NOT_REPLAYED.test(name),
);
const [recordedSessionId] = readNumbers(getRecording('login').body, 'mlid');
const getTitles = (name) => readTexts(getRecording(name).body, 'minm');

const library = createLibrary(
  readRows(getRecording('items').body).map((row) => ({
    id: row.miid.readUInt32BE(),
    title: String(row.minm),
    artist: String(row.asar),
    album: String(row.asal),
    genre: String(row.asgn),
  })),
  { playlists: [{ name: "Sunday's Café", tracks: getTitles('playlist-items') }] },
);
const responses = new Map();

beforeAll(async () => {
  const { player, sessionId } = await startSession({ profile: 'rhythmbox', library });
  for (const { name, request, requestHeaders } of recordings) {
    const target = request
      .replace(`session-id=${recordedSessionId}`, `session-id=${sessionId}`)
      .replace(RECORDED_GUID, player.pairingGuid)
      .replace(RECORDED_ALBUM_ID, player.getTrack(getTitles('album-tracks')[0]).albumId)
      .replace(/revision-number=\d+/, 'revision-number=1')
      .replace('/containers/2/', '/containers/11/');
    responses.set(name, await sendRequest(player, target, requestHeaders));
  }
});

afterAll(stopPlayers);

test.each(recordings)('$name has the recorded status, structure and values', (recording) => {
  const describeResponse = ({ status, body }) => ({
    status,
    structure: readStructure(body),
    rowCount: readNumbers(body, 'mrco'),
    playState: readNumbers(body, 'caps'),
    title: readTexts(body, 'cann'),
    volume: readNumbers(body, 'cmvo'),
  });
  expect(describeResponse(responses.get(recording.name))).toEqual(describeResponse(recording));
});

test.each([
  'crash-apostrophes',
  'crash-cue-no-index',
  'crash-unknown-playlist',
  'crash-status-no-revision',
])('%s ends the player and is a violation', async (name) => {
  const { player, sessionId } = await startSession({ profile: 'rhythmbox', library });
  const target = getRecording(name).request.replace(/session-id=\d+/, `session-id=${sessionId}`);

  await expect(sendRequest(player, target)).rejects.toThrow('socket hang up');

  expect(player.isRunning()).toBe(false);
  expect(player.violations).toEqual([expect.stringMatching(/^Crash: /)]);
});
