import range from 'lodash/range';

import { startTestApp } from '@dev/testing/test-app';

import { MAX_RECENT_SEARCHES } from '../recent-searches';

async function startWithSearches(texts) {
  const app = await startTestApp();
  for (const text of texts) {
    app.services.search.setTypedText(text);
    app.services.search.submitSearch();
  }
  const listRecentTexts = () => app.services.search.recents.store.getState()[app.serverId];
  return { app, listRecentTexts };
}

it('keeps submitted searches across a restart, newest first', async () => {
  const { app, listRecentTexts } = await startWithSearches(['bach', 'x', 'tide']);
  await app.restartApp();
  expect(listRecentTexts()).toEqual(['tide', 'bach']);
});

it('moves a repeated search to the top, whatever its case and accents', async () => {
  const { listRecentTexts } = await startWithSearches(['dvorak', 'tide', ' Dvořák ']);
  expect(listRecentTexts()).toEqual(['Dvořák', 'tide']);
});

it('drops the oldest search past the limit', async () => {
  const texts = range(MAX_RECENT_SEARCHES + 1).map((index) => `text ${index}`);
  const { listRecentTexts } = await startWithSearches(texts);
  expect(listRecentTexts()).toEqual(texts.slice(1).reverse());
});

it('deletes the searches of a forgotten server', async () => {
  const { app, listRecentTexts } = await startWithSearches(['bach']);
  app.services.servers.forgetServer(app.serverId);
  await app.restartApp();
  expect(listRecentTexts()).toBeUndefined();
});
