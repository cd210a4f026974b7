import type { AdvertisementOptions, DiscoveredService } from '@/device/discovery';
import type { ConnectFailureReason, SocketAddress } from '@/device/sockets';

// One WebSocket carries many channels: connections, listeners, browses and advertisements.
// Text frames are the JSON messages below. Binary frames are a channel id and a connection's bytes.

export type OpenRequest =
  | { type: 'connect'; address: SocketAddress; timeoutMs: number }
  | { type: 'listen' }
  | { type: 'browse'; serviceType: string }
  | { type: 'advertise'; options: AdvertisementOptions };

export type ChannelEvent =
  | { type: 'opened'; port?: number }
  | { type: 'failed'; reason: ConnectFailureReason }
  | { type: 'closed' }
  /** The relay numbers accepted connections downward from -1, and the browser upward from 1. */
  | { type: 'accepted'; connectionId: number; remoteHost: string }
  | { type: 'found'; service: DiscoveredService }
  | { type: 'lost'; name: string };

export type BrowserMessage = (OpenRequest | { type: 'close' }) & { channelId: number };
export type RelayMessage = ChannelEvent & { channelId: number };

const CHANNEL_ID_BYTES = 4;

export function encodeDataFrame(channelId: number, bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const frame = new Uint8Array(CHANNEL_ID_BYTES + bytes.length);
  new DataView(frame.buffer).setInt32(0, channelId);
  frame.set(bytes, CHANNEL_ID_BYTES);
  return frame;
}

export function decodeDataFrame(frame: Uint8Array): { channelId: number; bytes: Uint8Array } {
  return {
    channelId: new DataView(frame.buffer, frame.byteOffset).getInt32(0),
    bytes: frame.subarray(CHANNEL_ID_BYTES),
  };
}
