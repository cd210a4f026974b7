import { POLL_SETTINGS } from '@/dacp/connection/exchange';
import { hasErrorCode } from '@/player/player-error';

import type { LibraryStore } from './library-store';

const IMMEDIATE_REVISION = 1;
/** The pause after a poll that returned with nothing changed. */
const UNCHANGED_DELAY_MS = 300_000;

/** Returns the function that waits for the next library change. Its callers share one poll. */
export function createLibraryWatcher(store: LibraryStore): () => Promise<void> {
  const { requester } = store;
  let revision: number | undefined;
  let hasUnreportedSessionChange = false;
  let pendingWait: Promise<void> | undefined;

  requester.sessionChanges.subscribe(() => {
    revision = undefined;
    hasUnreportedSessionChange = true;
  });

  /**
   * Resolves to false on a player that announces no changes. The request is not renewed, since the
   * status poll detects a dead link or session for both.
   */
  async function pollForChange(signal: AbortSignal): Promise<boolean> {
    while (requester.profile.library.announcesChanges && !signal.aborted) {
      const knownRevision = revision;
      const path = `/update?revision-number=${revision ?? IMMEDIATE_REVISION}&daap-no-disconnect=1`;
      try {
        const reply = await requester.fetchReply(path, { ...POLL_SETTINGS, signal }, ['mupd']);
        revision = reply.getNumber('musr');
      } catch (error) {
        if (hasErrorCode(error, 'requestFailed', 'sessionRefused')) return false;
        throw error;
      }
      if (knownRevision === undefined) continue;
      if (revision !== knownRevision) return true;
      await requester.lifetime.waitForDelay(UNCHANGED_DELAY_MS);
    }
    return false;
  }

  async function waitForChange() {
    if (!hasUnreportedSessionChange) {
      await requester.lifetime.waitForEvent((resolve, reject) => {
        const poll = new AbortController();
        pollForChange(poll.signal).then((hasChanged) => hasChanged && resolve(), reject);
        // The ids in every listed row may have ended with the session.
        const unsubscribe = requester.sessionChanges.subscribe(resolve);
        return () => {
          unsubscribe();
          poll.abort();
        };
      });
    }
    if (!hasUnreportedSessionChange) store.clearEntries();
    hasUnreportedSessionChange = false;
  }

  return () => (pendingWait ??= waitForChange().finally(() => (pendingWait = undefined)));
}
