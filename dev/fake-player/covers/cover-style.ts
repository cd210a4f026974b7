import type { Random } from '@dev/fake-player/seeded-random';

import type { Canvas } from './canvas';
import type { Palette } from './palettes';

/** Paints the whole canvas. It must draw the same picture at every size. */
export type CoverStyle = (canvas: Canvas, palette: Palette, random: Random) => void;
