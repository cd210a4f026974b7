import { createEmitter } from '@/async/emitter';
import { PlayerError } from '@/player/player-error';

type Subscriber<Value> = (
  resolve: (value: Value) => void,
  reject: (error: unknown) => void,
) => () => void;

/** Ties waits to one client, so that closing it leaves no timer, listener or pending promise. */
export class Lifetime {
  private readonly closeEvents = createEmitter();
  private isClosed = false;

  /** `subscribe` returns its own clean-up. Rejects with `cancelled` once the client is closed. */
  waitForEvent<Value = void>(subscribe: Subscriber<Value>): Promise<Value> {
    const cleanups: (() => void)[] = [];
    return new Promise<Value>((resolve, reject) => {
      const cancel = () => reject(new PlayerError('cancelled', 'The client is closed'));
      if (this.isClosed) return cancel();
      cleanups.push(this.closeEvents.subscribe(cancel));
      cleanups.push(subscribe(resolve, reject));
    }).finally(() => cleanups.forEach((cleanup) => cleanup()));
  }

  waitForDelay(delayMs: number): Promise<void> {
    return this.waitForEvent((resolve) => this.startTimer(delayMs, resolve));
  }

  /** Returns the function that cancels the timer. */
  startTimer(delayMs: number, onExpiry: () => void): () => void {
    const cancel = () => {
      clearTimeout(timer);
      unsubscribe();
    };
    const unsubscribe = this.closeEvents.subscribe(cancel);
    const timer = setTimeout(() => {
      unsubscribe();
      onExpiry();
    }, delayMs);
    if (this.isClosed) cancel();
    return cancel;
  }

  close(): void {
    this.isClosed = true;
    this.closeEvents.emit();
  }
}
