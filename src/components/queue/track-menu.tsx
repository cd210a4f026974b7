import type { ComponentProps } from 'react';

import { ActionSheet } from '@/components/action-sheet';
import type { QueueRow } from '@/queue/queue-contents';

import { TrackArtwork, useTrackTexts } from './track-row';

interface TrackMenuProps extends Pick<ComponentProps<typeof ActionSheet>, 'actions' | 'onClose'> {
  row: QueueRow;
}

export function TrackMenu({ row, ...sheetProps }: TrackMenuProps) {
  const texts = useTrackTexts(row);
  return <ActionSheet leading={<TrackArtwork track={row} />} {...texts} {...sheetProps} />;
}
