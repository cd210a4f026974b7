import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { NavigationButton, type NavigationButtonProps } from './navigation-button';
import { ThemedText } from './themed-text';

export interface PageHeaderProps {
  title: string;
  /** An empty string reserves its line, so that the title stays put when the text arrives. */
  caption?: string;
  /** `menu` on a top-level screen, `back` on a pushed one. */
  navigation: NavigationButtonProps['type'];
  /** Icon buttons. */
  actions?: ReactNode;
}

/** It pads itself by the top inset. */
export function PageHeader({ title, caption, navigation, actions }: PageHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <NavigationButton type={navigation} />
      <View style={styles.texts}>
        <ThemedText
          role="heading"
          variant={navigation === 'menu' ? 'pageTitle' : 'headline'}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {title}
        </ThemedText>
        {caption !== undefined && (
          <ThemedText variant="caption" color="onSurfaceVariant">
            {caption || ' '}
          </ThemedText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE + 2 * SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  texts: { flex: 1, marginHorizontal: SPACING.sm },
});
