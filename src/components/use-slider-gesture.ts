import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getDragValue, type SliderRange } from './slider-math';

interface SliderGestureOptions {
  value: number;
  range: SliderRange;
  trackWidth: number;
  isEnabled: boolean;
  /** Called when the rounded value changes. */
  onDrag(value: number, previousValue: number): void;
  /** `value` is null when the system cancelled the drag. */
  onDragEnd(value: number | null): void;
  onTap(positionFraction: number): void;
}

/** `dragValue` follows the finger on the UI thread, and is null between drags. */
export function useSliderGesture(options: SliderGestureOptions) {
  const { value, range, trackWidth, onDrag, onDragEnd, onTap } = options;
  const isEnabled = options.isEnabled && trackWidth > 0;
  const startValue = useSharedValue(0);
  const dragValue = useSharedValue<number | null>(null);

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onStart(() => startValue.set(value))
    .onUpdate((event) => {
      const previousValue = dragValue.get() ?? startValue.get();
      const touch = {
        startValue: startValue.get(),
        positionFraction: event.x / trackWidth,
        travelFraction: event.translationX / trackWidth,
      };
      const newValue = getDragValue(touch, range);
      dragValue.set(newValue);
      if (Math.round(newValue) !== Math.round(previousValue)) {
        scheduleOnRN(onDrag, Math.round(newValue), Math.round(previousValue));
      }
    })
    .onEnd((_event, isReleased) => {
      const finalValue = dragValue.get();
      scheduleOnRN(onDragEnd, isReleased && finalValue !== null ? Math.round(finalValue) : null);
    });

  const tap = Gesture.Tap()
    .enabled(isEnabled)
    .maxDistance(12)
    .onStart((event) => scheduleOnRN(onTap, event.x / trackWidth));

  return { gesture: Gesture.Race(pan, tap), dragValue };
}
