import { SCREEN_SIZES } from '@dev/preview/screen-sizes';

import { getNowPlayingLayout, getSplitCoverSize } from '../now-playing-layout';

test.each([
  ['smallPhone', { arrangement: 'stacked', isCompact: true, hasQueuePreview: false }],
  ['phone', { arrangement: 'stacked', isCompact: false, hasQueuePreview: false }],
  ['phoneLandscape', { arrangement: 'split', isCompact: true, hasQueuePreview: false }],
  ['tabletPortrait', { arrangement: 'stacked', isCompact: false, hasQueuePreview: true }],
  ['tablet', { arrangement: 'split', isCompact: false, hasQueuePreview: true }],
])('%s is laid out as %o', (sizeName, expectedLayout) => {
  const { width, height } = SCREEN_SIZES[sizeName];
  expect(getNowPlayingLayout(width, height)).toEqual(expectedLayout);
});

test('the cover leaves the controls their width on a small phone on its side', () => {
  expect(getSplitCoverSize(592, 336)).toBe(216);
});

test('the cover has no size before the frame is measured', () => {
  expect(getSplitCoverSize(0, 0)).toBe(0);
});
