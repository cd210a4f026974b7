/**
 * The lines of a list that FlashList is given, from `start` up to but excluding `end`. FlashList
 * keeps a layout for every index, and native layout uses 32-bit floats, which lose whole pixels
 * past 16 million. A window keeps both independent of the length of the list.
 */
export interface LineWindow {
  start: number;
  end: number;
}

/** Moving the start renders every visible line again, so it must be rare. */
export const GROWTH_LINE_COUNT = 2000;
const MAX_LINE_COUNT = 12_000;
/** The window grows when the first visible line comes this close to one of its ends. */
const EDGE_LINE_COUNT = 80;

export function createLineWindow(lineIndex: number): LineWindow {
  return { start: Math.max(0, lineIndex - GROWTH_LINE_COUNT), end: lineIndex + GROWTH_LINE_COUNT };
}

/** Returns `lineWindow` itself while `lineIndex` is far from both of its ends. */
export function extendLineWindow(lineWindow: LineWindow, lineIndex: number): LineWindow {
  const { start, end } = lineWindow;
  const isNearStart = start > 0 && lineIndex < start + EDGE_LINE_COUNT;
  const isNearEnd = lineIndex >= end - EDGE_LINE_COUNT;
  if (!isNearStart && !isNearEnd) return lineWindow;
  // FlashList holds its position through a distant move only if the length changes too.
  if (end - start >= MAX_LINE_COUNT) return createLineWindow(lineIndex);
  return isNearStart
    ? { start: Math.max(0, start - GROWTH_LINE_COUNT), end }
    : { start, end: end + GROWTH_LINE_COUNT };
}

/** Moves to the end of a list that has become shorter than the window's start. */
export function clampLineWindow({ start, end }: LineWindow, lineCount: number): LineWindow {
  const lastStart = createLineWindow(lineCount).start;
  return { start: Math.min(start, lastStart), end: Math.min(end, lineCount) };
}
