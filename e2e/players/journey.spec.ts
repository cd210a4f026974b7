import { expect, test } from '@playwright/test';

import { createBonjourDiscovery } from '@dev/node/bonjour-discovery';
import { createNodeSockets } from '@dev/node/node-sockets';
import { serveExportedApp } from '@dev/preview/exported-app';
import { startPreviewServer } from '@dev/preview/preview-server';

import {
  getPlayState,
  getTitle,
  getVolume,
  LIBRARY_NAME,
  setKnownRemotes,
  stopPlayback,
  typePairingCode,
} from './rhythmbox';
import { openScreen, readPairingCode } from '../support/actions';
import { getButton } from '../support/locators';

let discovery, server;

// The same relay as `npm run dev -- --lan`.
test.beforeAll(async () => {
  discovery = createBonjourDiscovery();
  server = await startPreviewServer({
    handleRequest: serveExportedApp(),
    initialStorage: new Map(),
    relay: { discovery, sockets: createNodeSockets('0.0.0.0'), getAllowedAddresses: () => [] },
  });
});

test.afterAll(() => {
  server.close();
  discovery.close();
});

test('the screens find, pair with and control Rhythmbox until it revokes them', async ({
  page,
}) => {
  await test.step('discover and pair', async () => {
    await stopPlayback();
    await page.goto(server.url);
    await getButton(page, `${LIBRARY_NAME}, Tap to pair`).click();
    await typePairingCode(await readPairingCode(page));
    await expect(page.getByRole('heading', { name: 'Nothing playing' })).toBeVisible();
  });

  await test.step('play while the pairing page is still open in Rhythmbox', async () => {
    await getButton(page, 'Play').click();
    await expect.poll(getPlayState).toBe('Playing');
    await expect(page.getByRole('heading', { name: await getTitle() })).toBeVisible();
  });

  await test.step('skip', async () => {
    const previousTitle = await getTitle();
    await getButton(page, 'Next').click();
    await expect.poll(getTitle).not.toBe(previousTitle);
    await expect.poll(getPlayState).toBe('Playing');
  });

  await test.step('set the volume', async () => {
    const previousVolume = await getVolume();
    await page.getByRole('slider', { name: 'Volume' }).press('ArrowLeft');
    await expect.poll(getVolume).toBe(previousVolume - 5);
  });

  await test.step('pause', async () => {
    await getButton(page, 'Pause').click();
    await expect.poll(getPlayState).toBe('Paused');
  });

  await test.step('browse and play', async () => {
    await openScreen(page, 'Artists');
    await page.getByRole('button', { name: /^O'Dara's Engine/ }).click();
    await page.getByRole('button', { name: /^100% Plus\+Minus/ }).click();
    await expect.poll(getTitle).toBe('100% Plus+Minus');
    await getButton(page, 'Back').click();
  });

  await test.step('search and play', async () => {
    await openScreen(page, 'Search');
    await page.getByRole('searchbox').fill('CAFE zoe');
    await page.getByRole('button', { name: /^Café à Minuit/ }).click();
    await expect.poll(getTitle).toBe('Café à Minuit');
  });

  await test.step('meet a revoked pairing', async () => {
    await setKnownRemotes([]);
    await page.goto(server.url);
    await expect(page.getByRole('heading', { name: 'Pairing revoked' })).toBeVisible();
  });
});
