import { inflateSync } from 'node:zlib';

import { COVER_STYLES, renderCover } from '@dev/fake-player/covers/render-cover';
import { createDemoLibrary } from '@dev/fake-player/library/demo/demo-library';
import { generateLibrary } from '@dev/fake-player/library/generate-library';
import { MEDIA_KIND_CODES } from '@dev/fake-player/library/track';

import { readTexts } from './dmap-reader';
import { startSession, stopPlayers } from './raw-client';

const collectValues = (tracks, property) => new Set(tracks.map((track) => track[property]));

afterEach(stopPlayers);

test('the demo library has every kind of track', () => {
  const kinds = collectValues(createDemoLibrary().tracks, 'kind');
  expect(kinds).toEqual(new Set(Object.keys(MEDIA_KIND_CODES)));
});

test('a title identifies one demo track', () => {
  const { tracks } = createDemoLibrary();
  expect(collectValues(tracks, 'title').size).toBe(tracks.length);
});

test('a generated library has 10 tracks an album and 4 albums an artist', () => {
  const { tracks } = generateLibrary({ seed: 3, trackCount: 4000 });
  expect(collectValues(tracks, 'albumId').size).toBe(400);
  expect(collectValues(tracks, 'artistId').size).toBe(100);
});

test('a generated library depends only on its seed', () => {
  const generateTracks = (seed) => generateLibrary({ seed, trackCount: 25 }).tracks;
  expect(generateTracks(1)).toEqual(generateTracks(1));
  expect(generateTracks(1)).not.toEqual(generateTracks(2));
});

test('a list that was served before shows an added track', async () => {
  const { player, get } = await startSession();
  const target = "/databases/39/items?meta=dmap.itemname&query='daap.songalbum:Fresh'";
  await get(target);
  player.addTracks([{ title: 'Just In', album: 'Fresh' }]);
  expect(readTexts((await get(target)).body, 'minm')).toEqual(['Just In']);
});

test('MonkeyTunes matches an artist in either artist field', async () => {
  const { get } = await startSession({ profile: 'monkeytunes' });
  const query = "('daap.songartist:Mabel%20Ashcombe','daap.songalbumartist:Mabel%20Ashcombe')";
  const { body } = await get(`/databases/1/items?meta=dmap.itemname&query=${query}`);
  expect(readTexts(body, 'minm')).toEqual(['Second Pot of Coffee']);
});

test.each(Object.keys(COVER_STYLES))('a %s cover is a PNG of the requested size', (style) => {
  const png = renderCover({ seed: 1, style }, 48);
  const scanlines = inflateSync(png.subarray(png.indexOf('IDAT') + 4));
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([48, 48]);
  expect(scanlines).toHaveLength(48 * (1 + 3 * 48));
});
