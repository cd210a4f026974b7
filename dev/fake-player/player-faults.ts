import { expireSessions, type FaultMode, type PlayerState } from './engine/player-state';
import type {
  FaultEffects,
  FaultOptions,
  FaultRules,
  RemoveFault,
  RequestPattern,
} from './wire/faults';
import type { HttpServer } from './wire/http-server';

interface TrickleOptions extends FaultOptions {
  chunkBytes?: number;
  intervalMs?: number;
}

/** Each fault that lasts returns the function that removes it. The pattern '' matches any request. */
export function createPlayerFaults(state: PlayerState, rules: FaultRules, server: HttpServer) {
  const activeFaults = new Set<RemoveFault>();

  function trackFault(undoFault: () => void): RemoveFault {
    const removeFault = () => {
      if (activeFaults.delete(removeFault)) undoFault();
    };
    activeFaults.add(removeFault);
    return removeFault;
  }

  function addRule(pattern: RequestPattern, effects: FaultEffects, options?: FaultOptions) {
    return trackFault(rules.add(pattern, effects, options));
  }

  function enableMode(mode: FaultMode) {
    state.faultModes.add(mode);
    return trackFault(() => state.faultModes.delete(mode));
  }

  return {
    /** Waits before it handles a request. One whose connection closes meanwhile is not applied. */
    delay: (pattern: RequestPattern, delayMs: FaultEffects['delayMs'], options?: FaultOptions) =>
      addRule(pattern, { delayMs }, options),

    /** Holds requests unhandled until the fault is removed. */
    stall(pattern: RequestPattern, options?: FaultOptions): RemoveFault {
      let releaseRequests = () => {};
      const stalledUntil = new Promise<void>((resolve) => (releaseRequests = resolve));
      const removeRule = rules.add(pattern, { stalledUntil }, options);
      return trackFault(() => {
        removeRule();
        releaseRequests();
      });
    },

    /** Applies the request, then closes the connection without a response. */
    dropReply: (pattern: RequestPattern, options?: FaultOptions) =>
      addRule(pattern, { closesAfterHandling: true }, options),

    /** Closes the connection on which the next matching request arrives, without applying it. */
    closeOnNextRequest: (pattern: RequestPattern = '') =>
      addRule(pattern, { closesBeforeHandling: true }, { times: 1 }),

    /** Sends a well-formed HTTP response with this status and body, without applying the request. */
    replaceReply(
      pattern: RequestPattern,
      { status = 200, body = '' }: { status?: number; body?: Uint8Array | string },
      options?: FaultOptions,
    ) {
      return addRule(pattern, { response: { status, body: Buffer.from(body) } }, options);
    },

    /** Sends `rawBytes` in place of the whole HTTP response, then closes the connection. */
    sendRawReply: (
      pattern: RequestPattern,
      rawBytes: Uint8Array | string,
      options?: FaultOptions,
    ) => addRule(pattern, { rawBytes }, options),

    trickle(pattern: RequestPattern, options: TrickleOptions = {}) {
      const { chunkBytes = 1, intervalMs = 1 } = options;
      return addRule(pattern, { trickle: { chunkBytes, intervalMs } }, options);
    },

    /** Logins succeed, and every status request gets `status`. A held poll is answered first. */
    refusePolls(status = state.profile.session.expiredControlStatus) {
      state.statusRevision.increment();
      return addRule('/playstatusupdate', { response: { status } });
    },

    answerPollsImmediately() {
      state.statusRevision.increment();
      return enableMode('immediatePolls');
    },

    /** Connections are accepted and stay open, but requests and responses are lost. */
    goSilent: () => enableMode('silent'),
    /** Each login ends all other sessions. */
    allowSingleSession: () => enableMode('singleSession'),
    expireSessions: () => expireSessions(state),
    closeIdleConnections: server.closeIdleConnections,

    removeAll() {
      for (const removeFault of [...activeFaults]) removeFault();
    },
  };
}
