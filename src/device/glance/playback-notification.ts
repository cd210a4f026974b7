import type { Permission } from './permission';
import type { CommandHandler, TransportButtons, TransportCommand } from './transport-action';

export interface NotificationContent {
  title: string;
  artist: string;
  buttons: TransportButtons;
  /** The notification channel's name in Android's settings. */
  channelName: string;
}

/** The plain notification. It outlives the process, and a tap on it opens Now Playing. */
export interface PlaybackNotification {
  permission: Permission;
  /** Replaces the previous content. Nothing appears without the permission. */
  show(content: NotificationContent): Promise<void>;
  hide(): Promise<void>;
  setCommandHandler(handler: CommandHandler<TransportCommand>): void;
}
