import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';

import { ICON_FONT } from '@/components/icon';
import { HEADING_FONTS } from '@/theme/typography';

/** Holds the splash screen until storage and fonts have loaded, so that no default flashes first. */
export function LaunchGate({ ready, children }: { ready: Promise<void>; children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts({ ...HEADING_FONTS, ...ICON_FONT });
  const [isStorageLoaded, setIsStorageLoaded] = useState(false);
  const canRender = isStorageLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void ready.then(() => setIsStorageLoaded(true));
  }, [ready]);

  useEffect(() => {
    if (canRender) hideSplashScreen();
  }, [canRender]);

  return canRender ? children : null;
}
