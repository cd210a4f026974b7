import PQueue from 'p-queue';

import type { PlayerClient } from '@/player/player-client';

import { type CommandContext, runCommand } from './run-command';

/** A property of the player that shows its requested value until the player confirms or refuses. */
export interface OptimisticProperty<Value> {
  /** Undefined when no request is pending. */
  getPendingValue(): Value | undefined;
  /** Resolves to false when the request fails or a later one replaces it. */
  requestValue(value: Value): Promise<boolean>;
  cancelRequest(): void;
}

export interface OptimisticPropertyOptions<Value> {
  sendValue(client: PlayerClient, value: Value): Promise<void>;
  checkValue(value: Value): Promise<boolean>;
  /** Called when a request starts or ends. */
  onChange(): void;
}

/** Keeps one request in flight, and then sends only the latest of those that waited. */
export function createOptimisticProperty<Value>(
  context: CommandContext,
  { sendValue, checkValue, onChange }: OptimisticPropertyOptions<Value>,
): OptimisticProperty<Value> {
  const sendQueue = new PQueue({ concurrency: 1 });
  let latestRequest: { value: Value; controller: AbortController } | undefined;

  function cancelRequest() {
    latestRequest?.controller.abort();
    latestRequest = undefined;
  }

  async function requestValue(value: Value) {
    cancelRequest();
    latestRequest = { value, controller: new AbortController() };
    const { signal } = latestRequest.controller;
    onChange();

    const isApplied = await runCommand(context, {
      signal,
      send: (client) =>
        sendQueue.add(async () => {
          if (!signal.aborted) await sendValue(client, value);
        }),
      checkEffect: () => checkValue(value),
    });
    if (signal.aborted) return false;
    latestRequest = undefined;
    onChange();
    return isApplied;
  }

  return { getPendingValue: () => latestRequest?.value, requestValue, cancelRequest };
}
