import { bytesToHex } from '@noble/hashes/utils.js';

import type { System } from '@/device/system';

const PIN_DIGIT_COUNT = 4;

export interface PairingSecrets {
  pin: string;
  /** Broadcast in the TXT record. */
  pairId: string;
  pairingGuid: string;
}

export function createRandomHex(system: System, byteCount: number): string {
  return bytesToHex(system.getRandomBytes(byteCount)).toUpperCase();
}

export function createPairingSecrets(system: System): PairingSecrets {
  // 48 bits make the modulo bias negligible.
  const pin = parseInt(createRandomHex(system, 6), 16) % 10 ** PIN_DIGIT_COUNT;
  return {
    pin: String(pin).padStart(PIN_DIGIT_COUNT, '0'),
    pairId: createRandomHex(system, 8),
    pairingGuid: createRandomHex(system, 8),
  };
}
