import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme-provider';
import { CORNERS, SPACING } from '@/theme/tokens';

import { Icon, type IconName } from './icon';
import { ThemedText } from './themed-text';
import { Touchable, type TouchableProps } from './touchable';

const CHIP_HEIGHT = 36;

export interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  /** The visible part of `label`. */
  text: string;
  isSelected?: boolean;
  hasChevron?: boolean;
}

/** A small labelled pill for a toolbar. */
export function Chip({ icon, text, isSelected, hasChevron, ...touchableProps }: ChipProps) {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.secondaryContainer : colors.surfaceContainerHighest;
  const color = isSelected ? 'onSecondaryContainer' : 'onSurface';
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.pill, { backgroundColor }]}>
        <Icon name={icon} size={16} color={color} />
        <ThemedText variant="label" color={color}>
          {text}
        </ThemedText>
        {hasChevron && <Icon name="chevron-down" size={12} color={color} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', borderRadius: CHIP_HEIGHT / 2 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: SPACING.md,
    borderRadius: CORNERS.full,
  },
});
