import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/section-label';
import { goHome } from '@/navigation/navigate';
import { useSessionState } from '@/session/session-provider';

import { TrackRow, TrailingIcon } from './track-row';

export function CurrentTrack() {
  const { t } = useTranslation();
  const nowPlaying = useSessionState((state) => state.nowPlaying);
  if (!nowPlaying || nowPlaying.playState === 'stopped') return null;

  return (
    <>
      <SectionLabel title={t('queue.section.current')} />
      <TrackRow
        track={{ ...nowPlaying, durationMs: nowPlaying.totalMs }}
        label={t('queue.currentTrack', { name: nowPlaying.title })}
        isSelected
        trailing={
          <TrailingIcon
            name={nowPlaying.playState === 'playing' ? 'stats-chart' : 'stats-chart-outline'}
          />
        }
        onPress={goHome}
      />
    </>
  );
}
