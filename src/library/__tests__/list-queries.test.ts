import range from 'lodash/range';

import { createLibrary } from '@dev/fake-player/library/create-library';
import { generateLibrary } from '@dev/fake-player/library/generate-library';
import { startTestApp } from '@dev/testing/test-app';
import { waitUntil } from '@dev/testing/wait-until';

import { MAX_IDLE_PAGES_PER_LIST, MAX_IDLE_PAGES_PER_SCOPE } from '../page-eviction';
import { getSectionQuery } from '../section-query';
import { observeCatalog, observeQuery } from './observe-query';

const TRACK_COUNT = 4000;
const GENERATED_LIBRARY = generateLibrary({ seed: 1, trackCount: TRACK_COUNT });

async function startBrowsing(options = {}) {
  const app = await startTestApp({ library: GENERATED_LIBRARY, ...options });
  const { library } = app.services;
  const { data: catalog } = await observeCatalog(app.services).waitForResult();
  const songsQuery = getSectionQuery(catalog, 'songs', 'name');

  function observePage(pageIndex, query = songsQuery) {
    return observeQuery(library, library.getPageOptions(catalog, query, pageIndex));
  }

  async function visitPage(pageIndex, query = songsQuery) {
    const page = observePage(pageIndex, query);
    await page.waitForResult();
    page.unsubscribe();
  }

  const countPages = (scope) => library.queryClient.getQueriesData({ queryKey: [scope] }).length;
  return { app, library, catalog, songsQuery, observePage, visitPage, countPages };
}

describe('memory', () => {
  it('keeps a bounded number of pages of one list', async () => {
    const { visitPage, countPages } = await startBrowsing();
    for (const pageIndex of range(20)) await visitPage(pageIndex);
    expect(countPages('sectionPage')).toBe(MAX_IDLE_PAGES_PER_LIST);
  });

  it('keeps a bounded number of details, and evicts no section for them', async () => {
    const { songsQuery, visitPage, countPages } = await startBrowsing();
    await visitPage(0);
    for (const index of range(MAX_IDLE_PAGES_PER_SCOPE + 3)) {
      const collection = { type: 'genre', libraryId: songsQuery.libraryId, id: `name:${index}` };
      await visitPage(0, { type: 'items', collection });
    }
    expect([countPages('sectionPage'), countPages('detailPage')]).toEqual([
      1,
      MAX_IDLE_PAGES_PER_SCOPE,
    ]);
  });
});

describe('loading', () => {
  it('reopens a list from the cache, without a request', async () => {
    const { observePage, visitPage } = await startBrowsing();
    await visitPage(3);
    expect(observePage(3).getResult()).toMatchObject({ isFetching: false, data: { offset: 600 } });
  });

  it('sends no request for a waiting page that was scrolled past', async () => {
    const { app, observePage } = await startBrowsing();
    const releaseRequests = app.player.faults.stall('index=');
    observePage(0);
    observePage(1);
    const passedPage = observePage(2);
    await waitUntil(() => app.player.getRequests('index=').length === 2);
    passedPage.unsubscribe();
    const visiblePage = observePage(3);
    releaseRequests();
    await visiblePage.waitForResult();
    expect(app.player.getRequests('index=400-')).toEqual([]);
  });

  it('loads a failed page on retry', async () => {
    const { app, library, observePage } = await startBrowsing();
    const removeFault = app.player.faults.replaceReply('index=', { status: 500 });
    const page = observePage(1);
    expect((await page.waitForResult()).isLoadingError).toBe(true);
    removeFault();
    library.retryFailedQueries();
    expect((await page.waitForResult()).data.rows).toHaveLength(200);
  });

  it('loads a page that failed offline once the link is back', async () => {
    const { app, observePage } = await startBrowsing();
    app.device.sockets.setLinkState('cut');
    app.device.network.setType('none');
    await app.waitForSession({ state: 'error' });
    const page = observePage(1);
    expect((await page.waitForResult()).isLoadingError).toBe(true);
    app.device.sockets.setLinkState('up');
    app.device.network.setType('wifi');
    await waitUntil(() => expect(page.getResult().data?.rows).toHaveLength(200));
  });

  it('holds no page of the previous server after a switch', async () => {
    const { app, visitPage, countPages } = await startBrowsing();
    await visitPage(0);
    app.services.session.connect((await app.addPairedPlayer()).serverId);
    expect(countPages('sectionPage')).toBe(0);
  });

  it('finds the selected library when the catalog holds an outdated id', async () => {
    const sharedLibraries = { Laptop: createLibrary([{ title: 'Shared' }]) };
    const { library, catalog } = await startBrowsing({
      library: createLibrary([{ title: 'Main' }], { sharedLibraries }),
    });
    const [main, shared] = catalog.libraries;
    const outdated = { ...catalog, selectedLibrary: { ...shared, id: main.id } };
    const options = library.getPageOptions(outdated, getSectionQuery(outdated, 'songs', 'name'), 0);
    const { data } = await observeQuery(library, options).waitForResult();
    expect(data.rows).toMatchObject([{ title: 'Shared' }]);
  });
});

describe('refreshing', () => {
  it('keeps the old rows until those of a changed library arrive', async () => {
    const { app, observePage } = await startBrowsing();
    const page = observePage(0);
    await page.waitForResult();
    await waitUntil(() => app.player.getRequests('/update').length > 1);
    page.results.length = 0;
    app.player.addTracks([{ title: 'Aardvark' }]);
    await waitUntil(() => page.getResult().data.rows[0].title === 'Aardvark');
    expect(page.results.filter(({ data }) => data === undefined)).toEqual([]);
  });

  it('finds an unannounced change on pull-to-refresh', async () => {
    const { app, library, observePage } = await startBrowsing({ profile: 'owntone' });
    const page = observePage(0);
    await page.waitForResult();
    app.player.addTracks([{ title: 'Aardvark' }]);
    await library.refreshLibrary();
    expect(page.getResult().data.rows[0].title).toBe('Aardvark');
  });

  it('corrects the length when a later page reveals an unannounced change', async () => {
    const { app, observePage, visitPage } = await startBrowsing({ profile: 'owntone' });
    const firstPage = observePage(0);
    await firstPage.waitForResult();
    app.player.addTracks([{ title: 'Aardvark' }]);
    await visitPage(5);
    expect((await firstPage.waitForResult()).data.totalCount).toBe(TRACK_COUNT + 1);
  });

  it('reports a failed pull-to-refresh and keeps the rows', async () => {
    const { app, library, observePage } = await startBrowsing();
    const page = observePage(0);
    await page.waitForResult();
    app.player.faults.replaceReply('index=', { status: 500 });
    await library.refreshLibrary();
    expect(app.noticeMessages).toEqual(['The player couldn’t do that.']);
    expect(page.getResult().data.rows).toHaveLength(200);
  });

  it('does not log in again and again for a list that is always refused', async () => {
    const { app, library, observePage } = await startBrowsing();
    const page = observePage(0);
    await page.waitForResult();
    app.player.faults.replaceReply('index=', { status: 403 });
    await library.refreshLibrary();
    await app.services.session.refreshStatus();
    await page.waitForResult();
    expect(app.player.getRequests('/login').length).toBeLessThanOrEqual(3);
  });
});

it('answers only the latest of two letter lookups', async () => {
  const { library, songsQuery } = await startBrowsing();
  const lookups = ['W', 'A'].map((letter) => library.findLetterIndex(songsQuery, letter));
  expect(await Promise.all(lookups)).toEqual([null, 0]);
});
