import type { ColorRole } from '@/theme/palette';

interface PlaceholderColors {
  background: ColorRole;
  foreground: ColorRole;
}

export interface PlaceholderDesign extends PlaceholderColors {
  /** The centre of the rings, as fractions of the width and height. */
  centerX: number;
  centerY: number;
}

const COLOR_PAIRS = [
  { background: 'primaryContainer', foreground: 'primary' },
  { background: 'tertiaryContainer', foreground: 'tertiary' },
  { background: 'secondaryContainer', foreground: 'secondary' },
  { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
] as const satisfies PlaceholderColors[];

const CENTER_OFFSET = 0.48;

function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (Math.imul(hash, 31) + text.charCodeAt(index)) >>> 0;
  }
  return hash;
}

/** The same `seed` always gives the same design, so an album looks alike on every screen. */
export function getPlaceholderDesign(seed: string): PlaceholderDesign {
  const hash = hashText(seed);
  const angleRadians = hash >>> 2;
  return {
    ...(COLOR_PAIRS[hash % COLOR_PAIRS.length] ?? COLOR_PAIRS[0]),
    centerX: 0.5 + CENTER_OFFSET * Math.cos(angleRadians),
    centerY: 0.5 + CENTER_OFFSET * Math.sin(angleRadians),
  };
}
