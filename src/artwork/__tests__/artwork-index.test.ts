import { ArtworkIndex, getBucketSizePx, MAX_INDEX_ENTRY_COUNT } from '../artwork-index';

const createRef = (id, type = 'album') => ({ cacheKey: `album:${id}`, source: { type } });

test.each([
  [1, 192],
  [192, 192],
  [193, 384],
  [5000, 1200],
])('a cover shown at %i px is fetched at %i px', (sizePx, expectedSizePx) => {
  expect(getBucketSizePx(sizePx)).toBe(expectedSizePx);
});

test('a full index evicts the least recently used cover', () => {
  const index = new ArtworkIndex();
  for (let id = 0; id < MAX_INDEX_ENTRY_COUNT; id++)
    index.addImage(createRef(id), 192, `${id}.png`);
  index.needsLoad(createRef(0), 192, 1);
  index.addImage(createRef('new'), 192, 'new.png');

  expect(index.getUri(createRef(0), 192)).toBe('0.png');
  expect(index.getUri(createRef(1), 192)).toBeUndefined();
});

test('a larger image serves a smaller size without a load', () => {
  const index = new ArtworkIndex();
  index.addImage(createRef(1), 640, 'large.png');
  expect(index.getUri(createRef(1), 192)).toBe('large.png');
  expect(index.needsLoad(createRef(1), 192, 1)).toBe(false);
});

test('a track without a cover does not hide the cover of its album', () => {
  const index = new ArtworkIndex();
  index.recordNoCover(createRef(1, 'nowPlaying'), 1);
  expect(index.needsLoad(createRef(1), 192, 1)).toBe(true);
});
