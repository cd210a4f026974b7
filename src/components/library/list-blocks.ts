import type { ReactElement } from 'react';

import type { BlockLayout } from '@/library/list-lines';
import type { RowQuery } from '@/library/list-queries';
import { getColumnCount } from '@/library/pane-layout';
import { findPage, type LoadedPages } from '@/library/use-pages';
import type { SettingValues } from '@/settings/settings-schema';

export interface RowBlock {
  type: SettingValues['viewMode'];
  query: RowQuery;
}

/** An `element` is one line, such as a hero or a heading. */
export type ListBlock = RowBlock | { type: 'element'; element: ReactElement };

/** A block whose length is not known yet gets `pendingRowCount` rows. */
export function layOutBlocks(
  blocks: ListBlock[],
  pages: LoadedPages,
  { contentWidth, pendingRowCount }: { contentWidth: number; pendingRowCount: number },
): BlockLayout[] {
  return blocks.map(({ type }, blockIndex) => {
    if (type === 'element') return { rowCount: 1, columnCount: 1 };
    return {
      rowCount: findPage(pages, { blockIndex, rowIndex: 0 })?.totalCount ?? pendingRowCount,
      columnCount: type === 'grid' ? getColumnCount(contentWidth) : 1,
    };
  });
}
