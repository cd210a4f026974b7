import range from 'lodash/range';

import { clampLineWindow, createLineWindow, extendLineWindow } from '../line-window';

const getLength = ({ start, end }) => end - start;

/** Scrolls down through a million lines and back up. Returns each change of the window. */
function listWindowChanges() {
  const changes = [];
  let previous = createLineWindow(0);
  for (const lineIndex of [...range(0, 1_000_000, 37), ...range(1_000_000, 0, -37)]) {
    const next = extendLineWindow(previous, lineIndex);
    if (next !== previous) changes.push({ previous, next, lineIndex });
    previous = next;
  }
  return changes;
}

describe('while scrolling through a million lines', () => {
  const changes = listWindowChanges();

  it('stays bounded', () => {
    expect(Math.max(...changes.map(({ next }) => getLength(next)))).toBeLessThan(14_000);
  });

  it('always holds the visible line', () => {
    const isOutside = ({ start, end }, lineIndex) => lineIndex < start || lineIndex >= end;
    const misses = changes.filter(
      ({ previous, next, lineIndex }) =>
        isOutside(previous, lineIndex) || isOutside(next, lineIndex),
    );
    expect(misses).toEqual([]);
  });

  it('changes its length with every move', () => {
    expect(changes.filter(({ previous, next }) => getLength(previous) === getLength(next))).toEqual(
      [],
    );
  });
});

it('ends with a short list', () => {
  expect(clampLineWindow(createLineWindow(0), 12)).toEqual({ start: 0, end: 12 });
});

it('moves to the last lines of a list that has shrunk', () => {
  expect(clampLineWindow(createLineWindow(90_000), 5000)).toEqual({ start: 3000, end: 5000 });
});
