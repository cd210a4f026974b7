import { Stack } from 'expo-router';

import { ScreenFrame } from '@/components/shell/screen-frame';
import { useTheme } from '@/theme/theme-provider';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

// Keeps home beneath a screen that was opened by a link.
export const unstable_settings = { anchor: 'index' };

const PUSHED_ROUTES = [
  'collection',
  'search-group',
  'pairing',
  'connection-help',
  'settings/about',
];

export default function ScreensLayout() {
  const { colors, motionScale } = useTheme();
  const pushAnimation = motionScale === 0 ? 'none' : 'slide_from_right';

  return (
    <ScreenFrame>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: PUSHED_ROUTES.includes(route.name) ? pushAnimation : 'none',
          contentStyle: { backgroundColor: colors.background },
        })}
      />
    </ScreenFrame>
  );
}
