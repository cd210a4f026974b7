import difference from 'lodash/difference';
import PQueue from 'p-queue';
import { createStore } from 'zustand/vanilla';

import type { Session } from '@/session/session';

import { QueueAccess } from './queue-access';
import type { QueueEdit } from './queue-edits';
import type { QueueStateStore } from './queue-state';

export type QueueTask<Result> = (access: QueueAccess) => Promise<Result>;

/** Runs the tasks that change the queue one at a time, since each relies on stable positions. */
export class QueueTasks {
  /** Counts the running and the waiting tasks. */
  readonly activity = createStore(() => ({ taskCount: 0 }));

  private readonly scheduler = new PQueue({ concurrency: 1 });
  private controller = new AbortController();

  constructor(
    private readonly session: Session,
    private readonly store: QueueStateStore,
  ) {}

  /** `edits` are displayed until the task has settled. */
  async runTask<Result>(task: QueueTask<Result>, edits: QueueEdit[] = []): Promise<Result> {
    const { signal } = this.controller;
    this.store.setState(({ pendingEdits }) => ({ pendingEdits: [...pendingEdits, ...edits] }));
    try {
      return await this.scheduleJob(() => this.startTask(task, signal));
    } finally {
      this.store.setState(({ pendingEdits }) => ({
        pendingEdits: difference(pendingEdits, edits),
      }));
    }
  }

  /** Cancels the earlier tasks and starts `task` without waiting for them. Later tasks wait. */
  runPreemptingTask<Result>(task: QueueTask<Result>): Promise<Result> {
    this.cancelTasks();
    const result = this.startTask(task, this.controller.signal);
    const settlement = Promise.allSettled([result]);
    void this.scheduleJob(() => settlement);
    return result;
  }

  cancelTasks(): void {
    this.controller.abort();
    this.controller = new AbortController();
  }

  private startTask<Result>(task: QueueTask<Result>, signal: AbortSignal): Promise<Result> {
    return this.session.runOperation((client) => task(new QueueAccess(client, this.store, signal)));
  }

  private async scheduleJob<Result>(job: () => Promise<Result>): Promise<Result> {
    this.activity.setState(({ taskCount }) => ({ taskCount: taskCount + 1 }));
    try {
      return await this.scheduler.add(job, { throwOnTimeout: true });
    } finally {
      this.activity.setState(({ taskCount }) => ({ taskCount: taskCount - 1 }));
    }
  }
}
