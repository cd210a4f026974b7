import { readTexts } from './dmap-reader';
import { startSession, stopPlayers, waitUntil } from './raw-client';

const FIRST_TITLE = 'Harbour Lights Out';
const SECOND_TITLE = "Don't Wake the Ferry";

let player, sendCommand, getStatus;

beforeEach(async () => {
  ({ player, sendCommand, getStatus } = await startSession());
  player.playAlbum('Low Tide Almanac');
});

afterEach(stopPlayers);

test('stall holds a request unapplied until it is removed', async () => {
  const removeFault = player.faults.stall('nextitem');
  const response = sendCommand('nextitem');
  await waitUntil(() => player.getRequests('nextitem').length === 1);
  expect(player.getPlayback().title).toBe(FIRST_TITLE);

  removeFault();
  await response;

  expect(player.getPlayback().title).toBe(SECOND_TITLE);
});

test('delay holds only the requests that match', async () => {
  player.faults.delay('nextitem', 60_000);
  sendCommand('nextitem').catch(() => {});
  await waitUntil(() => player.getRequests('nextitem').length === 1);
  expect(readTexts((await getStatus()).body, 'cann')).toEqual([FIRST_TITLE]);
});

test('dropReply applies the request', async () => {
  player.faults.dropReply('nextitem');
  await expect(sendCommand('nextitem')).rejects.toThrow('socket hang up');
  expect(player.getPlayback().title).toBe(SECOND_TITLE);
});

test('closeOnNextRequest loses exactly one request', async () => {
  player.faults.closeOnNextRequest();
  await expect(sendCommand('nextitem')).rejects.toThrow('socket hang up');
  await sendCommand('nextitem');
  expect(player.getPlayback().title).toBe(SECOND_TITLE);
});

test('trickle delivers the whole response', async () => {
  player.faults.trickle('', { chunkBytes: 7 });
  expect(readTexts((await getStatus()).body, 'cann')).toEqual([FIRST_TITLE]);
});

test('sendRawReply sends the given bytes', async () => {
  player.faults.sendRawReply('', 'HTTP/1.1 418 Teapot\r\n\r\nshort and stout');
  const { status, body } = await getStatus();
  expect([status, String(body)]).toEqual([418, 'short and stout']);
});

test('removeAll ends every fault', async () => {
  player.faults.goSilent();
  player.faults.refusePolls();
  player.faults.removeAll();
  expect((await getStatus()).status).toBe(200);
});
