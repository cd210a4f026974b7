import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { LoadingState } from '@/components/loading-state';
import { ServerLimitPrompt } from '@/components/servers/server-limit-prompt';
import { Spinner } from '@/components/spinner';
import { useDevice } from '@/device/device-provider';
import type { PairingState } from '@/pairing/pairing';

import { PairingCode } from './pairing-code';

export function PairingStatus({ state, onRetry }: { state: PairingState; onRetry(): void }) {
  const { t } = useTranslation();
  const { system } = useDevice();

  switch (state.type) {
    case 'idle':
    case 'starting':
      return <LoadingState />;
    case 'waiting':
      return <PairingCode prompt={state} />;
    case 'limitReached':
      return <ServerLimitPrompt />;
    case 'locating':
    case 'paired':
      return (
        <EmptyState icon="checkmark" title={t('pairing.accepted')} hint={t('pairing.connecting')}>
          <Spinner />
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState
          icon={state.reason === 'timedOut' ? 'hourglass-outline' : 'alert-circle-outline'}
          tone="error"
          title={t(`pairing.failures.${state.reason}.title`)}
          hint={t(`pairing.failures.${state.reason}.hint`)}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
          {state.reason === 'permissionDenied' && (
            <Button
              tone="tonal"
              label={t('common.openSettings')}
              onPress={system.openAppSettings}
            />
          )}
        </EmptyState>
      );
  }
}
