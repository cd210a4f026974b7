import { useTranslation } from 'react-i18next';

import { describeError } from '@/notices/describe-error';

import { Button } from './button';
import { EmptyState } from './empty-state';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="error"
      title={t('errors.loadFailedTitle')}
      hint={describeError(error)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={() => onRetry()} />
    </EmptyState>
  );
}
