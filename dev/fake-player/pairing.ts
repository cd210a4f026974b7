import { createHash } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';

import type { DiscoveredService, Discovery } from '@/device/discovery';

import type { PlayerState } from './engine/player-state';

const TIMEOUT_MS = 5000;

export type PairingResult = 'paired' | 'wrongCode' | 'noRemote';

interface PairingResponse {
  status: number;
  body: Buffer;
}

function hashPairingCode(pairValue: string, code: string): string {
  const hash = createHash('md5').update(pairValue).update(Buffer.from(code, 'utf16le'));
  return hash.digest('hex').toUpperCase();
}

/** Null until `received` holds the head and all `Content-Length` bytes of the body. */
function parseResponse(received: Buffer): PairingResponse | null {
  const headLength = received.indexOf('\r\n\r\n');
  if (headLength < 0) return null;
  const head = received.toString('latin1', 0, headLength);
  const contentLength = Number(/^content-length: *(\d+)/im.exec(head)?.[1] ?? 0);
  const body = received.subarray(headLength + 4, headLength + 4 + contentLength);
  return body.length < contentLength ? null : { status: Number(head.split(' ')[1]), body };
}

async function sendRequest({ host, port }: DiscoveredService, head: string) {
  const socket = net.connect({ host, port });
  const timer = setTimeout(() => socket.destroy(), TIMEOUT_MS);
  let received = Buffer.alloc(0);
  socket.on('data', (data: Buffer) => {
    received = Buffer.concat([received, data]);
    if (parseResponse(received)) socket.destroy();
  });
  socket.write(head);
  await once(socket, 'close').finally(() => clearTimeout(timer));
  const response = parseResponse(received);
  if (!response) throw new Error(`Incomplete response to /pair: ${received.length} bytes`);
  return response;
}

/** Null unless `body` is a `cmpa` of exact length, with `cmpg` first and a non-empty `cmnm`. */
function readPairingGuid(body: Buffer): string | null {
  const nameOffset = body.indexOf('cmnm', 24);
  const isValid =
    nameOffset >= 0 &&
    body.toString('latin1', 0, 4) === 'cmpa' &&
    body.readUInt32BE(4) === body.length - 8 &&
    body.toString('latin1', 8, 12) === 'cmpg' &&
    body.readUInt32BE(12) === 8 &&
    body.readUInt32BE(nameOffset + 4) > 0;
  return isValid ? body.toString('hex', 16, 24).toUpperCase() : null;
}

/** Returns the function that types a code on the computer. It browses only while it runs. */
export function createPairingDialog(state: PlayerState, discovery: Discovery) {
  const { sendsPairingHeaders, forgetsRemoteAfterWrongCode } = state.profile.service;
  // The in-memory registry makes a new service object for each advertisement.
  const forgottenRemotes = new WeakSet<DiscoveredService>();

  function findRemote(): Promise<DiscoveredService | null> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => finishBrowse(null), TIMEOUT_MS);
      const stopBrowse = discovery.browse('touch-remote', {
        onFound(remote) {
          if (!forgottenRemotes.has(remote)) finishBrowse(remote);
        },
        onLost() {},
        onError: () => finishBrowse(null),
      });
      function finishBrowse(remote: DiscoveredService | null) {
        clearTimeout(timer);
        stopBrowse();
        resolve(remote);
      }
    });
  }

  return async function enterPairingCode(code: string): Promise<PairingResult> {
    const remote = await findRemote();
    if (!remote) return 'noRemote';
    const { Pair: pairValue, DvNm: deviceName } = remote.txt;
    if (!pairValue || !deviceName) throw new Error('The TXT record must have Pair and DvNm');

    state.isPairingPageOpen = true;
    const query = `pairingcode=${hashPairingCode(pairValue, code)}&servicename=${state.serviceName}`;
    const headers = sendsPairingHeaders
      ? `Host: ${remote.host}:${remote.port}\r\nConnection: close\r\n`
      : '';
    const response = await sendRequest(remote, `GET /pair?${query} HTTP/1.1\r\n${headers}\r\n`);
    if (response.status !== 200) {
      if (response.status !== 404) state.violations.push(`Status ${response.status} from /pair`);
      if (forgetsRemoteAfterWrongCode) forgottenRemotes.add(remote);
      return 'wrongCode';
    }
    const guid = readPairingGuid(response.body);
    if (!guid) throw new Error('The body of the response to /pair is malformed');
    state.pairings.set(remote.name, guid);
    state.changes.emit('pairing');
    return 'paired';
  };
}
