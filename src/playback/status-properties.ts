import type { NowPlaying, RepeatMode } from '@/player/now-playing';
import type { PlayerClient } from '@/player/player-client';
import { PlayerError } from '@/player/player-error';

import { createOptimisticProperty } from './optimistic-property';
import { continuesFrom, isOnTrack, type TrackPosition } from './playback-rules';
import { checkStatus, type CommandContext } from './run-command';

/** The parts of the status that can be set: how each is sent, and which status confirms it. */
export function createStatusProperties(context: CommandContext, onChange: () => void) {
  const { session } = context;

  function defineProperty<Value>(
    sendValue: (client: PlayerClient, value: Value) => Promise<void>,
    isConfirmed: (nowPlaying: NowPlaying, value: Value) => boolean,
  ) {
    const checkValue = (value: Value) =>
      checkStatus(session, (nowPlaying) => isConfirmed(nowPlaying, value));
    return createOptimisticProperty(context, { sendValue, checkValue, onChange });
  }

  async function sendPosition(client: PlayerClient, position: TrackPosition) {
    if (!isOnTrack(session.store.getState().nowPlaying, position)) {
      throw new PlayerError('cancelled', 'The track of the seek is no longer loaded');
    }
    await client.seekTo(position.elapsedMs);
  }

  return {
    playState: defineProperty<'playing' | 'paused'>(
      (client, playState) => (playState === 'playing' ? client.play() : client.pause()),
      (nowPlaying, playState) => (nowPlaying.playState === 'playing') === (playState === 'playing'),
    ),
    position: defineProperty<TrackPosition>(
      sendPosition,
      // After a seek near its end, the track may be over before the status is read.
      (nowPlaying, position) =>
        !isOnTrack(nowPlaying, position) || continuesFrom(nowPlaying, position, Date.now()),
    ),
    shuffle: defineProperty<boolean>(
      (client, isEnabled) => client.setShuffle(isEnabled),
      (nowPlaying, isEnabled) => nowPlaying.shuffle === isEnabled,
    ),
    repeat: defineProperty<RepeatMode>(
      (client, mode) => client.setRepeat(mode),
      (nowPlaying, mode) => nowPlaying.repeat === mode,
    ),
    visualizer: defineProperty<boolean>(
      (client, isEnabled) => client.setVisualizer(isEnabled),
      (nowPlaying, isEnabled) => nowPlaying.visualizer === isEnabled,
    ),
  };
}
