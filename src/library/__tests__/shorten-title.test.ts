import fc from 'fast-check';

import { getFuzzOptions } from '@dev/testing/fuzz-options';

import { shortenTitle } from '../shorten-title';

const WORK = 'Symphony No. 9 in E Minor, Op. 95 "From the New World"';

it('leaves a title that fits', () => {
  expect(shortenTitle('Neap Tide', 9)).toBe('Neap Tide');
});

it('keeps the start of the work and the whole movement', () => {
  expect(shortenTitle(`${WORK}: II. Largo`, 40)).toBe('Symphony No. 9 in E Minor… II. Largo');
});

it('keeps the last words of a title without a separator', () => {
  expect(
    shortenTitle('Goldberg Variations for Harpsichord with Two Manuals Variation 12', 30),
  ).toBe('Goldberg… Variation 12');
});

it('cuts between characters in a script without spaces', () => {
  expect(shortenTitle('交響曲第九番ホ短調作品九十五新世界より第二楽章', 12)).toBe(
    '交響曲… 界より第二楽章',
  );
});

it('never exceeds the limit or loses the last character', () => {
  const titles = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 120, size: 'max' });
  const property = fc.property(titles, fc.integer({ min: 28, max: 80 }), (title, maxLength) => {
    const characters = [...shortenTitle(title, maxLength)];
    expect(characters.length).toBeLessThanOrEqual(maxLength);
    expect(characters.at(-1)).toBe([...title].at(-1));
  });
  fc.assert(property, getFuzzOptions(300));
});
