import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/section-label';
import type { BlockLayout, RowAddress } from '@/library/list-lines';
import { CELL_GAP, getCellWidth } from '@/library/pane-layout';
import { findStartingDisc, getParentType } from '@/library/row-rules';
import { findPage, findRow, type LoadedPages } from '@/library/use-pages';
import { PAGE_GUTTER } from '@/theme/tokens';

import { LibraryCell } from './library-cell';
import type { RowBlock } from './list-blocks';
import { SkeletonCell } from './skeleton-cell';

interface RowLineProps extends RowBlock, BlockLayout, RowAddress {
  pages: LoadedPages;
  contentWidth: number;
}

/** One row of a list, or one line of cards, starting at `rowIndex`. */
export function RowLine(props: RowLineProps) {
  const { type, query, pages, blockIndex, rowIndex, rowCount, columnCount, contentWidth } = props;
  const cellWidth = getCellWidth(contentWidth, columnCount);
  const indexes = range(rowIndex, Math.min(rowIndex + columnCount, rowCount));

  return (
    <View style={[styles.line, type === 'grid' && styles.cards, { width: contentWidth }]}>
      {getParentType(query) === 'album' && (
        <DiscHeading pages={pages} blockIndex={blockIndex} rowIndex={rowIndex} />
      )}
      {indexes.map((index, columnIndex) => {
        const row = findRow(pages, { blockIndex, rowIndex: index });
        // Keyed by column, so that a recycled line reuses its cells.
        return row ? (
          <LibraryCell
            key={columnIndex}
            viewMode={type}
            width={cellWidth}
            row={row}
            query={query}
            index={index}
          />
        ) : (
          <SkeletonCell key={columnIndex} viewMode={type} width={cellWidth} />
        );
      })}
    </View>
  );
}

function DiscHeading({ pages, blockIndex, rowIndex }: RowAddress & { pages: LoadedPages }) {
  const { t } = useTranslation();
  const row = findRow(pages, { blockIndex, rowIndex });
  const previousRow = findRow(pages, { blockIndex, rowIndex: rowIndex - 1 });
  const firstPage = findPage(pages, { blockIndex, rowIndex: 0 });
  const number = row && firstPage && findStartingDisc(row, previousRow, firstPage.rows);
  return number ? <SectionLabel title={t('library.disc', { number })} /> : null;
}

const styles = StyleSheet.create({
  line: { marginLeft: PAGE_GUTTER, paddingBottom: CELL_GAP },
  cards: { flexDirection: 'row', gap: CELL_GAP },
});
