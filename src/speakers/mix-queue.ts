import type { SpeakerClient } from '@/player/player-client';
import type { SpeakerListing } from '@/player/speaker';
import type { Session } from '@/session/session';

import { findSpeaker, isAnySpeakerLouder, type Mix, reconcileMix } from './mix';
import { applyChange, type MixChange } from './mix-change';
import { sendMix } from './send-mix';
import type { SpeakerFailure } from './speaker-failure';
import type { VolumeCaps } from './volume-caps';

/** After a longer wait, nobody expects the music to get louder any more. */
const MAX_RAISE_DELAY_MS = 3000;

export type ChangeResult =
  | { type: 'sent'; failures: SpeakerFailure[] }
  /** A raise that waited longer than `MAX_RAISE_DELAY_MS`. It was not sent. */
  | { type: 'expired' }
  | { type: 'failed'; error: unknown };

interface PendingChange {
  change: MixChange;
  waitingSinceMs: number;
  resolve(result: ChangeResult): void;
}

export interface MixQueueOptions {
  runOperation: Session['runOperation'];
  getCaps(): VolumeCaps;
  /** The last mix given to `setMix`, also from an earlier launch. */
  getMix(): Mix | null;
  setMix(mix: Mix): void;
  /** Called before `setMix` with each listing that is not the result of a change. */
  onRead(listing: SpeakerListing): void;
  onError(error: unknown): void;
}

export interface MixQueue {
  /** Never rejects. */
  enqueueChange(change: MixChange): Promise<ChangeResult>;
  /** Resolves once the player was read and no change is pending. Never rejects. */
  refreshMix(): Promise<void>;
  /** The mix with every pending change applied. */
  getOptimisticMix(): Mix | null;
}

/**
 * Sends one server's changes in order. Each batch starts from a fresh read, since players do not
 * announce every change, and the changes that arrive meanwhile merge into the next batch.
 */
export function createMixQueue(options: MixQueueOptions): MixQueue {
  const { getCaps, getMix, setMix } = options;
  const pendingChanges: PendingChange[] = [];
  /** How many of `pendingChanges` fail if the running operation does. */
  let attemptedCount = 0;
  let isRefreshRequested = false;
  let worker: Promise<void> | null = null;

  /** Once one change is late, every raise expires: the later ones are repeats of it. */
  function planBatch(current: Mix, caps: VolumeCaps) {
    const oldestAllowedMs = Date.now() - MAX_RAISE_DELAY_MS;
    const isLate = pendingChanges.some(({ waitingSinceMs }) => waitingSinceMs < oldestAllowedMs);
    const expiredChanges = new Set<PendingChange>();
    let target = current;
    for (const pending of pendingChanges) {
      const changed = applyChange(target, pending.change, caps);
      if (isLate && isAnySpeakerLouder(current, changed)) expiredChanges.add(pending);
      else target = changed;
    }
    return { target, expiredChanges };
  }

  async function sendBatch(client: SpeakerClient, listing: SpeakerListing) {
    const caps = getCaps();
    const current = reconcileMix(getMix(), listing);
    const { target, expiredChanges } = planBatch(current, caps);
    attemptedCount = pendingChanges.length;
    // Recorded first, since a mute can take effect although its reply is lost.
    setMix({ ...current, unmuteVolume: current.unmuteVolume ?? target.unmuteVolume });

    const result = await sendMix(client, { listing, current, target, caps });
    const batch = pendingChanges.splice(0, attemptedCount);
    attemptedCount = 0;
    setMix(reconcileMix(target, result.listing));
    for (const pending of batch) {
      const { failures } = result;
      pending.resolve(
        expiredChanges.has(pending) ? { type: 'expired' } : { type: 'sent', failures },
      );
    }
    // An AirPlay speaker takes seconds to connect, which is no outage.
    if (batch.some(({ change }) => change.type === 'setActive' || change.type === 'recallScene')) {
      for (const pending of pendingChanges) pending.waitingSinceMs = Date.now();
    }
    return result.listing;
  }

  async function readAndSend(client: SpeakerClient) {
    let listing = await client.getSpeakers();
    options.onRead(listing);
    setMix(reconcileMix(getMix(), listing));
    while (pendingChanges.length > 0) listing = await sendBatch(client, listing);
  }

  async function runWorker() {
    while (pendingChanges.length > 0 || isRefreshRequested) {
      isRefreshRequested = false;
      attemptedCount = pendingChanges.length;
      await options.runOperation(readAndSend).catch((error: unknown) => {
        const batch = pendingChanges.splice(0, attemptedCount);
        // Part of the batch may have taken effect.
        isRefreshRequested ||= batch.length > 0;
        options.onError(error);
        for (const pending of batch) pending.resolve({ type: 'failed', error });
      });
    }
    worker = null;
  }

  return {
    enqueueChange(change) {
      return new Promise((resolve) => {
        pendingChanges.push({ change, waitingSinceMs: Date.now(), resolve });
        worker ??= runWorker();
      });
    },
    refreshMix() {
      isRefreshRequested = true;
      worker ??= runWorker();
      return worker;
    },
    getOptimisticMix() {
      const [mix, caps] = [getMix(), getCaps()];
      if (!mix) return null;
      const target = pendingChanges.reduce(
        (result, { change }) => applyChange(result, change, caps),
        mix,
      );
      // Whether an inactive speaker follows the master volume depends on the player.
      const speakers = target.speakers.map((speaker) => {
        const known = findSpeaker(mix, speaker.id);
        return known && !known.active && !speaker.active ? known : speaker;
      });
      return { ...target, speakers };
    },
  };
}
