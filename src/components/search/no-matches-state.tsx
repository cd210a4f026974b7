import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';

export function NoMatchesState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('search.noMatches.title')}
      hint={t('search.noMatches.hint')}
    />
  );
}
