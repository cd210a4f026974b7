import { getMaterial3Theme, type Material3Scheme } from '@pchmn/expo-material3-theme';

import { SEED_COLOR } from './tokens';

export type ColorRole = Exclude<keyof Material3Scheme, 'elevation'>;
export type Palette = Record<ColorRole, string>;

/** The wallpaper's colours on Android 12 and later, and the seed colour's elsewhere. */
export function getPalettes(): { light: Palette; dark: Palette } {
  const { light, dark } = getMaterial3Theme(SEED_COLOR);
  // The library's own `background` is too close to `surfaceContainer` for rows to stand out.
  return {
    light: { ...light, background: light.surfaceBright },
    dark: { ...dark, background: dark.surfaceDim },
  };
}
