import type { ForegroundService, ServiceNotice } from '@/device/glance/foreground-service';
import type { Unsubscribe } from '@/device/unsubscribe';
import { i18n } from '@/i18n/i18n';
import type { Session } from '@/session/session';

import type { ServiceDemand } from './service-demand';
import type { SurfaceState } from './surface-content';

/** How long a paused player keeps its notification, which goes away with the service. */
const IDLE_TIMEOUT_MS = 10 * 60_000;
/** Covers a Wi-Fi roam or a player restart: a stopped service cannot restart in the background. */
const OFFLINE_TIMEOUT_MS = 60_000;

interface ServiceControllerOptions {
  service: ForegroundService;
  session: Session;
  /** Must lead to another `applyDemand`. */
  onTimeout(): void;
}

/** Runs the foreground service, and keeps the session polling for exactly as long. */
export function createServiceController({ service, session, onTimeout }: ServiceControllerOptions) {
  let running: { noticeTitle: string; releaseHold: Unsubscribe } | undefined;
  let idleDeadlineMs = Infinity;
  let offlineDeadlineMs = Infinity;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Returns how much longer the service should run. */
  function updateDeadlines(demand: ServiceDemand): number {
    const nowMs = Date.now();
    idleDeadlineMs =
      demand === 'busy' ? Infinity : Math.min(idleDeadlineMs, nowMs + IDLE_TIMEOUT_MS);
    offlineDeadlineMs =
      demand === 'offline' ? Math.min(offlineDeadlineMs, nowMs + OFFLINE_TIMEOUT_MS) : Infinity;
    return demand === 'none' ? 0 : Math.min(idleDeadlineMs, offlineDeadlineMs) - nowMs;
  }

  async function startService(notice: ServiceNotice) {
    if (running?.noticeTitle === notice.title || !(await service.start(notice))) return;
    running = {
      noticeTitle: notice.title,
      releaseHold: running?.releaseHold ?? session.acquireHold(),
    };
  }

  async function stopService() {
    if (!running) return;
    running.releaseHold();
    running = undefined;
    await service.stop();
  }

  return {
    isRunning: () => running !== undefined,
    /** A refused start is tried again on the next call. */
    async applyDemand(demand: ServiceDemand, state: SurfaceState) {
      clearTimeout(timer);
      const remainingMs = updateDeadlines(demand);
      if (demand !== 'busy') {
        if (!running || remainingMs <= 0) return stopService();
        timer = setTimeout(onTimeout, remainingMs);
      }
      await startService(getServiceNotice(state));
    },
    dispose: () => clearTimeout(timer),
  };
}

function getServiceNotice({ isPlayerPresent, serverName }: SurfaceState): ServiceNotice {
  const key = isPlayerPresent ? 'connectedNotice' : 'reconnectingNotice';
  return {
    title: i18n.t(`glance.${key}`, { name: serverName }),
    channelName: i18n.t('glance.connectionChannel'),
  };
}
