/** 0xRRGGBB. */
export type Color = number;

/** `amount` is the share of `to`, from 0 to 1. */
export function mixColors(from: Color, to: Color, amount: number): Color {
  const weight = (amount * 256) | 0;
  const redBlue = (from & 0xff00ff) * (256 - weight) + (to & 0xff00ff) * weight + 0x800080;
  const green = (from & 0xff00) * (256 - weight) + (to & 0xff00) * weight + 0x8000;
  return ((redBlue >>> 8) & 0xff00ff) | ((green >>> 8) & 0xff00);
}

/** Returns a function from [0, 1] to the gradient through the evenly spaced `stops`. */
export function createRamp(stops: readonly Color[]): (position: number) => Color {
  return (position) => {
    const scaled = Math.min(Math.max(position, 0), 1) * (stops.length - 1);
    const [from = 0, to = from] = stops.slice(Math.floor(scaled));
    return mixColors(from, to, scaled % 1);
  };
}
