import { test as base, expect } from '@playwright/test';

import { startFakePlayer } from '@dev/fake-player/fake-player';
import { createNodeSockets } from '@dev/node/node-sockets';
import { serveExportedApp } from '@dev/preview/exported-app';
import { createPairedStorage } from '@dev/preview/paired-storage';
import { startPreviewServer } from '@dev/preview/preview-server';
import { createMemoryDiscovery } from '@dev/stand-ins/memory-discovery';

export { expect };

export const test = base.extend({
  /**
   * A home network of the test's own. The test fails on an uncaught error in the page, and on a
   * request that a correct client never sends.
   */
  async home({ page }, runTest) {
    const discovery = createMemoryDiscovery();
    const players = [];
    const pageErrors = [];
    let server;
    page.on('pageerror', (error) => pageErrors.push(error.message));

    await runTest({
      discovery,
      async startPlayer(options = {}) {
        const player = await startFakePlayer({ discovery, name: 'Living Room iMac', ...options });
        players.push(player);
        return player;
      },
      /** The app launches into the last of `pairedPlayers`. */
      async openApp({ pairedPlayers = [], path = '/', settings = {} } = {}) {
        server = await startPreviewServer({
          handleRequest: serveExportedApp(),
          initialStorage: await createPairedStorage(pairedPlayers, settings),
          relay: {
            discovery,
            sockets: createNodeSockets(),
            getAllowedAddresses: () => players.map(({ address }) => address),
          },
        });
        await page.goto(server.url + path);
      },
    });

    server?.close();
    await Promise.all(players.map((player) => player.stop()));
    expect(players.flatMap((player) => player.violations)).toEqual([]);
    expect(pageErrors).toEqual([]);
  },

  /**
   * Starts a player, opens the app paired with it and returns the player. It plays `album`, or
   * nothing when that is null. Other options go to `startFakePlayer`.
   */
  async launchApp({ home }, runTest) {
    await runTest(async ({ album = 'Low Tide Almanac', path, settings, ...playerOptions } = {}) => {
      const player = await home.startPlayer(playerOptions);
      if (album) player.playAlbum(album);
      await home.openApp({ pairedPlayers: [player], path, settings });
      return player;
    });
  },
});
