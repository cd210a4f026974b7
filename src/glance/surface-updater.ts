import PQueue from 'p-queue';

import { combineSubscriptions } from '@/device/unsubscribe';
import { i18n } from '@/i18n/i18n';
import { hasLoadedTrack } from '@/playback/playback-rules';

import type { CallPause } from './call-pause';
import type { AndroidGlanceContext } from './glance-dependencies';
import type { GlancePermissions } from './glance-permissions';
import { createNotificationSetter } from './notification-setter';
import { createServiceController } from './service-controller';
import { getServiceDemand } from './service-demand';
import { skipRepeats } from './skip-repeats';
import { createSurfaceArtwork } from './surface-artwork';
import {
  getMediaSessionContent,
  getNotificationContent,
  getWidgetContent,
  type SurfaceState,
} from './surface-content';

export interface SurfaceUpdater {
  /** Resolves once every surface and the service match the stores. Never rejects. */
  updateSurfaces(): Promise<void>;
  /** Makes the next update look for widgets and draw them, changed or not. */
  invalidateWidgets(): void;
  /** While `task` runs, keeps the notification and, once connected, demands the service. */
  runUnderService(task: () => Promise<unknown>): Promise<void>;
  /** Resolves once the cover that the surfaces need has loaded or failed. */
  waitForArtwork(): Promise<void>;
  dispose(): void;
}

/** Mirrors the stores onto the notification, the media session, the widgets and the service. */
export function createSurfaceUpdater(
  context: AndroidGlanceContext,
  permissions: GlancePermissions,
  callPause: CallPause,
): SurfaceUpdater {
  const { android, presence, settings, servers, session, playback, speakers, sleepCountdown } =
    context;
  const { widgets, foregroundService } = android;
  const { showError } = context.notices;
  const updates = new PQueue({ concurrency: 1 });
  const artwork = createSurfaceArtwork(context.artwork, updateSurfaces);
  const service = createServiceController({
    service: foregroundService,
    session,
    onTimeout: updateSurfaces,
  });
  const setNotifications = createNotificationSetter(android);
  let setWidgets = skipRepeats(widgets.render);
  let widgetLookup: Promise<boolean> | undefined;
  let pendingTaskCount = 0;
  let isDisposed = false;

  function getSurfaceState(hasPlacedWidget: boolean): SurfaceState {
    const { serverId } = session.store.getState();
    const { nowPlaying, receivedAtMs } = playback.store.getState();
    const isPlayerPresent = presence.getState() === 'present';
    const track = isPlayerPresent && hasLoadedTrack(nowPlaying) ? nowPlaying : null;
    return {
      settings: settings.store.getState(),
      serverName: serverId === null ? null : (servers.getServer(serverId)?.name ?? null),
      isPlayerPresent,
      track,
      receivedAtMs,
      artworkUri: artwork.getUri(track),
      masterVolume: speakers.store.getState().masterVolume,
      hasNotificationPermission: permissions.store.getState().hasNotificationPermission,
      hasPlacedWidget,
    };
  }

  function isStatusPolled() {
    return context.device.lifecycle.isForeground() || service.isRunning();
  }

  async function applyCurrentState() {
    await permissions.ready;
    // After a failure a widget is assumed: drawing to none is harmless, a stale one is not.
    widgetLookup ??= widgets.hasPlacedWidget().catch(() => true);
    const state = getSurfaceState(await widgetLookup);
    // Until the player answers or fails, the surfaces keep what an earlier process left on them.
    const isAwaitingPlayer = presence.getState() === 'unknown' && state.serverName !== null;
    if (isDisposed || isAwaitingPlayer) return;

    const mediaContent = getMediaSessionContent(state);
    const isCommandPending = pendingTaskCount > 0 && session.store.getState().state === 'connected';
    const demand = getServiceDemand(state, {
      isSleepCountdownActive: sleepCountdown.store.getState().isActive,
      isPausedByCall: callPause.store.getState().isPausedByCall,
      isCommandPending,
    });
    artwork.setTrack(mediaContent || state.hasPlacedWidget ? state.track : null);
    if (isStatusPolled() || isCommandPending) {
      // A failure here must not keep the service, and its wake lock, from stopping.
      await setNotifications(getNotificationContent(state), mediaContent).catch(showError);
    }
    if (isDisposed) return;
    await service.applyDemand(demand, state);
    // Without the poll, nothing would remove a notification after the player has quit.
    if (!isStatusPolled() && pendingTaskCount === 0) await setNotifications(null, null);
    if (state.hasPlacedWidget) await setWidgets(getWidgetContent(state));
  }

  function updateSurfaces() {
    // An update that is still queued will read the stores later anyway.
    if (updates.size === 0) updates.add(applyCurrentState).catch(showError);
    return updates.onIdle();
  }

  const subjects = [settings, servers, playback, speakers, sleepCountdown, permissions, callPause];
  const sources = [presence, context.device.lifecycle, ...subjects.map(({ store }) => store)];
  const unsubscribe = combineSubscriptions(
    sources.map((source) => source.subscribe(updateSurfaces)),
  );
  i18n.on('languageChanged', updateSurfaces);
  void updateSurfaces();

  return {
    updateSurfaces,
    waitForArtwork: artwork.waitForLoad,
    invalidateWidgets() {
      widgetLookup = undefined;
      setWidgets = skipRepeats(widgets.render);
    },
    async runUnderService(task) {
      pendingTaskCount += 1;
      await task();
      pendingTaskCount -= 1;
    },
    dispose() {
      isDisposed = true;
      unsubscribe();
      i18n.off('languageChanged', updateSurfaces);
      artwork.setTrack(null);
      service.dispose();
    },
  };
}
