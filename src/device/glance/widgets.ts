import type { TransportAction, TransportLabels } from './transport-action';

export type WidgetContent = {
  /** `system` follows the launcher between light and dark. */
  theme: 'system' | 'light' | 'dark';
  title: string;
  subtitle: string;
} & (
  | {
      type: 'track';
      album: string;
      serverName: string;
      /** A URI from `ImageCache`. */
      artworkUri: string | null;
      isPlaying: boolean;
      labels: TransportLabels;
    }
  | { type: 'notConnected'; refreshLabel: string }
);

/** `refresh` also arrives when a widget is added, resized or due for its periodic update. */
export type WidgetAction = TransportAction | 'refresh';

/** Home-screen and lock-screen widgets. Their last picture outlives the process. */
export interface Widgets {
  getPlacedCount(): Promise<number>;
  /** Redraws every placed widget. */
  render(content: WidgetContent): Promise<void>;
  /** As in `PlaybackNotification`. */
  setActionHandler(handler: (action: WidgetAction) => Promise<void>): void;
}
