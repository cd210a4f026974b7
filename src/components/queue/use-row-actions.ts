import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { SheetAction } from '@/components/action-sheet';
import type { IconName } from '@/components/icon';
import type { MoveDirection } from '@/queue/queue-edits';
import { useQueue } from '@/queue/queue-provider';
import { useSessionState } from '@/session/session-provider';

import type { RowItem } from './queue-layout';

const MOVE_ICONS: Record<MoveDirection, IconName> = {
  top: 'return-down-forward',
  up: 'arrow-up',
  down: 'arrow-down',
  end: 'arrow-down-circle-outline',
};

/** A hook of its own, so that a recycled cell does not translate them again. */
function useActionLabels() {
  const { t } = useTranslation();
  return {
    playNow: t('queue.actions.playNow'),
    remove: t('queue.actions.remove'),
    top: t('library.playModes.next'),
    up: t('queue.move.up'),
    down: t('queue.move.down'),
    end: t('queue.move.end'),
  };
}

/** The equivalents of a row's gestures, for its menu and for screen readers. */
export function useRowActions({ row, isFirst, isLast }: Omit<RowItem, 'type'>): SheetAction[] {
  const labels = useActionLabels();
  const queue = useQueue();
  const capabilities = useSessionState((state) => state.capabilities?.queue);
  const isEndListed = useStore(queue.store, ({ contents }) => contents?.isComplete);
  const directions = compact<MoveDirection>([
    !isFirst && 'top',
    !isFirst && 'up',
    !isLast && 'down',
    !isLast && isEndListed && 'end',
  ]);
  const moveActions = directions.map((direction) => ({
    label: labels[direction],
    icon: MOVE_ICONS[direction],
    onPress: () => queue.moveRow(row, direction),
  }));

  const actions: (SheetAction | false | undefined)[] = [
    capabilities?.canJump && {
      label: labels.playNow,
      icon: 'play-outline',
      onPress: () => queue.playRow(row),
    },
    ...(capabilities?.canMove ? moveActions : []),
    capabilities?.canRemove && {
      label: labels.remove,
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => queue.removeRow(row.key),
    },
  ];
  return compact(actions);
}
