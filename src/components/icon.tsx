import Ionicons from '@expo/vector-icons/Ionicons';

import type { ColorRole } from '@/theme/palette';
import { useTheme } from '@/theme/theme-provider';
import { ICON_SIZES, OVERLAY_COLORS } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;
type WithoutOutline<Name> = Name extends `${infer Filled}-outline` ? Filled : never;
/** An icon that also exists as `<name>-outline`. */
export type FilledIconName = WithoutOutline<IconName>;
export type IconColor = ColorRole | 'overlay';

export const ICON_FONT = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: IconColor;
}

/** Decorative: the control that holds it carries the label. */
export function Icon({ name, size = ICON_SIZES.medium, color = 'onSurfaceVariant' }: IconProps) {
  const { colors } = useTheme();
  const glyphColor = color === 'overlay' ? OVERLAY_COLORS.foreground : colors[color];
  return <Ionicons aria-hidden name={name} size={size} color={glyphColor} />;
}
