import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import type { IconName } from '@/components/icon';
import { ROW_ARTWORK_SIZE } from '@/components/list-row';
import { hasRelatedCollection } from '@/library/related-collections';
import { getParentType, getPlayTarget, listPlayModes } from '@/library/row-rules';
import { getRowCaption, getRowTitle } from '@/library/row-text';
import type { LibraryRow, MediaItem } from '@/player/library';
import type { ListContext, PlayMode } from '@/player/play-request';
import { useQueue } from '@/queue/queue-provider';
import { useSessionState } from '@/session/session-provider';

import { useOpenRelatedCollection } from './collection-navigation';
import { RowArtwork } from './row-artwork';

const PLAY_MODE_ICONS: Record<PlayMode, IconName> = {
  play: 'play-outline',
  shuffle: 'shuffle',
  next: 'return-down-forward',
  append: 'list-outline',
};

const RELATIONS = [
  { relation: 'artist', icon: 'person-outline' },
  { relation: 'album', icon: 'disc-outline' },
] as const;

interface RowMenuProps {
  row: LibraryRow;
  /** Undefined for the collection of a hero, which no list holds. */
  context?: ListContext;
  onClose(): void;
}

export function RowMenu({ row, context, onClose }: RowMenuProps) {
  const { t } = useTranslation();
  const { playMedia, startMix } = useQueue();
  const openRelatedCollection = useOpenRelatedCollection();
  const capabilities = useSessionState((state) => state.capabilities);
  const disabled = useSessionState((state) => !state.areControlsEnabled);

  const parentType = context && getParentType(context.query);

  function getPlayAction(mode: PlayMode): SheetAction {
    const isPlayQueue = mode === 'append' && capabilities?.queue.listing !== 'upNext';
    return {
      label: isPlayQueue ? t('library.appendToQueue') : t(`library.playModes.${mode}`),
      icon: PLAY_MODE_ICONS[mode],
      disabled,
      onPress: () => playMedia({ target: getPlayTarget(row, context), mode }),
    };
  }

  function listItemActions(item: MediaItem): (SheetAction | false)[] {
    const mixAction: SheetAction = {
      label: t('library.startMix'),
      icon: 'sparkles-outline',
      disabled,
      onPress: () => startMix(item),
    };
    const relatedActions = RELATIONS.filter(
      ({ relation }) => relation !== parentType && hasRelatedCollection(item, relation),
    ).map(({ relation, icon }) => ({
      label: t(`library.goTo.${relation}`),
      icon,
      disabled,
      onPress: () => openRelatedCollection(item, relation),
    }));
    return [item.kind === 'song' && item.canSeedMix && mixAction, ...relatedActions];
  }

  return (
    <ActionSheet
      title={getRowTitle(t, row)}
      caption={getRowCaption(t, row)}
      leading={<RowArtwork row={row} size={ROW_ARTWORK_SIZE} isCurrent={false} />}
      actions={[
        ...listPlayModes(row, capabilities).map(getPlayAction),
        ...(row.type === 'item' ? listItemActions(row) : []),
      ]}
      onClose={onClose}
    />
  );
}
