import { INDEX_LETTERS } from '@/text/sort-key';

import { expect } from './fixtures';
import { getRadio, getRow, getSlider } from './locators';

/** The titles of the rows whose centre is on screen, from top to bottom. */
export function listVisibleTitles(page) {
  return page.getByRole('button', { name: /^More actions for / }).evaluateAll((buttons) =>
    buttons
      .map((button) => ({ button, box: button.getBoundingClientRect() }))
      .filter(({ button, box }) =>
        button.contains(document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2)),
      )
      .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x)
      .map(({ button }) => button.ariaLabel.replace('More actions for ', '')),
  );
}

export async function getLetterPoint(page, letter) {
  const rail = getSlider(page, 'Jump to letter');
  await rail.getByText('A', { exact: true }).hover();
  const { x, y, width, height } = await rail.boundingBox();
  const fraction = (INDEX_LETTERS.indexOf(letter) + 0.5) / INDEX_LETTERS.length;
  return { x: x + width / 2, y: y + height * fraction };
}

export async function pressLetter(page, letter) {
  const { x, y } = await getLetterPoint(page, letter);
  await page.mouse.click(x, y);
}

export async function scrollList(page, distancePx) {
  const { x, y, height } = await page.getByRole('main').boundingBox();
  await page.mouse.move(x + 150, y + height / 2);
  await page.mouse.wheel(0, distancePx);
}

export async function pickOption(page, pickerLabel, optionLabel) {
  await getRow(page, pickerLabel).click();
  await getRadio(page, optionLabel).click();
}

/** Returns the visible titles once they have settled and the first matches `pattern`. */
export async function waitForTitles(page, pattern = /./) {
  let titles = [];
  await expect(async () => {
    const previousTitles = titles;
    titles = await listVisibleTitles(page);
    expect(titles[0]).toMatch(pattern);
    expect(titles).toEqual(previousTitles);
  }).toPass();
  return titles;
}
