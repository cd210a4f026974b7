import type { Random } from '@dev/fake-player/seeded-random';

import { createRamp, mixColors } from './color';
import type { CoverStyle } from './cover-style';
import {
  createAreaBelow,
  createCircle,
  createRectangle,
  intersectShapes,
  invertShape,
  outlineShape,
  WHOLE_CANVAS,
} from './shapes';

const { abs, sin, PI } = Math;

function createRidge(random: Random, baseY: number, amplitude: number) {
  const [slowPhase, fastPhase] = [random.getFloat(0, 2 * PI), random.getFloat(0, 2 * PI)];
  const frequency = random.getFloat(3.5, 6);
  return createAreaBelow(
    (x) => baseY + amplitude * (sin(frequency * x + slowPhase) + 0.35 * sin(11 * x + fastPhase)),
  );
}

const drawStars: CoverStyle = (canvas, [, , , , paper], random) => {
  for (let index = 0; index < 50; index++) {
    const y = random.getFloat(0, 0.55);
    const star = createCircle(random.getFloat(), y, random.getFloat(0.001, 0.003));
    canvas.fill(star, paper, { opacity: 0.9 - 1.4 * y, top: y - 0.01, bottom: y + 0.01 });
  }
};

export const drawSunset: CoverStyle = (canvas, [ink, deep, main, glow, paper], random) => {
  const sky = createRamp([main, glow, mixColors(glow, paper, 0.7)]);
  const land = createRamp([mixColors(main, glow, 0.4), main, deep, ink]);
  const [sunX, sunY] = [random.getFloat(0.3, 0.7), random.getFloat(0.34, 0.44)];
  canvas.fill(WHOLE_CANVAS, (y) => sky(y / 0.65));
  canvas.drawGlow(sunX, sunY, 0.45, paper, 0.45);
  canvas.fill(createCircle(sunX, sunY, random.getFloat(0.11, 0.17)), paper);
  for (let layer = 0; layer < 5; layer++) {
    const baseY = 0.52 + layer * 0.09;
    const ridge = createRidge(random, baseY, 0.03 + layer * 0.006);
    canvas.fill(ridge, (y) => land(layer / 4 - (y - baseY) * 0.6));
  }
};

export const drawMoonlitSea: CoverStyle = (canvas, palette, random) => {
  const [ink, deep, main, glow, paper] = palette;
  const [sky, water] = [createRamp([ink, deep, main, glow]), createRamp([deep, ink])];
  const [moonX, horizonY] = [random.getFloat(0.35, 0.65), 0.62];
  canvas.fill(WHOLE_CANVAS, (y) => sky(y / (horizonY + 0.06)));
  drawStars(canvas, palette, random);
  const moonY = random.getFloat(0.3, 0.5);
  canvas.drawGlow(moonX, moonY, 0.4, glow, 0.5);
  canvas.fill(createCircle(moonX, moonY, 0.14), paper);
  canvas.fill(createRectangle(-1, horizonY, 3, 1), (y) => water((y - horizonY) / 0.38));
  for (let index = 0; index < 13; index++) {
    const top = horizonY + 0.01 + index * 0.014 + index * index * 0.001;
    const [width, height] = [random.getFloat(0.6, 1) * (0.36 - index * 0.02), 0.005 + index / 2000];
    const left = moonX - width / 2 + random.getFloat(-0.03, 0.03);
    const ripple = createRectangle(left, top, width, height, height / 2);
    canvas.fill(ripple, mixColors(paper, glow, index / 13), { opacity: 1 - index / 18 });
  }
};

export const drawPeaks: CoverStyle = (canvas, [ink, deep, main, glow, paper], random) => {
  const rock = createRamp([main, deep, ink]);
  canvas.fill(WHOLE_CANVAS, createRamp([paper, glow, main]));
  canvas.fill(createCircle(random.getFloat(0.25, 0.75), 0.27, 0.13), main);
  random.shuffle([0.12, 0.38, 0.64, 0.9]).forEach((peakX, index) => {
    const peakY = 0.34 + index * 0.11;
    const mountain = createAreaBelow((x) => peakY + abs(x - peakX));
    canvas.fill(mountain, (y) => rock(0.15 + index * 0.22 - (y - peakY) * 0.45));
    const sunlitSide = intersectShapes(mountain, (x, y) => x - peakX + (y - peakY) * 0.3);
    canvas.fill(sunlitSide, glow, { opacity: 0.3 });
  });
};

