import { GROUP_ID_OFFSET } from '@dev/fake-player/routes/group-routes';
import { loadRecordings } from '@dev/recordings/load-recordings';

import { readNumbers, readStructure, readTexts } from './dmap-reader';
import { createRecordedLibrary, readRecordedTracks } from './owntone-library';
import { logIn, sendRequest, startPlayer, stopPlayers } from './raw-client';

const RECORDED_SESSION_IDS = /3094744129|4281543434/;
const RECORDED_GUID = 'F1E2D3C4B5A69788';
const FAKE_CONTAINER_IDS = { 7: 11, 8: 12, 9: 13, 10: 5001, 11: 14 };

/** Sort names, which OwnTone also sends unasked. */
const IGNORED_TAGS = ['assn', 'assa', 'assu', 'assl', 'assc'];

const NOT_REPLAYED = [
  // Not requests to the player, or not ones that a remote needs.
  /^(mdns|pair|content-codes)/,
  // They depend on the pairing being added or deleted between two exchanges.
  /^(login-never-paired|login-revoked|login-unpaired-default-config)$/,
];

/** Before these exchanges, a track was started through an interface other than DACP. */
const STARTED_AT_COMPUTER =
  /^(queue-clear|status-(podcast|audiobook|movie|tvshow|emoji|untagged))$/;
const FIRST_OF_SECOND_SESSION = 'rating-set-one';

const recordingSet = loadRecordings('owntone');
const recordings = recordingSet.recordings.filter(
  ({ name }) => !NOT_REPLAYED.some((pattern) => pattern.test(name)),
);
const responses = new Map();

function mapGroupIds(player) {
  const tracksById = new Map(player.getTracks().map((track) => [track.id, track]));
  return new Map(
    readRecordedTracks(recordingSet).flatMap(({ id, recordedAlbumId, recordedArtistId }) => [
      [String(recordedAlbumId), tracksById.get(id).albumId],
      [String(recordedArtistId), tracksById.get(id).artistId],
    ]),
  );
}

beforeAll(async () => {
  const player = await startPlayer({
    profile: 'owntone',
    profileOverrides: { control: { bufferingMs: 0 } },
    library: createRecordedLibrary(recordingSet),
    speakers: [
      { name: 'Kitchen Shelf', id: '228598905801359' },
      { name: 'Patio Pipe', id: '100' },
      { name: 'Computer', id: '0' },
    ],
  });
  let { sessionId } = await logIn(player);
  const groupIds = mapGroupIds(player);
  const mapContainerId = (id) => FAKE_CONTAINER_IDS[Number(id)] ?? id;

  for (const { name, request, requestHeaders, truth } of recordings) {
    if (STARTED_AT_COMPUTER.test(name)) player.playTrack(truth.current.title);
    if (name === FIRST_OF_SECOND_SESSION) ({ sessionId } = await logIn(player));
    const target = request
      .replace(RECORDED_SESSION_IDS, sessionId)
      .replace(RECORDED_GUID, player.pairingGuid)
      .replace(/revision-number=\d{1,3}\b/, 'revision-number=1')
      .replace(/groups\/(16|52)\//, `groups/${GROUP_ID_OFFSET + 257}/`)
      .replace(/\d{17,}/g, (id) => groupIds.get(id) ?? id)
      .replace(/(?<=containers\/|playlist:|container-spec='[a-z.]+:)\w+/, mapContainerId)
      .replace(/\d+(?='&query-modifier=containers)/, mapContainerId);
    responses.set(name, await sendRequest(player, target, requestHeaders));
  }
});

afterAll(stopPlayers);

const selectRecordings = (pattern) => recordings.filter(({ name }) => pattern.test(name));

test.each(recordings)('$name has the recorded status and structure', (recording) => {
  const describeResponse = ({ status, body }) => ({
    status,
    dmapStatus: readNumbers(body, 'mstt'),
    structure: readStructure(body, IGNORED_TAGS),
  });
  expect(describeResponse(responses.get(recording.name))).toEqual(describeResponse(recording));
});

test.each(
  selectRecordings(/^(search|encoding|tracks-by|album|artist|browse|items|songs|playlist-plain)/),
)('$name lists the recorded names', (recording) => {
  const describeList = ({ body }) => ({
    totalCount: readNumbers(body, 'mtco'),
    names: [...readTexts(body, 'minm'), ...readTexts(body, 'mlit')],
    letterCounts: readNumbers(body, 'mshn'),
  });
  expect(describeList(responses.get(recording.name))).toEqual(describeList(recording));
});

test.each(selectRecordings(/^queue-(playing|span|after|stopped)/))(
  '$name lists the recorded queue',
  (recording) => {
    const describeQueue = ({ body }) => ({
      titles: readTexts(body, 'ceQn'),
      rowNumbers: readNumbers(body, 'ceQI'),
      returnedCount: readNumbers(body, 'mrco'),
    });
    expect(describeQueue(responses.get(recording.name))).toEqual(describeQueue(recording));
  },
);

test.each(selectRecordings(/^(speakers-(none|three|mixed|two)|volume-get)/))(
  '$name has the recorded volumes',
  ({ name, body }) => {
    expect(readNumbers(responses.get(name).body, 'cmvo')).toEqual(readNumbers(body, 'cmvo'));
  },
);
