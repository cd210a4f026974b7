import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('errors.unexpected')}
      hint={t('errors.crashHint')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={retry} />
    </EmptyState>
  );
}
