import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme-provider';
import { CORNERS, SPACING } from '@/theme/tokens';

import { ThemedText } from './themed-text';
import { Touchable } from './touchable';

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  getOptionLabel(option: Value): string;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.control, { backgroundColor: colors.surfaceContainerHighest }]}
    >
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          label={getOptionLabel(option)}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && { backgroundColor: colors.primary }]}
        >
          <ThemedText
            variant="denseTitle"
            color={option === value ? 'onPrimary' : 'onSurfaceVariant'}
          >
            {getOptionLabel(option)}
          </ThemedText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: CORNERS.sheet },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: CORNERS.full,
  },
});
