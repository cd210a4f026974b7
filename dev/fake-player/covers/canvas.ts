import { mixColors, type Color } from './color';
import type { Shape } from './shapes';

const { abs, ceil, floor, max, min } = Math;

/** A solid colour, or a vertical gradient as a function of y. */
export type Paint = Color | ((y: number) => Color);

interface FillOptions {
  opacity?: number;
  /** Rows outside `top` to `bottom` are skipped, which speeds up small shapes. */
  top?: number;
  bottom?: number;
}

export type Canvas = ReturnType<typeof createCanvas>;

/** A square image that is drawn on in coordinates from 0 to 1, with anti-aliasing. */
export function createCanvas(size: number) {
  const pixels = new Int32Array(size * size);

  function blendPixel(index: number, color: Color, opacity: number) {
    pixels[index] = mixColors(pixels[index] ?? 0, color, opacity);
  }

  function fillRow(row: number, shape: Shape, color: Color, opacity: number) {
    const y = (row + 0.5) / size;
    for (let column = 0; column < size;) {
      const distance = shape((column + 0.5) / size, y) * size;
      // The coverage cannot change before the nearest edge.
      const runLength = min(max(1, floor(abs(distance))), size - column);
      const coverage = min(1, 0.5 - distance) * opacity;
      const start = row * size + column;
      if (coverage === 1) {
        pixels.fill(color, start, start + runLength);
      } else if (coverage > 0) {
        for (let index = start; index < start + runLength; index++) {
          blendPixel(index, color, coverage);
        }
      }
      column += runLength;
    }
  }

  return {
    size,
    pixels,

    fill(shape: Shape, paint: Paint, { opacity = 1, top = 0, bottom = 1 }: FillOptions = {}) {
      const endRow = min(size, ceil(bottom * size));
      for (let row = max(0, floor(top * size)); row < endRow; row++) {
        const color = typeof paint === 'number' ? paint : paint((row + 0.5) / size);
        fillRow(row, shape, color, opacity);
      }
    },

    /** A soft disc that fades from `opacity` at its centre to nothing at `radius`. */
    drawGlow(centerX: number, centerY: number, radius: number, color: Color, opacity = 1) {
      for (let row = 0; row < size; row++) {
        const offsetY = (row / size - centerY) / radius;
        if (abs(offsetY) >= 1) continue;
        for (let column = 0; column < size; column++) {
          const offsetX = (column / size - centerX) / radius;
          const falloff = 1 - offsetX * offsetX - offsetY * offsetY;
          if (falloff <= 0) continue;
          blendPixel(row * size + column, color, falloff * falloff * falloff * opacity);
        }
      }
    },
  };
}
