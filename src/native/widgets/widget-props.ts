import type { HexColor } from 'react-native-android-widget';

import type { WidgetContent } from '@/device/glance/widgets';
import type { ColorRole } from '@/theme/palette';

/**
 * The library calls widget components as plain functions, outside React. They can use no hook or
 * context, and their files opt out of the React Compiler with 'use no memo'.
 */
export interface WidgetProps {
  content: WidgetContent;
  getColor(role: ColorRole): HexColor;
  widthDp: number;
  heightDp: number;
  tapUrl: string;
}
