import { router, useIsFocused } from 'expo-router';
import differenceBy from 'lodash/differenceBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/group';
import { GroupItem } from '@/components/group-item';
import { IconButton } from '@/components/icon-button';
import { ScrollPage } from '@/components/scroll-page';
import { openPairing } from '@/navigation/navigate';
import { useDiscovery, useSavedServers, useServers } from '@/servers/servers-provider';

import { AddAddressDialog } from './add-address-dialog';
import { NoServersState } from './no-servers-state';
import { SavedServerItem } from './saved-server-item';
import { ServerLimitPrompt } from './server-limit-prompt';

export function ServersPage() {
  const { t } = useTranslation();
  const { rescan } = useServers().discovery;
  const { savedServers } = useSavedServers();
  const discovery = useDiscovery(useIsFocused());
  const [isAddingAddress, setIsAddingAddress] = useState(false);
  const unpairedServers = differenceBy(discovery.discoveredServers, savedServers, 'id');
  const isEmpty = savedServers.length + unpairedServers.length === 0;
  const rescanButton = (
    <IconButton
      icon="refresh"
      label={t('servers.rescan')}
      disabled={discovery.scanStatus === 'scanning'}
      onPress={rescan}
    />
  );

  return (
    <ScrollPage title={t('servers.title')} navigation="menu" actions={!isEmpty && rescanButton}>
      {isEmpty && <NoServersState discovery={discovery} onRescan={rescan} />}
      <ServerLimitPrompt />
      {savedServers.length > 0 && (
        <Group title={t('servers.saved')}>
          {savedServers.map((server) => (
            <SavedServerItem
              key={server.id}
              server={server}
              isDiscovered={discovery.discoveredServers.some(({ id }) => id === server.id)}
            />
          ))}
        </Group>
      )}
      {unpairedServers.length > 0 && (
        <Group title={t('servers.discovered')}>
          {unpairedServers.map((server) => (
            <GroupItem
              key={server.id}
              icon="desktop-outline"
              iconTone="selected"
              title={server.name}
              caption={t('servers.status.unpaired')}
              onPress={() => openPairing(server)}
            />
          ))}
        </Group>
      )}
      <Group title={t('servers.missing')}>
        {!isEmpty && (
          <GroupItem
            icon="key-outline"
            title={t('servers.pairWithCode')}
            onPress={() => openPairing()}
          />
        )}
        <GroupItem
          icon="add"
          title={t('servers.address.title')}
          onPress={() => setIsAddingAddress(true)}
        />
        <GroupItem
          icon="help-buoy-outline"
          title={t('connection.help.title')}
          onPress={() => router.navigate('/connection-help')}
        />
      </Group>
      {isAddingAddress && <AddAddressDialog onClose={() => setIsAddingAddress(false)} />}
    </ScrollPage>
  );
}
