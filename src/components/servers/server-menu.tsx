import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet';
import { Dialog } from '@/components/dialog';
import { TextInputDialog } from '@/components/text-input-dialog';
import { formatAddress } from '@/device/sockets';
import type { SavedServer } from '@/servers/saved-server';
import { useServers } from '@/servers/servers-provider';

const MAX_NAME_LENGTH = 60;

interface ServerMenuProps {
  server: SavedServer;
  isOpen: boolean;
  onClose(): void;
}

/** The rename and forget actions of a saved server, with their dialogs. */
export function ServerMenu({ server, isOpen, onClose }: ServerMenuProps) {
  const { t } = useTranslation();
  const { renameServer, forgetServer } = useServers();
  const [dialog, setDialog] = useState<'rename' | 'forget' | null>(null);

  if (dialog === 'rename') {
    return (
      <TextInputDialog
        title={t('servers.renameTitle')}
        fieldLabel={t('common.name')}
        initialText={server.name}
        inputProps={{ maxLength: MAX_NAME_LENGTH }}
        confirmLabel={t('common.save')}
        onSubmit={(name) => renameServer(server.id, name)}
        onClose={() => setDialog(null)}
      />
    );
  }
  if (dialog === 'forget') {
    return (
      <Dialog
        isDestructive
        title={t('servers.forgetTitle', { name: server.name })}
        message={t('servers.forgetMessage')}
        confirmLabel={t('servers.forget')}
        onConfirm={() => forgetServer(server.id)}
        onClose={() => setDialog(null)}
      />
    );
  }
  if (!isOpen) return null;
  return (
    <ActionSheet
      title={server.name}
      caption={formatAddress(server)}
      onClose={onClose}
      actions={[
        { icon: 'create-outline', label: t('common.rename'), onPress: () => setDialog('rename') },
        {
          icon: 'trash-outline',
          label: t('servers.forget'),
          isDestructive: true,
          onPress: () => setDialog('forget'),
        },
      ]}
    />
  );
}
