import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useLibraryBrowser } from '@/library/library-browser-provider';

export function EmptyListState() {
  const { t } = useTranslation();
  const { refreshLibrary } = useLibraryBrowser();
  return (
    <EmptyState
      icon="file-tray-outline"
      title={t('library.empty.title')}
      hint={t('library.empty.hint')}
    >
      <Button
        label={t('library.empty.refresh')}
        icon="refresh"
        tone="tonal"
        onPress={refreshLibrary}
      />
    </EmptyState>
  );
}
