import { createLibrary } from '@dev/fake-player/library/create-library';

import { readNumbers, readTexts } from './dmap-reader';
import { startSession, stopPlayers } from './raw-client';

const DURATION_MS = 60_000;
const [PAUSED, PLAYING] = [3, 4];

const library = createLibrary([
  ...[...'ABCDEFGH'].map((title) => ({ title, album: 'Letters', durationMs: DURATION_MS })),
  { title: 'Extra', album: 'Single', id: 900 },
]);

async function startAlbum(profile) {
  const session = await startSession({ profile, library });
  session.player.playAlbum('Letters');
  const editQueue = (parameters) => session.sendCommand(`playqueue-edit?command=${parameters}`);
  return { ...session, editQueue };
}

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  await stopPlayers();
  jest.useRealTimers();
});

describe('transport', () => {
  test('a track ends in time and the next one starts', async () => {
    const { player } = await startAlbum('itunes12');
    jest.advanceTimersByTime(DURATION_MS + 5000);
    expect(player.getPlayback()).toMatchObject({ title: 'B', positionMs: 5000 });
    expect(player.getHistoryTitles()).toEqual(['A']);
  });

  test('OwnTone reports "paused" until it has buffered', async () => {
    const { getStatus } = await startAlbum('owntone');
    expect(readNumbers((await getStatus()).body, 'caps')).toEqual([PAUSED]);
    jest.advanceTimersByTime(2300);
    expect(readNumbers((await getStatus()).body, 'caps')).toEqual([PLAYING]);
  });

  test.each([
    ['playpause', 'playing'],
    ['pause', 'paused'],
  ])('%s leaves a buffering OwnTone %s', async (command, state) => {
    const { player, sendCommand } = await startAlbum('owntone');
    await sendCommand(command);
    expect(player.getPlayback().state).toBe(state);
  });

  test('pause resumes a paused TouchRemote', async () => {
    const { player, sendCommand } = await startAlbum('touchremote');
    player.pause();
    await sendCommand('pause');
    expect(player.getPlayback().state).toBe('playing');
  });

  test('a stopped player leaves no timer', async () => {
    const { player } = await startAlbum('rhythmbox');
    await player.stop();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('queue', () => {
  test('iTunes numbers the next row 2', async () => {
    const { sendCommand } = await startAlbum('itunes12');
    const { body } = await sendCommand('playqueue-contents?span=3');
    expect(readNumbers(body, 'ceQI')).toEqual([2, 3, 4]);
  });

  test('iTunes lists added tracks in a section before the rest of the album', async () => {
    const { editQueue, sendCommand } = await startAlbum('itunes12');
    await editQueue("add&query='dmap.itemid:900'&mode=0");
    const { body } = await sendCommand('playqueue-contents?span=2');
    expect(readTexts(body, 'ceQk')).toEqual(['curr', 'main', 'subm']);
    expect(readTexts(body, 'ceQn')).toEqual(['Extra', 'B']);
  });

  test('a move with shuffle on leaves the sequential order alone', async () => {
    const { player, editQueue } = await startAlbum('owntone');
    player.setShuffle(true);
    await editQueue("move&edit-params='edit-param.move-pair:3,0'");
    player.setShuffle(false);
    expect(player.getQueueTitles()).toEqual([...'BCDEFGH']);
  });

  test("with shuffle on, OwnTone's Play Next goes by the sequential index", async () => {
    const { player, editQueue } = await startAlbum('owntone');
    player.setShuffle(true);
    player.playTrack('D');
    await editQueue("add&query='dmap.itemid:900'&mode=3");
    expect(player.getQueueTitles().indexOf('Extra')).toBe(3);
  });

  test('a row that OwnTone moves past the end is not at its listed position', async () => {
    const { player, editQueue } = await startAlbum('owntone');
    await editQueue("move&edit-params='edit-param.move-pair:1,8'");
    await editQueue('remove&items=7');
    expect(player.getQueueTitles()).toEqual([...'CDEFGHB']);
  });

  test('a stopped OwnTone refuses Play Next', async () => {
    const { player, editQueue } = await startAlbum('owntone');
    player.stopPlayback();
    const { body } = await editQueue("add&query='dmap.itemid:900'&mode=3");
    expect(readNumbers(body, 'mstt')).toEqual([500]);
  });

  test('MonkeyTunes jumps within its flat list and keeps the played tracks', async () => {
    const { player, sendCommand } = await startAlbum('monkeytunes');
    await sendCommand('cue?command=play&index=2&sort=album');
    const { body } = await sendCommand('items?meta=dmap.itemname');
    expect(player.getPlayback().title).toBe('C');
    expect(readTexts(body, 'minm')).toEqual([...'ABCDEFGH']);
  });

  test('Rhythmbox continues with the first cued track, not the one after the index', async () => {
    const { player, get, sendCommand } = await startSession({ profile: 'rhythmbox', library });
    const query = "query='daap.songalbum:Letters'";
    const { body } = await get(`/databases/1/containers/1/items?meta=dmap.itemname&${query}`);
    await sendCommand(`cue?command=play&${query}&index=2`);
    await sendCommand('nextitem');
    expect(player.getPlayback().title).toBe(readTexts(body, 'minm')[0]);
  });
});

test('the speaker log keeps a level that lasted for one request', async () => {
  const { player, sendCommand } = await startAlbum('itunes12');
  await sendCommand('setproperty?dmcp.volume=95');
  await sendCommand('setproperty?dmcp.volume=20');
  expect(player.speakerLog.map(([computer]) => computer.level)).toEqual([50, 95, 20]);
});
