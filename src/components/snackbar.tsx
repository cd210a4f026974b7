import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useNotices } from '@/notices/notices-provider';
import { PAGE_GUTTER, SPACING } from '@/theme/tokens';

import { MessageBar } from './message-bar';
import { useIsForeground } from './use-visibility';

const DISPLAY_MS = 4000;
const DISPLAY_WITH_ACTION_MS = 8000;

/** Shows the current notice at the bottom of its parent. */
export function Snackbar() {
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

  const pressAction = () => {
    dismissNotice(notice);
    action?.onPress();
  };

  return (
    <View style={styles.anchor}>
      <MessageBar message={message} action={action && { ...action, onPress: pressAction }} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: PAGE_GUTTER,
    right: PAGE_GUTTER,
    bottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
