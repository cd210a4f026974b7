import {
  ConnectError,
  type ConnectFailureReason,
  type SocketAddress,
  type Sockets,
} from '@/device/sockets';
import type { PlayerClient, PlayerClientOptions } from '@/player/player-client';
import { hasErrorCode, PlayerError } from '@/player/player-error';

import type { Responder } from './server-identity';

export type ClientFactory = (options: PlayerClientOptions) => PlayerClient;
export type ProbeTarget = SocketAddress & { advertisedType?: string };

/** `noReply`: the port accepted the connection and sent nothing in time. */
export type ProbeErrorCode = ConnectFailureReason | 'noReply' | 'notAPlayer';

export type ProbeResult =
  { type: 'answered'; responder: Responder } | { type: 'failed'; errorCode: ProbeErrorCode };

export function getConnectFailureReason(error: unknown): ConnectFailureReason | undefined {
  if (!hasErrorCode(error, 'unreachable')) return undefined;
  return error.cause instanceof ConnectError ? error.cause.reason : 'unreachable';
}

export async function probeAddress(
  createClient: ClientFactory,
  sockets: Sockets,
  { host, port, advertisedType }: ProbeTarget,
): Promise<ProbeResult> {
  const address = { host, port };
  const client = createClient({
    sockets,
    address,
    advertisedType,
    authorizeLogin() {
      throw new PlayerError('notConnected', 'A probe has no pairing GUID');
    },
  });
  try {
    return { type: 'answered', responder: { address, serverInfo: await client.getServerInfo() } };
  } catch (error) {
    const replyErrorCode = hasErrorCode(error, 'timeout') ? 'noReply' : 'notAPlayer';
    return { type: 'failed', errorCode: getConnectFailureReason(error) ?? replyErrorCode };
  } finally {
    client.close();
  }
}
