import maxBy from 'lodash/maxBy';
import once from 'lodash/once';
import sumBy from 'lodash/sumBy';

import { generateLibrary } from '@dev/fake-player/library/generate-library';

import { connectClient } from './connect-client';

/** The fake player takes most of this to index its library. */
const TIMEOUT_MS = 120_000;

function countRequestedRows({ params }) {
  const [first, last] = (params.get('index') ?? '0-Infinity').split('-').map(Number);
  return last - first + 1;
}

describe.each([
  ['owntone', 100_000],
  ['itunes12', 100_000],
])('on %s with %i tracks', (profile, trackCount) => {
  const getLibrary = once(() => generateLibrary({ seed: 5, trackCount }));

  it(
    'jumps to a letter without loading the rows before it',
    async () => {
      const { client, player, toSectionQuery } = await connectClient(profile, {
        library: getLibrary(),
      });
      const query = await toSectionQuery('songs');
      const index = await client.findLetterIndex(query, 'W');
      const { rows, totalCount } = await client.getPage(query, { offset: index - 1, limit: 2 });
      expect(rows.map(({ title }) => title[0])).toEqual(['V', 'W']);
      expect(totalCount).toBe(trackCount);
      expect(sumBy(player.getRequests('/items'), countRequestedRows)).toBeLessThan(20_000);
    },
    TIMEOUT_MS,
  );

  it(
    'searches with one page',
    async () => {
      const { client, player, toSearchQuery } = await connectClient(profile, {
        library: getLibrary(),
      });
      const expectedCount = getLibrary().tracks.filter(({ title, album }) =>
        (title + album).includes('Zinc'),
      ).length;
      const { totalCount } = await client.getPage(await toSearchQuery('zinc'), { offset: 0 });
      expect(totalCount).toBe(expectedCount);
      expect(player.getRequests('zinc').map(countRequestedRows)).toEqual([200]);
    },
    TIMEOUT_MS,
  );
});

describe('date order on an OwnTone whose tracks are fetched in two halves', () => {
  const library = generateLibrary({ seed: 5, trackCount: 5000 });

  it('starts with the newest track', async () => {
    const { client, toSectionQuery } = await connectClient('owntone', { library });
    const page = await client.getPage(await toSectionQuery('songs', 'dateAdded'), { offset: 0 });
    expect(page.rows[0].id).toBe(String(maxBy(library.tracks, 'dateAdded').id));
    expect(page.totalCount).toBe(5000);
  });

  it('includes a track that was added after the library was counted', async () => {
    const { client, player, getLibraryId, toSectionQuery } = await connectClient('owntone', {
      library,
    });
    await client.getSections(await getLibraryId());
    player.addTracks([{ title: 'Late Arrival', dateAdded: Date.UTC(2026, 6) }]);
    const page = await client.getPage(await toSectionQuery('songs', 'dateAdded'), { offset: 0 });
    expect(page.rows[0].title).toBe('Late Arrival');
  });
});
