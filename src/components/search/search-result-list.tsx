import { FlashList, type FlashListRef } from '@shopify/flash-list';
import range from 'lodash/range';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/error-state';
import { GroupHeading } from '@/components/group-heading';
import { usePane } from '@/components/library/browse-pane';
import { LibraryCell } from '@/components/library/library-cell';
import { RetryBar } from '@/components/library/retry-bar';
import { SkeletonCell } from '@/components/library/skeleton-cell';
import { CELL_GAP } from '@/library/pane-layout';
import { useSearch, useSearchState } from '@/search/search-provider';
import { getPreviewRowCount, listResultEntries, type ResultEntry } from '@/search/search-results';
import { PAGE_GUTTER } from '@/theme/tokens';

import { NoMatchesState } from './no-matches-state';
import { ResultHeading } from './result-heading';

export function SearchResultList() {
  const rowWidth = usePane().width - 2 * PAGE_GUTTER;
  const results = useSearchState((state) => state.results);
  const listRef = useRef<FlashListRef<ResultEntry>>(null);
  const entries = listResultEntries(results?.groups ?? []);
  const searchText = results?.text;

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [searchText]);

  function renderEntry({ item: entry }: { item: ResultEntry }) {
    if (entry.type === 'heading') return <ResultHeading {...entry} />;
    return (
      <View style={styles.row}>
        <LibraryCell viewMode="list" width={rowWidth} {...entry} />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      getItemType={({ type }) => type}
      // A group that arrives late must appear above the others, not push the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      ListFooterComponent={<SearchStatus hasRows={entries.length > 0} rowWidth={rowWidth} />}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
    />
  );
}

function SearchStatus({ hasRows, rowWidth }: { hasRows: boolean; rowWidth: number }) {
  const { t } = useTranslation();
  const { retrySearch } = useSearch();
  const isSearching = useSearchState((state) => state.isSearching);
  const error = useSearchState((state) => state.results?.error);

  if (hasRows) {
    if (!error || isSearching) return null;
    return <RetryBar message={t('search.incomplete')} onRetry={retrySearch} />;
  }
  if (!isSearching) {
    return error ? <ErrorState error={error} onRetry={retrySearch} /> : <NoMatchesState />;
  }
  return (
    <>
      <GroupHeading title={t('search.searching')} />
      {range(getPreviewRowCount('songs')).map((index) => (
        <View key={index} style={styles.row}>
          <SkeletonCell viewMode="list" width={rowWidth} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_GUTTER, paddingBottom: CELL_GAP },
  row: { paddingBottom: CELL_GAP },
  footer: { flexGrow: 1 },
});
