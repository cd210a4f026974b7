import { View } from 'react-native';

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

export function QueueListItem({ item, isSticky, onOpenMenu }: QueueListItemProps) {
  const content = <ItemContent item={item} onOpenMenu={onOpenMenu} />;
  if (isSticky) return <View style={[queueStyles.column, { height: item.height }]}>{content}</View>;
  return <QueueCell item={item}>{content}</QueueCell>;
}

function ItemContent({ item, onOpenMenu }: Omit<QueueListItemProps, 'isSticky'>) {
  if (item.type === 'currentTrack') return <CurrentTrack />;
  if (item.type === 'section') return <SectionHeader item={item} onOpenMenu={onOpenMenu} />;
  const { row, isFirst, isLast } = item;
  return <QueuedRow row={row} isFirst={isFirst} isLast={isLast} onOpenMenu={onOpenMenu} />;
}
