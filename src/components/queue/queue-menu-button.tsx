import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ActionSheet } from '@/components/action-sheet';
import { IconButton } from '@/components/icon-button';
import { useQueue, useUndoStepType } from '@/queue/queue-provider';
import { useSessionState } from '@/session/session-provider';

/** Its menu keeps Undo available after the snackbar has gone. */
export function QueueMenuButton({ title }: { title: string }) {
  const { t } = useTranslation();
  const queue = useQueue();
  const undoStepType = useUndoStepType();
  const hasRows = useStore(queue.store, ({ contents }) => Boolean(contents?.rows.length));
  const isEnabled = useSessionState((state) => state.areControlsEnabled);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.moreActions')}
        disabled={!isEnabled || (!hasRows && !undoStepType)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={title}
          onClose={() => setIsOpen(false)}
          actions={[
            undoStepType && {
              label: t(`queue.undo.${undoStepType}`),
              icon: 'arrow-undo-outline',
              onPress: queue.undoLatestStep,
            },
            hasRows && {
              label: t('queue.actions.clearQueue'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: queue.clearQueue,
            },
          ]}
        />
      )}
    </>
  );
}
