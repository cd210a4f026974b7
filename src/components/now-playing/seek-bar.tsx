import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressLine } from '@/components/progress-line';
import { Slider } from '@/components/slider';
import { ThemedText } from '@/components/themed-text';
import { useIsScreenVisible } from '@/components/use-visibility';
import { formatClockTime } from '@/i18n/format-clock-time';
import { type LoadedTrack, usePlayback } from '@/playback/playback-provider';
import { useElapsedSeconds } from '@/playback/use-elapsed-seconds';
import { useSessionState } from '@/session/session-provider';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

const STEP_SECONDS = 10;

const formatSeconds = (seconds: number) => formatClockTime(seconds * 1000);

export function SeekBar({ track }: { track: LoadedTrack }) {
  // The key ends a drag when the track changes under the finger.
  return track.totalMs > 0 ? <TrackProgress key={track.key} track={track} /> : <LiveLine />;
}

/** The only part of the screen that renders as time passes. */
function TrackProgress({ track }: { track: LoadedTrack }) {
  const { t } = useTranslation();
  const { seekTo } = usePlayback();
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  const elapsedSeconds = useElapsedSeconds(useIsScreenVisible());
  const totalSeconds = track.totalMs / 1000;

  return (
    <View>
      {track.canSeek ? (
        <Slider
          label={t('playback.position')}
          mode="absolute"
          value={elapsedSeconds}
          max={totalSeconds}
          step={STEP_SECONDS}
          disabled={!areControlsEnabled}
          formatValue={formatSeconds}
          onCommit={(seconds) => seekTo(seconds * 1000, track.key)}
        />
      ) : (
        <View style={styles.band}>
          <ProgressLine fraction={elapsedSeconds / totalSeconds} />
        </View>
      )}
      <View style={styles.times}>
        <ThemedText variant="label" color="onSurfaceVariant">
          {formatSeconds(elapsedSeconds)}
        </ThemedText>
        <ThemedText variant="label" color="onSurfaceVariant">
          {formatSeconds(totalSeconds)}
        </ThemedText>
      </View>
    </View>
  );
}

function LiveLine() {
  const { t } = useTranslation();
  const line = (
    <View style={styles.liveLine}>
      <ProgressLine fraction={0} />
    </View>
  );
  return (
    <View style={[styles.band, styles.liveBand]}>
      {line}
      <ThemedText variant="overline" color="primary">
        {t('playback.live')}
      </ThemedText>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  // Tucked into the lower part of the slider's touch band.
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -14,
    pointerEvents: 'none',
  },
  liveBand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  liveLine: { flex: 1 },
});
