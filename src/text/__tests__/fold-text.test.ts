import { createWordMatcher, foldText } from '../fold-text';

describe('foldText', () => {
  it.each([
    ['DVOŘÁK', 'dvorak'],
    ['Cafe\u0301', 'cafe'],
    ['Søren Łukasz Straße', 'soren lukasz strasse'],
    ['Don’t “Stop”', `don't "stop"`],
    ['  two\u00a0 words\n', 'two words'],
    ['İstanbul', 'istanbul'],
    ['ΟΔΟΣ', 'οδοσ'],
  ])('folds %j to %j', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it.each(['달빛', 'バス', 'قمر', '🚀'])('leaves %s unchanged', (text) => {
    expect(foldText(text)).toBe(text);
  });
});

describe('createWordMatcher', () => {
  const foldedText = foldText('Cello Suite No. 1, BWV 1007 Johann Sebastian Bach');

  it('matches words in any order', () => {
    expect(createWordMatcher(' Bach  CELLO 1007')(foldedText)).toBe(true);
  });

  it('requires every word', () => {
    expect(createWordMatcher('bach violin')(foldedText)).toBe(false);
  });
});
