import type { PlayerClient } from '@/player/player-client';
import { PlayerError } from '@/player/player-error';

import { createContents, inheritKeys, type QueueContents, type QueueRow } from './queue-contents';
import type { QueueStateStore } from './queue-state';

/** One task's access to the player and the store. It throws `cancelled` once `signal` aborts. */
export class QueueAccess {
  constructor(
    private readonly playerClient: PlayerClient,
    private readonly store: QueueStateStore,
    private readonly signal: AbortSignal,
  ) {}

  get isCancelled(): boolean {
    return this.signal.aborted;
  }

  get client(): PlayerClient {
    this.assertActive();
    return this.playerClient;
  }

  /** The latest published contents. */
  get contents(): QueueContents {
    this.assertActive();
    const { contents } = this.store.getState();
    if (!contents) throw new Error('contents was accessed before readContents');
    return contents;
  }

  /** The rows have new keys until they are published. */
  async fetchContents(): Promise<QueueContents> {
    const [listing, { nowPlaying }] = await Promise.all([
      this.client.getQueue(this.store.getState().rowLimit),
      this.client.getStatus(),
    ]);
    return createContents(listing, nowPlaying);
  }

  /** The rows take their keys from `expectedRows`, which default to the last published rows. */
  publishContents(fetched: QueueContents, expectedRows?: QueueRow[]): void {
    this.assertActive();
    const previous = this.store.getState().contents;
    const contents = previous
      ? inheritKeys(fetched, { ...previous, rows: expectedRows ?? previous.rows })
      : fetched;
    this.store.setState({ contents, error: null });
  }

  async readContents(expectedRows?: QueueRow[]): Promise<void> {
    this.publishContents(await this.fetchContents(), expectedRows);
  }

  assertActive(): void {
    if (this.isCancelled) throw new PlayerError('cancelled', 'The queue task was cancelled');
  }
}
