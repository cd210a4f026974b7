import { i18n } from '@/i18n/i18n';

import { summarizeCollection } from '../collection-summary';
import { formatRunningTime, getRowCaption, getRowTitle } from '../row-text';
import { createCollection, createItem } from './row-fixtures';

const { t } = i18n;

it.each([
  [0, ''],
  [5000, '1 min'],
  [59.6 * 60_000, '1 hr'],
  [135 * 60_000, '2 hr 15 min'],
])('formats a running time of %d ms as "%s"', (durationMs, expected) => {
  expect(formatRunningTime(t, durationMs)).toBe(expected);
});

it.each([
  ['Untitled', createItem({ title: '' })],
  ['Unknown album', createCollection('album', { name: '' })],
  ['Season 2', createCollection('tvSeason', { name: '2' })],
  ['Other episodes', createCollection('tvSeason', { name: '0' })],
])('titles a row "%s"', (expected, row) => {
  expect(getRowTitle(t, row)).toBe(expected);
});

it.each([
  ['Wren Harbour · Low Tide Almanac', createItem(), undefined],
  ['3:05', createItem(), 'album'],
  ['Guest · 3:05', createItem({ artist: 'Guest' }), 'album'],
  [
    'Episode 5 · 3 min · Unplayed',
    createItem({ kind: 'tvshow', hasBeenPlayed: false }),
    'tvSeason',
  ],
  ['3 min · Played', createItem({ kind: 'movie', year: 0, hasBeenPlayed: true }), undefined],
  ['1 album', createCollection('artist', { childCount: 1, itemCount: 1200 }), undefined],
  ['0 songs', createCollection('playlist', { itemCount: 0 }), undefined],
  ['', createCollection('genre'), undefined],
])('captions a row "%s"', (expected, row, parentType) => {
  expect(getRowCaption(t, row, parentType)).toBe(expected);
});

describe('summarizeCollection', () => {
  const rows = [createItem(), createItem({ artist: 'Guest' })];

  it('gives an album its artist, year, count and running time', () => {
    expect(
      summarizeCollection(t, createCollection('album'), { rows, totalCount: 2 }),
    ).toMatchObject({
      creator: 'Wren Harbour',
      facts: '2021 · 2 songs · 6 min',
    });
  });

  it('gives no running time when only some of the items are known', () => {
    const { facts } = summarizeCollection(t, createCollection('genre'), { rows, totalCount: 4000 });
    expect(facts).toBe('4,000 songs');
  });
});
