import { getWindowLayout } from '@/theme/window-layout';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Opens the drawer on a phone. Returns the side bar. */
export async function showSideBar(page) {
  const { width, height } = page.viewportSize();
  if (!getWindowLayout(width, height).isTablet) await getButton(page, 'Open menu').click();
  return page.getByRole('navigation', { name: 'Main menu' });
}

export async function openScreen(page, name) {
  const sideBar = await showSideBar(page);
  await sideBar.getByRole('tab', { name, exact: true }).click();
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

export async function dragPointer(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 20 });
  await page.mouse.up();
}

export async function readPairingCode(page) {
  const digits = await page.getByRole('img', { name: /^Pairing code/ }).innerText();
  return digits.replace(/\D/g, '');
}

/** Leaves out the screens that stay mounted beneath the current one. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}
