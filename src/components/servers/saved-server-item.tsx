import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupItem } from '@/components/group-item';
import { MoreButton } from '@/components/more-button';
import { goHome, openPairing } from '@/navigation/navigate';
import type { SavedServer } from '@/servers/saved-server';
import { useSession, useSessionState } from '@/session/session-provider';

import { ServerMenu } from './server-menu';

interface SavedServerItemProps {
  server: SavedServer;
  isDiscovered: boolean;
}

export function SavedServerItem({ server, isDiscovered }: SavedServerItemProps) {
  const { t } = useTranslation();
  const { connect } = useSession();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isConnected = useSessionState(
    ({ serverId, state }) => serverId === server.id && state === 'connected',
  );

  function describeStatus() {
    if (server.pairingState === 'revoked') return t('servers.status.revoked');
    if (isConnected) return t('servers.status.connected');
    if (isDiscovered) return t('servers.status.available');
    if (server.lastConnectedAtMs === null) return server.host;
    return t('servers.status.lastConnected', { date: new Date(server.lastConnectedAtMs) });
  }

  function openServer() {
    if (server.pairingState === 'revoked') return openPairing(server);
    connect(server.id);
    goHome();
  }

  return (
    <>
      <GroupItem
        icon={isConnected ? 'desktop' : 'desktop-outline'}
        iconTone={isConnected ? 'filled' : 'tonal'}
        title={server.name}
        caption={describeStatus()}
        trailing={<MoreButton name={server.name} onPress={() => setIsMenuOpen(true)} />}
        onPress={openServer}
        onLongPress={() => setIsMenuOpen(true)}
      />
      <ServerMenu server={server} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}
