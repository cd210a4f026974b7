import { useStore } from 'zustand';

import { createRequiredContext } from '@/context/create-required-context';

import type { Session } from './session';
import type { SessionState } from './session-state';

export const [SessionProvider, useSession] = createRequiredContext<Session>('Session');

/** Re-renders only when the selected value changes. `selector` must not build a new object. */
export function useSessionState<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useSession().store, selector);
}
