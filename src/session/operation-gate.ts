import { PlayerError } from '@/player/player-error';

/** A tap that has waited longer would surprise the user when it finally took effect. */
const MAX_WAIT_MS = 10_000;

/** Holds operations, in order, while there is no link that is known to work. */
export interface OperationGate<Link> {
  /** Rejects with `notConnected` after `MAX_WAIT_MS`. */
  waitForLink(): Promise<Link>;
  open(link: Link): void;
  close(): void;
  rejectWaiters(error: PlayerError): void;
}

interface Waiter<Link> {
  deadlineMs: number;
  resolve(link: Link): void;
  reject(error: PlayerError): void;
}

export function createNotConnectedError(): PlayerError {
  return new PlayerError('notConnected', 'There is no link to the player');
}

export function createOperationGate<Link>(): OperationGate<Link> {
  const waiters = new Set<Waiter<Link>>();
  let openLink: Link | undefined;

  return {
    async waitForLink() {
      if (openLink) return openLink;
      let waiter: Waiter<Link>;
      const timer = setTimeout(() => waiter.reject(createNotConnectedError()), MAX_WAIT_MS);
      return new Promise<Link>((resolve, reject) => {
        waiter = { deadlineMs: Date.now() + MAX_WAIT_MS, resolve, reject };
        waiters.add(waiter);
      }).finally(() => {
        clearTimeout(timer);
        waiters.delete(waiter);
      });
    },
    open(link) {
      openLink = link;
      for (const waiter of waiters) {
        // The timer alone is not enough: timers stop while the app is in the background.
        if (Date.now() > waiter.deadlineMs) waiter.reject(createNotConnectedError());
        else waiter.resolve(link);
      }
    },
    close() {
      openLink = undefined;
    },
    rejectWaiters(error) {
      for (const waiter of waiters) waiter.reject(error);
    },
  };
}
