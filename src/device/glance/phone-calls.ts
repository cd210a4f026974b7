import type { Unsubscribe } from '../unsubscribe';
import type { Permission } from './permission';

/** Covers all calls together: a waiting call gives `offHook`, `ringing`, `offHook`. */
export type CallState = 'idle' | 'ringing' | 'offHook';

export interface PhoneCalls {
  permission: Permission;
  /** Needs the permission. Only changes are reported, some of them twice. */
  subscribe(listener: (state: CallState) => void): Unsubscribe;
}
