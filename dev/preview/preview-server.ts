import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { Socket } from 'node:net';

import { WebSocketServer } from 'ws';

import { listenOnPort } from '@dev/node/listen-on-port';
import { type RelayOptions, serveRelay } from '@dev/relay/relay-server';

import { PREVIEW_PATHS } from './preview-paths';

export interface PreviewServerOptions {
  relay: RelayOptions;
  /** What the phone has stored on the browser's first visit. */
  initialStorage: Map<string, string>;
  /** Serves the app, and whatever else is not the relay or the initial storage. */
  handleRequest: RequestListener;
  handleUpgrade?(request: IncomingMessage, socket: Socket, head: Buffer): void;
  /** A free port by default. */
  port?: number;
}

export interface PreviewServer {
  url: string;
  close(): void;
}

/** Refuses other sites, including one whose name has been rebound to the loopback address. */
function isOwnRequest({ headers: { host = '', origin } }: IncomingMessage): boolean {
  const isLoopbackHost = /^(localhost|127\.0\.0\.1):\d+$/.test(host);
  return isLoopbackHost && (origin === undefined || origin === `http://${host}`);
}

/** Serves the preview and its relay from one loopback origin. */
export async function startPreviewServer(options: PreviewServerOptions): Promise<PreviewServer> {
  const webSocketServer = new WebSocketServer({ noServer: true });

  const server = createServer((request, response) => {
    if (!isOwnRequest(request)) {
      response.writeHead(403).end();
    } else if (request.url === PREVIEW_PATHS.initialStorage) {
      response.end(JSON.stringify([...options.initialStorage]));
    } else {
      options.handleRequest(request, response);
    }
  });

  server.on('upgrade', (request, socket: Socket, head) => {
    const isAllowed = isOwnRequest(request) && request.headers.origin !== undefined;
    if (isAllowed && request.url === PREVIEW_PATHS.relay) {
      webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
        serveRelay(webSocket, options.relay);
      });
    } else if (isAllowed && options.handleUpgrade) {
      options.handleUpgrade(request, socket, head);
    } else {
      socket.on('error', () => socket.destroy());
      socket.end('HTTP/1.1 403 Forbidden\r\n\r\n');
    }
  });

  const port = await listenOnPort(server, options.port);
  return {
    url: `http://localhost:${port}`,
    close() {
      for (const webSocket of webSocketServer.clients) webSocket.terminate();
      server.close();
      server.closeAllConnections();
    },
  };
}
