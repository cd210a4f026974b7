// Destructured because a global lookup in a per-pixel loop is very slow inside Jest's sandbox.
const { abs, max, min, sqrt } = Math;

/**
 * A signed distance function over the unit square, negative inside. It may underestimate the
 * distance but must not overestimate it, since the canvas skips that far ahead.
 */
export type Shape = (x: number, y: number) => number;

export const WHOLE_CANVAS: Shape = () => -2;

export function createCircle(centerX: number, centerY: number, radius: number): Shape {
  return (x, y) => sqrt((x - centerX) * (x - centerX) + (y - centerY) * (y - centerY)) - radius;
}

export function createRectangle(
  left: number,
  top: number,
  width: number,
  height: number,
  cornerRadius = 0,
): Shape {
  return (x, y) => {
    const distanceX = abs(x - left - width / 2) - width / 2 + cornerRadius;
    const distanceY = abs(y - top - height / 2) - height / 2 + cornerRadius;
    if (min(distanceX, distanceY) <= 0) return max(distanceX, distanceY) - cornerRadius;
    return sqrt(distanceX * distanceX + distanceY * distanceY) - cornerRadius;
  };
}

/** The area below the curve `getY`, whose slope must stay within `maxSlope`. */
export function createAreaBelow(getY: (x: number) => number, maxSlope = 1): Shape {
  const scale = 1 / sqrt(1 + maxSlope * maxSlope);
  return (x, y) => (getY(x) - y) * scale;
}

export function intersectShapes(first: Shape, second: Shape): Shape {
  return (x, y) => max(first(x, y), second(x, y));
}

export function invertShape(shape: Shape): Shape {
  return (x, y) => -shape(x, y);
}

export function outlineShape(shape: Shape, width: number): Shape {
  return (x, y) => abs(shape(x, y)) - width / 2;
}

/** Rotates around the centre of the canvas. */
export function rotateShape(shape: Shape, radians: number): Shape {
  const [cosine, sine] = [Math.cos(radians), Math.sin(radians)];
  return (x, y) =>
    shape(0.5 + (x - 0.5) * cosine + (y - 0.5) * sine, 0.5 - (x - 0.5) * sine + (y - 0.5) * cosine);
}
