import {
  createDropMove,
  findNearestSlot,
  getEdgeScrollSpeed,
  getItemShift,
  listDropSlots,
} from '@/components/queue/drag-geometry';
import { layOutItems } from '@/components/queue/queue-layout';

// By index: current track, header, a, b, header, c.
const sections = [{ rows: [{ key: 'a' }, { key: 'b' }] }, { rows: [{ key: 'c' }] }];
const items = layOutItems(sections, true, { currentTrack: 100, section: 50, row: 80 });
const draggedItem = items[3];
const slots = listDropSlots(items, draggedItem);

test('lists a slot on both sides of a header, and none above the first row', () => {
  expect(slots).toEqual([
    { index: 2, top: 150 },
    { index: 3, top: 230 },
    { index: 4, top: 280 },
    { index: 5, top: 360 },
  ]);
});

test.each([
  [0, 2],
  [189, 2],
  [191, 3],
  [900, 5],
])('the slot nearest to top %i has the index %i', (top, expectedIndex) => {
  expect(findNearestSlot(slots, top).index).toBe(expectedIndex);
});

test.each([
  [2, [0, 0, 80, 0, 0, 0]],
  [5, [0, 0, 0, 0, -80, -80]],
])('shifts only the items between the row and the index %i', (targetIndex, expectedShifts) => {
  const shifts = items.map(({ index }) => getItemShift(index, draggedItem, targetIndex));
  expect(shifts).toEqual(expectedShifts);
});

test.each([
  [2, []],
  [4, ['a']],
  [5, ['a', 'c']],
])('a drop at the index %i follows the rows %j', (targetIndex, expectedKeys) => {
  expect(createDropMove(items, draggedItem.row, targetIndex).precedingKeys).toEqual(expectedKeys);
});

test.each([
  ['in the middle', 300, -50, 0],
  ['at the top', 10, -50, -1],
  ['at the bottom', 590, 50, 1],
  ['at the bottom but moving up', 590, -5, 0],
])('the scroll direction of a row %s', (_name, top, translationY, expectedSign) => {
  expect(Math.sign(getEdgeScrollSpeed(top, 600, translationY))).toBe(expectedSign);
});
