import { useRef } from 'react';

const GRACE_PERIOD_MS = 250;

/** Keeps the touch that swipes or drags a row from also counting as a press on it. */
export function usePressGuard() {
  const blockedUntilMs = useRef(0);
  return {
    onActiveChange(isGestureActive: boolean) {
      blockedUntilMs.current = isGestureActive ? Infinity : Date.now() + GRACE_PERIOD_MS;
    },
    isPressAllowed: () => Date.now() > blockedUntilMs.current,
  };
}
