import clamp from 'lodash/clamp';

import { assertSupported } from '@/dacp/connection/exchange';
import { fetchRating } from '@/dacp/library/item-lookup';
import { formatPath, formatSpec, type PathParameters } from '@/dacp/query-language';
import type { CueClient, PlaybackClient } from '@/player/player-client';
import { hasErrorCode } from '@/player/player-error';

import type { ControlContext } from './control-context';
import { fetchQueue } from './queue-listing';
import { REPEAT_MODES } from './read-status';

/** How long a stopped player gets to report that it has started. */
const START_TIMEOUT_MS = 500;

export function createPlaybackClient(context: ControlContext, cue: CueClient): PlaybackClient {
  const { requester, status, store, transport } = context;
  let pendingStart: Promise<void> | undefined;

  async function setProperty(parameters: PathParameters) {
    assertSupported(requester.profile.control.canSetProperties, 'setting properties');
    await requester.sendCommand(formatPath('setproperty', parameters));
  }

  async function hasQueuedEntries() {
    if (requester.profile.capabilities.queue.listing === 'none') return false;
    const { entries, isComplete } = await fetchQueue(context, 1);
    return entries.length > 0 || !isComplete;
  }

  /** Resolves to false if the stopped player has nothing to play. */
  async function startQueue(): Promise<boolean> {
    try {
      await transport.sendPlayCommand();
    } catch (error) {
      // OwnTone answers 500 to an empty queue, but also when no speaker works.
      if (!hasErrorCode(error, 'requestFailed') || (await hasQueuedEntries())) throw error;
      return false;
    }
    if ((await status.getPlayState()) !== 'stopped') return true;
    await requester.lifetime.waitForDelay(START_TIMEOUT_MS);
    return (await status.getPlayState()) !== 'stopped' || hasQueuedEntries();
  }

  async function startStoppedPlayer() {
    if (requester.profile.control.canControlWhenStopped && (await startQueue())) return;
    const { id } = await requester.runWithRelogin(() => store.catalog.getMainDatabase());
    await cue.playMedia({ target: { type: 'allSongs', libraryId: id }, mode: 'play' });
  }

  return {
    async play() {
      if (await transport.resumePlayback()) return;
      pendingStart ??= startStoppedPlayer().finally(() => (pendingStart = undefined));
      await pendingStart;
    },
    pause: () => transport.pausePlayback(),
    skipToNext: () => transport.skipTrack('nextitem'),
    skipToPrevious: () => transport.skipTrack('previtem'),
    seekTo: (elapsedMs) => transport.seekTo(elapsedMs),
    setShuffle: (isEnabled) => setProperty({ 'dacp.shufflestate': Number(isEnabled) }),
    setRepeat: (mode) => setProperty({ 'dacp.repeatstate': REPEAT_MODES.indexOf(mode) }),
    setVisualizer: (isEnabled) => setProperty({ 'dacp.visualizer': Number(isEnabled) }),
    getRating: (item) => requester.runWithRelogin(() => fetchRating(store, item)),

    async setRating({ libraryId, id }, rating) {
      const database = await requester.runWithRelogin(() => store.catalog.getDatabase(libraryId));
      assertSupported(database.kind === 'main', 'rating outside the main library');
      if (requester.profile.control.ratesOnlyLoadedTrack) {
        const { nowPlaying } = await status.getStatus();
        assertSupported(nowPlaying.itemId === id, 'rating a track that is not loaded');
      }
      await setProperty({
        'dacp.userrating': clamp(Math.round(rating), requester.profile.control.minRating, 100),
        'database-spec': formatSpec(database),
        'item-spec': formatSpec({ id }),
      });
    },
  };
}
