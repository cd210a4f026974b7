import { startSimulatedApp } from '@dev/testing/test-app';
import { waitUntil } from '@dev/testing/wait-until';

import { getSearchText } from '../search-results';

async function startSearch(options = {}) {
  const app = await startSimulatedApp(options);
  const { search } = app.services;
  const getState = search.store.getState;
  const listGroups = () => getState().results?.groups.map(({ query }) => query.group);
  const listFirstTitles = () => getState().results?.groups[0]?.page.rows.map(({ title }) => title);

  async function searchFor(text) {
    search.setTypedText(text);
    await waitUntil(() => !getState().isSearching);
  }

  return { app, search, getState, listGroups, listFirstTitles, searchFor };
}

it.each([
  ['a', ''],
  [' a  ', ''],
  ['🔥', ''],
  ['e\u0301', ''],
  ['  bach   cello ', 'bach cello'],
])('turns the typed text "%s" into "%s"', (typedText, expected) => {
  expect(getSearchText(typedText)).toBe(expected);
});

it('sends no search until 300 ms after the last keystroke', async () => {
  const { app, search } = await startSearch();
  for (const text of ['ni', 'nig', 'night']) {
    search.setTypedText(text);
    await jest.advanceTimersByTimeAsync(299);
  }
  expect(app.player.getRequests('*ni')).toEqual([]);
  await jest.advanceTimersByTimeAsync(100);
  expect(app.player.getRequests('*night*')).not.toEqual([]);
});

it("loads OwnTone's compilations during the debounce", async () => {
  const { app, search } = await startSearch({ profile: 'owntone' });
  search.setTypedText('night');
  await jest.advanceTimersByTimeAsync(299);
  expect(app.player.getRequests('songcompilation')).toHaveLength(1);
});

it('groups the matches by kind', async () => {
  const { listGroups, searchFor } = await startSearch();
  await searchFor('the');
  expect(listGroups()).toEqual([
    'songs',
    'artists',
    'albums',
    'movies',
    'tvShows',
    'podcasts',
    'courses',
    'audiobooks',
  ]);
});

it('shows the songs while the other groups are still loading', async () => {
  const { app, search, getState, listGroups } = await startSearch();
  app.player.faults.stall('/groups');
  search.setTypedText('the');
  await waitUntil(() => expect(listGroups()).toEqual(['songs']));
  expect(getState().isSearching).toBe(true);
});

it('ignores a late answer to an earlier text', async () => {
  const { app, search, listFirstTitles, searchFor } = await startSearch();
  const releaseRequest = app.player.faults.stall('*mudflats*', { times: 1 });
  search.setTypedText('mudflats');
  await waitUntil(() => app.player.getRequests('*mudflats*').length > 0);
  await searchFor('siesta');
  releaseRequest();
  await jest.advanceTimersByTimeAsync(1000);
  expect(listFirstTitles()).toEqual(['Siesta']);
});

it('keeps the other groups when one fails', async () => {
  const { app, getState, listGroups, searchFor } = await startSearch();
  app.player.faults.replaceReply('/groups', { status: 500 });
  await searchFor('the');
  expect(listGroups()).toEqual(['songs', 'movies', 'tvShows']);
  expect(getState().results.error).toMatchObject({ code: 'requestFailed' });
});

it('runs a search that was typed offline once the link is back', async () => {
  const { app, listFirstTitles, searchFor } = await startSearch();
  app.device.sockets.setLinkState('cut');
  await app.waitForSession({ state: 'error' });
  await searchFor('siesta');
  app.device.sockets.setLinkState('up');
  app.services.session.retry();
  await waitUntil(() => expect(listFirstTitles()).toEqual(['Siesta']));
});

it('searches again when the library changes', async () => {
  const { app, listFirstTitles, searchFor } = await startSearch();
  await searchFor('siesta');
  app.player.addTracks([{ title: 'Siesta II' }]);
  await waitUntil(() => expect(listFirstTitles()).toEqual(['Siesta', 'Siesta II']));
});

it('drops the text and its results on a switch of servers', async () => {
  const { app, getState, searchFor } = await startSearch();
  await searchFor('siesta');
  app.services.session.connect((await app.addPairedPlayer()).serverId);
  expect(getState()).toEqual({ typedText: '', isSearching: false, results: null });
});
