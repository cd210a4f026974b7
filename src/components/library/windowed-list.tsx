import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import range from 'lodash/range';
import { type ReactElement, useDeferredValue, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { clampLineWindow, createLineWindow, extendLineWindow } from '@/library/line-window';
import { SPACING } from '@/theme/tokens';

const DRAW_DISTANCE = 250;
/** FlashList guesses the size of its first lines, and gives later ones the measured average. */
const INITIAL_LINE_COUNT = 100;

export interface Viewport {
  firstLineIndex: number;
  lastLineIndex: number;
  /** How far the first line is scrolled above the top edge. */
  scrollOffset: number;
}

interface WindowedListProps extends Pick<
  FlashListProps<number>,
  'ListFooterComponent' | 'refreshControl' | 'showsVerticalScrollIndicator'
> {
  lineCount: number;
  /** Called once. To jump elsewhere, give the list a new `key`. */
  getInitialViewport(): Omit<Viewport, 'lastLineIndex'>;
  getLineType(lineIndex: number): string;
  /** `isPositioned` is false while lines are laid out only to reach the initial viewport. */
  renderLine(lineIndex: number, isPositioned: boolean): ReactElement | null;
  onViewportChange(viewport: Viewport): void;
}

/** A FlashList of any length. It holds a window of the lines, which scrolling extends. */
export function WindowedList({
  lineCount,
  getInitialViewport,
  getLineType,
  renderLine,
  onViewportChange,
  ...listProps
}: WindowedListProps) {
  const listRef = useRef<FlashListRef<number>>(null);
  const [initial] = useState(getInitialViewport);
  const [lineWindow, setLineWindow] = useState(() => createLineWindow(initial.firstLineIndex));
  const [isPositioned, setIsPositioned] = useState(
    initial.firstLineIndex === 0 && initial.scrollOffset <= 0,
  );
  const [isMeasured, setIsMeasured] = useState(false);
  // The lines beyond the edges wait until the visible ones have been painted.
  const drawDistance = useDeferredValue(isMeasured && isPositioned ? DRAW_DISTANCE : 0);
  const { start, end } = clampLineWindow(lineWindow, lineCount);

  // `initialScrollIndex` leaves a gap after the initial line in FlashList 2.0.
  function scrollToInitialViewport() {
    const list = listRef.current;
    if (!list || isPositioned) return;
    const maxOffset = list.getChildContainerDimensions().height - list.getWindowSize().height;
    const lineOffset = list.getLayout(initial.firstLineIndex - start)?.y ?? maxOffset;
    const offset = Math.min(lineOffset + initial.scrollOffset, maxOffset);
    if (offset < 1) setIsPositioned(true);
    else list.scrollToOffset({ offset, animated: false });
  }

  function reportViewport() {
    const list = listRef.current;
    if (!list || !isPositioned) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    const firstLayout = list.getLayout(startIndex);
    if (!firstLayout) return;
    const firstLineIndex = start + startIndex;
    const scrollOffset = list.getAbsoluteLastScrollOffset() - firstLayout.y;
    onViewportChange({ firstLineIndex, lastLineIndex: start + endIndex, scrollOffset });
    setLineWindow(extendLineWindow(lineWindow, firstLineIndex));
  }

  function handleScroll() {
    if (isPositioned) reportViewport();
    // An initial scroll that uncovers no new line is followed by no layout commit.
    else requestAnimationFrame(() => setIsPositioned(true));
  }

  function handleLayoutCommit() {
    setIsMeasured(true);
    if (isPositioned) reportViewport();
    else if (listRef.current?.getAbsoluteLastScrollOffset()) setIsPositioned(true);
  }

  return (
    <FlashList
      ref={listRef}
      data={range(start, isMeasured ? end : Math.min(end, start + INITIAL_LINE_COUNT))}
      keyExtractor={String}
      getItemType={getLineType}
      renderItem={({ item }) => renderLine(item, isPositioned)}
      drawDistance={drawDistance}
      onLoad={scrollToInitialViewport}
      onScroll={handleScroll}
      onCommitLayoutEffect={handleLayoutCommit}
      contentContainerStyle={styles.content}
      ListFooterComponentStyle={styles.footer}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SPACING.sm },
  footer: { flexGrow: 1 },
});
