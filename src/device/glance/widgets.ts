import type { CommandHandler, TransportButtons, TransportCommand } from './transport-action';

interface CommonWidgetContent {
  /** `system` follows the launcher between light and dark. */
  theme: 'system' | 'light' | 'dark';
  /** The player's name. */
  overline: string;
  title: string;
  subtitle: string;
}

export interface TrackWidgetContent extends CommonWidgetContent {
  type: 'track';
  /** A URI from `ImageCache`. */
  artworkUri: string | null;
  buttons: TransportButtons;
}

/** Shown when no player is connected or nothing is playing. */
export interface MessageWidgetContent extends CommonWidgetContent {
  type: 'message';
  refreshLabel: string;
}

export type WidgetContent = TrackWidgetContent | MessageWidgetContent;

/** `refresh` also arrives when a widget is added, resized, removed or due for its periodic update. */
export type WidgetCommand = TransportCommand | { type: 'refresh' };

/** Home-screen and lock-screen widgets. Their last image outlives the process. */
export interface Widgets {
  hasPlacedWidget(): Promise<boolean>;
  /** Redraws every placed widget. */
  render(content: WidgetContent): Promise<void>;
  setCommandHandler(handler: CommandHandler<WidgetCommand>): void;
}
