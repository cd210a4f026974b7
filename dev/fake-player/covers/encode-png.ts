import { constants, crc32, deflateSync } from 'node:zlib';

import type { Canvas } from './canvas';

const SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;
/** Each byte is stored as its difference from the byte above it. */
const FILTER_UP = 2;

function encodeChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.alloc(data.length + 12);
  chunk.writeUInt32BE(data.length);
  chunk.write(type, 4);
  data.copy(chunk, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

function filterScanlines({ size, pixels }: Canvas): Uint8Array {
  const bytes = new Uint8Array(size * (1 + 3 * size));
  let offset = 0;
  for (let row = 0; row < size; row++) {
    bytes[offset++] = FILTER_UP;
    for (let index = row * size; index < (row + 1) * size; index++) {
      const color = pixels[index] ?? 0;
      const colorAbove = row > 0 ? (pixels[index - size] ?? 0) : 0;
      bytes[offset++] = (color >> 16) - (colorAbove >> 16);
      bytes[offset++] = (color >> 8) - (colorAbove >> 8);
      bytes[offset++] = color - colorAbove;
    }
  }
  return bytes;
}

export function encodePng(canvas: Canvas): Buffer {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(canvas.size, 0);
  header.writeUInt32BE(canvas.size, 4);
  header.set([BIT_DEPTH, COLOR_TYPE_RGB], 8);
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(filterScanlines(canvas), { level: constants.Z_BEST_SPEED })),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
