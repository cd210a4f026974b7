import { concatBytes } from '@noble/hashes/utils.js';

import { getTagCode, HEADER_BYTES } from './dmap-node';

/** Encodes one element. A container's `payloadParts` are its encoded children. */
export function encodeElement(tag: string, ...payloadParts: Uint8Array[]): Uint8Array {
  const element = concatBytes(new Uint8Array(HEADER_BYTES), ...payloadParts);
  const view = new DataView(element.buffer);
  view.setUint32(0, getTagCode(tag));
  view.setUint32(4, element.length - HEADER_BYTES);
  return element;
}
