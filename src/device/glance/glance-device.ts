import type { ForegroundService } from './foreground-service';
import type { MediaSession } from './media-session';
import type { PhoneCalls } from './phone-calls';
import type { PlaybackNotification } from './playback-notification';
import type { VolumeKeys } from './volume-keys';
import type { Widgets } from './widgets';

/** What iOS does not allow an app that plays no audio. */
export interface AndroidGlanceDevice {
  mediaSession: MediaSession;
  foregroundService: ForegroundService;
  widgets: Widgets;
  phoneCalls: PhoneCalls;
}

/** The controls outside Divan's own screens. */
export interface GlanceDevice {
  notification: PlaybackNotification;
  volumeKeys: VolumeKeys;
  /** Null on iOS. */
  android: AndroidGlanceDevice | null;
}
