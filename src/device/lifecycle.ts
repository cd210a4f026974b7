import type { Unsubscribe } from './unsubscribe';

export interface Lifecycle {
  /** False while the app is in the background or runs with no screen. */
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
