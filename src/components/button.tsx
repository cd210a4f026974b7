import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/theme/palette';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS, ICON_SIZES, SPACING } from '@/theme/tokens';

import { Icon, type IconName } from './icon';
import { ThemedText } from './themed-text';
import { Touchable, type TouchableProps } from './touchable';

export type ButtonTone = 'filled' | 'tonal' | 'text' | 'destructive';

const TONE_COLORS: Record<ButtonTone, { foreground: ColorRole; background?: ColorRole }> = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'onSecondaryContainer', background: 'secondaryContainer' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'error' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  icon?: IconName;
  tone?: ButtonTone;
}

export function Button({ icon, tone = 'filled', style, ...touchableProps }: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const toneStyle = background
    ? { backgroundColor: colors[background], paddingHorizontal: SPACING.xl }
    : { paddingHorizontal: SPACING.md };

  return (
    <Touchable style={[styles.button, toneStyle, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={ICON_SIZES.small} color={foreground} />}
      <ThemedText variant="denseTitle" color={foreground} style={styles.label}>
        {touchableProps.label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    borderRadius: CORNERS.full,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
