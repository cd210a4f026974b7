import type { WebSocket } from 'ws';

import { PLAYER_SERVICE_TYPE } from '@/dacp/pairing-protocol';
import type { Discovery } from '@/device/discovery';
import {
  ConnectError,
  formatAddress,
  type SocketAddress,
  type Sockets,
  type TcpConnection,
} from '@/device/sockets';

import {
  type BrowserMessage,
  type ChannelEvent,
  decodeDataFrame,
  encodeDataFrame,
  type OpenRequest,
} from './relay-protocol';

export interface RelayOptions {
  sockets: Sockets;
  discovery: Discovery;
  /** The relay connects only to these addresses and to players that it has discovered. */
  getAllowedAddresses(): SocketAddress[];
}

type Channel = Pick<TcpConnection, 'close'> & Partial<TcpConnection> & { port?: number };

/** Lends one browser page the sockets and discovery of this process, until the page closes. */
export function serveRelay(webSocket: WebSocket, options: RelayOptions): void {
  const { sockets, discovery } = options;
  const channels = new Map<number, Promise<Channel | undefined>>();
  const discoveredAddresses: SocketAddress[] = [];
  let lastAcceptedId = 0;

  function sendEvent(channelId: number, event: ChannelEvent) {
    webSocket.send(JSON.stringify({ ...event, channelId }));
  }

  function isAllowedAddress(address: SocketAddress) {
    const allowedAddresses = [...options.getAllowedAddresses(), ...discoveredAddresses];
    return allowedAddresses.map(formatAddress).includes(formatAddress(address));
  }

  function forwardConnection(channelId: number, connection: TcpConnection) {
    connection.onData((chunk) => webSocket.send(encodeDataFrame(channelId, chunk)));
    connection.onClose(() => {
      channels.delete(channelId);
      sendEvent(channelId, { type: 'closed' });
    });
    return connection;
  }

  async function createChannel(channelId: number, request: OpenRequest): Promise<Channel> {
    switch (request.type) {
      case 'connect': {
        if (!isAllowedAddress(request.address)) throw new ConnectError('unreachable');
        const connection = await sockets.connect(request.address, request.timeoutMs);
        return forwardConnection(channelId, connection);
      }
      case 'listen':
        return sockets.listen((connection, remoteHost) => {
          const connectionId = --lastAcceptedId;
          channels.set(connectionId, Promise.resolve(forwardConnection(connectionId, connection)));
          sendEvent(channelId, { type: 'accepted', connectionId, remoteHost });
        });
      case 'browse': {
        const close = discovery.browse(request.serviceType, {
          onFound(service) {
            if (request.serviceType === PLAYER_SERVICE_TYPE) discoveredAddresses.push(service);
            sendEvent(channelId, { type: 'found', service });
          },
          onLost: (name) => sendEvent(channelId, { type: 'lost', name }),
          onError: () => sendEvent(channelId, { type: 'failed', reason: 'unreachable' }),
        });
        return { close };
      }
      case 'advertise': {
        const advertisement = await discovery.advertise(request.options);
        return { close: () => void advertisement.stop() };
      }
    }
  }

  async function openChannel(channelId: number, request: OpenRequest) {
    try {
      const channel = await createChannel(channelId, request);
      sendEvent(channelId, { type: 'opened', port: channel.port });
      return channel;
    } catch (error) {
      const reason = error instanceof ConnectError ? error.reason : 'unreachable';
      channels.delete(channelId);
      sendEvent(channelId, { type: 'failed', reason });
      return undefined;
    }
  }

  function closeChannel(channelId: number) {
    void channels.get(channelId)?.then((channel) => channel?.close());
    channels.delete(channelId);
  }

  webSocket.on('message', (data: Buffer, isBinary) => {
    if (isBinary) {
      const { channelId, bytes } = decodeDataFrame(data);
      void channels.get(channelId)?.then((channel) => channel?.write?.(bytes));
      return;
    }
    const message: BrowserMessage = JSON.parse(data.toString());
    if (message.type === 'close') closeChannel(message.channelId);
    else channels.set(message.channelId, openChannel(message.channelId, message));
  });
  webSocket.on('error', () => webSocket.terminate());
  webSocket.on('close', () => [...channels.keys()].forEach(closeChannel));
}
