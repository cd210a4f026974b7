import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/error-state';
import { useLibraryBrowser } from '@/library/library-browser-provider';
import { countLines, findLineStart, getLineIndex } from '@/library/list-lines';
import { findRow, usePages } from '@/library/use-pages';
import type { ListQuery } from '@/player/library';
import { useTheme } from '@/theme/theme-provider';
import { PAGE_GUTTER } from '@/theme/tokens';

import { usePane } from './browse-pane';
import { EmptyListState } from './empty-list-state';
import { LETTER_RAIL_WIDTH, LetterRail } from './letter-rail';
import { layOutBlocks, type ListBlock } from './list-blocks';
import { RetryBar } from './retry-bar';
import { RowLine } from './row-line';
import { useListPosition } from './use-list-position';
import { type Viewport, WindowedList } from './windowed-list';

const SKELETON_ROW_COUNT = 24;
const NO_PAGES = {};

interface PagedListProps {
  blocks: ListBlock[];
  /** A list that is mounted again with the same key opens where it was left. */
  positionKey?: string;
  /** The query of the first block, if the list has an A to Z rail. */
  letterQuery?: ListQuery;
  emptyState?: ReactElement;
  /** The height of whatever floats above the top of the list. */
  topInset?: number;
  onViewportChange?(viewport: Viewport): void;
}

/** Shows lists of any length, and loads only the pages near the viewport. */
export function PagedList(props: PagedListProps) {
  const { blocks, positionKey, letterQuery, emptyState, topInset, onViewportChange } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { catalog, width, selectedCollection } = usePane();
  const { findLetterIndex, refreshLibrary, retryFailedQueries } = useLibraryBrowser();
  const {
    initialPosition,
    nearbyPages,
    jumpCount,
    getViewport,
    trackViewport,
    listVisibleRows,
    jumpToRow,
  } = useListPosition(positionKey);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const queries = blocks.map((block) => (block.type === 'element' ? null : block.query));
  const { pages, error } = usePages(catalog, queries, nearbyPages);
  const contentWidth = width - PAGE_GUTTER - (letterQuery ? LETTER_RAIL_WIDTH : PAGE_GUTTER);
  const pendingRowCount = error ? 0 : initialPosition.rowIndex + SKELETON_ROW_COUNT;
  const layouts = layOutBlocks(blocks, pages, { contentWidth, pendingRowCount });
  const isEmpty = layouts.every(({ rowCount }, index) => !queries[index] || rowCount === 0);
  const columnCounts = layouts.map(({ columnCount }) => columnCount);

  /** A detail pane takes columns from a grid, which would push the selected card out of view. */
  function getInitialViewport() {
    const selectedCard =
      selectedCollection &&
      listVisibleRows().find(
        (address) =>
          blocks[address.blockIndex]?.type === 'grid' &&
          findRow(pages, address)?.id === selectedCollection.id,
      );
    if (!selectedCard) return getViewport(layouts);
    return { firstLineIndex: getLineIndex(layouts, selectedCard), scrollOffset: 0 };
  }

  function getLineType(lineIndex: number) {
    return String(findLineStart(layouts, lineIndex)?.blockIndex);
  }

  function renderLine(lineIndex: number, isPositioned: boolean) {
    const address = findLineStart(layouts, lineIndex);
    const block = address && blocks[address.blockIndex];
    const layout = address && layouts[address.blockIndex];
    if (!block || !layout) return null;
    if (block.type === 'element') return block.element;
    return (
      <RowLine
        {...block}
        {...layout}
        {...address}
        pages={isPositioned ? pages : NO_PAGES}
        contentWidth={contentWidth}
      />
    );
  }

  async function jumpToLetter(query: ListQuery, letter: string) {
    const rowIndex = await findLetterIndex(query, letter);
    if (rowIndex !== null) jumpToRow({ blockIndex: 0, rowIndex });
  }

  async function refreshList() {
    setIsRefreshing(true);
    await refreshLibrary();
    setIsRefreshing(false);
  }

  const emptyFooter = error ? (
    <ErrorState error={error} onRetry={retryFailedQueries} />
  ) : (
    (emptyState ?? <EmptyListState />)
  );

  return (
    <View style={styles.frame}>
      <WindowedList
        // Each of these invalidates the line offsets, so the list starts again from its position.
        key={[jumpCount, isEmpty, width, ...columnCounts].join()}
        lineCount={countLines(layouts)}
        getInitialViewport={getInitialViewport}
        getLineType={getLineType}
        renderLine={renderLine}
        onViewportChange={(viewport) => {
          trackViewport(layouts, viewport);
          onViewportChange?.(viewport);
        }}
        showsVerticalScrollIndicator={!letterQuery}
        ListFooterComponent={isEmpty ? emptyFooter : null}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshList}
            progressViewOffset={topInset}
            colors={[colors.primary]}
            tintColor={colors.primary}
            progressBackgroundColor={colors.surfaceContainerHigh}
          />
        }
      />
      {letterQuery && !isEmpty && (
        <LetterRail onSelect={(letter) => jumpToLetter(letterQuery, letter)} />
      )}
      {error && !isEmpty && (
        <View style={[styles.retryBar, { width: contentWidth }]}>
          <RetryBar message={t('library.pageFailed')} onRetry={retryFailedQueries} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  retryBar: { position: 'absolute', left: PAGE_GUTTER, bottom: PAGE_GUTTER },
});
