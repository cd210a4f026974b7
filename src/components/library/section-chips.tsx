import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { Chip, type ChipProps } from '@/components/chip';
import { useLibraryBrowser } from '@/library/library-browser-provider';
import type { SectionQuery } from '@/library/section-query';
import { LIST_ORDERS } from '@/player/library';
import { useSetting } from '@/settings/settings-provider';

import { usePane } from './browse-pane';

const ORDER_ICONS = { name: 'text-outline', dateAdded: 'calendar-outline' } as const;

export interface SectionChipsProps {
  query: SectionQuery;
  canSort: boolean;
}

/** The order, the library and the view mode, each where the player offers a choice. */
export function SectionChips({ query, canSort }: SectionChipsProps) {
  const { t } = useTranslation();
  const { catalog } = usePane();
  const { selectLibrary } = useLibraryBrowser();
  const [viewMode, setViewMode] = useSetting('viewMode');
  const [, setOrder] = useSetting('sort');
  const otherViewMode = viewMode === 'list' ? 'grid' : 'list';

  return (
    <>
      <Chip
        icon={`${otherViewMode}-outline`}
        text={t(`settings.viewModes.${otherViewMode}`)}
        label={t(`library.showAs.${otherViewMode}`)}
        onPress={() => setViewMode(otherViewMode)}
      />
      {canSort && (
        <PickerChip
          icon="swap-vertical"
          title={t('library.sortBy')}
          text={t(`library.orders.${query.order}`)}
          isSelected={query.order !== 'name'}
          choices={LIST_ORDERS.map((order) => ({
            label: t(`library.orders.${order}`),
            icon: ORDER_ICONS[order],
            isChecked: order === query.order,
            onPress: () => setOrder(order),
          }))}
        />
      )}
      {catalog.libraries.length > 1 && (
        <PickerChip
          icon="library-outline"
          title={t('library.chooseLibrary')}
          text={catalog.selectedLibrary.name}
          isSelected={catalog.selectedLibrary.isShared}
          choices={catalog.libraries.map((library) => ({
            label: library.name,
            icon: library.isShared ? 'people-outline' : 'desktop-outline',
            isChecked: library.persistentId === catalog.selectedLibrary.persistentId,
            onPress: () => selectLibrary(catalog, library),
          }))}
        />
      )}
    </>
  );
}

interface PickerChipProps extends Pick<ChipProps, 'icon' | 'text' | 'isSelected'> {
  title: string;
  choices: SheetAction[];
}

function PickerChip({ title, choices, ...chipProps }: PickerChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        hasChevron
        label={`${title}, ${chipProps.text}`}
        onPress={() => setIsOpen(true)}
        {...chipProps}
      />
      {isOpen && <ActionSheet title={title} actions={choices} onClose={() => setIsOpen(false)} />}
    </>
  );
}
