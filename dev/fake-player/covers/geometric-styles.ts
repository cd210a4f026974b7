import { createRamp } from './color';
import type { CoverStyle } from './cover-style';
import {
  createCircle,
  createRectangle,
  intersectShapes,
  outlineShape,
  rotateShape,
  WHOLE_CANVAS,
  type Shape,
} from './shapes';

const { PI, SQRT1_2 } = Math;

/** In the unit square of one tile. */
const TILE_MOTIFS: Shape[] = [
  createCircle(0, 0, 1),
  createCircle(0, 0, 1),
  createCircle(0.5, 0.5, 0.36),
  createCircle(0.5, 0, 0.5),
  outlineShape(createCircle(0, 0, 0.75), 0.5),
  intersectShapes(createCircle(0, 0, 1), createCircle(1, 1, 1)),
  (x, y) => (x - y) * SQRT1_2,
];

export const drawBauhaus: CoverStyle = (canvas, palette, random) => {
  const tileCount = random.getInteger(3, 4);
  // Tile edges lie on whole pixels, so that no seam shows between two tiles.
  const getEdge = (index: number) => Math.round((index / tileCount) * canvas.size) / canvas.size;
  for (let row = 0; row < tileCount; row++) {
    for (let column = 0; column < tileCount; column++) {
      const [left, top, bottom] = [getEdge(column), getEdge(row), getEdge(row + 1)];
      const tile = createRectangle(left, top, getEdge(column + 1) - left, bottom - top);
      const motif = rotateShape(random.pickOne(TILE_MOTIFS), (random.getInteger(0, 3) * PI) / 2);
      const placedMotif: Shape = (x, y) =>
        motif(x * tileCount - column, y * tileCount - row) / tileCount;
      const ground = random.pickOne(palette);
      const contrasting = palette.filter(
        (_, index) => Math.abs(index - palette.indexOf(ground)) > 1,
      );
      canvas.fill(tile, ground, { top, bottom });
      canvas.fill(intersectShapes(tile, placedMotif), random.pickOne(contrasting), { top, bottom });
    }
  }
};

export const drawArcs: CoverStyle = (canvas, palette, random) => {
  const ramp = createRamp(palette);
  const focusX = random.pickOne([0.28, 0.5, 0.72]);
  const focusY = random.pickOne([0.32, 0.72]);
  canvas.fill(WHOLE_CANVAS, ramp(0));
  for (let ring = 1; ring <= 8; ring++) {
    const progress = ring / 8;
    const [x, y] = [0.5 + (focusX - 0.5) * progress, 0.5 + (focusY - 0.5) * progress];
    canvas.fill(createCircle(x, y, 0.68 - progress * 0.6), ramp(progress));
  }
};

export const drawStripes: CoverStyle = (canvas, palette, random) => {
  const [ink, deep, main, glow, paper] = palette;
  const isDark = random.getFloat() < 0.5;
  const rotation = (random.getInteger(0, 3) * PI) / 2;
  const bend = createRectangle(-1, -1, 1.46, 1.46, 0.18);
  canvas.fill(WHOLE_CANVAS, isDark ? ink : paper);
  const colors = isDark ? [deep, main, glow, paper, ink] : [ink, deep, main, glow, paper];
  colors.forEach((color, index) => {
    const stripe: Shape = (x, y) => bend(x, y) - (4 - index) * 0.095;
    canvas.fill(rotateShape(stripe, rotation), color);
  });
  canvas.fill(rotateShape(createCircle(0.26, 0.26, 0.11), rotation), main);
};

export const drawHalftone: CoverStyle = (canvas, [ink, deep, main, glow, paper], random) => {
  const [spacing, angle] = [1 / 24, random.getFloat(0, 2 * PI)];
  const sphere = createCircle(0.5, 0.5, 0.37);
  const highlight = createCircle(0.5 + 0.2 * Math.cos(angle), 0.5 + 0.2 * Math.sin(angle), 0.06);
  canvas.fill(WHOLE_CANVAS, createRamp([deep, ink]));
  canvas.fill(sphere, createRamp([paper, glow, glow]));
  for (let row = 6; row <= 42; row++) {
    for (let column = 2; column <= 21; column++) {
      const [x, y] = [(column + (row % 2) / 2) * spacing, (row * spacing) / 2];
      const radius = highlight(x, y) * spacing;
      if (radius < 0.002 || sphere(x, y) > spacing) continue;
      const dot = intersectShapes(createCircle(x, y, radius), sphere);
      canvas.fill(dot, main, { top: y - radius, bottom: y + radius });
    }
  }
};

export const drawBars: CoverStyle = (canvas, palette, random) => {
  const [ink, deep, main] = palette;
  const barCount = random.getInteger(9, 13);
  const [frequency, phase] = [random.getFloat(3.5, 6.5), random.getFloat(0, 2 * PI)];
  const ramp = createRamp([...palette, main, deep, ink]);
  for (let index = 0; index < barCount; index++) {
    const left = index / barCount;
    const offsetY = 0.2 * Math.sin(frequency * left + phase);
    canvas.fill(
      (x) => left - x,
      (y) => ramp(y + offsetY),
    );
  }
};

export const drawBloom: CoverStyle = (canvas, [ink, deep, main, glow, paper], random) => {
  const petalCount = random.pickOne([6, 8, 10]);
  canvas.fill(WHOLE_CANVAS, paper);
  [glow, main, deep].forEach((color, layer) => {
    const length = 0.62 - layer * 0.17;
    const [centerY, offset] = [0.5 - length / 2, length * 0.06 * petalCount];
    const radius = Math.hypot(offset, length / 2);
    const petal = intersectShapes(
      createCircle(0.5 - offset, centerY, radius),
      createCircle(0.5 + offset, centerY, radius),
    );
    for (let index = 0; index < petalCount; index++) {
      canvas.fill(rotateShape(petal, ((2 * index + layer) * PI) / petalCount), color);
    }
  });
  canvas.fill(createCircle(0.5, 0.5, 0.075), paper);
  canvas.fill(createCircle(0.5, 0.5, 0.055), ink);
};
