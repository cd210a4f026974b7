import omit from 'lodash/omit';

import { createCache } from '@dev/fake-player/cache';
import { createRandom } from '@dev/fake-player/seeded-random';

import { createCanvas } from './canvas';
import { encodePng } from './encode-png';
import {
  drawArcs,
  drawBars,
  drawBauhaus,
  drawBloom,
  drawHalftone,
  drawStripes,
} from './geometric-styles';
import { PALETTES, type PaletteName } from './palettes';
import {
  drawArchway,
  drawEclipse,
  drawMoonlitSea,
  drawOrbs,
  drawPeaks,
  drawSunset,
  drawWaves,
} from './scenic-styles';

const MAX_CACHED_COVERS = 500;

export const COVER_STYLES = {
  sunset: drawSunset,
  sea: drawMoonlitSea,
  peaks: drawPeaks,
  waves: drawWaves,
  orbs: drawOrbs,
  eclipse: drawEclipse,
  archway: drawArchway,
  bauhaus: drawBauhaus,
  arcs: drawArcs,
  stripes: drawStripes,
  halftone: drawHalftone,
  bars: drawBars,
  bloom: drawBloom,
};
export type CoverStyleName = keyof typeof COVER_STYLES;

const COLORED_PALETTES = Object.values(omit(PALETTES, 'white', 'black'));

export interface CoverSpec {
  /** Decides the composition, and the style and palette unless they are named. */
  seed: number;
  style?: CoverStyleName;
  palette?: PaletteName;
}

const covers = createCache<Buffer>(MAX_CACHED_COVERS);

/** Returns a square PNG with sides of `sizePixels`. */
export function renderCover({ seed, style, palette }: CoverSpec, sizePixels: number): Buffer {
  return covers.getOrCompute([seed, style, palette, sizePixels].join(), () => {
    const random = createRandom(seed);
    const drawCover = style ? COVER_STYLES[style] : random.pickOne(Object.values(COVER_STYLES));
    const canvas = createCanvas(sizePixels);
    drawCover(canvas, palette ? PALETTES[palette] : random.pickOne(COLORED_PALETTES), random);
    return encodePng(canvas);
  });
}
