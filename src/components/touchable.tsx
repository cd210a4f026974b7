import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';

import { DISABLED_OPACITY, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { usePressFeedback } from './use-press-feedback';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: labelled, at least 48 square, and with press feedback. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps) {
  const { pressableProps, pressStyle } = usePressFeedback();
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      style={[styles.target, pressStyle, style, props.disabled && styles.disabled]}
      {...pressableProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, minHeight: TOUCH_TARGET_SIZE, overflow: 'hidden' },
  disabled: { opacity: DISABLED_OPACITY },
});
