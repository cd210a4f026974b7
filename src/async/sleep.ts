/** Resolves after `durationMs`, which may be `Infinity`, or as soon as one of `signals` aborts. */
export function sleep(durationMs: number, ...signals: AbortSignal[]): Promise<void> {
  return new Promise((resolve) => {
    if (durationMs <= 0 || signals.some((signal) => signal.aborted)) return resolve();
    const timer = durationMs === Infinity ? undefined : setTimeout(finishSleep, durationMs);
    for (const signal of signals) signal.addEventListener('abort', finishSleep);

    function finishSleep() {
      clearTimeout(timer);
      for (const signal of signals) signal.removeEventListener('abort', finishSleep);
      resolve();
    }
  });
}
