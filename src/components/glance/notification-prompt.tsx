import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Dialog } from '@/components/dialog';
import type { GlancePermissions } from '@/glance/glance-permissions';
import { usePlaybackState } from '@/playback/playback-provider';
import { useSessionState } from '@/session/session-provider';
import { useSetting } from '@/settings/settings-provider';

/** Asks for the permission when the plain notification would first appear. A refusal turns it off. */
export function NotificationPrompt({ permissions }: { permissions: GlancePermissions }) {
  const { t } = useTranslation();
  const [isEnabled, setIsEnabled] = useSetting('notification');
  const [hasLockControls] = useSetting('lockControls');
  const hasPermission = useStore(permissions.store, (state) => state.hasNotificationPermission);
  const isConnected = useSessionState(({ state }) => state === 'connected');
  const isPlaying = usePlaybackState((state) => state.nowPlaying?.playState === 'playing');
  const [isRequesting, setIsRequesting] = useState(false);

  async function requestPermission() {
    setIsRequesting(true);
    await permissions.enableSetting('notification');
    setIsRequesting(false);
  }

  const isNeeded = isEnabled && !hasLockControls && isConnected && isPlaying;
  if (!isNeeded || hasPermission || isRequesting) return null;
  return (
    <Dialog
      title={t('glance.notificationPrompt.title')}
      message={t('glance.notificationPrompt.message')}
      confirmLabel={t('glance.notificationPrompt.allow')}
      cancelLabel={t('glance.notificationPrompt.decline')}
      onConfirm={requestPermission}
      onClose={() => setIsEnabled(false)}
    />
  );
}
