import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet';
import { ROW_ARTWORK_SIZE } from '@/components/list-row';
import { getParentType, getPlayTarget, listPlayModes } from '@/library/row-rules';
import { getRowCaption, getRowTitle } from '@/library/row-text';
import type { LibraryRow } from '@/player/library';
import type { ListContext } from '@/player/play-request';
import { useSessionState } from '@/session/session-provider';

import { RowArtwork } from './row-artwork';
import { useMediaActions } from './use-media-actions';

interface RowMenuProps {
  row: LibraryRow;
  /** Undefined for the collection of a hero, which no list holds. */
  context?: ListContext;
  onClose(): void;
}

export function RowMenu({ row, context, onClose }: RowMenuProps) {
  const { t } = useTranslation();
  const { createPlayAction, createMixAction, createGoToAction } = useMediaActions();
  const capabilities = useSessionState((state) => state.capabilities);
  const parentType = context && getParentType(context.query);
  const target = getPlayTarget(row, context);
  const isItem = row.type === 'item';

  return (
    <ActionSheet
      title={getRowTitle(t, row)}
      caption={getRowCaption(t, row)}
      leading={<RowArtwork row={row} size={ROW_ARTWORK_SIZE} isCurrent={false} />}
      actions={[
        ...listPlayModes(row, capabilities).map((mode) => createPlayAction(target, mode)),
        isItem && row.kind === 'song' && row.canSeedMix && createMixAction(row),
        isItem && parentType !== 'artist' && createGoToAction(row, 'artist'),
        isItem && parentType !== 'album' && createGoToAction(row, 'album'),
      ]}
      onClose={onClose}
    />
  );
}
