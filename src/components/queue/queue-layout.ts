import type { QueueRow } from '@/queue/queue-contents';
import type { SectionRows } from '@/queue/queue-sections';

export interface RowItem {
  type: 'row';
  row: QueueRow;
  isFirst: boolean;
  isLast: boolean;
}

export interface SectionItem {
  type: 'section';
  section: SectionRows;
  isOnlySection: boolean;
}

type ItemContent = RowItem | SectionItem | { type: 'currentTrack' };

/** An item carries its `index` because FlashList does not render a cell again for a new one. */
export type QueueItem = ItemContent & { key: string; index: number; top: number; height: number };

/** Every height is fixed, so a drag can compute the position of cells that are not rendered. */
export type ItemHeights = Record<QueueItem['type'], number>;

export function layOutItems(
  sections: SectionRows[],
  hasCurrentTrack: boolean,
  heights: ItemHeights,
): QueueItem[] {
  const items: QueueItem[] = [];
  const firstRow = sections.at(0)?.rows.at(0);
  const lastRow = sections.at(-1)?.rows.at(-1);
  const isOnlySection = sections.length === 1;
  let top = 0;

  function appendItem(key: string, content: ItemContent) {
    const height = heights[content.type];
    items.push({ ...content, key, index: items.length, top, height });
    top += height;
  }

  if (hasCurrentTrack) appendItem('current-track', { type: 'currentTrack' });
  for (const [sectionIndex, section] of sections.entries()) {
    appendItem(`section-${sectionIndex}`, { type: 'section', section, isOnlySection });
    for (const row of section.rows) {
      appendItem(row.key, { type: 'row', row, isFirst: row === firstRow, isLast: row === lastRow });
    }
  }
  return items;
}
