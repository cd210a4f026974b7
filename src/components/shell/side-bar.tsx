import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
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

const MIN_HEIGHT_FOR_FOOTER = 560;

interface SideBarProps {
  /** False for a closed drawer, which stays mounted off screen. */
  isVisible: boolean;
  onNavigate(): void;
}

export function SideBar({ isVisible, onNavigate }: SideBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isRail = useWindowLayout().sideBar === 'rail';
  const { groups, activeHref } = useDestinations();
  // Rendering every item again must not delay the drawer.
  const areItemsFocusable = useDeferredValue(isVisible);

  function openDestination({ href, prefetchContent }: Destination) {
    playSelectionHaptic();
    prefetchContent?.();
    onNavigate();
    // In the same commit, the drawer would start to close only once the screen had mounted.
    requestAnimationFrame(() => setTimeout(() => openTopLevelScreen(href), 0));
  }

  const groupViews = groups.map(({ id, title, destinations }, index) => (
    <View key={id} style={styles.group}>
      {index > 0 && <View style={[styles.divider, { backgroundColor: colors.outlineVariant }]} />}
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
            isFocusable={areItemsFocusable}
            onPress={openDestination}
          />
        ))}
      </View>
    </View>
  ));
  // The last group stays in view below the long list of library sections.
  const scrollingGroupCount = groups.length - (windowHeight >= MIN_HEIGHT_FOR_FOOTER ? 1 : 0);

  return (
    <View
      role="navigation"
      aria-label={t('shell.navigation')}
      aria-hidden={!isVisible}
      style={{
        flex: 1,
        marginTop: insets.top,
        marginLeft: insets.left,
        marginBottom: insets.bottom,
        paddingHorizontal: isRail ? SPACING.xs : SPACING.md,
      }}
    >
      <ScrollView showsVerticalScrollIndicator={false} style={styles.scrollArea}>
        <SideBarHeader isRail={isRail} />
        {groupViews.slice(0, scrollingGroupCount)}
      </ScrollView>
      {groupViews.slice(scrollingGroupCount)}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollArea: { flexGrow: 0 },
  group: { paddingBottom: SPACING.sm },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    opacity: 0.6,
  },
  groupTitle: { paddingHorizontal: SPACING.sm },
});
