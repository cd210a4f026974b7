import { startSimulatedApp } from '@dev/testing/test-app';
import { waitForPromise, waitUntil } from '@dev/testing/wait-until';

const COVER_REQUEST = '/extra_data/artwork';
const IMAGE_URI = expect.stringMatching(/^data:image\/png/);

async function startArtworkApp() {
  const app = await startSimulatedApp();
  const { rows } = await waitForPromise(
    app.services.session.runOperation(async (client) => {
      const [{ id: libraryId }] = await client.getLibraries();
      const query = { type: 'section', section: 'albums', order: 'name', libraryId };
      return client.getPage(query, { offset: 0 });
    }),
  );
  const hasCover = ({ name }) => app.player.getTracks().find(({ album }) => album === name)?.cover;
  const covers = rows.filter(hasCover).map(({ artwork }) => artwork);

  return {
    app,
    covers,
    cover: covers[0],
    missingCover: rows.find((row) => hasCover(row) === null).artwork,
    artwork: app.services.artwork,
    loadUri: (ref, sizePx = 100) =>
      waitForPromise(app.services.artwork.loadArtworkUri(ref, sizePx)),
    listRequestedSizes: () =>
      app.player.getRequests(COVER_REQUEST).map(({ target }) => Number(/mw=(\d+)/.exec(target)[1])),
  };
}

test('a loaded cover is available synchronously', async () => {
  const { artwork, cover, loadUri } = await startArtworkApp();
  expect(artwork.getArtworkUri(cover, 100)).toBeUndefined();
  await loadUri(cover);
  expect(artwork.getArtworkUri(cover, 100)).toEqual(IMAGE_URI);
});

test('concurrent loads of similar sizes share one request', async () => {
  const { artwork, cover, listRequestedSizes } = await startArtworkApp();
  const loads = [120, 147, 168].map((sizePx) => artwork.loadArtworkUri(cover, sizePx));
  expect(await waitForPromise(Promise.all(loads))).toEqual([IMAGE_URI, IMAGE_URI, IMAGE_URI]);
  expect(listRequestedSizes()).toEqual([192]);
});

test('a small cover stands in until the large one has loaded', async () => {
  const { artwork, cover, loadUri, listRequestedSizes } = await startArtworkApp();
  const smallUri = await loadUri(cover);
  expect(artwork.getArtworkUri(cover, 300)).toBe(smallUri);
  expect(await loadUri(cover, 300)).not.toBe(smallUri);
  expect(listRequestedSizes()).toEqual([192, 384]);
});

test('a cover comes from the disk after a restart', async () => {
  const { app, cover, loadUri, listRequestedSizes } = await startArtworkApp();
  const uri = await loadUri(cover);
  await app.restartApp();
  expect(await loadUri(cover)).toBe(uri);
  expect(listRequestedSizes()).toHaveLength(1);
});

test('the cover of one server is never shown for another', async () => {
  const { app, artwork, cover, loadUri } = await startArtworkApp();
  await loadUri(cover);
  const second = await app.addPairedPlayer();
  second.player.faults.replaceReply(COVER_REQUEST, { status: 204 });
  app.services.session.connect(second.serverId);

  expect(artwork.getArtworkUri(cover, 100)).toBeUndefined();
  expect(await loadUri(cover)).toBeNull();
});

test('a missing cover is requested once', async () => {
  const { missingCover, loadUri, listRequestedSizes } = await startArtworkApp();
  expect(await loadUri(missingCover)).toBeNull();
  expect(await loadUri(missingCover, 300)).toBeNull();
  expect(listRequestedSizes()).toHaveLength(1);
});

test('a missing cover is requested again after a library change', async () => {
  const { app, missingCover, loadUri, listRequestedSizes } = await startArtworkApp();
  await loadUri(missingCover);
  const { libraryRevision } = app.getSessionState();
  app.player.addTracks([{ title: 'New Arrival' }]);
  await waitUntil(() => app.getSessionState().libraryRevision > libraryRevision);
  await loadUri(missingCover);
  expect(listRequestedSizes()).toHaveLength(2);
});

test('a row that is flung past is not fetched', async () => {
  const { artwork, cover, listRequestedSizes } = await startArtworkApp();
  const unsubscribe = artwork.subscribeToArtwork(cover, 100, jest.fn());
  await jest.advanceTimersByTimeAsync(30);
  unsubscribe();
  await jest.advanceTimersByTimeAsync(1000);
  expect(listRequestedSizes()).toEqual([]);
});

test('no cover is fetched while new rows keep appearing', async () => {
  const { artwork, covers, listRequestedSizes } = await startArtworkApp();
  for (const cover of covers) {
    artwork.subscribeToArtwork(cover, 100, jest.fn());
    await jest.advanceTimersByTimeAsync(40);
  }
  expect(listRequestedSizes()).toEqual([]);
  await waitUntil(() => listRequestedSizes().length === covers.length);
});

test('queued covers are dropped when their rows scroll away', async () => {
  const { app, artwork, covers, listRequestedSizes } = await startArtworkApp();
  const releaseRequests = app.player.faults.stall(COVER_REQUEST);
  const subscriptions = covers.map((cover) => artwork.subscribeToArtwork(cover, 100, jest.fn()));
  await jest.advanceTimersByTimeAsync(200);
  for (const unsubscribe of subscriptions) unsubscribe();
  releaseRequests();
  await jest.advanceTimersByTimeAsync(1000);
  expect(listRequestedSizes()).toHaveLength(2);
});

test('a row that scrolls away and straight back gets its cover', async () => {
  const { artwork, cover, loadUri } = await startArtworkApp();
  const unsubscribe = artwork.subscribeToArtwork(cover, 100, jest.fn());
  unsubscribe();
  expect(await loadUri(cover)).toEqual(IMAGE_URI);
});

test('a cover that failed offline loads after the reconnect', async () => {
  const { app, artwork, cover } = await startArtworkApp();
  const shownUris = [];
  app.device.network.setType('none');
  artwork.subscribeToArtwork(cover, 100, () => shownUris.push(artwork.getArtworkUri(cover, 100)));
  await waitUntil(() => expect(shownUris).toEqual([null]));
  app.device.network.setType('wifi');
  await waitUntil(() => expect(shownUris).toEqual([null, IMAGE_URI]));
});

test('a discarded URI gives way to the placeholder until the next load', async () => {
  const { artwork, cover, loadUri } = await startArtworkApp();
  artwork.discardArtworkUri(cover, await loadUri(cover));
  expect(artwork.getArtworkUri(cover, 100)).toBeNull();
  expect(await loadUri(cover)).toEqual(IMAGE_URI);
});
