'use no memo';

import { type HexColor, SvgWidget } from 'react-native-android-widget';

/** On a 24 by 24 grid. The 2-unit round stroke gives the filled shapes their soft corners. */
const ICON_SHAPES = {
  play: '<path d="M8 5.5v13L18.5 12z"/>',
  pause: '<path d="M7.5 5.5h2v13h-2zM14.5 5.5h2v13h-2z"/>',
  next: '<path d="M6 6.5v11l9-5.5zM18 6v12"/>',
  previous: '<path d="M18 6.5v11L9 12zM6 6v12"/>',
  refresh: '<path fill="none" d="M18.6 14.4A7 7 0 1 1 17 7l2 2.2M19 4.5v5h-5"/>',
  note: '<path fill="none" d="M9.5 17V6.5l9-2V15"/><circle cx="7.5" cy="17.5" r="2"/><circle cx="16.5" cy="15.5" r="2"/>',
};

export type WidgetIconName = keyof typeof ICON_SHAPES;

interface WidgetIconProps {
  name: WidgetIconName;
  color: HexColor;
  sizeDp: number;
}

export function WidgetIcon({ name, color, sizeDp }: WidgetIconProps) {
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="${color}" stroke="${color}"` +
    ` stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${ICON_SHAPES[name]}</svg>`;
  return <SvgWidget svg={svg} style={{ width: sizeDp, height: sizeDp }} />;
}
