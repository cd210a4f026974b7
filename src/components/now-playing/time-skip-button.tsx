import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { usePlayback } from '@/playback/playback-provider';
import { useSessionState } from '@/session/session-provider';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS } from '@/theme/tokens';

const SKIPS = {
  back: { offsetSeconds: -15, labelKey: 'playback.skipBack' },
  forward: { offsetSeconds: 30, labelKey: 'playback.skipForward' },
} as const;

interface TimeSkipButtonProps {
  direction: keyof typeof SKIPS;
  size: number;
}

export function TimeSkipButton({ direction, size }: TimeSkipButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { skipBy } = usePlayback();
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  const { offsetSeconds, labelKey } = SKIPS[direction];
  const count = Math.abs(offsetSeconds);
  const discStyle = { width: size, height: size, backgroundColor: colors.surfaceContainerHighest };
  // The glyph's ring lies below its centre, since the arrowhead rises above it.
  const arrowStyle = { transform: [{ translateY: -2.5 }, { scaleX: Math.sign(offsetSeconds) }] };

  return (
    <Touchable
      label={t(labelKey, { count })}
      disabled={!areControlsEnabled}
      style={[styles.button, discStyle]}
      onPress={() => skipBy(offsetSeconds * 1000)}
    >
      <View style={[styles.arrow, arrowStyle]}>
        <Icon name="refresh-outline" size={40} color="onSurface" />
      </View>
      <ThemedText variant="label" allowFontScaling={false} style={styles.count}>
        {count}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNERS.full },
  arrow: { position: 'absolute' },
  count: { fontSize: 11 },
});
