import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme-provider';
import { CORNERS, OVERLAY_COLORS } from '@/theme/tokens';

import { Icon, type IconColor, type IconName } from './icon';

const GLYPH_COLORS = {
  plain: 'onSurfaceVariant',
  tonal: 'onSurface',
  selected: 'onSecondaryContainer',
  filled: 'onPrimary',
  error: 'onErrorContainer',
  overlay: 'overlay',
} as const satisfies Record<string, IconColor>;

export type DiscTone = keyof typeof GLYPH_COLORS;

export interface IconDiscProps {
  icon: IconName;
  tone?: DiscTone;
  /** The diameter. */
  size?: number;
}

export function IconDisc({ icon, tone = 'tonal', size = 40 }: IconDiscProps) {
  const { colors } = useTheme();
  const backgroundColor = {
    plain: 'transparent',
    tonal: colors.surfaceContainerHighest,
    selected: colors.secondaryContainer,
    filled: colors.primary,
    error: colors.errorContainer,
    overlay: OVERLAY_COLORS.scrim,
  }[tone];

  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={Math.max(20, Math.round(size * 0.44))} color={GLYPH_COLORS[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNERS.full },
});
