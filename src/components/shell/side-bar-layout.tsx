import { Drawer, getDrawerStatusFromState } from 'expo-router/drawer';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/theme-provider';
import { OVERLAY_COLORS } from '@/theme/tokens';
import { useWindowLayout } from '@/theme/use-window-layout';
import { SIDE_BAR_WIDTHS } from '@/theme/window-layout';

import { SideBar } from './side-bar';

export function SideBarLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sideBar, isTablet } = useWindowLayout();
  const insets = useSafeAreaInsets();

  return (
    <Drawer
      drawerContent={({ navigation, state }) => (
        <SideBar
          isVisible={isTablet || getDrawerStatusFromState(state) === 'open'}
          onNavigate={navigation.closeDrawer}
        />
      )}
      screenOptions={{
        headerShown: false,
        drawerType: isTablet ? 'permanent' : 'front',
        // The screen's edge belongs to the system's Back gesture.
        swipeEdgeWidth: 0,
        overlayColor: OVERLAY_COLORS.scrim,
        overlayAccessibilityLabel: t('shell.closeMenu'),
        sceneStyle: { backgroundColor: colors.background },
        drawerStyle: {
          width: SIDE_BAR_WIDTHS[sideBar] + insets.left,
          backgroundColor: colors.surfaceContainerLow,
          borderRightWidth: 0,
        },
      }}
    />
  );
}
