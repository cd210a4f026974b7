import sumBy from 'lodash/sumBy';

import type { ListOptions } from '@/dacp/connection/requester';
import { hasErrorCode } from '@/player/player-error';

interface PendingLoad<Value> {
  result: Promise<Value>;
  options: ListOptions;
}

/** A least-recently-used cache whose concurrent readers share one load. */
export class LoadCache<Value> {
  /** Least recently used first. */
  private readonly values = new Map<string, Value>();
  private readonly pendingLoads = new Map<string, PendingLoad<Value>>();

  /** The newest value is kept even if it alone exceeds `maxWeight`. */
  constructor(
    private readonly maxWeight: number,
    private readonly getWeight: (value: Value) => number = () => 1,
  ) {}

  getCachedValue(key: string): Value | undefined {
    const value = this.values.get(key);
    if (value !== undefined) this.setValue(key, value);
    return value;
  }

  setValue(key: string, value: Value): void {
    this.values.delete(key);
    this.values.set(key, value);
    for (const oldestKey of this.values.keys()) {
      const weight = sumBy([...this.values.values()], this.getWeight);
      if (oldestKey === key || weight <= this.maxWeight) return;
      this.values.delete(oldestKey);
    }
  }

  /** `load` sends its requests with `options`. */
  async loadValue(key: string, options: ListOptions, load: () => Promise<Value>): Promise<Value> {
    const cached = this.getCachedValue(key);
    if (cached !== undefined) return cached;
    const pending = this.pendingLoads.get(key);
    if (!pending || (options.isUrgent && !pending.options.isUrgent)) {
      return this.trackLoad(key, { result: load(), options });
    }
    try {
      return await pending.result;
    } catch (error) {
      // The reader that started the load may have aborted it.
      if (!hasErrorCode(error, 'cancelled') || options.signal?.aborted) throw error;
      return this.loadValue(key, options, load);
    }
  }

  /** A load that is under way still resolves, but its value is not kept. */
  clearEntries(): void {
    this.values.clear();
    this.pendingLoads.clear();
  }

  private async trackLoad(key: string, pending: PendingLoad<Value>): Promise<Value> {
    const isCurrent = () => this.pendingLoads.get(key) === pending;
    this.pendingLoads.set(key, pending);
    try {
      const value = await pending.result;
      if (isCurrent()) this.setValue(key, value);
      return value;
    } finally {
      if (isCurrent()) this.pendingLoads.delete(key);
    }
  }
}
