import { loadItunesRecordings } from '@dev/recordings/load-recordings';

import { readStructure } from './dmap-reader';
import { sendRequest, startSession, stopPlayers } from './raw-client';

const ITUNES_DJ_TAGS = ['ceJI'];

const recordingSet = loadItunesRecordings();
const testIfRecorded = recordingSet ? test : test.skip;

afterEach(stopPlayers);

// The recordings are of a guest on iTunes 9, so the iTunes 10 profile may send more tags.
testIfRecorded.each([
  'itunes9-login',
  'itunes9-ctrl-int-guest',
  'itunes9-update-first',
  'itunes9-volume',
  'itunes9-containers-guest',
  'itunes9-status-stopped',
  'itunes9-status-playing',
  'itunes9-items-album',
  'itunes9-artwork-now-stopped',
])('%s has the recorded status and every recorded tag', async (name) => {
  const recording = recordingSet.getRecording(name);
  const { player, sessionId } = await startSession({ profile: 'itunes10' });
  if (!name.endsWith('stopped')) player.playTrack('Mudflats');
  const target = recording.request
    .replace('/login', `/login?pairing-guid=0x${player.pairingGuid}`)
    .replace(/session-id=\d+/, `session-id=${sessionId}`)
    .replace(/revision-number=\d+/, 'revision-number=1')
    .replace(/containers\/\d+/, 'containers/10401')
    .replace(/songalbumid:\d+/, `songalbumid:${player.getTrack('Mudflats').albumId}`);

  const response = await sendRequest(player, target);

  expect(response.status).toBe(recording.status);
  expect(readStructure(response.body)).toEqual(
    expect.arrayContaining(readStructure(recording.body, ITUNES_DJ_TAGS)),
  );
});
