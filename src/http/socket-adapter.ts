import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import { hasErrorCode, PlayerError } from '@/player/player-error';

import type { ConnectionPool } from './connection-pool';
import type { HttpConnection } from './http-connection';
import type { HttpResponse } from './response-parser';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Whether sending the request twice has the same effect as sending it once. */
    isIdempotent?: boolean;
    /** Whether each received chunk restarts `timeout`. */
    isIdleTimeout?: boolean;
    /** Whether a connection that carried a 204 must not be reused. */
    closesAfterNoContent?: boolean;
  }
}

const MAX_IDLE_MS = 30_000;
/**
 * A request that cannot be repeated must not race the player's closing of an idle connection, so it
 * reuses only a connection that has just carried a reply.
 */
const MAX_IDLE_MS_WITHOUT_RETRY = 1000;

/** Printable ASCII without spaces, so that no value can end the request line. */
const VALID_PATH = /^\/[!-~]*$/;

function encodeRequest({ url = '', headers }: InternalAxiosRequestConfig): Uint8Array {
  if (!VALID_PATH.test(url)) throw new TypeError('The request path is not percent-encoded');
  const headerLines = Object.entries(headers.toJSON()).map(([name, value]) => `${name}: ${value}`);
  return new TextEncoder().encode([`GET ${url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
}

function sendRequest(pool: ConnectionPool, config: InternalAxiosRequestConfig) {
  const { timeout, signal, maxContentLength = 0, isIdempotent, isIdleTimeout } = config;
  const requestBytes = encodeRequest(config);
  let activeConnection: HttpConnection | undefined;
  let abortError: PlayerError | undefined;
  let rejectRequest: (error: PlayerError) => void;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function abortRequest(error: PlayerError) {
    abortError = error;
    activeConnection?.close(error);
    rejectRequest(error);
  }

  function handleAbortSignal() {
    abortRequest(new PlayerError('cancelled', 'The request was aborted'));
  }

  function handleTimeout() {
    // The link may have gone silent, in which case the idle connections are dead too.
    pool.closeIdleConnections();
    abortRequest(new PlayerError('timeout', `No reply within ${timeout} ms`));
  }

  function restartTimer() {
    clearTimeout(timer);
    if (timeout) timer = setTimeout(handleTimeout, timeout);
  }

  async function attemptRequest(canRetry: boolean): Promise<HttpResponse> {
    const maxIdleMs = isIdempotent ? MAX_IDLE_MS : MAX_IDLE_MS_WITHOUT_RETRY;
    const { connection, isReused } = await pool.acquireConnection(maxIdleMs);
    try {
      if (abortError) throw abortError;
      activeConnection = connection;
      const response = await connection.sendRequest({
        requestBytes,
        maxBodyBytes: maxContentLength,
        onProgress: () => isIdleTimeout && restartTimer(),
      });
      if (response.status === 204 && config.closesAfterNoContent) connection.close();
      return response;
    } catch (error) {
      if (!canRetry || !isReused || !hasErrorCode(error, 'connectionLost')) throw error;
    } finally {
      activeConnection = undefined;
      pool.releaseConnection(connection);
    }
    pool.closeIdleConnections();
    return attemptRequest(false);
  }

  restartTimer();
  signal?.addEventListener?.('abort', handleAbortSignal);
  return new Promise<HttpResponse>((resolve, reject) => {
    rejectRequest = reject;
    attemptRequest(isIdempotent === true).then(resolve, reject);
  }).finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener?.('abort', handleAbortSignal);
  });
}

/**
 * Sends GET requests over our own sockets. The phone's HTTP stack encodes `'` as `%27`, which Music
 * refuses, and silently repeats a GET after a lost reply, which would skip two tracks.
 */
export function createSocketAdapter(pool: ConnectionPool): AxiosAdapter {
  return async (config) => {
    const response = await sendRequest(pool, config);
    return { ...response, data: response, statusText: '', config };
  };
}
