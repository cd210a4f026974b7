import { useEffect, useState } from 'react';

/** `Date.now()`, refreshed every `intervalMs`. Null stops the refresh. */
export function useCurrentTime(intervalMs: number | null): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    if (intervalMs === null) return;
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
