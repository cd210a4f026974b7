import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet';
import { Group } from '@/components/group';
import { GroupItem } from '@/components/group-item';
import { useDevice } from '@/device/device-provider';
import { formatAddress, type SocketAddress } from '@/device/sockets';
import { PLAYER_PRODUCTS, type PlayerProduct } from '@/player/server-info';
import { useServers } from '@/servers/servers-provider';

/** Several players advertise themselves as iTunes, so the player itself is asked what it is. */
function useDetectedProduct(address: SocketAddress | undefined): PlayerProduct {
  const { probePlayer, discovery } = useServers();
  const [product, setProduct] = useState<PlayerProduct>('unknown');

  useEffect(() => {
    if (!address) return;
    const { discoveredServers } = discovery.store.getState();
    const advertised = discoveredServers.find(
      (server) => formatAddress(server) === formatAddress(address),
    );
    void probePlayer(advertised ?? address).then((probe) => {
      if (probe.type === 'answered') setProduct(probe.responder.serverInfo.product);
    });
  }, [address, discovery, probePlayer]);

  return product;
}

/** Where to type the code. The user can pick another kind of player than the detected one. */
export function PairingInstructions({ address }: { address: SocketAddress | undefined }) {
  const { t } = useTranslation();
  const { deviceName } = useDevice().system;
  const detectedProduct = useDetectedProduct(address);
  const [chosenProduct, setChosenProduct] = useState<PlayerProduct>();
  const [isChoosing, setIsChoosing] = useState(false);
  const product = chosenProduct ?? detectedProduct;

  return (
    <>
      <Group title={t('pairing.whereToType')}>
        <GroupItem
          icon="desktop-outline"
          title={t(`pairing.products.${product}.name`)}
          caption={t(`pairing.products.${product}.steps`, { deviceName })}
        />
        <GroupItem
          icon="swap-horizontal"
          title={t('pairing.otherPlayer')}
          onPress={() => setIsChoosing(true)}
        />
      </Group>
      {isChoosing && (
        <ActionSheet
          title={t('pairing.whichPlayer')}
          onClose={() => setIsChoosing(false)}
          actions={PLAYER_PRODUCTS.map((option) => ({
            label: t(`pairing.products.${option}.name`),
            isChecked: option === product,
            onPress: () => setChosenProduct(option),
          }))}
        />
      )}
    </>
  );
}
