import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme-provider';
import { CORNERS } from '@/theme/tokens';

/** Decorative: show the same value as text nearby. `fraction` is 0 to 1. */
export function ProgressLine({ fraction }: { fraction: number }) {
  const { colors, trackColor } = useTheme();
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View aria-hidden style={[styles.line, { backgroundColor: trackColor }]}>
      <View style={[styles.line, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { height: 4, borderRadius: CORNERS.full } });
