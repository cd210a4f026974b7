import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Lifecycle } from '@/device/lifecycle';
import { hasErrorCode } from '@/player/player-error';

import { describeError } from './describe-error';

/** A user who opens the app later could no longer tell what a notice refers to. */
const MAX_NOTICE_AGE_MS = 30_000;

export interface Notice {
  message: string;
  action?: { label: string; onPress(): void };
  /** Waits for the user however long the app stays in the background. */
  isPersistent?: boolean;
}

/** The messages that the snackbar shows. */
export interface Notices {
  store: StoreApi<{ notice: Notice | null }>;
  /** Replaces the current notice. */
  showNotice(notice: Notice): void;
  /** Shows nothing for a cancelled request. A notice with an action returns after the error. */
  showError(error: unknown): void;
  /** Does nothing when another notice has replaced `notice`. */
  dismissNotice(notice: Notice): void;
  dispose(): void;
}

export function createNotices(lifecycle: Lifecycle): Notices {
  const store: Notices['store'] = createStore(() => ({ notice: null }));
  let interruptedNotice: Notice | null = null;
  let shownAtMs = 0;

  function showNotice(notice: Notice | null) {
    interruptedNotice = null;
    shownAtMs = Date.now();
    store.setState({ notice });
  }

  function dropStaleNotice() {
    const isStale = Date.now() - shownAtMs > MAX_NOTICE_AGE_MS;
    if (isStale && !store.getState().notice?.isPersistent) showNotice(null);
  }

  return {
    store,
    showNotice,
    showError(error) {
      if (hasErrorCode(error, 'cancelled')) return;
      const { notice } = store.getState();
      const noticeWithAction = notice?.action ? notice : interruptedNotice;
      showNotice({ message: describeError(error) });
      interruptedNotice = noticeWithAction;
    },
    dismissNotice(notice) {
      if (notice === interruptedNotice) interruptedNotice = null;
      if (notice === store.getState().notice) showNotice(interruptedNotice);
    },
    dispose: lifecycle.subscribe((isForeground) => isForeground && dropStaleNotice()),
  };
}
