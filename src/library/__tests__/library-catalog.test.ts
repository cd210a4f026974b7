import { LIBRARY_SECTIONS } from '@/player/library';
import { startTestApp } from '@dev/testing/test-app';

import { observeCatalog } from './observe-query';

async function startWithCatalog() {
  const app = await startTestApp();
  const observed = observeCatalog(app.services);
  const { data: catalog } = await observed.waitForResult();
  return { app, catalog, observed };
}

it('sends no library request until a screen observes the catalog', async () => {
  const app = await startTestApp();
  await app.services.session.refreshStatus();
  expect(app.player.getRequests('/containers')).toEqual([]);
});

it('knows the sections at launch, while the player is switched off', async () => {
  const { app } = await startWithCatalog();
  const services = await app.restartApp(() => app.player.stop());
  expect(observeCatalog(services).getResult().data.sections).toEqual(LIBRARY_SECTIONS);
});

it('lists the sections of a shared library once it is selected', async () => {
  const { app, catalog, observed } = await startWithCatalog();
  app.services.library.selectLibrary(catalog, catalog.libraries[1]);
  const { data } = await observed.waitForResult();
  expect(data.sections).toEqual(['songs', 'artists', 'albums', 'genres', 'composers', 'playlists']);
});

it('keeps the selected library across a restart', async () => {
  const { app, catalog } = await startWithCatalog();
  app.services.library.selectLibrary(catalog, catalog.libraries[1]);
  const { data } = await observeCatalog(await app.restartApp()).waitForResult();
  expect(data.selectedLibrary.name).toBe("Robin's Laptop");
});

it('shows no section of the previous server after a switch', async () => {
  const { app } = await startWithCatalog();
  const second = await app.addPairedPlayer();
  app.services.session.connect(second.serverId);
  expect(observeCatalog(app.services).getResult().data).toBeUndefined();
});

it('deletes the stored catalog of a forgotten server', async () => {
  const { app } = await startWithCatalog();
  app.services.servers.forgetServer(app.serverId);
  await app.services.records.flushWrites();
  expect([...app.device.storage.entries.keys()]).not.toContainEqual(
    expect.stringMatching(/^catalogs:/),
  );
});
