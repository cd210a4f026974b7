import { createEmitter } from '@/async/emitter';
import type { Discovery } from '@/device/discovery';
import { ConnectError, type Sockets, type TcpConnection } from '@/device/sockets';

import {
  type BrowserMessage,
  type ChannelEvent,
  decodeDataFrame,
  encodeDataFrame,
  type OpenRequest,
  type RelayMessage,
} from './relay-protocol';

type ChannelListener = (event: ChannelEvent | { type: 'data'; bytes: Uint8Array }) => void;

export interface RelayClient {
  sockets: Sockets;
  discovery: Omit<Discovery, 'checkPermission'>;
}

/** The browser's side of the relay. `webSocket` may still be connecting. */
export function createRelayClient(webSocket: WebSocket): RelayClient {
  const listeners = new Map<number, ChannelListener>();
  const opened = new Promise((resolve) => webSocket.addEventListener('open', resolve));
  let lastChannelId = 0;

  webSocket.binaryType = 'arraybuffer';
  webSocket.addEventListener('message', ({ data }) => {
    if (typeof data === 'string') {
      const message: RelayMessage = JSON.parse(data);
      listeners.get(message.channelId)?.(message);
    } else {
      const { channelId, bytes } = decodeDataFrame(new Uint8Array(data));
      listeners.get(channelId)?.({ type: 'data', bytes });
    }
  });
  webSocket.addEventListener('close', () => {
    for (const listener of listeners.values()) listener({ type: 'closed' });
  });

  function sendMessage(message: BrowserMessage) {
    void opened.then(() => webSocket.send(JSON.stringify(message)));
  }

  function closeChannel(channelId: number) {
    listeners.delete(channelId);
    sendMessage({ type: 'close', channelId });
  }

  function requestChannel(request: OpenRequest, listener: ChannelListener): number {
    const channelId = ++lastChannelId;
    listeners.set(channelId, listener);
    sendMessage({ ...request, channelId });
    return channelId;
  }

  function openChannel(request: OpenRequest, listener?: ChannelListener) {
    return new Promise<{ channelId: number; port: number }>((resolve, reject) => {
      const channelId = requestChannel(request, (event) => {
        if (event.type === 'opened') return resolve({ channelId, port: event.port ?? 0 });
        if (event.type !== 'failed') return listener?.(event);
        listeners.delete(channelId);
        reject(new ConnectError(event.reason));
      });
    });
  }

  function createConnection(channelId: number): TcpConnection {
    const chunks = createEmitter<Uint8Array>();
    const closes = createEmitter();
    listeners.set(channelId, (event) => {
      if (event.type === 'data') return chunks.emit(event.bytes);
      listeners.delete(channelId);
      closes.emit();
    });
    return {
      write: (bytes) => webSocket.send(encodeDataFrame(channelId, bytes)),
      close: () => sendMessage({ type: 'close', channelId }),
      onData: chunks.subscribe,
      onClose: closes.subscribe,
    };
  }

  return {
    sockets: {
      async connect(address, timeoutMs) {
        const { channelId } = await openChannel({ type: 'connect', address, timeoutMs });
        return createConnection(channelId);
      },
      async listen(onConnection) {
        const { channelId, port } = await openChannel({ type: 'listen' }, (event) => {
          if (event.type !== 'accepted') return;
          onConnection(createConnection(event.connectionId), event.remoteHost);
        });
        return { port, close: () => closeChannel(channelId) };
      },
    },
    discovery: {
      browse(serviceType, listener) {
        const channelId = requestChannel({ type: 'browse', serviceType }, (event) => {
          if (event.type === 'found') listener.onFound(event.service);
          if (event.type === 'lost') listener.onLost(event.name);
          if (event.type === 'failed') listener.onError(new Error('The relay cannot browse'));
        });
        return () => closeChannel(channelId);
      },
      async advertise(options) {
        const { channelId } = await openChannel({ type: 'advertise', options });
        return { stop: async () => closeChannel(channelId) };
      },
    },
  };
}
