import isEqual from 'lodash/isEqual';
import range from 'lodash/range';
import { useRef, useState } from 'react';

import { useLibraryBrowser } from '@/library/library-browser-provider';
import {
  type BlockLayout,
  findLineStart,
  getLineIndex,
  getPageIndex,
  listNearbyPages,
  type ListPosition,
  type PageAddress,
  type RowAddress,
  TOP_POSITION,
} from '@/library/list-lines';

import type { Viewport } from './windowed-list';

function listPagesAt({ blockIndex, rowIndex }: RowAddress): PageAddress[] {
  return [{ blockIndex, pageIndex: getPageIndex(rowIndex) }];
}

/** Tracks where a list is scrolled to. It re-renders only when other pages come near. */
export function useListPosition(positionKey: string | undefined) {
  const { listPositions } = useLibraryBrowser();
  const [initialPosition] = useState(
    () => (positionKey !== undefined && listPositions.get(positionKey)) || TOP_POSITION,
  );
  const positionRef = useRef(initialPosition);
  const visibleRowCountRef = useRef(0);
  const isScrollingUpRef = useRef(false);
  const [nearbyPages, setNearbyPages] = useState(() => listPagesAt(initialPosition));
  const [jumpCount, setJumpCount] = useState(0);

  function savePosition(position: ListPosition) {
    positionRef.current = position;
    if (positionKey !== undefined) listPositions.set(positionKey, position);
  }

  function getViewport(layouts: BlockLayout[]) {
    const position = positionRef.current;
    return { firstLineIndex: getLineIndex(layouts, position), scrollOffset: position.scrollOffset };
  }

  function trackViewport(layouts: BlockLayout[], viewport: Viewport) {
    const first = findLineStart(layouts, viewport.firstLineIndex);
    const last = findLineStart(layouts, viewport.lastLineIndex);
    if (!first || !last) return;
    const lineDelta = viewport.firstLineIndex - getViewport(layouts).firstLineIndex;
    if (lineDelta !== 0) isScrollingUpRef.current = lineDelta < 0;
    const lineCount = viewport.lastLineIndex - viewport.firstLineIndex + 1;
    visibleRowCountRef.current = lineCount * (layouts[first.blockIndex]?.columnCount ?? 1);
    savePosition({ ...first, scrollOffset: viewport.scrollOffset });
    const pages = listNearbyPages(layouts, {
      first,
      last,
      isScrollingUp: isScrollingUpRef.current,
    });
    if (!isEqual(pages, nearbyPages)) setNearbyPages(pages);
  }

  /** Only those of the first visible block. */
  function listVisibleRows(): RowAddress[] {
    const { blockIndex, rowIndex } = positionRef.current;
    return range(visibleRowCountRef.current).map((offset) => ({
      blockIndex,
      rowIndex: rowIndex + offset,
    }));
  }

  function jumpToRow(address: RowAddress) {
    visibleRowCountRef.current = 0;
    isScrollingUpRef.current = false;
    savePosition({ ...address, scrollOffset: 0 });
    setNearbyPages(listPagesAt(address));
    setJumpCount((count) => count + 1);
  }

  return {
    initialPosition,
    nearbyPages,
    jumpCount,
    getViewport,
    trackViewport,
    listVisibleRows,
    jumpToRow,
  };
}
