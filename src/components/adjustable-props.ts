import type { ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACTION_DIRECTIONS: Record<string, number> = { increment: 1, decrement: -1 };

/** Makes a view a slider for screen readers and keyboards. `onStep` receives 1 or -1. */
export function getAdjustableProps(
  keyDirections: Record<string, number>,
  onStep: (direction: number) => void,
): ViewProps {
  function applyDirection(direction: number | undefined) {
    if (direction) onStep(direction);
  }

  return {
    accessible: true,
    focusable: true,
    role: 'slider',
    'aria-valuemin': 0,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: (event) =>
      applyDirection(ACTION_DIRECTIONS[event.nativeEvent.actionName]),
    onKeyDown: (event) => applyDirection(keyDirections[event.nativeEvent.key]),
  };
}
