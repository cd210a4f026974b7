import type { DmapNode } from '@/dmap/dmap-node';
import { parseDmap } from '@/dmap/parse-dmap';
import type { HttpRequest } from '@/http/http-client';
import type { HttpResponse } from '@/http/response-parser';
import { hasErrorCode, PlayerError } from '@/player/player-error';

const MEGABYTE = 1024 * 1024;
/** OwnTone's own status for a speaker that asks for a password. */
const PASSWORD_REQUIRED_STATUS = 902;

export type RequestSettings = Omit<HttpRequest, 'path'>;

export const READ_SETTINGS: RequestSettings = {
  isIdempotent: true,
  timeoutMs: 10_000,
  maxBodyBytes: 64 * MEGABYTE,
  headers: {
    'Viewer-Only-Client': '1',
    // From 3.10 up, iTunes lists its shared and radio databases.
    'Client-DAAP-Version': '3.11',
    // The only value that is known to work with Music.
    'User-Agent': 'Remote/1021',
    'Accept-Encoding': 'gzip',
  },
};
export const COMMAND_SETTINGS: RequestSettings = { ...READ_SETTINGS, isIdempotent: false };
export const LIST_SETTINGS: RequestSettings = { ...READ_SETTINGS, isIdleTimeout: true };
export const ARTWORK_SETTINGS: RequestSettings = { ...LIST_SETTINGS, maxBodyBytes: 8 * MEGABYTE };
/** iTunes closes a poll when the next arrives, so a repeated poll would close its own successor. */
export const POLL_SETTINGS: RequestSettings = { ...COMMAND_SETTINGS, timeoutMs: 0 };

export function assertSuccess({ status }: HttpResponse): void {
  if (status === PASSWORD_REQUIRED_STATUS) {
    throw new PlayerError('speakerNeedsPassword', 'A speaker requires a password');
  }
  if (status !== 200 && status !== 204) {
    throw new PlayerError('requestFailed', `The player answered HTTP ${status}`);
  }
}

export async function parseReply(response: HttpResponse, rootTags: string[]): Promise<DmapNode> {
  assertSuccess(response);
  const reply = await parseDmap(response.body, rootTags);
  // OwnTone reports some failures only here, under HTTP 200.
  const status = reply.getNumber('mstt', 200);
  if (status >= 400) throw new PlayerError('requestFailed', `The player answered mstt ${status}`);
  return reply;
}

/** Resolves to undefined when the player declines `request`. Other failures still reject. */
export async function ignoreRefusal<Value>(request: Promise<Value>): Promise<Value | undefined> {
  try {
    return await request;
  } catch (error) {
    if (hasErrorCode(error, 'requestFailed')) return undefined;
    throw error;
  }
}

export function assertSupported(isSupported: boolean, operation: string): void {
  if (!isSupported)
    throw new PlayerError('unsupported', `The player does not support ${operation}`);
}
