import { findStartingDisc, isCurrentTrack, listPlayModes } from '../row-rules';
import { createCollection, createItem } from './row-fixtures';

describe('listPlayModes', () => {
  const UP_NEXT = { canPlayShuffled: true, queue: { canPlayNext: true, canAppend: true } };
  const NO_QUEUE = { canPlayShuffled: false, queue: { canPlayNext: false, canAppend: false } };

  it.each([
    ['an album', createCollection('album'), UP_NEXT, ['play', 'shuffle', 'next', 'append']],
    ['a song', createItem(), UP_NEXT, ['play', 'next', 'append']],
    ['a movie', createItem({ kind: 'movie' }), UP_NEXT, ['play']],
    ['a mix', createCollection('mix'), UP_NEXT, ['play']],
    ['an audiobook', createCollection('audiobook'), UP_NEXT, ['play']],
    ['an album on a player without a queue', createCollection('album'), NO_QUEUE, ['play']],
  ])('offers what works for %s', (_description, row, capabilities, expected) => {
    expect(listPlayModes(row, capabilities)).toEqual(expected);
  });
});

describe('isCurrentTrack', () => {
  const item = createItem();
  const nowPlaying = { ...item, playState: 'paused', itemId: item.id };

  it.each([
    ['matches by id', { title: 'Retagged' }, true],
    ['rejects the same id in another library', { libraryId: 2 }, false],
    ['matches by tags where the player sends no id', { itemId: null }, true],
    ['rejects the same title on another album', { itemId: null, album: 'Live' }, false],
    ['matches nothing when stopped', { playState: 'stopped' }, false],
  ])('%s', (_description, statusFields, expected) => {
    expect(isCurrentTrack(item, { ...nowPlaying, ...statusFields })).toBe(expected);
  });

  it('matches a station while the title is that of the song on air', () => {
    const station = createItem({ kind: 'station', id: '1', title: 'Blue Hour FM' });
    expect(isCurrentTrack(station, { ...nowPlaying, album: 'Blue Hour FM' })).toBe(true);
  });
});

describe('findStartingDisc', () => {
  function listDiscHeadings(discNumbers) {
    const rows = discNumbers.map((discNumber) => createItem({ discNumber }));
    return rows.map((row, index) => findStartingDisc(row, rows[index - 1], rows));
  }

  it('marks the first track of each disc', () => {
    expect(listDiscHeadings([1, 1, 2, 2])).toEqual([1, null, 2, null]);
  });

  it('marks nothing on an album of one disc', () => {
    expect(listDiscHeadings([1, 1])).toEqual([null, null]);
  });
});
