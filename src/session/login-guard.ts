import { hasErrorCode, PlayerError } from '@/player/player-error';
import type { Fingerprint } from '@/servers/saved-server';
import { isSamePlayer, matchesFingerprint, type Responder } from '@/servers/server-identity';
import type { Servers } from '@/servers/servers';

import type { LoginLimiter } from './rate-limits';
import { createMissingGuidError } from './session-errors';
import { UnidentifiedPlayerError } from './session-problem';

/** Decides who is sent one server's pairing GUID, and when a refusal deletes it. */
export interface LoginGuard {
  /** Throws a `PlayerError` unless `responder` is the saved server. */
  checkIdentity(responder: Responder): void;
  /** Returns the GUID, or throws a `PlayerError`. */
  authorizeLogin(responder: Responder): string;
  recordIdentityAnswer(fingerprint: Fingerprint, isOwnPlayer: boolean): void;
  /** Deletes the GUID when `error` proves that the player has revoked it. */
  clearRevokedPairing(error: unknown): void;
}

export function createLoginGuard(
  serverId: string,
  servers: Servers,
  limiter: LoginLimiter,
): LoginGuard {
  let answer: { fingerprint: Fingerprint; isOwnPlayer: boolean } | undefined;
  let lastRecipient: Responder | undefined;

  function isRecognized(responder: Responder) {
    const server = servers.getServer(serverId);
    const { discoveredServers } = servers.discovery.store.getState();
    return server !== undefined && isSamePlayer(server, responder, discoveredServers);
  }

  function checkIdentity(responder: Responder) {
    if (isRecognized(responder)) return;
    if (!answer || !matchesFingerprint(answer.fingerprint, responder.serverInfo)) {
      throw new UnidentifiedPlayerError(responder);
    }
    if (!answer.isOwnPlayer) throw new PlayerError('wrongPlayer', 'The user rejected this player');
  }

  return {
    checkIdentity,
    authorizeLogin(responder) {
      checkIdentity(responder);
      const pairingGuid = servers.getPairingGuid(serverId);
      if (!pairingGuid) throw createMissingGuidError();
      if (!limiter.tryAcquireLogin(serverId)) {
        throw new PlayerError('loginRateLimited', 'The limit of logins per minute is reached');
      }
      lastRecipient = responder;
      return pairingGuid;
    },
    recordIdentityAnswer(fingerprint, isOwnPlayer) {
      answer = { fingerprint, isOwnPlayer };
    },
    clearRevokedPairing(error) {
      const server = servers.getServer(serverId);
      if (!hasErrorCode(error, 'pairingRevoked') || !lastRecipient) return;
      // A player may refuse a new GUID only because it has not stored it yet.
      if (server?.pairingState !== 'verified') return;
      // A stale mDNS record or a mistaken answer must not let another player delete the pairing.
      if (!matchesFingerprint(server.fingerprint, lastRecipient.serverInfo)) return;
      if (isRecognized(lastRecipient)) servers.clearPairing(serverId);
    },
  };
}
