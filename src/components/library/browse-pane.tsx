import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/components/haptics';
import { createRequiredContext } from '@/context/create-required-context';
import type { LibraryCatalog } from '@/library/library-catalog';
import { getPlayTarget, isPlayedOnPress } from '@/library/row-rules';
import type { CollectionRef, LibraryRow } from '@/player/library';
import type { ListContext } from '@/player/play-request';
import { useQueue } from '@/queue/queue-provider';
import { useSessionState } from '@/session/session-provider';

import { OpenCollectionContext } from './collection-navigation';
import { RowMenu } from './row-menu';

interface Pane {
  catalog: LibraryCatalog;
  width: number;
  /** The collection that is open in the pane beside this one. */
  selectedCollection?: CollectionRef;
  canPlay: boolean;
  pressRow(row: LibraryRow, context: ListContext): void;
  showRowMenu(row: LibraryRow, context?: ListContext): void;
}

const [PaneProvider, usePane] = createRequiredContext<Pane>('Pane');
export { usePane };

export interface BrowsePaneProps extends Pick<Pane, 'catalog' | 'width' | 'selectedCollection'> {
  onOpenCollection(collection: CollectionRef): void;
  /** Called when a row is pressed or its menu is opened. */
  onRowInteraction?(): void;
  children: ReactNode;
}

/** One column of a browsing screen. Its rows share one set of handlers and one action sheet. */
export function BrowsePane(props: BrowsePaneProps) {
  const { catalog, width, selectedCollection, onOpenCollection, onRowInteraction } = props;
  const { playMedia } = useQueue();
  const canPlay = useSessionState((state) => state.areControlsEnabled);
  const [menu, setMenu] = useState<{ row: LibraryRow; context?: ListContext } | null>(null);

  function pressRow(row: LibraryRow, context: ListContext) {
    onRowInteraction?.();
    if (isPlayedOnPress(row)) void playMedia({ target: getPlayTarget(row, context), mode: 'play' });
    else onOpenCollection(row);
  }

  function showRowMenu(row: LibraryRow, context?: ListContext) {
    onRowInteraction?.();
    playSelectionHaptic();
    setMenu({ row, context });
  }

  return (
    <OpenCollectionContext value={onOpenCollection}>
      <PaneProvider value={{ catalog, width, selectedCollection, canPlay, pressRow, showRowMenu }}>
        <View style={{ width }}>{props.children}</View>
      </PaneProvider>
      {menu && <RowMenu {...menu} onClose={() => setMenu(null)} />}
    </OpenCollectionContext>
  );
}
