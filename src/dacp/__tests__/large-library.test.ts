import once from 'lodash/once';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';

import { createLibrary } from '@dev/fake-player/library/create-library';
import { generateLibrary } from '@dev/fake-player/library/generate-library';

import { connectClient, getNames } from './connect-client';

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

it(
  'finds a letter in few requests where nearly every title has the same initial',
  async () => {
    const titles = ['Anchor', ...times(50_000, (index) => `Zinc ${index}`), 'Meadow', '1999'];
    const { client, player, toSectionQuery } = await connectClient('owntone', {
      library: createLibrary(titles.map((title) => ({ title }))),
    });
    expect(await client.findLetterIndex(await toSectionQuery('songs'), 'M')).toBe(1);
    expect(player.getRequests('sortname').length).toBeLessThan(10);
  },
  TIMEOUT_MS,
);

it.each([40, 41])('leaves %i stations out of the songs of OwnTone', async (stationCount) => {
  const stations = times(stationCount, (index) => ({ id: 1_000_000 + index, kind: 'station' }));
  const { listSection } = await connectClient('owntone', {
    library: createLibrary([{ title: 'Anchor' }, ...stations]),
  });
  expect(getNames(await listSection('songs'))).toEqual(['Anchor']);
});
