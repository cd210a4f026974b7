import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { applyOpacity } from '@/theme/apply-opacity';
import { useTheme } from '@/theme/theme-provider';

import { getPlaceholderDesign } from './placeholder-design';

/** As fractions of the longer side. */
const RING_RADII = [0.78, 0.54, 0.3];
const RING_OPACITY = 0.07;
const MAX_ICON_SIZE = 96;

interface ArtworkPlaceholderProps {
  seed: string;
  icon: IconName | null;
  width: number;
  height: number;
}

/** The grooves of a record, off centre, behind an icon. */
export function ArtworkPlaceholder({ seed, icon, width, height }: ArtworkPlaceholderProps) {
  const { colors } = useTheme();
  const { background, foreground, centerX, centerY } = getPlaceholderDesign(seed);
  const iconSize = Math.min(MAX_ICON_SIZE, Math.round(10 + Math.min(width, height) / 4));

  return (
    <View style={[styles.placeholder, { width, height, backgroundColor: colors[background] }]}>
      {RING_RADII.map((radiusFraction) => {
        const radius = radiusFraction * Math.max(width, height);
        const ringStyle = {
          left: centerX * width - radius,
          top: centerY * height - radius,
          width: 2 * radius,
          height: 2 * radius,
          borderRadius: radius,
          backgroundColor: applyOpacity(colors[foreground], RING_OPACITY),
        };
        return <View key={radiusFraction} style={[styles.ring, ringStyle]} />;
      })}
      {icon && <Icon name={icon} size={iconSize} color={foreground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  ring: { position: 'absolute' },
});
