import escapeRegExp from 'lodash/escapeRegExp';

/** A string `name` must equal the whole accessible name. */
const createRoleLocator = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const getButton = createRoleLocator('button');
export const getDialog = createRoleLocator('dialog');
export const getHeading = createRoleLocator('heading');
export const getRadio = createRoleLocator('radio');
export const getSlider = createRoleLocator('slider');
export const getTab = createRoleLocator('tab');

/** Matches an accessible name that is `title`, with or without a track number and a caption. */
const createTitlePattern = (title) => new RegExp(`^(\\d+, )?${escapeRegExp(title)}(,|$)`);

export function getCheckbox(page, title) {
  return page.getByRole('checkbox', { name: createTitlePattern(title) });
}

export function getSwitch(page, title) {
  return page.getByRole('switch', { name: createTitlePattern(title) });
}

/** The first row, card or group item whose title is `title`. */
export function getRow(page, title) {
  return getButton(page.getByRole('main'), createTitlePattern(title)).first();
}

export function getSearchField(page) {
  return page.getByRole('searchbox');
}

/** Leaves out the screens that stay mounted beneath the current one. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}
