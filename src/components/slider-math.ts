export interface SliderRange {
  max: number;
  /** The highest value that input may reach. */
  limit: number;
  step: number;
  /**
   * `absolute`: the thumb goes to the finger. `relative`: a drag moves the thumb by the finger's
   * travel and a tap by at most one `step`, so that no touch can make the value jump.
   */
  mode: 'absolute' | 'relative';
}

export interface SliderTouch {
  /** The value when the touch began. */
  startValue: number;
  /** Where the finger is, and how far it has moved, as fractions of the track. */
  positionFraction: number;
  travelFraction: number;
}

function clampToLimit(value: number, { limit }: SliderRange): number {
  'worklet';
  return Math.min(Math.max(value, 0), limit);
}

export function getDragValue(touch: SliderTouch, range: SliderRange): number {
  'worklet';
  const value =
    range.mode === 'absolute'
      ? touch.positionFraction * range.max
      : touch.startValue + touch.travelFraction * range.max;
  return clampToLimit(value, range);
}

export function getTapValue(value: number, positionFraction: number, range: SliderRange): number {
  const tappedValue = Math.round(positionFraction * range.max);
  if (range.mode === 'absolute') return clampToLimit(tappedValue, range);
  const change = Math.min(Math.max(tappedValue - value, -range.step), range.step);
  return clampToLimit(value + change, range);
}

export function getSteppedValue(value: number, direction: number, range: SliderRange): number {
  return clampToLimit(Math.round(value + direction * range.step), range);
}
