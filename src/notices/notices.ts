import { createStore, type StoreApi } from 'zustand/vanilla';

import { hasErrorCode } from '@/player/player-error';

import { describeError } from './describe-error';

export interface Notice {
  message: string;
  action?: { label: string; onPress(): void };
}

/** The messages that the snackbar shows. A new notice replaces the current one. */
export interface Notices {
  store: StoreApi<{ notice: Notice | null }>;
  showNotice(notice: Notice): void;
  /** Shows nothing for a cancelled request. */
  showError(error: unknown): void;
  /** Does nothing when another notice has replaced `notice`. */
  dismissNotice(notice: Notice): void;
}

export function createNotices(): Notices {
  const store: Notices['store'] = createStore(() => ({ notice: null }));

  function showNotice(notice: Notice) {
    store.setState({ notice });
  }

  return {
    store,
    showNotice,
    showError(error) {
      if (!hasErrorCode(error, 'cancelled')) showNotice({ message: describeError(error) });
    },
    dismissNotice(notice) {
      if (store.getState().notice === notice) store.setState({ notice: null });
    },
  };
}
