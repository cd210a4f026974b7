import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState } from 'react';
import {
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { LoadingState } from '@/components/loading-state';
import type { RowListing } from '@/queue/queue-contents';
import { useQueue } from '@/queue/queue-provider';
import { groupBySection } from '@/queue/queue-sections';
import { useSessionState } from '@/session/session-provider';

import { DragOverlay } from './drag-overlay';
import { RowMenu, SectionMenu } from './item-menus';
import { layOutItems, type RowItem, type SectionItem } from './queue-layout';
import { QueueListItem } from './queue-list-item';
import { getItemHeights, queueStyles } from './queue-metrics';
import { RowDragProvider, useRowDrag } from './row-drag-provider';
import { useDragMotion } from './use-drag-motion';
import { useRowDragController } from './use-row-drag-controller';

const SCROLL_EVENT_INTERVAL_MS = 16;

/** Exposes scrolling as a gesture, so that a drag handle can take precedence over it. */
function GestureScrollView(props: ScrollViewProps) {
  const { scrollGesture } = useRowDrag();
  return (
    <GestureDetector gesture={scrollGesture} touchAction="pan-y">
      <ScrollView scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS} {...props} />
    </GestureDetector>
  );
}

export function QueueList({ listing }: { listing: RowListing }) {
  const queue = useQueue();
  const { fontScale } = useWindowDimensions();
  const hasCurrentTrack = useSessionState(({ nowPlaying }) => nowPlaying?.playState !== 'stopped');
  const [menuItem, setMenuItem] = useState<RowItem | SectionItem | null>(null);
  const heights = getItemHeights(fontScale);
  // Short, since a change of scroll direction renders most of it in one task. The first paint has none.
  const drawDistance = useDeferredValue(2 * heights.row, 0);
  const sections = groupBySection(listing);
  const latestItems = layOutItems(sections, hasCurrentTrack, heights);
  const motion = useDragMotion();
  const { listRef, onViewportLayout, onContentSizeChange } = motion;
  const rowDrag = useRowDragController(latestItems, motion);
  const items = useStore(rowDrag.store, ({ drag }) => drag?.items ?? latestItems);
  const stickyIndices = items.filter(({ type }) => type === 'section').map(({ index }) => index);
  const closeMenu = () => setMenuItem(null);

  return (
    <RowDragProvider value={rowDrag}>
      <View style={styles.viewport} onLayout={onViewportLayout}>
        <FlashList
          ref={listRef}
          data={items}
          renderItem={({ item, target }) => (
            <QueueListItem
              item={item}
              isSticky={target === 'StickyHeader'}
              onOpenMenu={setMenuItem}
            />
          )}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          drawDistance={drawDistance}
          stickyHeaderIndices={stickyIndices}
          // It would scroll after a row that has been moved away from the top of the viewport.
          maintainVisibleContentPosition={{ disabled: true }}
          renderScrollComponent={GestureScrollView}
          contentContainerStyle={queueStyles.listContent}
          onContentSizeChange={onContentSizeChange}
          onEndReached={queue.loadMoreRows}
          onEndReachedThreshold={3}
          ListFooterComponent={listing.isComplete ? null : LoadingState}
        />
        <DragOverlay motion={motion} height={heights.row} />
      </View>
      {menuItem?.type === 'row' && <RowMenu item={menuItem} onClose={closeMenu} />}
      {menuItem?.type === 'section' && (
        <SectionMenu section={menuItem.section} sections={sections} onClose={closeMenu} />
      )}
    </RowDragProvider>
  );
}

// Clips a sticky header while the next one pushes it out.
const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
