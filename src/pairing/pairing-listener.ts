import { Buffer } from 'buffer';

import type { Sockets, TcpConnection, TcpListener } from '@/device/sockets';

import { type PairingRequest, parsePairingRequest } from './pairing-request';

const REQUEST_TIMEOUT_MS = 5000;
const MAX_UNANSWERED_CONNECTIONS = 16;
/** Music crashes on a reply that is cut short, so the connection stays open this long after it. */
export const REPLY_LINGER_MS = 500;

/** Returns the reply body, or null for a wrong code. */
export type PairingRequestHandler = (
  request: PairingRequest,
  remoteHost: string,
) => Uint8Array | null;

function encodeResponse(status: string, body: Uint8Array = new Uint8Array()): Uint8Array {
  const headLines = [
    `HTTP/1.1 ${status}`,
    'Content-Type: application/x-dmap-tagged',
    `Content-Length: ${body.length}`,
    'Connection: close',
  ];
  return Buffer.concat([Buffer.from(`${headLines.join('\r\n')}\r\n\r\n`), body]);
}

/** Serves `/pair`. Closing the listener also closes the connections that have not been answered. */
export async function startPairingListener(
  sockets: Sockets,
  handleRequest: PairingRequestHandler,
): Promise<TcpListener> {
  const unansweredConnections = new Set<TcpConnection>();

  function closeConnection(connection: TcpConnection) {
    unansweredConnections.delete(connection);
    connection.close();
  }

  function serveConnection(connection: TcpConnection, remoteHost: string) {
    let receivedBytes: Uint8Array = new Uint8Array();
    let timer = setTimeout(() => closeConnection(connection), REQUEST_TIMEOUT_MS);

    function buildResponse(request: PairingRequest) {
      // A dual-stack listener reports an IPv4 caller in its IPv6 form.
      const body = handleRequest(request, remoteHost.replace(/^::ffff:(?=\d+\.)/i, ''));
      return body ? encodeResponse('200 OK', body) : encodeResponse('404 Not Found');
    }

    connection.onData((chunk) => {
      if (!unansweredConnections.has(connection)) return;
      receivedBytes = Buffer.concat([receivedBytes, chunk]);
      const parsed = parsePairingRequest(receivedBytes);
      if (parsed.type === 'incomplete') return;

      unansweredConnections.delete(connection);
      clearTimeout(timer);
      timer = setTimeout(() => connection.close(), REPLY_LINGER_MS);
      const isValid = parsed.type === 'complete';
      connection.write(isValid ? buildResponse(parsed.request) : encodeResponse('400 Bad Request'));
    });
    connection.onClose(() => {
      clearTimeout(timer);
      unansweredConnections.delete(connection);
    });

    unansweredConnections.add(connection);
    const excessConnections = [...unansweredConnections].slice(0, -MAX_UNANSWERED_CONNECTIONS);
    excessConnections.forEach(closeConnection);
  }

  const listener = await sockets.listen(serveConnection);
  return {
    port: listener.port,
    close() {
      listener.close();
      unansweredConnections.forEach(closeConnection);
    },
  };
}
