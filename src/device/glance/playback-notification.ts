import type { Permission } from './permission';
import type { TransportAction, TransportLabels } from './transport-action';

export interface NotificationContent {
  title: string;
  artist: string;
  isPlaying: boolean;
  labels: TransportLabels;
  /** The notification channel's name in Android's settings. */
  channelName: string;
}

/** The plain notification. It outlives the process, and a tap on it opens Now Playing. */
export interface PlaybackNotification {
  permission: Permission;
  /** Replaces the previous content. Nothing appears without the permission. */
  show(content: NotificationContent): Promise<void>;
  hide(): Promise<void>;
  /**
   * A button may start the process, so set the handler while the bundle is first evaluated. The
   * system keeps the process running until the handler settles, for 30 s at most.
   */
  setActionHandler(handler: (action: TransportAction) => Promise<void>): void;
}
