import { setTimeout as delay } from 'node:timers/promises';

const CHECK_INTERVAL_MS = 10;
const DEFAULT_TIMEOUT_MS = 20_000;

function passTime(durationMs: number) {
  // Jest's fake `setTimeout` carries its clock. Testing Library detects it the same way.
  return 'clock' in setTimeout ? jest.advanceTimersByTimeAsync(durationMs) : delay(durationMs);
}

/**
 * Calls `check` until it returns a truthy value or its `expect` calls pass, and resolves to its
 * result. On a timeout it throws the last error. It advances a fake clock.
 */
export async function waitUntil<Result>(
  check: () => Result | Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  const deadlineMs = Date.now() + timeoutMs;
  for (;;) {
    try {
      const assertionCount = expect.getState().assertionCalls;
      const result = await check();
      if (result || expect.getState().assertionCalls > assertionCount) return result;
      throw new Error(`Condition not met within ${timeoutMs} ms: ${check}`);
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
    }
    await passTime(CHECK_INTERVAL_MS);
  }
}

/** Settles as `promise` does, advancing a fake clock until then. */
export async function waitForPromise<Value>(promise: Promise<Value>): Promise<Value> {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => (isSettled = true));
  await waitUntil(() => isSettled);
  return promise;
}
