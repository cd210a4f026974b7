import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';

import type { MediaSessionContent } from '@/device/glance/media-session';
import type { NotificationContent } from '@/device/glance/playback-notification';
import type { TransportAction } from '@/device/glance/transport-action';
import type { WidgetContent } from '@/device/glance/widgets';
import { i18n } from '@/i18n/i18n';
import type { NowPlaying } from '@/player/now-playing';
import type { SettingValues } from '@/settings/settings-schema';

/** Some players send a status every second. The system advances the position by itself. */
const POSITION_TOLERANCE_MS = 1500;

/** All that the surfaces depend on. */
export interface SurfaceState {
  settings: SettingValues;
  /** Null when no server is selected. */
  serverName: string | null;
  isPlayerPresent: boolean;
  /** Null when the player is stopped or not present. */
  track: NowPlaying | null;
  receivedAtMs: number;
  artworkUri: string | null;
  masterVolume: number | null;
  hasNotificationPermission: boolean;
  hasPlacedWidget: boolean;
}

function describeButton(action: TransportAction) {
  return { action, label: i18n.t(`glance.buttons.${action}`) };
}

function describeTrack({ title, artist, album, playState }: NowPlaying): NotificationContent {
  return {
    title: title || i18n.t('common.untitled'),
    artist: artist || album,
    channelName: i18n.t('glance.playbackChannel'),
    buttons: [
      describeButton('previous'),
      describeButton(playState === 'playing' ? 'pause' : 'play'),
      describeButton('next'),
    ],
  };
}

/** The lock-screen controls bring their own notification, which replaces the plain one. */
export function usesPlainNotification({ notification, lockControls }: SettingValues): boolean {
  return notification && !lockControls;
}

export function getNotificationContent(state: SurfaceState): NotificationContent | null {
  const { track, settings, hasNotificationPermission } = state;
  const isShown = track && usesPlainNotification(settings) && hasNotificationPermission;
  return isShown ? describeTrack(track) : null;
}

export function getMediaSessionContent(state: SurfaceState): MediaSessionContent | null {
  const { track, settings } = state;
  if (!track || !(settings.lockControls || settings.watchBridge)) return null;
  return {
    ...describeTrack(track),
    album: track.album,
    artworkUri: state.artworkUri,
    isPlaying: track.playState === 'playing',
    elapsedMs: track.elapsedMs,
    elapsedAtMs: state.receivedAtMs,
    totalMs: track.totalMs,
    canSeek: track.canSeek,
    hasNotification: settings.lockControls,
    remoteVolume: settings.watchBridge && track.canSetVolume ? state.masterVolume : null,
  };
}

/** Whether the system already shows `next`, given that it was last sent `shown`. */
export function isSameMediaSession(
  shown: MediaSessionContent | null,
  next: MediaSessionContent | null,
): boolean {
  if (!shown || !next) return shown === next;
  const advanceMs = shown.isPlaying ? next.elapsedAtMs - shown.elapsedAtMs : 0;
  const driftMs = Math.abs(shown.elapsedMs + advanceMs - next.elapsedMs);
  const positionKeys = ['elapsedMs', 'elapsedAtMs'];
  return (
    driftMs <= POSITION_TOLERANCE_MS && isEqual(omit(shown, positionKeys), omit(next, positionKeys))
  );
}

export function getWidgetContent(state: SurfaceState): WidgetContent {
  const { track, serverName, artworkUri } = state;
  const common = { theme: state.settings.theme, overline: serverName ?? i18n.t('common.appName') };
  if (!track) {
    const refreshLabel = i18n.t('glance.widget.refresh');
    return { type: 'message', ...common, ...getWidgetMessage(state), refreshLabel };
  }
  const { title, artist, buttons } = describeTrack(track);
  return { type: 'track', ...common, title, subtitle: artist, buttons, artworkUri };
}

function getWidgetMessage({ isPlayerPresent, serverName }: SurfaceState) {
  if (isPlayerPresent) {
    return {
      title: i18n.t('glance.widget.nothingPlaying'),
      subtitle: i18n.t('glance.widget.nothingPlayingHint'),
    };
  }
  const hint = serverName === null ? 'notPairedHint' : 'notConnectedHint';
  return { title: i18n.t('glance.widget.notConnected'), subtitle: i18n.t(`glance.widget.${hint}`) };
}
