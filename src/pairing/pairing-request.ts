import { Buffer } from 'buffer';

export const MAX_REQUEST_BYTES = 8 * 1024;

export interface PairingRequest {
  /** 32 upper-case hex digits. */
  pairingCode: string;
  serviceName: string;
}

export type ParsedPairingRequest =
  { type: 'incomplete' } | { type: 'invalid' } | { type: 'complete'; request: PairingRequest };

const HEAD_END = /\r?\n\r?\n/;
const REQUEST_LINE = /^GET \/pair\?([!-~]+) HTTP\/1\.[01]\r?\n/;
const PAIRING_CODE = /^[0-9a-f]{32}$/i;
/** A DNS label of printable ASCII. */
const SERVICE_NAME = /^[ -~]{1,63}$/;

/** Parses all bytes received so far. Headers are ignored: OwnTone sends none. */
export function parsePairingRequest(bytes: Uint8Array): ParsedPairingRequest {
  const text = Buffer.from(bytes.subarray(0, MAX_REQUEST_BYTES)).toString('latin1');
  if (!HEAD_END.test(text)) {
    return { type: bytes.length < MAX_REQUEST_BYTES ? 'incomplete' : 'invalid' };
  }

  const query = new URLSearchParams(REQUEST_LINE.exec(text)?.[1] ?? '');
  const pairingCode = query.get('pairingcode') ?? '';
  const serviceName = query.get('servicename')?.trim() ?? '';
  if (!PAIRING_CODE.test(pairingCode) || !SERVICE_NAME.test(serviceName)) {
    return { type: 'invalid' };
  }
  return { type: 'complete', request: { pairingCode: pairingCode.toUpperCase(), serviceName } };
}
