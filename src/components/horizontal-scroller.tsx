import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { PAGE_GUTTER, SPACING } from '@/theme/tokens';

interface HorizontalScrollerProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One line of chips or cards that starts at the page gutter and scrolls to the window's edge. */
export function HorizontalScroller({ style, children }: HorizontalScrollerProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      // A dialog that a child opens is inside this view, and its buttons need the first tap.
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: PAGE_GUTTER },
});
