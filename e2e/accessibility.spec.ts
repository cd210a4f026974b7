import axe from 'axe-core';

import { TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { expect, test } from './support/fixtures';
import { getButton, getCheckbox, getSearchField, getSlider, getTab } from './support/locators';
import { findSmallTargets } from './support/page-audits';
import { expectQueue, getHandle, openQueue } from './support/queue-actions';
import { testEveryState } from './support/screen-catalog';

const PAGE_COLORS = { light: 'rgb(255, 248, 246)', dark: 'rgb(24, 18, 16)' };

/** Describes each serious or critical violation. */
async function runAxe(page, options) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (runOptions) => {
    const { violations } = await window.axe.run({
      resultTypes: ['violations'],
      elementRef: true,
      ...runOptions,
    });
    // The label of a row has its whole title, also where the middle of the visible one is cut out.
    const isShortenedTitle = ({ id, element }) =>
      id === 'label-content-name-mismatch' && element.textContent.includes('… ');
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => ({ id, ...node })))
      .filter((node) => !isShortenedTitle(node))
      .map(({ id, html, failureSummary }) => `${id}: ${html} ${failureSummary}`);
  }, options);
}

async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('body')).toHaveCSS('background-color', PAGE_COLORS[colorScheme]);
}

async function checkState(page, stateName) {
  expect.soft(await page.evaluate(findSmallTargets, TOUCH_TARGET_SIZE), stateName).toEqual([]);

  await setColorScheme(page, 'light');
  expect.soft(await runAxe(page), `${stateName}, light`).toEqual([]);

  // The themes differ only in colour.
  await setColorScheme(page, 'dark');
  expect
    .soft(await runAxe(page, { runOnly: ['color-contrast'] }), `${stateName}, dark`)
    .toEqual([]);
}

testEveryState({ title: 'axe passes and targets are 48 dp', checkState });
testEveryState({
  title: 'axe passes and targets are 48 dp @tablet',
  // The other screens only centre their phone layout.
  subjects: [
    'Now Playing',
    'Track kinds',
    'Library section',
    'Music details',
    'Search',
    'Settings',
  ],
  checkState,
});

const MAX_TAB_COUNT = 80;

/** Presses Tab until `locator` has the focus. */
async function moveFocus(page, locator) {
  await expect(locator).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await locator.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${locator} has no focus after ${MAX_TAB_COUNT} presses of Tab`);
}

async function pressKeyOn(page, locator, key = 'Enter') {
  await moveFocus(page, locator);
  await page.keyboard.press(key);
}

test.describe('with only a keyboard', () => {
  test('a listener pauses and raises the volume', async ({ page, launchApp }) => {
    const player = await launchApp();
    await pressKeyOn(page, getButton(page, 'Pause'));
    await pressKeyOn(page, getSlider(page, 'Volume'), 'ArrowRight');
    await expect.poll(player.getPlayback).toMatchObject({ state: 'paused', volume: 55 });
  });

  test('a listener finds a song and queues it', async ({ page, launchApp }) => {
    const player = await launchApp();
    await pressKeyOn(page, getButton(page, 'Open menu'));
    await pressKeyOn(page, getTab(page, 'Search'));
    await moveFocus(page, getSearchField(page));
    await page.keyboard.type('siesta');
    await pressKeyOn(page, getButton(page, 'More actions for Siesta'));
    await pressKeyOn(page, getButton(page, 'Add to Up Next'));
    await expect.poll(player.getQueueTitles).toContain('Siesta');
  });

  test('a listener reorders Up Next', async ({ page, home }) => {
    const player = await openQueue(home, 3);
    await pressKeyOn(page, getHandle(page, 3));
    await pressKeyOn(page, getButton(page, 'Move up'));
    await expectQueue(page, player, [1, 3, 2]);
  });

  test('a host turns on a speaker', async ({ page, launchApp }) => {
    const player = await launchApp({ path: '/speakers' });
    await pressKeyOn(page, getCheckbox(page, 'Kitchen'));
    await expect.poll(() => player.getSpeaker('Kitchen').isActive).toBe(true);
  });
});
