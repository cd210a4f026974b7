import type { Unsubscribe } from '../unsubscribe';
import type { NotificationContent } from './playback-notification';
import type { TransportAction } from './transport-action';
import type { VolumeDirection } from './volume-keys';

export interface MediaSessionContent extends NotificationContent {
  album: string;
  /** A URI from `ImageCache`. */
  artworkUri: string | null;
  /** The position at `elapsedAtMs`. The system advances it while `isPlaying`. */
  elapsedMs: number;
  /** Milliseconds since 1970. */
  elapsedAtMs: number;
  /** 0 for a stream. */
  totalMs: number;
  canSeek: boolean;
  /** Whether the session has a media notification, which the lock screen shows as its controls. */
  hasNotification: boolean;
  /** The player's volume from 0 to 100. Null leaves the volume controls with the phone. */
  remoteVolume: number | null;
}

export type MediaSessionEvent =
  | { type: TransportAction }
  | { type: 'seek'; elapsedMs: number }
  | { type: 'setVolume'; volume: number }
  | { type: 'stepVolume'; direction: VolumeDirection }
  /** Another app took audio focus for good. A transient loss is not reported. */
  | { type: 'audioFocusLost' };

/** Android's media session, which the lock screen and watches show and control. */
export interface MediaSession {
  /** Creates the session if there is none. */
  update(content: MediaSessionContent): Promise<void>;
  /** Removes the session and its notification. Audio focus is released separately. */
  release(): Promise<void>;
  /** From Android 15 it is refused unless the app is in the foreground or its service runs. */
  requestAudioFocus(): Promise<void>;
  abandonAudioFocus(): Promise<void>;
  subscribe(listener: (event: MediaSessionEvent) => void): Unsubscribe;
  /** For the media notification's buttons, as in `PlaybackNotification`. */
  setActionHandler(handler: (action: TransportAction) => Promise<void>): void;
}
