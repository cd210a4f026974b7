import { i18n } from '@/i18n/i18n';
import { getWindowLayout } from '@/theme/window-layout';

import { getButton, getDialog, getTab } from './locators';

/** Opens the drawer on a phone. Returns the side bar. `t` translates into the app's language. */
export async function showSideBar(page, t = i18n.t) {
  const { width, height } = page.viewportSize();
  if (!getWindowLayout(width, height).isTablet) await getButton(page, t('common.openMenu')).click();
  return page.getByRole('navigation');
}

export async function openScreen(page, name, t = i18n.t) {
  const sideBar = await showSideBar(page, t);
  await getTab(sideBar, name).click();
}

/** Presses a button of the open sheet or dialog. */
export function chooseAction(page, label) {
  return getButton(getDialog(page), label).click();
}

export async function chooseRowAction(page, title, actionLabel) {
  await getButton(page, `More actions for ${title}`).click();
  await chooseAction(page, actionLabel);
}

export async function closeDialog(page) {
  await page.keyboard.press('Escape');
  await getDialog(page).waitFor({ state: 'hidden' });
}

export function runPhoneControl(page, name, argument) {
  return page.evaluate(
    (call) => window.divanPreview.device.glance.controls[call.name](call.argument),
    { name, argument },
  );
}

export function refusePermissionPrompts(page) {
  return page.evaluate(() =>
    window.divanPreview.device.glance.store.setState({ refusesPrompts: true }),
  );
}

export function denyLocalNetwork(page) {
  return page.evaluate(() => window.divanPreview.setLocalNetworkPermission('denied'));
}

export function setNetworkType(page, type) {
  return page.evaluate((newType) => window.divanPreview.device.network.setType(newType), type);
}

/** The point at `xFraction` of the element's width, halfway down. */
export async function getPoint(locator, xFraction = 0.5) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * xFraction, y: y + height / 2 };
}

/** Leaves the pointer pressed. A coordinate that `to` omits stays as in `from`. */
export async function startDrag(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x ?? from.x, to.y ?? from.y, { steps: 20 });
}

export async function dragPointer(page, from, to) {
  await startDrag(page, from, to);
  await page.mouse.up();
}

export async function readPairingCode(page) {
  const digits = await page.getByRole('img', { name: /\d \d \d \d/ }).innerText();
  return digits.replace(/\D/g, '');
}

/** Fills the text field of the open dialog and submits it. */
export async function submitDialogText(page, text) {
  const field = getDialog(page).getByRole('textbox');
  await field.fill(text);
  await field.press('Enter');
}
