import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { Artwork } from '@/components/artwork/artwork';
import type { IconName } from '@/components/icon';
import { ROW_ARTWORK_SIZE } from '@/components/list-row';
import { hasRelatedCollection } from '@/library/related-collections';
import type { LoadedTrack } from '@/playback/playback-provider';
import { getItemRef } from '@/playback/playback-rules';
import type { RelatedCollections } from '@/player/library';
import { useQueue } from '@/queue/queue-provider';
import { useSessionState } from '@/session/session-provider';

import { getTrackCover } from './track-cover';
import { useOpenTrackCollection, useQueueShortcut, useSpeakersShortcut } from './use-shortcuts';

interface NowPlayingMenuProps {
  track: LoadedTrack | null;
  onOpenSleepPicker(): void;
  onClose(): void;
}

export function NowPlayingMenu({ track, onOpenSleepPicker, onClose }: NowPlayingMenuProps) {
  const { t } = useTranslation();
  const { startMix } = useQueue();
  const openTrackCollection = useOpenTrackCollection();
  const speakersShortcut = useSpeakersShortcut();
  const queueShortcut = useQueueShortcut();
  const disabled = !useSessionState((state) => state.areControlsEnabled);
  const mixSeed = track?.canGeniusMix && getItemRef(track);

  function getGoToAction(relation: keyof RelatedCollections, icon: IconName): SheetAction | null {
    if (!track || !hasRelatedCollection(track, relation)) return null;
    const label = t(`library.goTo.${relation}`);
    return { label, icon, disabled, onPress: () => openTrackCollection(relation) };
  }

  return (
    <ActionSheet
      title={track ? track.title || t('common.untitled') : t('shell.nowPlaying')}
      caption={track?.artist}
      leading={track && <Artwork {...getTrackCover(track)} size={ROW_ARTWORK_SIZE} />}
      onClose={onClose}
      actions={[
        mixSeed && {
          label: t('library.startMix'),
          icon: 'sparkles-outline',
          disabled,
          onPress: () => startMix(mixSeed),
        },
        getGoToAction('artist', 'person-outline'),
        getGoToAction('album', 'disc-outline'),
        speakersShortcut,
        queueShortcut,
        track && {
          label: t('playback.sleep.title'),
          icon: 'moon-outline',
          onPress: onOpenSleepPicker,
        },
      ]}
    />
  );
}
