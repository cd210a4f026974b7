import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '@/theme/theme-provider';

import type { TouchableProps } from './touchable';
import { usePressFeedback } from './use-press-feedback';

export interface PressableContainerProps extends TouchableProps {
  isSelected?: boolean;
  /** Controls of their own. They are siblings of the pressable area, so a screen reader finds them. */
  trailing?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A round tonal container that shrinks as a whole when its main area is pressed. */
export function PressableContainer({
  label,
  isSelected,
  trailing,
  style,
  contentStyle,
  ...props
}: PressableContainerProps) {
  const { colors, containerStyle } = useTheme();
  const { pressableProps, pressStyle } = usePressFeedback();
  const selectedStyle = isSelected && { backgroundColor: colors.secondaryContainer };

  return (
    <Animated.View style={[styles.container, containerStyle, selectedStyle, pressStyle, style]}>
      <Pressable
        role="button"
        aria-label={label}
        style={[styles.content, contentStyle]}
        {...pressableProps}
        {...props}
      />
      {trailing}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
});