export const drawWaves: CoverStyle = (canvas, palette, random) => {
  const ramp = createRamp(palette);
  const [frequency, phase] = [random.getFloat(5, 8), random.getFloat(0, 2 * PI)];
  const [tilt, phaseStep] = [random.getFloat(-0.35, 0.35), random.getFloat(0.25, 0.55)];
  canvas.fill(WHOLE_CANVAS, ramp(1));
  for (let layer = 1; layer <= 9; layer++) {
    const baseY = 0.04 + layer * 0.098;
    const wave = createAreaBelow(
      (x) => baseY + tilt * (x - 0.5) + 0.07 * sin(frequency * x + phase + layer * phaseStep),
    );
    canvas.fill(wave, ramp(1 - layer / 9), { bottom: baseY + 0.36 });
  }
};

export const drawOrbs: CoverStyle = (canvas, [ink, deep, main, glow, paper], random) => {
  const startAngle = random.getFloat(0, 2 * PI);
  canvas.fill(WHOLE_CANVAS, createRamp([deep, ink]));
  [main, glow].forEach((color, index) => {
    const angle = startAngle + index * 0.9;
    canvas.drawGlow(0.5 + 0.55 * Math.cos(angle), 0.5 + 0.55 * sin(angle), 1 - index / 4, color);
  });
  const surface = createRamp([paper, glow, main, deep]);
  const side = random.pickOne([-1, 1]);
  for (const [x, y, radius] of [
    [0.5 - side * 0.04, 0.46, 0.28],
    [0.5 + side * 0.22, 0.7, 0.12],
    [0.5 - side * 0.32, 0.82, 0.04],
  ] as const) {
    canvas.drawGlow(x, y + radius * 0.3, radius * 1.7, ink, 0.6);
    canvas.fill(createCircle(x, y, radius), (rowY) => surface((rowY - y + radius) / (2 * radius)));
  }
};

export const drawEclipse: CoverStyle = (canvas, palette, random) => {
  const [ink, deep, main, glow, paper] = palette;
  const angle = random.getFloat(0, 2 * PI);
  const [offsetX, offsetY] = [Math.cos(angle), sin(angle)];
  canvas.fill(WHOLE_CANVAS, createRamp([ink, mixColors(ink, deep, 0.6)]));
  drawStars(canvas, palette, random);
  canvas.drawGlow(0.5, 0.5, 0.66, main);
  canvas.drawGlow(0.5 + offsetX * 0.1, 0.5 + offsetY * 0.1, 0.4, glow);
  canvas.drawGlow(0.5 + offsetX * 0.24, 0.5 + offsetY * 0.24, 0.15, paper);
  canvas.fill(createCircle(0.5 + offsetX * 0.005, 0.5 + offsetY * 0.005, 0.263), paper);
  canvas.fill(createCircle(0.5, 0.5, 0.26), ink);
};

export const drawArchway: CoverStyle = (canvas, [ink, deep, main, glow, paper], random) => {
  const floorY = 0.8;
  const opening = createRectangle(0.26, 0.14, 0.48, 1.2, 0.24);
  canvas.fill(WHOLE_CANVAS, createRamp([ink, deep, main, glow, paper]));
  canvas.fill(createCircle(random.getFloat(0.42, 0.58), random.getFloat(0.34, 0.48), 0.075), paper);
  canvas.fill(createRidge(random, 0.66, 0.025), deep);
  canvas.fill(createRidge(random, 0.73, 0.025), ink);
  canvas.fill(invertShape(opening), createRamp([mixColors(paper, glow, 0.3), glow]));
  canvas.fill(outlineShape(opening, 0.022), paper);
  canvas.fill(createRectangle(-1, floorY, 3, 1), main);
  for (let step = 0; step < 4; step++) {
    const width = 0.58 + step * 0.12;
    const tread = createRectangle(0.5 - width / 2, floorY + step * 0.05, width, 0.06);
    canvas.fill(tread, mixColors(paper, glow, step / 3.5));
  }
};
