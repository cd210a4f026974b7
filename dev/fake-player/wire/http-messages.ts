import { STATUS_CODES } from 'node:http';
import { gzipSync } from 'node:zlib';

import type { Profile } from '@dev/fake-player/profiles/profile';

export const DMAP_CONTENT_TYPE = 'application/x-dmap-tagged';

const MIN_GZIP_BYTES = 512;
const CHUNK_BYTES = 4096;

export interface HttpRequest {
  method: string;
  /** The path and query exactly as received. */
  target: string;
  path: string;
  params: URLSearchParams;
  /** Keyed by lower-case name. */
  headers: Record<string, string>;
}

export interface HttpResponse {
  status: number;
  body?: Buffer;
  contentType?: string;
}

/** `head` is the request line and the header lines, without the blank line that ends them. */
export function parseRequest(head: string): HttpRequest {
  const [requestLine = '', ...headerLines] = head.split('\r\n');
  const [, method = '', target = ''] = /^(\S+) (.*) HTTP\/1\.[01]$/.exec(requestLine) ?? [];
  const [, path = '', query = ''] = /^([^?]*)\??(.*)$/.exec(target) ?? [];
  const headers = headerLines.map((line) => {
    const [, name = '', value = ''] = /^([^:]*):\s*(.*)$/.exec(line) ?? [];
    return [name.toLowerCase(), value];
  });
  const params = new URLSearchParams(query);
  return { method, target, path, params, headers: Object.fromEntries(headers) };
}

const gzippedBodies = new WeakMap<Buffer, Buffer>();

function gzipBody(body: Buffer): Buffer {
  const gzipped = gzippedBodies.get(body) ?? gzipSync(body);
  gzippedBodies.set(body, gzipped);
  return gzipped;
}

function shouldGzip({ http }: Profile, request: HttpRequest, body: Buffer): boolean {
  if (http.gzip === 'never' || body.length < MIN_GZIP_BYTES) return false;
  if (request.path.endsWith('artwork')) return false;
  if (http.gzip === 'listsAlways' && request.path.startsWith('/databases/')) return true;
  return request.headers['accept-encoding']?.includes('gzip') ?? false;
}

function encodeChunks(body: Buffer): Buffer[] {
  const parts: Buffer[] = [];
  for (let start = 0; start < body.length; start += CHUNK_BYTES) {
    const chunk = body.subarray(start, start + CHUNK_BYTES);
    parts.push(Buffer.from(`${chunk.length.toString(16)}\r\n`), chunk, Buffer.from('\r\n'));
  }
  return [...parts, Buffer.from('0\r\n\r\n')];
}

export function serializeResponse(
  profile: Profile,
  request: HttpRequest,
  { status, body = Buffer.alloc(0), contentType = DMAP_CONTENT_TYPE }: HttpResponse,
): Buffer {
  const isGzipped = shouldGzip(profile, request, body);
  const payload = isGzipped ? gzipBody(body) : body;
  const contentEncoding = isGzipped ? 'gzip' : profile.http.identityEncodingLabel;
  const isChunked = profile.http.isChunked && payload.length > 0;
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ''}`,
    profile.http.serverHeader,
    `Content-Type: ${contentType}`,
    ...(contentEncoding ? [`Content-Encoding: ${contentEncoding}`] : []),
    isChunked ? 'Transfer-Encoding: chunked' : `Content-Length: ${payload.length}`,
  ];
  const head = Buffer.from(`${lines.join('\r\n')}\r\n\r\n`);
  return Buffer.concat([head, ...(isChunked ? encodeChunks(payload) : [payload])]);
}
