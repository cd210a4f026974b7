import { fitWorkTitle } from '@/components/fit-work-title';

test('a long work title keeps its movement', () => {
  const title = 'Cello Suite No. 1 in G Major, BWV 1007: II. Allemande';
  expect(fitWorkTitle(title, 246)).toBe('Cello Suite… II. Allemande');
});

test('a title without a movement is left to the ordinary ellipsis', () => {
  const title = "The Cartographer's Daughter";
  expect(fitWorkTitle(title, 120)).toBe(title);
});
