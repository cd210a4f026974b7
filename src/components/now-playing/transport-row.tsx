import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import type { IconDiscProps } from '@/components/icon-disc';
import { type LoadedTrack, usePlayback } from '@/playback/playback-provider';
import { isSpokenKind, isVideoKind } from '@/playback/playback-rules';
import type { SkipDirection } from '@/playback/track-skipper';
import { useSessionState } from '@/session/session-provider';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { RepeatButton, ShuffleButton } from './mode-buttons';
import { PlayPauseButton } from './play-pause-button';
import { TimeSkipButton } from './time-skip-button';

export function TransportRow({ track, isCompact }: { track: LoadedTrack; isCompact: boolean }) {
  const sideSize = isCompact ? 52 : 60;
  const playButton = <PlayPauseButton size={isCompact ? 68 : 80} />;

  // In a podcast, a book or a film, moving within the track is the common action.
  if (track.canSeek && (isSpokenKind(track.kind) || isVideoKind(track.kind))) {
    return (
      <View style={styles.row}>
        <TrackSkipButton direction="previous" tone="plain" size={TOUCH_TARGET_SIZE} />
        <View style={styles.center}>
          <TimeSkipButton direction="back" size={sideSize} />
          {playButton}
          <TimeSkipButton direction="forward" size={sideSize} />
        </View>
        <TrackSkipButton direction="next" tone="plain" size={TOUCH_TARGET_SIZE} />
      </View>
    );
  }

  const isStream = track.totalMs === 0;
  return (
    <View style={styles.row}>
      <View style={styles.edge}>
        {track.canShuffle && !isStream && <ShuffleButton isEnabled={track.shuffle} />}
      </View>
      <View style={styles.center}>
        <TrackSkipButton direction="previous" size={sideSize} />
        {playButton}
        <TrackSkipButton direction="next" size={sideSize} />
      </View>
      <View style={styles.edge}>
        {track.canRepeat && !isStream && <RepeatButton mode={track.repeat} />}
      </View>
    </View>
  );
}

interface TrackSkipButtonProps extends Omit<IconDiscProps, 'icon'> {
  direction: SkipDirection;
}

export function TrackSkipButton({ direction, ...discProps }: TrackSkipButtonProps) {
  const { t } = useTranslation();
  const { skipToNext, skipToPrevious } = usePlayback();
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  return (
    <IconButton
      {...discProps}
      icon={direction === 'next' ? 'play-skip-forward' : 'play-skip-back'}
      label={t(`playback.${direction}`)}
      disabled={!areControlsEnabled}
      onPress={direction === 'next' ? skipToNext : skipToPrevious}
    />
  );
}

const styles = StyleSheet.create({
  // The margin aligns the outer glyphs, and not their touch targets, with the text.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.md,
    marginVertical: SPACING.xs,
  },
  center: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    maxWidth: 280,
  },
  edge: { width: TOUCH_TARGET_SIZE },
});
