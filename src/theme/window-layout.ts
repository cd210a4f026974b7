const TABLET_MIN_SIDE = 600;
const WIDE_SIDE_BAR_MIN_WINDOW_WIDTH = 1100;

export interface WindowLayout {
  isTablet: boolean;
  /** `rail` is fixed like `wide`, but narrow enough to leave room for a list and its detail. */
  sideBar: 'drawer' | 'rail' | 'wide';
}

export const SIDE_BAR_WIDTHS = { drawer: 300, rail: 108, wide: 264 } as const;

export function getWindowLayout(width: number, height: number): WindowLayout {
  if (Math.min(width, height) < TABLET_MIN_SIDE) return { isTablet: false, sideBar: 'drawer' };
  return { isTablet: true, sideBar: width < WIDE_SIDE_BAR_MIN_WINDOW_WIDTH ? 'rail' : 'wide' };
}
