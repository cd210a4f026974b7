import uniq from 'lodash/uniq';

import { formatAddress } from '@/device/sockets';

import { openScreen } from './support/actions';
import { expect, test } from './support/fixtures';
import { getButton, getHeading } from './support/locators';

const SCREEN_NAMES = ['Songs', 'Albums', 'Search', 'Up Next', 'Speakers', 'Players', 'Settings'];

/** Returns the markup of every screen that it visited. */
async function visitScreens(page) {
  let markup = '';
  await getButton(page, 'Pause').click();
  for (const name of SCREEN_NAMES) {
    await openScreen(page, name);
    markup += await page.content();
  }
  await getButton(page, 'Connection help').click();
  await expect(getHeading(page, 'All is well')).toBeVisible();
  return markup + (await page.content());
}

test('the app contacts no host but the player', async ({ page, launchApp }) => {
  const webHosts = [];
  const socketTargets = [];
  page.on('request', (request) => webHosts.push(new URL(request.url()).host));
  page.on('websocket', (webSocket) => {
    webHosts.push(new URL(webSocket.url()).host);
    webSocket.on('framesent', ({ payload }) => {
      const message = typeof payload === 'string' ? JSON.parse(payload) : {};
      if (message.type === 'connect') socketTargets.push(formatAddress(message.address));
    });
  });

  const player = await launchApp();
  await visitScreens(page);

  // The preview's own origin serves the bundle and fonts. Object URLs have no host.
  expect(uniq(webHosts.filter(Boolean))).toEqual([new URL(page.url()).host]);
  expect(uniq(socketTargets)).toEqual([formatAddress(player.address)]);
});

test('the pairing GUID reaches no screen or log', async ({ page, launchApp }) => {
  const logLines = [];
  page.on('console', (message) => logLines.push(message.text()));
  const player = await launchApp();
  const markup = await visitScreens(page);
  expect([markup, ...logLines].join().toUpperCase()).not.toContain(player.pairingGuid);
});
