import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playSelectionHaptic } from '@/components/haptics';
import { SectionLabel } from '@/components/section-label';
import { openTopLevelScreen } from '@/navigation/navigate';
import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';

import { SideBarHeader } from './side-bar-header';
import { SideBarItem } from './side-bar-item';
import { type Destination, useDestinations } from './use-destinations';

interface SideBarProps {
  /** False for a closed drawer, which stays mounted off screen. */
  isVisible: boolean;
  onNavigate(): void;
}

export function SideBar({ isVisible, onNavigate }: SideBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isRail = useWindowLayout().sideBar === 'rail';
  const { groups, activeHref } = useDestinations();

  function openDestination({ href }: Destination) {
    playSelectionHaptic();
    onNavigate();
    openTopLevelScreen(href);
  }

  return (
    <ScrollView
      role="navigation"
      aria-label={t('shell.navigation')}
      aria-hidden={!isVisible}
      showsVerticalScrollIndicator={false}
      style={{ marginTop: insets.top, marginLeft: insets.left }}
      contentContainerStyle={{
        paddingHorizontal: isRail ? SPACING.xs : SPACING.md,
        paddingBottom: insets.bottom + SPACING.md,
      }}
    >
      <SideBarHeader isRail={isRail} />
      {groups.map(({ id, title, destinations }, index) => (
        <View key={id}>
          {index > 0 && (
            <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />
          )}
          {title && !isRail ? (
            <View style={styles.groupTitle}>
              <SectionLabel title={title} />
            </View>
          ) : null}
          <View role="tablist">
            {destinations.map((destination) => (
              <SideBarItem
                key={destination.href}
                destination={destination}
                isRail={isRail}
                isActive={destination.href === activeHref}
                isFocusable={isVisible}
                onPress={openDestination}
              />
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    opacity: 0.6,
  },
  groupTitle: { paddingHorizontal: SPACING.sm },
});
