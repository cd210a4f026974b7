import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionBanner } from '@/components/connection/connection-banner';
import { ConnectionPrompts } from '@/components/connection/connection-prompts';
import { GlanceOverlays } from '@/components/glance/glance-overlays';
import { KeepScreenOn } from '@/components/keep-screen-on';
import { MiniPlayer } from '@/components/now-playing/mini-player';
import { Snackbar } from '@/components/snackbar';
import { useSetting } from '@/settings/settings-provider';

/** What surrounds every screen. It pads all insets but the top one, which artwork runs under. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const { left, right, bottom } = useSafeAreaInsets();
  const [keepAwake] = useSetting('keepAwake');

  return (
    <View style={[styles.fill, { paddingLeft: left, paddingRight: right, paddingBottom: bottom }]}>
      <View role="main" style={styles.fill}>
        {children}
        <Snackbar />
      </View>
      <ConnectionBanner />
      <MiniPlayer />
      <ConnectionPrompts />
      <GlanceOverlays />
      {keepAwake && <KeepScreenOn />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
