import type { SessionProblem } from './session-problem';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
/** A shorter outage shows nothing. */
const GRACE_PERIOD_MS = 3000;
/** A player that is starting or shutting down also refuses a login, so one refusal proves nothing. */
const REFUSAL_RECHECK_MS = 2000;

export interface Outage {
  startedAtMs: number;
  /** Failed attempts in a row. 0 right after the loss of a stable link. */
  failureCount: number;
  previousProblem: SessionProblem | null;
}

export interface RecoveryPlan {
  isProblemShown: boolean;
  /** `Infinity` when only the user or a network, foreground or discovery event causes a retry. */
  retryDelayMs: number;
}

/** 0, then 1, 2, 4 … 30 s. */
function getBackoffMs(failureCount: number): number {
  if (failureCount === 0) return 0;
  return Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

/** Whether links have failed so often in a row that the wait for the next one is noticeable. */
function isFlapping(failureCount: number): boolean {
  return getBackoffMs(failureCount) > GRACE_PERIOD_MS;
}

export function planRecovery(problem: SessionProblem, outage: Outage, nowMs: number): RecoveryPlan {
  if (problem.type === 'pairingRevoked') return { isProblemShown: true, retryDelayMs: Infinity };
  if (problem.type === 'loginRefused') {
    return outage.previousProblem?.type === 'loginRefused'
      ? { isProblemShown: true, retryDelayMs: Infinity }
      : { isProblemShown: false, retryDelayMs: REFUSAL_RECHECK_MS };
  }
  return {
    isProblemShown:
      problem.type === 'offHomeNetwork' ||
      problem.type === 'permissionDenied' ||
      isFlapping(outage.failureCount) ||
      nowMs - outage.startedAtMs >= GRACE_PERIOD_MS,
    retryDelayMs: getBackoffMs(outage.failureCount),
  };
}
