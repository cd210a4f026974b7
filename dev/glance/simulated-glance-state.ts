import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceNotice } from '@/device/glance/foreground-service';
import type { MediaSessionContent } from '@/device/glance/media-session';
import type { CallState } from '@/device/glance/phone-calls';
import type { NotificationContent } from '@/device/glance/playback-notification';
import type { WidgetContent } from '@/device/glance/widgets';

export type PermissionName = 'hasNotificationPermission' | 'hasPhonePermission';

/** What the phone shows and holds. It is JSON-serializable. */
export interface SimulatedGlanceState {
  notification: NotificationContent | null;
  mediaSession: MediaSessionContent | null;
  hasAudioFocus: boolean;
  /** Null while the service is stopped. */
  foregroundService: ServiceNotice | null;
  hasWidget: boolean;
  /** Null until a placed widget has been drawn. */
  widget: WidgetContent | null;
  /** The phone's own volume, from 0 to 15. */
  phoneVolume: number;
  isCapturingVolumeKeys: boolean;
  callState: CallState;
  hasNotificationPermission: boolean;
  hasPhonePermission: boolean;
  /** Whether the user refuses permission prompts. */
  refusesPrompts: boolean;
  promptCount: number;
  /** Whether the system refuses a foreground service that is started from the background. */
  refusesBackgroundStart: boolean;
}

export type SimulatedGlanceStore = StoreApi<SimulatedGlanceState>;

/** Starts as a fresh install on a current Android version. */
export function createSimulatedGlanceStore(): SimulatedGlanceStore {
  return createStore<SimulatedGlanceState>(() => ({
    notification: null,
    mediaSession: null,
    hasAudioFocus: false,
    foregroundService: null,
    hasWidget: false,
    widget: null,
    phoneVolume: 7,
    isCapturingVolumeKeys: false,
    callState: 'idle',
    hasNotificationPermission: false,
    hasPhonePermission: false,
    refusesPrompts: false,
    promptCount: 0,
    refusesBackgroundStart: true,
  }));
}
