import { getWindowLayout } from '../window-layout';

it.each([
  ['a phone', 412, 915, 'drawer'],
  ['a phone in landscape', 915, 412, 'drawer'],
  ['the smallest tablet', 600, 960, 'rail'],
  ['a tablet in portrait', 800, 1280, 'rail'],
  ['a tablet in landscape', 1280, 800, 'wide'],
])('gives %s (%i × %i) the %s side bar', (_name, width, height, expected) => {
  expect(getWindowLayout(width, height).sideBar).toBe(expected);
});
