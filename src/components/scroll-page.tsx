import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_CONTENT_WIDTH, PAGE_GUTTER, SPACING } from '@/theme/tokens';

import { PageHeader, type PageHeaderProps } from './page-header';

/** A header above one scrolling column of groups. */
export function ScrollPage({
  children,
  ...headerProps
}: PageHeaderProps & { children: ReactNode }) {
  return (
    <>
      <View style={styles.column}>
        <PageHeader {...headerProps} />
      </View>
      <ScrollColumn>{children}</ScrollColumn>
    </>
  );
}

export function ScrollColumn({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      // A dialog that a child opens is inside this view, and its buttons need the first tap.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  content: { flexGrow: 1, gap: SPACING.lg, padding: PAGE_GUTTER, paddingTop: SPACING.xs },
});
