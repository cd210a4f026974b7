import { useState } from 'react';

import { applyOpacity } from '@/theme/apply-opacity';
import { useTheme } from '@/theme/theme-provider';

/** `pressableProps` go on a `Pressable`, and `pressStyle` on the animated view that shrinks. */
export function usePressFeedback() {
  const { colors, motionScale } = useTheme();
  const [isPressed, setIsPressed] = useState(false);

  return {
    pressableProps: {
      onPressIn: () => setIsPressed(true),
      onPressOut: () => setIsPressed(false),
      android_ripple: { color: applyOpacity(colors.onSurface, 0.1), foreground: true },
    },
    pressStyle: {
      // Even a scale of 1 would be drawn as a transform, twice in every row of a list.
      ...(isPressed && { opacity: 0.8, transform: [{ scale: 1 - 0.03 * motionScale }] }),
      transitionProperty: 'transform' as const,
      transitionDuration: (isPressed ? 60 : 140) * motionScale,
    },
  };
}
