import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePane } from '@/components/library/browse-pane';
import { PagedList } from '@/components/library/paged-list';
import { PageHeader } from '@/components/page-header';
import { ThemedText } from '@/components/themed-text';
import { useFirstPage } from '@/library/use-pages';
import type { SearchQuery } from '@/player/library';
import { PAGE_GUTTER, SPACING } from '@/theme/tokens';

import { NoMatchesState } from './no-matches-state';

/** Every match of one kind. */
export function SearchGroupPage({ group, text }: Pick<SearchQuery, 'group' | 'text'>) {
  const { t } = useTranslation();
  const { catalog } = usePane();
  const query: SearchQuery = { type: 'search', libraryId: catalog.selectedLibrary.id, group, text };
  const count = useFirstPage(catalog, query)?.totalCount;

  return (
    <>
      <PageHeader title={t(`library.sections.${group}`)} navigation="back" />
      <ThemedText
        variant="denseTitle"
        color="onSurfaceVariant"
        numberOfLines={2}
        style={styles.count}
      >
        {count === undefined ? text : t('search.resultCount', { count, text })}
      </ThemedText>
      <PagedList blocks={[{ type: 'list', query }]} emptyState={<NoMatchesState />} />
    </>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: PAGE_GUTTER + SPACING.xs, paddingBottom: SPACING.md },
});
