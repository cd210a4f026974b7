import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet';
import type { QueueRow } from '@/queue/queue-contents';

import { getTrackTexts, TrackArtwork } from './track-row';

interface TrackMenuProps extends Pick<ComponentProps<typeof ActionSheet>, 'actions' | 'onClose'> {
  row: QueueRow;
}

export function TrackMenu({ row, ...sheetProps }: TrackMenuProps) {
  const { t } = useTranslation();
  const texts = getTrackTexts(t, row);
  return <ActionSheet leading={<TrackArtwork track={row} />} {...texts} {...sheetProps} />;
}
