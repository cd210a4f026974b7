import { useTranslation } from 'react-i18next';

import { CURRENT_TRACK_ICON } from '@/components/library/library-icons';
import { SectionLabel } from '@/components/section-label';
import { goHome } from '@/navigation/navigate';
import { useSessionState } from '@/session/session-provider';

import { getTrackTexts, TrackRow, TrailingIcon } from './track-row';

export function CurrentTrack() {
  const { t } = useTranslation();
  const nowPlaying = useSessionState((state) => state.nowPlaying);
  if (!nowPlaying || nowPlaying.playState === 'stopped') return null;

  const track = { ...nowPlaying, durationMs: nowPlaying.totalMs };
  const { title, caption } = getTrackTexts(t, track);
  return (
    <>
      <SectionLabel title={t('queue.section.current')} />
      <TrackRow
        track={track}
        label={t('queue.currentTrack', { name: `${title}, ${caption}` })}
        isSelected
        trailing={
          <TrailingIcon
            name={
              nowPlaying.playState === 'playing'
                ? CURRENT_TRACK_ICON
                : `${CURRENT_TRACK_ICON}-outline`
            }
          />
        }
        onPress={goHome}
      />
    </>
  );
}
