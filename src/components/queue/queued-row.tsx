import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { MoreButton } from '@/components/more-button';
import { useQueue } from '@/queue/queue-provider';
import { useSessionState } from '@/session/session-provider';
import { useSetting } from '@/settings/settings-provider';

import { DragHandle } from './drag-handle';
import type { RowItem } from './queue-layout';
import { SwipeToRemove } from './swipe-to-remove';
import { getTrackTexts, TrackArtwork, TrackRow } from './track-row';
import { usePressGuard } from './use-press-guard';
import { useRowActions } from './use-row-actions';

interface QueuedRowProps extends Omit<RowItem, 'type'> {
  onOpenMenu(item: RowItem): void;
}

export function QueuedRow({ row, isFirst, isLast, onOpenMenu }: QueuedRowProps) {
  const { t } = useTranslation();
  const queue = useQueue();
  const capabilities = useSessionState((state) => state.capabilities?.queue);
  const isEnabled = useSessionState((state) => state.areControlsEnabled);
  const [dragByArt] = useSetting('dragByArt');
  const { title } = getTrackTexts(t, row);
  const actions = useRowActions({ row, isFirst, isLast });
  const { onActiveChange, isPressAllowed } = usePressGuard();
  const gestureProps = { rowKey: row.key, isEnabled, onActiveChange };

  function playRow() {
    if (isPressAllowed()) void queue.playRow(row);
  }

  function openMenu() {
    if (isPressAllowed()) onOpenMenu({ type: 'row', row, isFirst, isLast });
  }

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    actions.find(({ label }) => label === nativeEvent.actionName)?.onPress();
  }

  const artwork = <TrackArtwork track={row} />;
  const isArtworkHandle = capabilities?.canMove && dragByArt;
  const trailing = capabilities?.canMove ? (
    <DragHandle {...gestureProps}>
      <IconButton
        icon="menu-outline"
        tone="plain"
        label={t('queue.actions.reorder', { name: title })}
        disabled={!isEnabled}
        onPress={openMenu}
      />
    </DragHandle>
  ) : (
    isEnabled && actions.length > 0 && <MoreButton name={title} onPress={openMenu} />
  );
  const trackRow = (
    <TrackRow
      track={row}
      leading={isArtworkHandle ? <DragHandle {...gestureProps}>{artwork}</DragHandle> : artwork}
      trailing={trailing}
      disabled={!isEnabled}
      onPress={playRow}
      onLongPress={openMenu}
      accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={runAccessibilityAction}
    />
  );
  if (!capabilities?.canRemove) return trackRow;
  return <SwipeToRemove {...gestureProps}>{trackRow}</SwipeToRemove>;
}
