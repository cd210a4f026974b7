import { getElapsedMs } from '@/player/now-playing';
import { startSimulatedApp } from '@dev/testing/test-app';

/** The simulated app, connected to a player that is 30 s into the first track of an album. */
export async function startPlayingApp(options = {}) {
  const app = await startSimulatedApp({
    async beforeLaunch({ player }) {
      player.playAlbum('Low Tide Almanac');
      player.seek(27_000);
      // Lets OwnTone finish buffering.
      await jest.advanceTimersByTimeAsync(3000);
    },
    ...options,
  });
  const { playback } = app.services;
  const { player } = app;

  return {
    app,
    player,
    playback,
    trackTitles: [player.getPlayback().title, ...player.getQueueTitles()],
    getShownTrack: () => playback.store.getState().nowPlaying,
    getShownElapsedMs() {
      const { nowPlaying, receivedAtMs } = playback.store.getState();
      return getElapsedMs(nowPlaying, receivedAtMs, Date.now());
    },
  };
}

/** Returns an array that receives each new value of `selector`. */
export function recordChanges(store, selector) {
  const values = [];
  store.subscribe((state, previous) => {
    if (selector(state) !== selector(previous)) values.push(selector(state));
  });
  return values;
}
