import { combineSubscriptions, type Unsubscribe } from '@/device/unsubscribe';

import type { CallPause } from './call-pause';
import type { AndroidGlanceContext } from './glance-dependencies';
import type { SurfaceUpdater } from './surface-updater';

/**
 * Requests audio focus only when the user starts playback on this phone. Losing it to another app
 * leaves the player alone, and nothing that the player does requests it again.
 */
export function startAudioFocusControl(
  context: AndroidGlanceContext,
  updater: SurfaceUpdater,
  callPause: CallPause,
): Unsubscribe {
  const { android, notices, presence, settings, playback, queue } = context;

  function mayHoldFocus() {
    return settings.store.getState().lockControls && presence.getState() !== 'absent';
  }

  async function requestFocus() {
    // Resuming after a call must not interrupt what the phone itself was playing.
    if (callPause.store.getState().isPausedByCall) return;
    // In the background, Android 15 grants focus only once the service runs.
    await updater.updateSurfaces();
    if (mayHoldFocus()) await android.mediaSession.requestAudioFocus().catch(notices.showError);
  }

  function abandonUnneededFocus() {
    if (!mayHoldFocus()) android.mediaSession.abandonAudioFocus().catch(notices.showError);
  }

  return combineSubscriptions([
    playback.subscribeToCommands((command) => {
      if (command === 'play') void requestFocus();
    }),
    queue.subscribeToStarts(requestFocus),
    settings.store.subscribe(abandonUnneededFocus),
    presence.subscribe(abandonUnneededFocus),
  ]);
}
