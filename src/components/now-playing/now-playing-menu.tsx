import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/action-sheet';
import { Artwork } from '@/components/artwork/artwork';
import { useMediaActions } from '@/components/library/use-media-actions';
import { ROW_ARTWORK_SIZE } from '@/components/list-row';
import { type LoadedTrack, usePlaybackState } from '@/playback/playback-provider';
import { getItemRef } from '@/playback/playback-rules';

import { getTrackCover } from './track-cover';
import { useQueueShortcut, useSpeakersShortcut } from './use-shortcuts';

interface NowPlayingMenuProps {
  track: LoadedTrack | null;
  onOpenSleepPicker(): void;
  onClose(): void;
}

export function NowPlayingMenu({ track, onOpenSleepPicker, onClose }: NowPlayingMenuProps) {
  const { t } = useTranslation();
  const { createMixAction, createGoToAction } = useMediaActions();
  const nowPlaying = usePlaybackState((state) => state.nowPlaying);
  const speakersShortcut = useSpeakersShortcut();
  const queueShortcut = useQueueShortcut();
  const mixSeed = track?.canGeniusMix && getItemRef(track);

  return (
    <ActionSheet
      title={track ? track.title || t('common.untitled') : t('shell.nowPlaying')}
      caption={track?.artist}
      leading={track && <Artwork {...getTrackCover(track)} size={ROW_ARTWORK_SIZE} />}
      onClose={onClose}
      actions={[
        mixSeed && createMixAction(mixSeed),
        track && nowPlaying && createGoToAction(nowPlaying, 'artist'),
        track && nowPlaying && createGoToAction(nowPlaying, 'album'),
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
