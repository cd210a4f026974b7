import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import type { IconName } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { useLibraryBrowser } from '@/library/library-browser-provider';
import type { SectionQuery } from '@/library/section-query';
import { type LibrarySection, LIST_ORDERS } from '@/player/library';
import { useQueue } from '@/queue/queue-provider';
import { useSessionState } from '@/session/session-provider';
import { useSetting } from '@/settings/settings-provider';

import { usePane } from './browse-pane';

const SHUFFLE_ALL_SECTIONS: LibrarySection[] = ['songs', 'artists', 'albums', 'genres'];
const ORDER_ICONS = { name: 'text-outline', dateAdded: 'calendar-outline' } as const;

export interface SectionToolsProps {
  query: SectionQuery;
  canSort: boolean;
}

/** The buttons that apply to a section on the selected player. */
export function SectionTools({ query, canSort }: SectionToolsProps) {
  const { t } = useTranslation();
  const { catalog, canPlay } = usePane();
  const { selectLibrary } = useLibraryBrowser();
  const { playMedia } = useQueue();
  const [viewMode, setViewMode] = useSetting('viewMode');
  const [, setOrder] = useSetting('sort');
  const canShuffle = useSessionState((state) => state.capabilities?.canPlayShuffled === true);
  const otherViewMode = viewMode === 'list' ? 'grid' : 'list';

  return (
    <>
      {catalog.libraries.length > 1 && (
        <PickerButton
          icon="library-outline"
          label={t('library.chooseLibrary')}
          isActive={catalog.selectedLibrary.isShared}
          choices={catalog.libraries.map((library) => ({
            label: library.name,
            icon: library.isShared ? 'people-outline' : 'desktop-outline',
            isChecked: library.persistentId === catalog.selectedLibrary.persistentId,
            onPress: () => selectLibrary(catalog, library),
          }))}
        />
      )}
      {canSort && (
        <PickerButton
          icon="swap-vertical"
          label={t('library.sortBy')}
          isActive={query.order !== 'name'}
          choices={LIST_ORDERS.map((order) => ({
            label: t(`library.orders.${order}`),
            icon: ORDER_ICONS[order],
            isChecked: order === query.order,
            onPress: () => setOrder(order),
          }))}
        />
      )}
      <IconButton
        icon={`${otherViewMode}-outline`}
        label={t(`library.showAs.${otherViewMode}`)}
        onPress={() => setViewMode(otherViewMode)}
      />
      {canShuffle && SHUFFLE_ALL_SECTIONS.includes(query.section) && (
        <IconButton
          icon="shuffle"
          tone="filled"
          label={t('library.shuffleAll')}
          disabled={!canPlay}
          onPress={() =>
            playMedia({ target: { type: 'allSongs', libraryId: query.libraryId }, mode: 'shuffle' })
          }
        />
      )}
    </>
  );
}

interface PickerButtonProps {
  icon: IconName;
  label: string;
  /** Whether the choice differs from the default. */
  isActive: boolean;
  choices: SheetAction[];
}

function PickerButton({ icon, label, isActive, choices }: PickerButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={icon}
        tone={isActive ? 'selected' : 'tonal'}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={label} actions={choices} onClose={() => setIsOpen(false)} />}
    </>
  );
}
