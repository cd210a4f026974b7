import { subscribeToAbort } from '@/async/abort';
import { sleep } from '@/async/sleep';
import {
  buildRemoteTxtRecord,
  computePairingCode,
  encodePairingReply,
} from '@/dacp/pairing-protocol';
import type { Device } from '@/device/device';
import { toServerId } from '@/servers/saved-server';

import type { PairingAdvertiser } from './pairing-advertiser';
import { type PairingRequestHandler, startPairingListener } from './pairing-listener';
import { createPairingSecrets } from './pairing-secrets';

export const PAIRING_TIMEOUT_MS = 120_000;
const MAX_WRONG_CODES = 5;

export interface PairingPrompt {
  /** The four digits that the user types on the computer. */
  code: string;
  /** On the `Date.now()` clock. */
  deadlineMs: number;
  wrongCodeCount: number;
}

export interface Acceptance {
  serverId: string;
  pairingGuid: string;
  callerHost: string;
}

/** `cannotAdvertise`: the system refused the listener or the advertisement. */
export type PairingFailureReason =
  'timedOut' | 'tooManyWrongCodes' | 'permissionDenied' | 'cannotAdvertise';

export type HandshakeResult =
  | ({ type: 'accepted' } & Acceptance)
  | { type: 'failed'; reason: PairingFailureReason }
  | { type: 'cancelled' };

export interface HandshakeOptions {
  device: Device;
  advertiser: PairingAdvertiser;
  signal: AbortSignal;
  /** Called once the phone is advertised, and again after each wrong code. */
  onPrompt(prompt: PairingPrompt): void;
}

/** Advertises the phone and waits for a player to send the right code. Never rejects. */
export async function runHandshake(options: HandshakeOptions): Promise<HandshakeResult> {
  const { device, advertiser, onPrompt } = options;
  const { deviceName } = device.system;
  const secrets = createPairingSecrets(device.system);
  const end = new AbortController();
  let result: HandshakeResult = { type: 'cancelled' };
  let prompt: PairingPrompt = { code: secrets.pin, deadlineMs: 0, wrongCodeCount: 0 };
  let port = 0;

  function endHandshake(firstResult: HandshakeResult) {
    if (end.signal.aborted) return;
    result = firstResult;
    advertiser.withdraw();
    end.abort();
  }

  function failHandshake(reason: PairingFailureReason) {
    endHandshake({ type: 'failed', reason });
  }

  function advertisePhone() {
    return advertiser
      .publish({ port, txt: buildRemoteTxtRecord(deviceName, secrets.pairId) }, end.signal)
      .catch(() => failHandshake('cannotAdvertise'));
  }

  function handleWrongCode() {
    prompt = { ...prompt, wrongCodeCount: prompt.wrongCodeCount + 1 };
    if (prompt.wrongCodeCount >= MAX_WRONG_CODES) return failHandshake('tooManyWrongCodes');
    onPrompt(prompt);
    // After a wrong code OwnTone forgets the phone until it advertises again.
    void advertisePhone();
  }

  const handleRequest: PairingRequestHandler = ({ pairingCode, serviceName }, callerHost) => {
    if (pairingCode !== computePairingCode(secrets.pairId, secrets.pin)) {
      handleWrongCode();
      return null;
    }
    const { pairingGuid } = secrets;
    endHandshake({ type: 'accepted', serverId: toServerId(serviceName), pairingGuid, callerHost });
    return encodePairingReply(pairingGuid, deviceName);
  };

  async function waitForPlayer() {
    const permission = await device.discovery.checkPermission();
    if (permission === 'denied') failHandshake('permissionDenied');
    if (end.signal.aborted) return;

    const listener = await startPairingListener(device.sockets, handleRequest);
    subscribeToAbort(end.signal, listener.close);
    port = listener.port;
    if (!end.signal.aborted) await advertisePhone();
    if (end.signal.aborted) return;

    prompt = { ...prompt, deadlineMs: Date.now() + PAIRING_TIMEOUT_MS };
    onPrompt(prompt);
    await sleep(PAIRING_TIMEOUT_MS, end.signal);
    failHandshake('timedOut');
  }

  subscribeToAbort(options.signal, () => endHandshake({ type: 'cancelled' }));
  waitForPlayer().catch(() => failHandshake('cannotAdvertise'));
  await sleep(Infinity, end.signal);
  return result;
}
