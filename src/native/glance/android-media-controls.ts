import { type NativeModule, requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

import type { ForegroundService, ServiceNotice } from '@/device/glance/foreground-service';
import type {
  MediaSession,
  MediaSessionCommand,
  MediaSessionContent,
} from '@/device/glance/media-session';
import type { TransportAction } from '@/device/glance/transport-action';

/** Must match `SessionRecord` in Kotlin. */
type SessionRecord = Omit<MediaSessionContent, 'artworkUri' | 'elapsedAtMs'> & { tapUrl: string };

type SessionEvent =
  | Exclude<MediaSessionCommand, { type: 'stepVolume' }>
  | { type: 'adjustVolume'; direction: number };

/** `AudioManager.ADJUST_*`. The other directions are a key's release and muting. */
const ADJUST_RAISE = 1;
const ADJUST_LOWER = -1;

declare class MediaControlsModule extends NativeModule<{
  onSessionEvent(event: SessionEvent): void;
}> {
  loadArtwork(fileUri: string | null): Promise<void>;
  updateSession(content: SessionRecord): Promise<void>;
  releaseSession(): Promise<void>;
  requestAudioFocus(): Promise<void>;
  abandonAudioFocus(): Promise<void>;
  startService(notice: ServiceNotice & { tapUrl: string }): Promise<boolean>;
  stopService(): Promise<void>;
}

function createMediaSession(nativeModule: MediaControlsModule, tapUrl: string): MediaSession {
  let loadedArtworkUri: string | null = null;

  return {
    async update({ artworkUri, elapsedAtMs, ...content }) {
      if (artworkUri !== loadedArtworkUri) {
        await nativeModule.loadArtwork(artworkUri);
        loadedArtworkUri = artworkUri;
      }
      const elapsedMs = content.elapsedMs + (content.isPlaying ? Date.now() - elapsedAtMs : 0);
      await nativeModule.updateSession({ ...content, elapsedMs, tapUrl });
    },
    release: () => nativeModule.releaseSession(),
    requestAudioFocus: () => nativeModule.requestAudioFocus(),
    abandonAudioFocus: () => nativeModule.abandonAudioFocus(),
    setCommandHandler(handler) {
      nativeModule.addListener('onSessionEvent', (event) => {
        if (event.type !== 'adjustVolume') {
          void handler(event);
        } else if (event.direction === ADJUST_RAISE) {
          void handler({ type: 'stepVolume', direction: 'up' });
        } else if (event.direction === ADJUST_LOWER) {
          void handler({ type: 'stepVolume', direction: 'down' });
        }
      });
      // Before Android 13 the notification's buttons bypass the session, and can start the process.
      AppRegistry.registerHeadlessTask(
        'DivanMediaAction',
        () => (data: { action: TransportAction }) => handler({ type: data.action }),
      );
    },
  };
}

function createService(nativeModule: MediaControlsModule, tapUrl: string) {
  const stopWaiters: (() => void)[] = [];
  let isRunning = false;

  function markStopped() {
    isRunning = false;
    for (const resolve of stopWaiters.splice(0)) resolve();
  }

  async function waitForServiceStop() {
    if (isRunning) await new Promise<void>((resolve) => stopWaiters.push(resolve));
  }

  // JS timers run in the background for as long as this task is pending.
  AppRegistry.registerHeadlessTask('DivanKeepAlive', () => waitForServiceStop);

  const foregroundService: ForegroundService = {
    async start(notice) {
      // The task can start before startService resolves.
      isRunning = true;
      const isStarted = await nativeModule.startService({ ...notice, tapUrl });
      if (!isStarted) markStopped();
      return isStarted;
    },
    stop: () => nativeModule.stopService().finally(markStopped),
  };
  return { foregroundService, waitForServiceStop };
}

/** The only access to modules/media-controls. A tap on its notification opens `tapUrl`. */
export function createAndroidMediaControls(tapUrl: string) {
  const nativeModule = requireNativeModule<MediaControlsModule>('DivanMediaControls');
  return {
    mediaSession: createMediaSession(nativeModule, tapUrl),
    ...createService(nativeModule, tapUrl),
  };
}
