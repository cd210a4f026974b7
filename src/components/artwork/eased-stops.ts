import range from 'lodash/range';

import { applyOpacity } from '@/theme/apply-opacity';

const STEP_COUNT = 10;

/** Evenly spaced gradient stops along an S-curve. A linear fade shows an edge at both its ends. */
export function getEasedStops(color: string, fromOpacity: number, toOpacity: number): string[] {
  return range(STEP_COUNT + 1).map((step) => {
    const progress = (1 - Math.cos((Math.PI * step) / STEP_COUNT)) / 2;
    const opacity = fromOpacity + (toOpacity - fromOpacity) * progress;
    return `${applyOpacity(color, opacity)} ${(100 * step) / STEP_COUNT}%`;
  });
}
