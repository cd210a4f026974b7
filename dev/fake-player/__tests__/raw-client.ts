// Built on node:http and not on the app's client, so that the two are judged independently.

import { once } from 'node:events';
import http from 'node:http';
import { buffer as readStream } from 'node:stream/consumers';
import { setTimeout as waitRealTime } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';

import { startFakePlayer } from '@dev/fake-player/fake-player';

import { readNumbers } from './dmap-reader';

const DEFAULT_HEADERS = {
  'Viewer-Only-Client': '1',
  'Client-DAAP-Version': '3.11',
  'User-Agent': 'Test/1',
};

const startedPlayers = [];

export async function startPlayer(options = {}) {
  const player = await startFakePlayer(options);
  startedPlayers.push(player);
  return player;
}

export async function stopPlayers() {
  await Promise.all(startedPlayers.splice(0).map((player) => player.stop()));
}

export function openRequest(player, target, headers = DEFAULT_HEADERS) {
  return http.get({ ...player.address, path: target, headers, agent: false });
}

export async function sendRequest(player, target, headers = DEFAULT_HEADERS) {
  const [response] = await once(openRequest(player, target, headers), 'response');
  const bytes = await readStream(response);
  const body = response.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes;
  return { status: response.statusCode, headers: response.headers, body };
}

export async function logIn(player) {
  const login = await sendRequest(player, `/login?pairing-guid=0x${player.pairingGuid}`);
  const [sessionId] = readNumbers(login.body, 'mlid');
  const addSessionId = (target) =>
    `${target}${target.includes('?') ? '&' : '?'}session-id=${sessionId}`;
  const get = (target) => sendRequest(player, addSessionId(target));
  const sendCommand = (command) => get(`/ctrl-int/1/${command}`);
  const getStatus = () => sendCommand('playstatusupdate?revision-number=1');
  return { sessionId, addSessionId, get, sendCommand, getStatus };
}

export async function startSession(options = {}) {
  const player = await startPlayer(options);
  return { player, ...(await logIn(player)) };
}

export async function waitUntil(isMet) {
  while (!isMet()) await waitRealTime(2);
}
