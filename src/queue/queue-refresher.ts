import debounce from 'lodash/debounce';

import type { Lifecycle } from '@/device/lifecycle';
import { combineSubscriptions, type Unsubscribe } from '@/device/unsubscribe';
import { hasErrorCode } from '@/player/player-error';
import type { Session } from '@/session/session';

import { QueueAccess } from './queue-access';
import type { QueueStateStore } from './queue-state';
import type { QueueTasks } from './queue-tasks';

/** Reduces a burst of statuses, as from a volume drag, to one read. */
const UNOBSERVED_DEBOUNCE_MS = 400;

/** Reads the queue after each status, in the foreground only, so that Undo has it before a tap. */
export interface QueueRefresher {
  /** Marks the contents as stale. */
  invalidateContents(): void;
  /** Reads without the debounce until the returned function is called. */
  observeContents(): Unsubscribe;
  /** False from each status or task until the next successful read. */
  areContentsFresh(): boolean;
  dispose(): void;
}

interface QueueRefresherDependencies {
  lifecycle: Lifecycle;
  session: Session;
  store: QueueStateStore;
  tasks: QueueTasks;
}

export function createQueueRefresher(dependencies: QueueRefresherDependencies): QueueRefresher {
  const { lifecycle, session, store, tasks } = dependencies;
  const startDebouncedRead = debounce(startRead, UNOBSERVED_DEBOUNCE_MS);
  let isStale = true;
  let observerCount = 0;
  /** Aborts when the read in flight ends or is cancelled. */
  let activeRead: AbortController | undefined;

  function isReadDue() {
    const { state, capabilities } = session.store.getState();
    const canList = state === 'connected' && capabilities?.queue.listing !== 'none';
    const isIdle = !activeRead && tasks.activity.getState().taskCount === 0;
    return isStale && canList && isIdle && lifecycle.isForeground();
  }

  function endRead() {
    activeRead?.abort();
    activeRead = undefined;
  }

  async function startRead() {
    if (!isReadDue()) return;
    isStale = false;
    activeRead = new AbortController();
    const { signal } = activeRead;
    try {
      await session.runOperation((client) => new QueueAccess(client, store, signal).readContents());
    } catch (error) {
      if (!signal.aborted && !hasErrorCode(error, 'cancelled')) store.setState({ error });
    }
    if (signal.aborted) return;
    endRead();
    scheduleRead();
  }

  function scheduleRead() {
    if (isReadDue()) void (observerCount > 0 ? startRead() : startDebouncedRead());
  }

  function invalidateContents() {
    isStale = true;
    scheduleRead();
  }

  const unsubscribe = combineSubscriptions([
    lifecycle.subscribe(scheduleRead),
    session.store.subscribe((current, previous) => {
      if (current.serverId !== previous.serverId) endRead();
      if (current.statusCount !== previous.statusCount || current.state !== previous.state) {
        invalidateContents();
      }
    }),
    // A read that overlaps a task could publish rows from before the task's command.
    tasks.activity.subscribe(() => {
      endRead();
      invalidateContents();
    }),
  ]);

  return {
    invalidateContents,
    observeContents() {
      observerCount++;
      isStale ||= store.getState().error !== null;
      scheduleRead();
      return () => void observerCount--;
    },
    areContentsFresh: () => !isStale && !activeRead && store.getState().error === null,
    dispose() {
      unsubscribe();
      startDebouncedRead.cancel();
      endRead();
    },
  };
}
