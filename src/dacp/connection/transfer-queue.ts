import PQueue from 'p-queue';

import { PlayerError } from '@/player/player-error';

/** With more transfers at once, OwnTone keeps commands waiting for seconds. */
const MAX_TRANSFERS = 2;
/** How long covers may hold every slot against a waiting list. */
const PREEMPTION_DELAY_MS = 500;

const LIST_PRIORITY = 1;
const ARTWORK_PRIORITY = 0;

/** Runs lists and covers two at a time, lists first. */
export class TransferQueue {
  private readonly queue = new PQueue({ concurrency: MAX_TRANSFERS });
  private readonly runningArtwork = new Set<AbortController>();

  async runList<Result>(send: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    const timer = setTimeout(() => this.preemptArtwork(), PREEMPTION_DELAY_MS);
    try {
      return await this.enqueueTransfer(send, LIST_PRIORITY, signal);
    } finally {
      clearTimeout(timer);
    }
  }

  /** A transfer that gives way to a list is aborted through its argument and queued again. */
  async runArtwork<Result>(
    send: (preemptionSignal: AbortSignal) => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    const preemption = new AbortController();
    const sendPreemptibly = () => {
      this.runningArtwork.add(preemption);
      return send(preemption.signal).finally(() => this.runningArtwork.delete(preemption));
    };
    try {
      return await this.enqueueTransfer(sendPreemptibly, ARTWORK_PRIORITY, signal);
    } catch (error) {
      if (!preemption.signal.aborted) throw error;
      return this.runArtwork(send, signal);
    }
  }

  private preemptArtwork(): void {
    if (this.runningArtwork.size === MAX_TRANSFERS) [...this.runningArtwork].at(-1)?.abort();
  }

  /** `signal` cancels only the wait: closing a connection in use can end an iTunes session. */
  private enqueueTransfer<Result>(
    send: () => Promise<Result>,
    priority: number,
    signal?: AbortSignal,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const cancel = () => reject(new PlayerError('cancelled', 'The queued request was aborted'));
      if (signal?.aborted) return cancel();
      // p-queue's own `signal` option needs `throwIfAborted`, which React Native lacks.
      signal?.addEventListener('abort', cancel);
      const runTransfer = async () => {
        signal?.removeEventListener('abort', cancel);
        if (!signal?.aborted) resolve(await send());
      };
      this.queue.add(runTransfer, { priority }).catch(reject);
    });
  }
}
