import type { MediaSessionCommand } from '@/device/glance/media-session';
import type { WidgetCommand } from '@/device/glance/widgets';

import type { AndroidGlanceContext } from './glance-dependencies';
import type { SurfaceUpdater } from './surface-updater';
import { STEP_SIGNS } from './volume-key-control';

/** Handles the buttons of every surface, also in a process that one of them has just started. */
export function registerCommandHandlers(
  context: AndroidGlanceContext,
  updater: SurfaceUpdater,
): void {
  const { android, session, playback, speakers } = context;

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
        return speakers.setMasterVolume(command.volume);
      case 'stepVolume':
        return speakers.stepMasterVolume(STEP_SIGNS[command.direction]);
    }
  }

  /** Resolves to false when the player cannot be reached. Otherwise the status is current. */
  function waitForConnection(): Promise<boolean> {
    return session.runOperation(async () => true).catch(() => false);
  }

  async function connectAndSend(command: MediaSessionCommand) {
    if (!(await waitForConnection())) return;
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
