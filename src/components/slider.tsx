import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '@/theme/theme-provider';
import { CORNERS, DISABLED_OPACITY, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { getAdjustableProps } from './adjustable-props';
import { getSteppedValue, getTapValue, type SliderRange } from './slider-math';
import { ThemedText } from './themed-text';
import { useLayoutSize } from './use-layout-size';
import { useSliderGesture } from './use-slider-gesture';

const TRACK_HEIGHT = 4;
const THUMB_SIZE = 16;
const BUBBLE_SLOT_WIDTH = 120;
const KEY_DIRECTIONS = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

interface SliderProps extends Omit<SliderRange, 'limit'> {
  label: string;
  value: number;
  /** Defaults to `max`. A lower limit is marked on the track. */
  limit?: number;
  disabled?: boolean;
  /** The text of the drag bubble and for screen readers. */
  formatValue(value: number): string;
  /** Called with each whole value of a drag, and on a tap or step. */
  onChange?(value: number, previousValue: number): void;
  /** Called on release, tap or step. One of the two callbacks must update `value` synchronously. */
  onCommit?(value: number): void;
}

export function Slider(props: SliderProps) {
  const { label, value, max, step, mode, disabled, formatValue, onChange, onCommit } = props;
  const range = { max, step, mode, limit: props.limit ?? max };
  const { colors, trackColor } = useTheme();
  const [{ width: trackWidth }, onLayout] = useLayoutSize();
  const [drag, setDrag] = useState<{ value: number | null }>({ value: null });

  function applyValue(newValue: number) {
    onChange?.(newValue, value);
    onCommit?.(newValue);
  }

  const { gesture, dragValue } = useSliderGesture({
    value,
    range,
    trackWidth,
    isEnabled: !disabled,
    onDrag(newValue, previousValue) {
      setDrag({ value: newValue });
      onChange?.(newValue, previousValue);
    },
    onDragEnd(finalValue) {
      if (finalValue !== null) onCommit?.(finalValue);
      setDrag({ value: null });
    },
    onTap: (positionFraction) => applyValue(getTapValue(value, positionFraction, range)),
  });

  // The thumb is released after the render that brings the committed value, or it would jump back.
  useEffect(() => {
    if (drag.value === null) dragValue.set(null);
  }, [drag, dragValue]);

  const positionStyle = useAnimatedStyle(() => {
    const fraction = max > 0 ? Math.min((dragValue.get() ?? value) / max, 1) : 0;
    return { transform: [{ translateX: fraction * trackWidth }] };
  });

  function stepValue(direction: number) {
    if (!disabled) applyValue(getSteppedValue(value, direction, range));
  }

  const fillStyle = { backgroundColor: colors.primary };
  const limitStyle = { left: (range.limit / max) * trackWidth, backgroundColor: colors.onSurface };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        {...getAdjustableProps(KEY_DIRECTIONS, stepValue)}
        focusable={!disabled}
        aria-label={label}
        aria-disabled={disabled}

        aria-valuemax={Math.round(max)}
        aria-valuenow={Math.round(value)}
        aria-valuetext={formatValue(value)}

        onLayout={onLayout}
        style={[styles.touchBand, disabled && { opacity: DISABLED_OPACITY }]}
      >
        <View style={[styles.track, { backgroundColor: trackColor }]}>
          <Animated.View style={[styles.fill, fillStyle, positionStyle]} />
        </View>
        {range.limit < max && <View style={[styles.limitMark, limitStyle]} />}
        <Animated.View style={[styles.thumb, fillStyle, positionStyle]} />
        {drag.value !== null && (
          <Animated.View style={[styles.bubbleSlot, positionStyle]}>
            <View style={[styles.bubble, { backgroundColor: colors.inverseSurface }]}>
              <ThemedText variant="label" color="inverseOnSurface">
                {formatValue(drag.value)}
              </ThemedText>
            </View>
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchBand: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: CORNERS.full, overflow: 'hidden' },
  fill: { left: '-100%', width: '100%', height: TRACK_HEIGHT },
  limitMark: { position: 'absolute', width: 2, height: 14, borderRadius: 1 },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: CORNERS.full,
  },
  bubbleSlot: {
    position: 'absolute',
    left: -BUBBLE_SLOT_WIDTH / 2,
    bottom: TOUCH_TARGET_SIZE - SPACING.sm,
    width: BUBBLE_SLOT_WIDTH,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: { paddingHorizontal: SPACING.md, paddingVertical: 6, borderRadius: CORNERS.full },
});
