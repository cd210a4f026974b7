import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { useSelectedServer } from '@/components/connection/use-selected-server';
import { goHome } from '@/navigation/navigate';
import { useSession, useSessionState } from '@/session/session-provider';

/** Says why Pairing opened by itself, and leaves when the old pairing turns out to work. */
export function PairingReason() {
  const { t } = useTranslation();
  const { retry } = useSession();
  const server = useSelectedServer();
  const problemType = useSessionState((state) => state.problem?.type);
  const isRetrying = useSessionState((state) => state.isRetrying);
  const isConnected = useSessionState(({ state }) => state === 'connected');
  const [wasLoginRefused] = useState(problemType === 'loginRefused');

  useEffect(() => {
    if (wasLoginRefused && isConnected) goHome();
  }, [wasLoginRefused, isConnected]);

  if (problemType !== 'pairingRevoked' && problemType !== 'loginRefused') return null;
  return (
    <Callout
      icon="key-outline"
      tone="error"
      title={t(`connection.problems.${problemType}`)}
      text={t(`pairing.reasons.${problemType}`, { name: server?.name ?? '' })}
    >
      {problemType === 'loginRefused' && (
        <Button tone="tonal" label={t('pairing.tryAgain')} disabled={isRetrying} onPress={retry} />
      )}
    </Callout>
  );
}
