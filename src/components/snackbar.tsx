import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useNotices } from '@/notices/notices-provider';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS, PAGE_GUTTER, SPACING } from '@/theme/tokens';

import { ThemedText } from './themed-text';
import { Touchable } from './touchable';
import { useIsForeground } from './use-visibility';

const DISPLAY_MS = 4000;
const DISPLAY_WITH_ACTION_MS = 8000;

/** Shows the current notice at the bottom of its parent. */
export function Snackbar() {
  const { colors } = useTheme();
  const { store, dismissNotice } = useNotices();
  const notice = useStore(store, (state) => state.notice);
  const isForeground = useIsForeground();

  useEffect(() => {
    // Android's foreground service keeps timers running while nobody can see the notice.
    if (!notice || !isForeground) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const displayMs = notice.action ? DISPLAY_WITH_ACTION_MS : DISPLAY_MS;
    const timer = setTimeout(() => dismissNotice(notice), displayMs);
    return () => clearTimeout(timer);
  }, [notice, isForeground, dismissNotice]);

  if (!notice) return null;
  const { message, action } = notice;

  return (
    <View style={styles.anchor}>
      <View role="alert" style={[styles.bar, { backgroundColor: colors.inverseSurface }]}>
        <ThemedText color="inverseOnSurface" style={styles.message}>
          {message}
        </ThemedText>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              dismissNotice(notice);
              action.onPress();
            }}
          >
            <ThemedText variant="denseTitle" color="inversePrimary">
              {action.label}
            </ThemedText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: PAGE_GUTTER,
    right: PAGE_GUTTER,
    bottom: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: 520,
    borderRadius: CORNERS.artwork,
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  action: {
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    borderRadius: CORNERS.artwork,
  },
});
