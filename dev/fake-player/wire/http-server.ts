import { createEmitter } from '@/async/emitter';
import type { TcpConnection, TcpListener } from '@/device/sockets';
import type { Profile } from '@dev/fake-player/profiles/profile';

import type { FaultRules } from './faults';
import {
  parseRequest,
  serializeResponse,
  type HttpRequest,
  type HttpResponse,
} from './http-messages';
import type { Listen } from './loopback-listener';

const HEAD_TERMINATOR = '\r\n\r\n';

export interface LoggedRequest extends HttpRequest {
  receivedAtMs: number;
  /** Null until a response has been sent. */
  status: number | null;
}

export interface OpenRequest extends HttpRequest {
  /** Calls `listener` when the connection closes. Returns the function that removes it. */
  onAbort(listener: () => void): () => void;
}

/** A result of null closes the connection without a response. */
export type HandlerResult = HttpResponse | null | Promise<HttpResponse | null>;

interface HttpServerOptions {
  profile: Profile;
  faultRules: FaultRules;
  listen: Listen;
  /** While it returns true, requests and responses are discarded and connections stay open. */
  isSilent(): boolean;
  handleRequest(request: OpenRequest): HandlerResult;
}

/** Resolves after `delayMs`, or as soon as the connection closes, so that no timer outlives it. */
export function delayRequest(request: OpenRequest, delayMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishDelay, delayMs);
    const removeAbortListener = request.onAbort(finishDelay);
    function finishDelay() {
      clearTimeout(timer);
      removeAbortListener();
      resolve();
    }
  });
}

type ClientConnection = ReturnType<typeof wrapConnection>;

function wrapConnection(socket: TcpConnection) {
  const closeEvents = createEmitter();
  const connection = {
    isOpen: true,
    isBusy: false,
    onClose: closeEvents.subscribe,
    write(bytes: Uint8Array) {
      if (connection.isOpen) socket.write(bytes);
    },
    close() {
      if (!connection.isOpen) return;
      connection.isOpen = false;
      socket.close();
      closeEvents.emit();
    },
  };
  socket.onClose(connection.close);
  return connection;
}

export type HttpServer = ReturnType<typeof createHttpServer>;

/** HTTP/1.1 with keep-alive on plain connections, since faults need control of every byte. */
export function createHttpServer(options: HttpServerOptions) {
  const { profile, faultRules, listen, isSilent, handleRequest } = options;
  const requests: LoggedRequest[] = [];
  const connections = new Set<ClientConnection>();
  let listener: TcpListener | null = null;

  async function serveRequest(connection: ClientConnection, logEntry: LoggedRequest) {
    const request: OpenRequest = { ...logEntry, onAbort: connection.onClose };
    const { delayMs, ...effects } = faultRules.consumeEffects(request);
    if (effects.closesBeforeHandling) return connection.close();
    if (effects.stalledUntil) await effects.stalledUntil;
    if (delayMs && connection.isOpen) {
      await delayRequest(request, typeof delayMs === 'number' ? delayMs : delayMs(request));
    }
    if (!connection.isOpen) return;
    if (effects.rawBytes !== undefined) {
      connection.write(Buffer.from(effects.rawBytes));
      return connection.close();
    }

    const response = effects.response ?? (await handleRequest(request));
    if (isSilent()) return;
    if (!response || effects.closesAfterHandling) return connection.close();
    logEntry.status = response.status;
    const bytes = serializeResponse(profile, request, response);
    const { chunkBytes = bytes.length, intervalMs = 0 } = effects.trickle ?? {};
    for (let start = 0; start < bytes.length && connection.isOpen; start += chunkBytes) {
      if (start > 0) await delayRequest(request, intervalMs);
      connection.write(bytes.subarray(start, start + chunkBytes));
    }
    if (response.status === 204 && profile.http.closesAfterNoContent) connection.close();
  }

  function acceptConnection(socket: TcpConnection) {
    const connection = wrapConnection(socket);
    connections.add(connection);
    connection.onClose(() => connections.delete(connection));

    let received = '';
    socket.onData(async (data) => {
      received += Buffer.from(data).toString('latin1');
      const headLength = received.indexOf(HEAD_TERMINATOR);
      if (headLength < 0) return;
      const request = parseRequest(received.slice(0, headLength));
      received = '';
      if (isSilent()) return;

      const logEntry = { ...request, receivedAtMs: Date.now(), status: null };
      requests.push(logEntry);
      connection.isBusy = true;
      await serveRequest(connection, logEntry);
      connection.isBusy = false;
    });
  }

  return {
    requests,
    isListening: () => listener !== null,
    getOpenSocketCount: () => connections.size,

    /** Resolves to the bound port. */
    async listen(port: number) {
      listener = await listen(port, acceptConnection);
      return listener.port;
    },

    closeIdleConnections() {
      for (const connection of connections) if (!connection.isBusy) connection.close();
    },

    /** Requests in flight are answered with `pendingStatus` first, unless it is null. */
    close(pendingStatus: number | null) {
      listener?.close();
      listener = null;
      for (const connection of connections) {
        if (pendingStatus !== null && connection.isBusy && !isSilent()) {
          connection.write(serializeResponse(profile, parseRequest(''), { status: pendingStatus }));
        }
        connection.close();
      }
    },
  };
}
