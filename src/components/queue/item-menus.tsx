import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet';
import { useQueue } from '@/queue/queue-provider';
import { createSectionSwap, type SectionRows } from '@/queue/queue-sections';
import { useSessionState } from '@/session/session-provider';

import type { RowItem } from './queue-layout';
import { TrackMenu } from './track-menu';
import { useRowActions } from './use-row-actions';
import { useSectionTexts } from './use-section-texts';

export function RowMenu({ item, onClose }: { item: RowItem; onClose(): void }) {
  const actions = useRowActions(item);
  return <TrackMenu row={item.row} actions={actions} onClose={onClose} />;
}

interface SectionMenuProps {
  /** As it was when the menu opened. A player can give its key to other rows meanwhile. */
  section: SectionRows;
  sections: SectionRows[];
  onClose(): void;
}

export function SectionMenu({ section, sections, onClose }: SectionMenuProps) {
  const { t } = useTranslation();
  const queue = useQueue();
  const disabled = useSessionState((state) => !state.areControlsEnabled);
  const texts = useSectionTexts(section);
  const lastRowKey = section.rows.at(-1)?.key;
  const index = sections.findIndex(({ rows }) => rows.some(({ key }) => key === lastRowKey));
  const moveUp = createSectionSwap(sections, index - 1);
  const moveDown = createSectionSwap(sections, index);

  return (
    <ActionSheet
      {...texts}
      onClose={onClose}
      actions={[
        moveUp && {
          label: t('queue.actions.moveSectionUp'),
          icon: 'arrow-up',
          disabled,
          onPress: () => queue.moveRows(moveUp),
        },
        moveDown && {
          label: t('queue.actions.moveSectionDown'),
          icon: 'arrow-down',
          disabled,
          onPress: () => queue.moveRows(moveDown),
        },
        {
          label: t('queue.actions.removeSection'),
          icon: 'trash-outline',
          isDestructive: true,
          disabled,
          onPress: () => queue.removeSection(section),
        },
      ]}
    />
  );
}
