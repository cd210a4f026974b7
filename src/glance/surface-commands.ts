import type { MediaSessionCommand } from '@/device/glance/media-session';
import type { WidgetCommand } from '@/device/glance/widgets';
import { VOLUME_STEP } from '@/speakers/mix-change';

import type { AndroidGlanceContext } from './glance-dependencies';
import type { SurfaceUpdater } from './surface-updater';
import { STEP_SIGNS } from './volume-key-control';

/** A drag sends many small changes. A tap at the far end of the system's slider sends one. */
const MAX_RAISE_PER_COMMAND = 2 * VOLUME_STEP;

/** Handles the buttons of every surface, also in a process that one of them has just started. */
export function registerCommandHandlers(
  context: AndroidGlanceContext,
  updater: SurfaceUpdater,
): void {
  const { android, session, playback, speakers } = context;

  function moveVolume(requestedVolume: number) {
    const shownVolume = speakers.store.getState().masterVolume ?? 0;
    const volume = Math.min(requestedVolume, shownVolume + MAX_RAISE_PER_COMMAND);
    return speakers.setMasterVolume(volume, shownVolume);
  }

  function sendCommand(command: MediaSessionCommand): Promise<boolean> {
    switch (command.type) {
      case 'play':
        return playback.play();
      case 'pause':
        return playback.pause();
      case 'next':
        return playback.skipToNext();
      case 'previous':
        return playback.skipToPrevious();
      case 'seek':
        return playback.seekTo(command.elapsedMs);
      case 'setVolume':
        return moveVolume(command.volume);
      case 'stepVolume':
        return speakers.stepMasterVolume(STEP_SIGNS[command.direction]);
    }
  }

  /** Resolves to false when the player cannot be reached. Otherwise the status is current. */
  function waitForConnection(): Promise<boolean> {
    return session.runOperation(async () => true).catch(() => false);
  }

  async function connectAndSend(command: MediaSessionCommand) {
    // A volume change waits inside `speakers`, which drops a raise that has waited too long.
    const isVolumeChange = command.type === 'setVolume' || command.type === 'stepVolume';
    if (!isVolumeChange && !(await waitForConnection())) return;
    // The update starts the service, which Android allows only shortly after a button press.
    await Promise.all([sendCommand(command), updater.updateSurfaces()]);
  }

  async function handleCommand(command: MediaSessionCommand | WidgetCommand) {
    await context.ready;
    const releaseHold = session.acquireHold();
    if (command.type === 'refresh') {
      await waitForConnection();
      updater.invalidateWidgets();
    } else {
      await updater.runUnderService(() => connectAndSend(command));
    }

    // The system may freeze the process once this handler has settled.
    await updater.updateSurfaces();
    await updater.waitForArtwork();
    await updater.updateSurfaces();
    releaseHold();
  }

  android.notification.setCommandHandler(handleCommand);
  android.mediaSession.setCommandHandler(handleCommand);
  android.widgets.setCommandHandler(handleCommand);
}
