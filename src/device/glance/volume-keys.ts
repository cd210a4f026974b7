import type { Unsubscribe } from '../unsubscribe';

export type VolumeDirection = 'up' | 'down';

export interface VolumeKeys {
  /**
   * Takes the keys from the phone, whose own volume ends unchanged. Presses arrive only while the
   * app is in the foreground, and only one capture may be active.
   */
  capture(onPress: (direction: VolumeDirection) => void): Unsubscribe;
}
