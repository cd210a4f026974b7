import axios from 'axios';

import { formatAddress, type SocketAddress, type Sockets } from '@/device/sockets';
import { PlayerError } from '@/player/player-error';

import { ConnectionPool } from './connection-pool';
import type { HttpResponse } from './response-parser';
import { createSocketAdapter } from './socket-adapter';

export interface HttpRequest {
  /** The path and query, already percent-encoded. It goes on the wire unchanged. */
  path: string;
  /** Only an idempotent request is sent again, once, when a kept-alive connection was dead. */
  isIdempotent: boolean;
  /** 0 for none. */
  timeoutMs: number;
  /** Whether `timeoutMs` counts from the last received byte and not from the start. */
  isIdleTimeout?: boolean;
  /** Whether the server closes the connection after a 204 without announcing it. */
  closesAfterNoContent?: boolean;
  /** After gunzip. */
  maxBodyBytes: number;
  headers?: Record<string, string>;
  /** Aborting closes the request's connection. */
  signal?: AbortSignal;
}

export interface HttpClient {
  /** Resolves for every HTTP status. Rejects with `PlayerError`. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
  /** Closes every connection. Pending and later requests reject with `cancelled`. */
  close(): void;
}

export function createHttpClient(sockets: Sockets, address: SocketAddress): HttpClient {
  const pool = new ConnectionPool(sockets, address);
  const instance = axios.create({
    adapter: createSocketAdapter(pool),
    headers: { Host: formatAddress(address), Accept: '*/*' },
  });

  return {
    async sendRequest({ path, timeoutMs, maxBodyBytes, ...options }) {
      try {
        const config = { ...options, timeout: timeoutMs, maxContentLength: maxBodyBytes };
        return (await instance.get<HttpResponse>(path, config)).data;
      } catch (error) {
        // An axios error holds the request's URL, and so the pairing GUID or session id.
        if (axios.isCancel(error)) throw new PlayerError('cancelled', 'The request was aborted');
        throw error;
      }
    },
    close: () => pool.close(),
  };
}
