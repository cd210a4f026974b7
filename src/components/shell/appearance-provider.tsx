import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useDevice } from '@/device/device-provider';
import { useSetting } from '@/settings/settings-provider';
import { ThemeProvider, useTheme } from '@/theme/theme-provider';

/** Applies the theme setting to the app and to the system's bars and window. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { system } = useDevice();
  const [preference] = useSetting('theme');
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  useEffect(() => system.setColorScheme(preference), [system, preference]);

  return (
    <ThemeProvider isDark={scheme === 'dark'}>
      <SystemChrome />
      {children}
    </ThemeProvider>
  );
}

function SystemChrome() {
  const { colors, isDark } = useTheme();
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);
  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
