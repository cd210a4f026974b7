export const SEED_COLOR = '#B4532A';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const PAGE_GUTTER = SPACING.lg;
export const MAX_CONTENT_WIDTH = 720;
export const TOUCH_TARGET_SIZE = 48;

export const CORNERS = { small: 8, artwork: 16, container: 20, sheet: 28, full: 999 } as const;

export const ICON_SIZES = { small: 18, medium: 22, large: 28 } as const;

export const DISABLED_OPACITY = 0.38;

/** Colours over artwork and behind modals, which ignore the theme. */
export const OVERLAY_COLORS = {
  foreground: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;
