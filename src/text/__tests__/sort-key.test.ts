import sortBy from 'lodash/sortBy';

import { getIndexLetter, getSortKey } from '../sort-key';

it('orders names as players do', () => {
  const expected = ['apple', 'The Bells', 'Été', 'Opus 2', 'Opus 10', 'Zinc', '9 Lives', '雨'];
  expect(sortBy([...expected].reverse(), getSortKey)).toEqual(expected);
});

it.each([
  ['The Wall', 'W'],
  ['The', 'T'],
  ['(Live)', 'L'],
  ['Été', 'E'],
  ['99 Luftballons', '#'],
  ['雨', '#'],
  ['', '#'],
])('lists %j under %s', (name, expected) => {
  expect(getIndexLetter(name)).toBe(expected);
});
