import type { PlayerClient } from '@/player/player-client';

import { continuesFrom, type TrackPosition } from './playback-rules';
import { checkStatus, type CommandContext, runCommand } from './run-command';

export type SkipDirection = 'next' | 'previous';

export interface TrackSkipper {
  isSkipping(): boolean;
  /** `origin` is where playback is now. The skip is confirmed once the player has left it. */
  skipTrack(direction: SkipDirection, origin: TrackPosition | undefined): Promise<boolean>;
  cancelSkips(): void;
}

/** Sends every skip, one after the other. A failure drops the skips that wait behind it. */
export function createTrackSkipper(context: CommandContext, onChange: () => void): TrackSkipper {
  const pendingSkips = new Set<AbortController>();
  let lastSend: Promise<void> | undefined;

  function sendInOrder(client: PlayerClient, direction: SkipDirection) {
    const send = Promise.resolve(lastSend)
      .then(() => (direction === 'next' ? client.skipToNext() : client.skipToPrevious()))
      .finally(() => {
        if (lastSend === send) lastSend = undefined;
      });
    lastSend = send;
    return send;
  }

  return {
    isSkipping: () => pendingSkips.size > 0,
    async skipTrack(direction, origin) {
      const controller = new AbortController();
      pendingSkips.add(controller);
      onChange();
      const isApplied = await runCommand(context, {
        signal: controller.signal,
        mayHaveNoEffect: true,
        send: (client) => sendInOrder(client, direction),
        checkEffect: () =>
          checkStatus(
            context.session,
            (nowPlaying) => !origin || !continuesFrom(nowPlaying, origin, Date.now()),
          ),
      });
      pendingSkips.delete(controller);
      onChange();
      return isApplied;
    },
    cancelSkips() {
      for (const controller of pendingSkips) controller.abort();
      pendingSkips.clear();
    },
  };
}
