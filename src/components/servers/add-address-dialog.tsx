import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { TextInputDialog } from '@/components/text-input-dialog';
import { goHome, openPairing } from '@/navigation/navigate';
import { useServers } from '@/servers/servers-provider';
import { useSession } from '@/session/session-provider';

export function AddAddressDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { addByAddress } = useServers();
  const { connect } = useSession();
  const isOpen = useRef(false);

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  async function submitAddress(typedText: string) {
    const result = await addByAddress(typedText);
    // The user may have cancelled while the address was being tried.
    if (!isOpen.current) return;
    if (result.type === 'failed') return t(`servers.address.errors.${result.errorCode}`);
    if (result.type === 'unpaired') return openPairing(result.address);
    connect(result.serverId);
    goHome();
  }

  return (
    <TextInputDialog
      title={t('servers.address.title')}
      message={t('servers.address.message')}
      fieldLabel={t('servers.address.field')}
      confirmLabel={t('servers.address.confirm')}
      inputProps={{ inputMode: 'url', autoCapitalize: 'none', autoCorrect: false }}
      onSubmit={submitAddress}
      onClose={onClose}
    />
  );
}
