import { getPlaceholderDesign } from '../placeholder-design';

test('similar names get different colours', () => {
  const names = ['Volume 1', 'Volume 2', 'Volume 3', 'Volume 4'];
  expect(new Set(names.map((name) => getPlaceholderDesign(name).background)).size).toBe(4);
});

test.each(['', '夜の図書館 🎷', 'x'.repeat(200)])(
  'the rings stay on the cover for seed %#',
  (seed) => {
    const { centerX, centerY } = getPlaceholderDesign(seed);
    expect(Math.hypot(centerX - 0.5, centerY - 0.5)).toBeLessThan(0.5);
  },
);
