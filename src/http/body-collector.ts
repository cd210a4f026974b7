import { Buffer } from 'buffer';

import { Gunzip } from 'fflate';

import { PlayerError } from '@/player/player-error';

/** Deflate expands at most 1,032 times, so one slice yields at most 2 MB before the size check. */
const GUNZIP_SLICE_BYTES = 2048;

export interface BodyCollector {
  /** Throws when the decoded body exceeds the limit or is not valid gzip. */
  addChunk(chunk: Uint8Array): void;
  /** Throws when a gzip body is truncated. */
  finishBody(): Uint8Array;
}

export function createSizeError(maxBodyBytes: number): PlayerError {
  return new PlayerError('replyTooLarge', `The reply body exceeds ${maxBodyBytes} bytes`);
}

/** Decodes a body chunk by chunk, so that no single step blocks the JS thread for long. */
export function createBodyCollector(isGzipped: boolean, maxBodyBytes: number): BodyCollector {
  const decodedChunks: Uint8Array[] = [];
  let decodedBytes = 0;
  let gunzip: Gunzip | undefined;

  function addDecodedChunk(chunk: Uint8Array) {
    decodedBytes += chunk.length;
    if (decodedBytes > maxBodyBytes) throw createSizeError(maxBodyBytes);
    decodedChunks.push(chunk);
  }

  function addGzippedChunk(chunk: Uint8Array) {
    gunzip ??= new Gunzip(addDecodedChunk);
    for (let start = 0; start < chunk.length; start += GUNZIP_SLICE_BYTES) {
      gunzip.push(chunk.subarray(start, start + GUNZIP_SLICE_BYTES));
    }
  }

  return {
    addChunk: isGzipped ? addGzippedChunk : addDecodedChunk,
    finishBody() {
      gunzip?.push(new Uint8Array(0), true);
      const { buffer, byteOffset } = Buffer.concat(decodedChunks, decodedBytes);
      return new Uint8Array(buffer, byteOffset, decodedBytes);
    },
  };
}
