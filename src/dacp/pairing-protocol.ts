import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import mapKeys from 'lodash/mapKeys';

import { encodeElement } from '@/dmap/encode-element';
import type { PlayerProduct } from '@/player/server-info';

import { identifyProduct } from './identify-player';

/** What players advertise. */
export const PLAYER_SERVICE_TYPE = 'touch-able';
/** What the phone advertises while it waits to be paired. */
export const REMOTE_SERVICE_TYPE = 'touch-remote';

/** Players list only the device types of Apple's own remote. */
const DEVICE_TYPE = 'iPhone';

/** `pairId` is 16 upper-case hex digits. It is broadcast, so it must differ from the GUID. */
export function buildRemoteTxtRecord(deviceName: string, pairId: string): Record<string, string> {
  return {
    txtvers: '1',
    DvNm: deviceName,
    DvTy: DEVICE_TYPE,
    RemN: 'Remote',
    RemV: '10000',
    Pair: pairId,
  };
}

/** The `pairingcode` that a player sends once `pin` is typed into it, in upper case. */
export function computePairingCode(pairId: string, pin: string): string {
  const utf16Pin = [...pin].map((digit) => `${digit}\0`).join('');
  return bytesToHex(md5(utf8ToBytes(pairId + utf16Pin))).toUpperCase();
}

/** The body that accepts a pairing. `pairingGuid` is 16 hex digits; `deviceName` is not empty. */
export function encodePairingReply(pairingGuid: string, deviceName: string): Uint8Array {
  return encodeElement(
    'cmpa',
    // MonkeyTunes reads the GUID at a fixed offset.
    encodeElement('cmpg', hexToBytes(pairingGuid)),
    encodeElement('cmnm', utf8ToBytes(deviceName)),
    encodeElement('cmty', utf8ToBytes(DEVICE_TYPE)),
  );
}

/** Text is empty where the record lacks the key. */
export interface PlayerTxtRecord {
  name: string;
  databaseId: string;
  /** For `PlayerClientOptions.advertisedType`. */
  advertisedType: string;
  /** OwnTone and Rhythmbox advertise as iTunes. Only `ServerInfo` tells them apart. */
  product: PlayerProduct;
}

export function readPlayerTxtRecord(txt: Record<string, string>): PlayerTxtRecord {
  const { ctln = '', dbid = '', dvty = '' } = mapKeys(txt, (_, key) => key.toLowerCase());
  return { name: ctln, databaseId: dbid, advertisedType: dvty, product: identifyProduct(dvty) };
}
