import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { useSessionState } from '@/session/session-provider';
import { useSpeakers, useSpeakersState } from '@/speakers/speakers-provider';
import { getMasterLimit } from '@/speakers/volume-caps';

import { VolumeSlider } from './volume-slider';

export function getVolumeIcon(volume: number | null): IconName {
  if (volume === null) return 'volume-off-outline';
  if (volume === 0) return 'volume-mute';
  if (volume < 34) return 'volume-low-outline';
  return volume < 67 ? 'volume-medium-outline' : 'volume-high-outline';
}

/** One row of 48 with no outer padding. Renders nothing where the volume cannot be set. */
export function MasterVolume() {
  const { t } = useTranslation();
  const { setMasterVolume, setMuted } = useSpeakers();
  const volume = useSpeakersState((state) => state.masterVolume);
  const limit = useSpeakersState((state) => getMasterLimit(state, state.caps).volume);
  const canSetVolume = useSessionState((state) => state.nowPlaying?.canSetVolume ?? true);
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  if (!canSetVolume) return null;

  const isMuted = volume === 0;
  return (
    <VolumeSlider
      label={t('speakers.volume')}
      volume={volume}
      limit={limit}
      disabled={!areControlsEnabled}
      onChange={setMasterVolume}
      leading={
        <IconButton
          role="switch"
          aria-checked={isMuted}
          label={t('speakers.mute')}
          icon={getVolumeIcon(volume)}
          tone={isMuted ? 'selected' : 'plain'}
          disabled={!areControlsEnabled || volume === null}
          onPress={() => setMuted(!isMuted)}
        />
      }
    />
  );
}
