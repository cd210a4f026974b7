import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS, SPACING } from '@/theme/tokens';

import type { Destination } from './use-destinations';

interface SideBarItemProps {
  destination: Destination;
  isRail: boolean;
  isActive: boolean;
  isFocusable: boolean;
  onPress(destination: Destination): void;
}

export function SideBarItem({
  destination,
  isRail,
  isActive,
  isFocusable,
  onPress,
}: SideBarItemProps) {
  const { label, icon } = destination;
  const { colors } = useTheme();
  const color = isActive ? 'onSecondaryContainer' : 'onSurfaceVariant';
  const pillStyle = { backgroundColor: isActive ? colors.secondaryContainer : 'transparent' };

  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isActive}
      tabIndex={isFocusable ? 0 : -1}
      onPress={() => onPress(destination)}
      style={isRail ? styles.railItem : [styles.wideItem, pillStyle]}
    >
      <View style={isRail && [styles.railPill, pillStyle]}>
        <Icon name={isActive ? icon : `${icon}-outline`} color={color} />
      </View>
      <ThemedText
        variant={isRail ? 'caption' : 'denseTitle'}
        color={color}
        maxFontSizeMultiplier={isRail ? 1.2 : undefined}
        style={isRail ? styles.railLabel : styles.wideLabel}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  wideItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: CORNERS.full,
  },
  wideLabel: { flex: 1 },
  railItem: { alignItems: 'center', gap: 2, paddingVertical: 3, borderRadius: CORNERS.artwork },
  railPill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 32,
    borderRadius: CORNERS.artwork,
  },
  railLabel: { textAlign: 'center' },
});
