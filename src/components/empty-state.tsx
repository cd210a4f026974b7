import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import type { IconName } from './icon';
import { type DiscTone, IconDisc } from './icon-disc';
import { ThemedText } from './themed-text';

/** On a phone on its side, the icon would push the text and buttons out of view. */
const MIN_WINDOW_HEIGHT_WITH_ICON = 520;

interface EmptyStateProps {
  icon: IconName;
  tone?: DiscTone;
  title: string;
  hint?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'selected', title, hint, children }: EmptyStateProps) {
  const { height, fontScale } = useWindowDimensions();
  const hasIcon = height / fontScale >= MIN_WINDOW_HEIGHT_WITH_ICON;
  return (
    <View style={styles.container}>
      {hasIcon && <IconDisc icon={icon} tone={tone} size={96} />}
      <View style={styles.texts}>
        <ThemedText role="heading" variant="headline" style={styles.centeredText}>
          {title}
        </ThemedText>
        {hint ? (
          <ThemedText color="onSurfaceVariant" style={styles.centeredText}>
            {hint}
          </ThemedText>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  texts: { gap: SPACING.sm, maxWidth: 340 },
  centeredText: { textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
  },
});
