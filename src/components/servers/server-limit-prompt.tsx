import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { MAX_SAVED_SERVERS } from '@/servers/saved-server';
import { useSavedServers, useServers } from '@/servers/servers-provider';

/** Asks which server to forget while one more is paired than can be saved. */
export function ServerLimitPrompt() {
  const { t } = useTranslation();
  const { forgetServer } = useServers();
  const { savedServers, overflowServer } = useSavedServers();
  const [isChoosing, setIsChoosing] = useState(false);
  if (!overflowServer) return null;

  return (
    <Callout
      icon="desktop-outline"
      tone="selected"
      title={t('servers.limit.title')}
      text={t('servers.limit.text', { limit: MAX_SAVED_SERVERS, name: overflowServer.name })}
    >
      <Button label={t('servers.limit.choose')} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <ActionSheet
          title={t('servers.limit.question')}
          onClose={() => setIsChoosing(false)}
          actions={[...savedServers, overflowServer].map(({ id, name }) => ({
            icon: 'trash-outline',
            label: name,
            onPress: () => forgetServer(id),
          }))}
        />
      )}
    </Callout>
  );
}
