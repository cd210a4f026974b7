import { memo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { CurrentTrack } from './current-track';
import { QueueCell } from './queue-cell';
import type { QueueItem, RowItem, SectionItem } from './queue-layout';
import { queueStyles } from './queue-metrics';
import { QueuedRow } from './queued-row';
import { SectionHeader } from './section-header';

interface QueueListItemProps {
  item: QueueItem;
  /** The copy of a section header at the top of the viewport, which a drag does not move. */
  isSticky: boolean;
  onOpenMenu(item: RowItem | SectionItem): void;
}

/** An edit builds every item anew, but changes only a few. */
function arePropsEqual(
  { item: previousItem, ...previous }: QueueListItemProps,
  { item: nextItem, ...next }: QueueListItemProps,
) {
  return shallow(previousItem, nextItem) && shallow(previous, next);
}

export const QueueListItem = memo(function QueueListItem(props: QueueListItemProps) {
  const { item, isSticky, onOpenMenu } = props;
  const content = <ItemContent item={item} onOpenMenu={onOpenMenu} />;
  if (isSticky) return <View style={[queueStyles.column, { height: item.height }]}>{content}</View>;
  return <QueueCell item={item}>{content}</QueueCell>;
}, arePropsEqual);

function ItemContent({ item, onOpenMenu }: Omit<QueueListItemProps, 'isSticky'>) {
  if (item.type === 'currentTrack') return <CurrentTrack />;
  if (item.type === 'section') return <SectionHeader item={item} onOpenMenu={onOpenMenu} />;
  const { row, isFirst, isLast } = item;
  return <QueuedRow row={row} isFirst={isFirst} isLast={isLast} onOpenMenu={onOpenMenu} />;
}
