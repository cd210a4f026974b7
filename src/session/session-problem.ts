import type { LocalNetworkPermission } from '@/device/discovery';
import type { NetworkType } from '@/device/network';
import { hasErrorCode, PlayerError } from '@/player/player-error';
import { getConnectFailureReason } from '@/servers/probe-address';
import type { Responder } from '@/servers/server-identity';

export type SessionProblem =
  | { type: 'offHomeNetwork' }
  | { type: 'permissionDenied' }
  /** The computer is asleep or the player is closed. */
  | { type: 'playerUnreachable' }
  /** The GUID has been deleted. Only a new pairing helps. */
  | { type: 'pairingRevoked' }
  /** The GUID is kept: the user may try again or pair again. */
  | { type: 'loginRefused' }
  /** Logins succeed, and the player keeps ending the session. */
  | { type: 'sessionRefused' }
  | { type: 'unreadableReplies' }
  /** An unrecognized player answers. See `Session.answerIdentityQuestion`. */
  | ({ type: 'identityQuestion' } & Responder)
  /** The user has said that the player at the saved address is not theirs. */
  | { type: 'wrongPlayer' };

export class UnidentifiedPlayerError extends PlayerError {
  constructor(readonly responder: Responder) {
    super('wrongPlayer', 'Neither mDNS nor the fingerprint identifies the player');
  }
}

export interface ProblemContext {
  networkType: NetworkType;
  permission: LocalNetworkPermission;
  hasPairingGuid: boolean;
}

/** Only a hint: a phone that is the hotspot reports these types and still reaches its player. */
export function isOffHomeNetwork(networkType: NetworkType): boolean {
  return networkType === 'none' || networkType === 'cellular';
}

/** Whether `problem` leads to the Pairing screen. */
export function isPairingProblem(problem: SessionProblem | null): boolean {
  return problem?.type === 'pairingRevoked' || problem?.type === 'loginRefused';
}

/** Whether `error` concerns only the connection, and so says nothing about the session. */
export function isTransportError(error: unknown): boolean {
  return hasErrorCode(error, 'unreachable', 'connectionLost', 'timeout', 'cancelled');
}

export function classifyError(error: unknown, context: ProblemContext): SessionProblem {
  if (!context.hasPairingGuid) return { type: 'pairingRevoked' };
  if (error instanceof UnidentifiedPlayerError) {
    return { type: 'identityQuestion', ...error.responder };
  }
  if (hasErrorCode(error, 'wrongPlayer')) return { type: 'wrongPlayer' };
  if (hasErrorCode(error, 'pairingRevoked', 'loginRefused')) return { type: 'loginRefused' };
  if (hasErrorCode(error, 'sessionRefused', 'loginRateLimited')) return { type: 'sessionRefused' };
  if (hasErrorCode(error, 'invalidReply', 'replyTooLarge', 'unsupported', 'notFound')) {
    return { type: 'unreadableReplies' };
  }
  // A host that refuses the connection is within reach, whatever the network type says.
  if (getConnectFailureReason(error) === 'refused') return { type: 'playerUnreachable' };
  if (isOffHomeNetwork(context.networkType)) return { type: 'offHomeNetwork' };
  return { type: context.permission === 'denied' ? 'permissionDenied' : 'playerUnreachable' };
}
