import { formatClockTime } from '../format-clock-time';

it.each([
  [-1, '0:00'],
  [59_999, '0:59'],
  [60_000, '1:00'],
  [3_599_000, '59:59'],
  [3_605_000, '1:00:05'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatClockTime(durationMs)).toBe(expected);
});
