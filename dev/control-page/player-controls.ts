import type { FakePlayer } from '@dev/fake-player/fake-player';

const SLOW_REPLY_MS = 2000;

export type PlayerAction = keyof ReturnType<typeof createPlayerControls>['actions'];
export type PlayerSummary = ReturnType<ReturnType<typeof createPlayerControls>['getSummary']>;

export interface PlayerCommand {
  playerIndex: number;
  action: PlayerAction;
  code: string;
}

/** What the control page can see of a demo player and do to it. */
export function createPlayerControls(player: FakePlayer) {
  let removeDelay: (() => void) | undefined;

  return {
    getSummary() {
      const { state, title, volume } = player.getPlayback();
      return {
        name: player.name,
        profile: player.profile,
        port: player.address.port,
        isRunning: player.isRunning(),
        isPaired: player.getPairedGuids().length > 0,
        isSlow: removeDelay !== undefined,
        playback: { state, title, volume },
      };
    },
    actions: {
      enterCode: (code: string) => player.enterPairingCode(code),
      revokePairings: () => player.revokePairings(),
      endTrack: () => player.endTrack(),
      togglePlayback: () =>
        player.getPlayback().state === 'playing' ? player.pause() : player.resume(),
      toggleRunning: () => (player.isRunning() ? player.stop() : player.start()),
      toggleDelay() {
        removeDelay?.();
        removeDelay = removeDelay ? undefined : player.faults.delay('', SLOW_REPLY_MS);
      },
    },
  };
}
