import clamp from 'lodash/clamp';

import { sleep } from '@/async/sleep';

import { type Outage, planRecovery, type RecoveryPlan } from './recovery-policy';
import type { SessionProblem } from './session-problem';

/** Keeps a burst of network events or taps from becoming a burst of attempts. */
const MIN_ATTEMPT_INTERVAL_MS = 500;

/** Tracks an outage and times the attempts that should end it. */
export interface RetryScheduler {
  /** Restarts the grace period, and the backoff from `failureCount`. */
  startOutage(shownProblem: SessionProblem | null, failureCount?: number): void;
  recordAttempt(): void;
  recordFailure(problem: SessionProblem): RecoveryPlan;
  getMsSinceFailure(): number;
  /** Ends the current wait, or the one that follows the attempt in flight. */
  requestAttempt(): void;
  isAttemptRequested(): boolean;
  waitForAttempt(delayMs: number, signal: AbortSignal): Promise<void>;
}

export function createRetryScheduler(): RetryScheduler {
  let outage: Outage = { startedAtMs: Date.now(), failureCount: 0, previousProblem: null };
  let request = new AbortController();
  let attemptedAtMs = 0;
  let failedAtMs = 0;

  return {
    startOutage(shownProblem, failureCount = 0) {
      outage = { startedAtMs: Date.now(), failureCount, previousProblem: shownProblem };
    },
    recordAttempt() {
      request = new AbortController();
      attemptedAtMs = Date.now();
      outage.failureCount += 1;
    },
    recordFailure(problem) {
      failedAtMs = Date.now();
      const plan = planRecovery(problem, outage, failedAtMs);
      outage.previousProblem = problem;
      return plan;
    },
    getMsSinceFailure: () => Date.now() - failedAtMs,
    requestAttempt: () => request.abort(),
    isAttemptRequested: () => request.signal.aborted,
    async waitForAttempt(delayMs, signal) {
      await sleep(delayMs, signal, request.signal);
      if (!request.signal.aborted) return;
      const remainingMs = attemptedAtMs + MIN_ATTEMPT_INTERVAL_MS - Date.now();
      await sleep(clamp(remainingMs, 0, MIN_ATTEMPT_INTERVAL_MS), signal);
    },
  };
}
