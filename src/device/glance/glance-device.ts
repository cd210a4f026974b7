import type { ForegroundService } from './foreground-service';
import type { MediaSession } from './media-session';
import type { PhoneCalls } from './phone-calls';
import type { PlaybackNotification } from './playback-notification';
import type { VolumeKeys } from './volume-keys';
import type { Widgets } from './widgets';

/** iOS suspends an app that plays no audio, so it could keep none of these current. */
export interface AndroidGlanceDevice {
  notification: PlaybackNotification;
  mediaSession: MediaSession;
  foregroundService: ForegroundService;
  widgets: Widgets;
  phoneCalls: PhoneCalls;
}

/** The controls outside Divan's own screens. */
export interface GlanceDevice {
  volumeKeys: VolumeKeys;
  /** Null on iOS. */
  android: AndroidGlanceDevice | null;
}
