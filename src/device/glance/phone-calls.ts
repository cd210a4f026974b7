import type { Unsubscribe } from '../unsubscribe';
import type { Permission } from './permission';

/** Covers all calls together: a waiting call gives `offHook`, `ringing`, `offHook`. */
export type CallState = 'idle' | 'ringing' | 'offHook';

export interface PhoneCalls {
  permission: Permission;
  /** Needs the permission. The current state is reported first, asynchronously. */
  subscribe(listener: (state: CallState) => void): Unsubscribe;
}
