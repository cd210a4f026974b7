import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Spinner } from '@/components/spinner';
import { useDevice } from '@/device/device-provider';
import { openPairing } from '@/navigation/navigate';
import type { DiscoveryState } from '@/servers/server-discovery';
import { TOUCH_TARGET_SIZE } from '@/theme/tokens';

interface NoServersStateProps {
  discovery: DiscoveryState;
  onRescan(): void;
}

export function NoServersState({ discovery, onRescan }: NoServersStateProps) {
  const { t } = useTranslation();
  const { system } = useDevice();

  if (discovery.permission === 'denied') {
    return (
      <EmptyState
        icon="lock-closed-outline"
        tone="error"
        title={t('connection.steps.allowLocalNetwork.title')}
        hint={t('connection.steps.allowLocalNetwork.text')}
      >
        <Button label={t('common.openSettings')} onPress={system.openAppSettings} />
      </EmptyState>
    );
  }
  if (discovery.scanStatus === 'idle' || discovery.scanStatus === 'scanning') {
    return (
      <EmptyState
        icon="wifi-outline"
        title={t('servers.scanning.title')}
        hint={t('servers.scanning.hint')}
      >
        <Spinner size="large" style={{ height: TOUCH_TARGET_SIZE }} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="desktop-outline"
      title={t('servers.empty.title')}
      hint={t('servers.empty.hint')}
    >
      <Button icon="refresh" label={t('servers.rescan')} onPress={onRescan} />
      <Button
        tone="tonal"
        icon="key-outline"
        label={t('servers.pair')}
        onPress={() => openPairing()}
      />
    </EmptyState>
  );
}
