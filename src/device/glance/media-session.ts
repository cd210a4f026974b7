import type { NotificationContent } from './playback-notification';
import type { CommandHandler, TransportCommand } from './transport-action';
import type { VolumeDirection } from './volume-keys';

export interface MediaSessionContent extends NotificationContent {
  album: string;
  /** A URI from `ImageCache`. */
  artworkUri: string | null;
  isPlaying: boolean;
  /** The position at `elapsedAtMs`. The system advances it while `isPlaying`. */
  elapsedMs: number;
  /** Milliseconds since 1970. */
  elapsedAtMs: number;
  /** 0 for a stream. */
  totalMs: number;
  canSeek: boolean;
  /**
   * Whether the session has a media notification, which the lock screen shows as its controls.
   * It needs no notification permission.
   */
  hasNotification: boolean;
  /** The player's volume from 0 to 100. Null leaves the volume controls with the phone. */
  remoteVolume: number | null;
}

export type MediaSessionCommand =
  | TransportCommand
  | { type: 'seek'; elapsedMs: number }
  | { type: 'setVolume'; volume: number }
  | { type: 'stepVolume'; direction: VolumeDirection };

/** Android's media session, which the lock screen and watches show and control. */
export interface MediaSession {
  /** Creates the session if there is none. */
  update(content: MediaSessionContent): Promise<void>;
  /** Removes the session and its notification. Audio focus is abandoned separately. */
  release(): Promise<void>;
  /**
   * From Android 15 it is refused unless the app is in the foreground or its service runs. Another
   * app can take the focus at any time, which is not reported.
   */
  requestAudioFocus(): Promise<void>;
  abandonAudioFocus(): Promise<void>;
  setCommandHandler(handler: CommandHandler<MediaSessionCommand>): void;
}
