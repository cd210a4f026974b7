import { Buffer } from 'buffer';

import { HTTPParser } from 'http-parser-js';
import chunkArray from 'lodash/chunk';

import { PlayerError } from '@/player/player-error';

import { type BodyCollector, createBodyCollector, createSizeError } from './body-collector';

/** Headers and chunk framing, which do not count toward the body limit. */
const MAX_FRAMING_BYTES = 1024 * 1024;

export interface HttpResponse {
  status: number;
  /** Names are lower-case. */
  headers: Record<string, string>;
  body: Uint8Array;
}

export interface ParsedResponse extends HttpResponse {
  isKeepAlive: boolean;
}

/** Both methods throw a `PlayerError` on a reply that is invalid or too large. */
export interface ResponseParser {
  /** Returns the response once it is complete. */
  parseChunk(chunk: Uint8Array): ParsedResponse | undefined;
  /** Ends a body that is delimited by the connection's close. */
  parseEnd(): ParsedResponse;
}

function toHeaderRecord(namesAndValues: string[]): Record<string, string> {
  return Object.fromEntries(
    chunkArray(namesAndValues, 2).map(([name = '', value = '']) => [name.toLowerCase(), value]),
  );
}

/** Parses exactly one response. */
export function createResponseParser(maxBodyBytes: number): ResponseParser {
  const parser = new HTTPParser(HTTPParser.RESPONSE);
  let message: { head: Omit<ParsedResponse, 'body'>; collector: BodyCollector } | undefined;
  let response: ParsedResponse | undefined;
  let receivedBytes = 0;

  parser[HTTPParser.kOnHeadersComplete] = (info) => {
    const headers = toHeaderRecord(info.headers);
    if (Number(headers['content-length']) > maxBodyBytes) throw createSizeError(maxBodyBytes);
    // Some players put other values in Content-Encoding, such as `utf-8`, and encode nothing.
    const isGzipped = headers['content-encoding']?.toLowerCase() === 'gzip';
    message = {
      head: { status: info.statusCode, headers, isKeepAlive: info.shouldKeepAlive },
      collector: createBodyCollector(isGzipped, maxBodyBytes),
    };
  };
  parser[HTTPParser.kOnBody] = (chunk, offset, length) => {
    message?.collector.addChunk(new Uint8Array(chunk.buffer, chunk.byteOffset + offset, length));
  };
  parser[HTTPParser.kOnMessageComplete] = () => {
    if (message) response ??= { ...message.head, body: message.collector.finishBody() };
  };

  function runParser(step: () => unknown) {
    try {
      const result = step();
      if (result instanceof Error) throw result;
    } catch (cause) {
      if (cause instanceof PlayerError) throw cause;
      throw new PlayerError('invalidReply', 'The reply is not valid HTTP', { cause });
    }
  }

  return {
    parseChunk(chunk) {
      receivedBytes += chunk.length;
      if (receivedBytes > maxBodyBytes + MAX_FRAMING_BYTES) throw createSizeError(maxBodyBytes);
      runParser(() => parser.execute(Buffer.from(chunk.buffer, chunk.byteOffset, chunk.length)));
      return response;
    },
    parseEnd() {
      runParser(() => void parser.finish());
      if (response) return response;
      throw new PlayerError('connectionLost', `The connection closed after ${receivedBytes} bytes`);
    },
  };
}
