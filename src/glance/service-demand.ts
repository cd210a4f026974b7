import { type SurfaceState, usesPlainNotification } from './surface-content';

/**
 * `busy` starts the foreground service and `none` stops it. `idle` and `offline` never start it, and
 * stop it after a timeout.
 */
export type ServiceDemand = 'busy' | 'idle' | 'offline' | 'none';

export interface BackgroundWork {
  isSleepCountdownActive: boolean;
  isPausedByCall: boolean;
  isCommandPending: boolean;
}

function needsStatusPoll({ settings, hasNotificationPermission, hasPlacedWidget }: SurfaceState) {
  const hasNotification = usesPlainNotification(settings) && hasNotificationPermission;
  const { lockControls, watchBridge, pauseOnCall } = settings;
  return hasNotification || hasPlacedWidget || lockControls || watchBridge || pauseOnCall;
}

export function getServiceDemand(state: SurfaceState, work: BackgroundWork): ServiceDemand {
  if (state.serverName === null) return 'none';
  if (work.isSleepCountdownActive) return 'busy';
  if (!needsStatusPoll(state)) return 'none';
  if (!state.isPlayerPresent) return 'offline';
  const isPlaying = state.track?.playState === 'playing';
  return isPlaying || work.isPausedByCall || work.isCommandPending ? 'busy' : 'idle';
}
