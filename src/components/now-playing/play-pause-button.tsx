import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { playSelectionHaptic } from '@/components/haptics';
import { IconButton } from '@/components/icon-button';
import { usePlayback, usePlaybackState } from '@/playback/playback-provider';
import { useSessionState } from '@/session/session-provider';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS, SPACING } from '@/theme/tokens';

/** A player that confirms within this time causes no flash of the ring. */
const RING_DELAY_MS = 400;
const RING_TURN_MS = 900;
const RING_TURN = {
  from: { transform: [{ rotate: '0deg' }] },
  to: { transform: [{ rotate: '360deg' }] },
};

export function PlayPauseButton({ size }: { size: number }) {
  const { t } = useTranslation();
  const { togglePlayback } = usePlayback();
  const isPlaying = usePlaybackState((state) => state.nowPlaying?.playState === 'playing');
  const isPending = usePlaybackState((state) => state.isPlayStatePending);
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);

  function handlePress() {
    playSelectionHaptic();
    void togglePlayback();
  }

  return (
    <View style={styles.frame}>
      {isPending && <PendingRing size={size + SPACING.md} />}
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        tone="filled"
        size={size}
        label={t(isPlaying ? 'playback.pause' : 'common.play')}
        aria-busy={isPending}
        disabled={!areControlsEnabled}
        onPress={handlePress}
      />
    </View>
  );
}

function PendingRing({ size }: { size: number }) {
  const { colors, motionScale } = useTheme();
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), RING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isShown) return null;
  const ringStyle = {
    width: size,
    height: size,
    borderColor: colors.outlineVariant,
    borderTopColor: colors.primary,
  };
  const turnStyle = motionScale > 0 && {
    animationName: RING_TURN,
    animationDuration: RING_TURN_MS,
    animationIterationCount: 'infinite' as const,
    animationTimingFunction: 'linear' as const,
  };
  return <Animated.View style={[styles.ring, ringStyle, turnStyle]} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderWidth: 3, borderRadius: CORNERS.full, pointerEvents: 'none' },
});
