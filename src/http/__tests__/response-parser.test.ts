import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { getFuzzOptions } from '@dev/testing/fuzz-options';
import { createMutations } from '@dev/testing/mutated-bytes';

import { createResponseParser } from '../response-parser';

const MAX_BODY_BYTES = 1000;

const joinParts = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));

function encodeResponse({ body, isGzipped, framing }) {
  const content = isGzipped ? gzipSync(body) : body;
  const head = `HTTP/1.1 200 OK\r\n${isGzipped ? 'Content-Encoding: gzip\r\n' : ''}`;
  if (framing === 'length')
    return joinParts(head, `Content-Length: ${content.length}\r\n\r\n`, content);
  if (framing === 'close') return joinParts(head, 'Connection: close\r\n\r\n', content);
  const chunkHead = `Transfer-Encoding: chunked\r\n\r\n${content.length.toString(16)}\r\n`;
  return joinParts(head, chunkHead, content, '\r\n0\r\n\r\n');
}

function parseInChunks(bytes, chunkBytes) {
  const parser = createResponseParser(MAX_BODY_BYTES);
  for (let start = 0; start < bytes.length; start += chunkBytes) {
    const response = parser.parseChunk(bytes.subarray(start, start + chunkBytes));
    if (response) return response;
  }
  return parser.parseEnd();
}

const responses = fc.record({
  body: fc.uint8Array({ minLength: 1, maxLength: 200 }),
  isGzipped: fc.boolean(),
  framing: fc.constantFrom('length', 'close', 'chunked'),
});
const chunkSizes = fc.integer({ min: 1, max: 300 });

it('reads the same body however the bytes are split', () => {
  const property = fc.property(responses, chunkSizes, (response, chunkBytes) => {
    expect(parseInChunks(encodeResponse(response), chunkBytes).body).toEqual(response.body);
  });
  fc.assert(property, getFuzzOptions(300));
});

it('answers a damaged response with a bounded body or a PlayerError', () => {
  const damaged = createMutations(responses.map(encodeResponse));
  const property = fc.property(damaged, chunkSizes, (bytes, chunkBytes) => {
    try {
      return parseInChunks(bytes, chunkBytes).body.length <= MAX_BODY_BYTES;
    } catch (error) {
      return ['invalidReply', 'replyTooLarge', 'connectionLost'].includes(error.code);
    }
  });
  fc.assert(property, getFuzzOptions(2000));
});

it.each([
  ['a negative length', 'Content-Length: -5\r\n\r\nabcdefgh'],
  ['a length that is no number', 'Content-Length: many\r\n\r\nabcdefgh'],
  ['a negative chunk size', 'Transfer-Encoding: chunked\r\n\r\n-6\r\nabcdefgh'],
  ['a chunk size that is no number', 'Transfer-Encoding: chunked\r\n\r\nzz\r\nabcdefgh'],
])('rejects %s', (_, rest) => {
  const bytes = joinParts('HTTP/1.1 200 OK\r\n', rest);
  expect(() => parseInChunks(bytes, 300)).toThrow(expect.objectContaining({ name: 'PlayerError' }));
});
