import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

import type { IconName } from './icon';
import { type DiscTone, IconDisc } from './icon-disc';
import { ThemedText } from './themed-text';

interface CalloutProps {
  icon: IconName;
  tone: DiscTone;
  title: string;
  text: string;
  /** Buttons. */
  children?: ReactNode;
}

/** A container that explains a situation and offers what to do about it. */
export function Callout({ icon, tone, title, text, children }: CalloutProps) {
  const { containerStyle } = useTheme();
  return (
    <View aria-live="polite" style={[containerStyle, styles.callout]}>
      <View style={styles.heading}>
        <IconDisc icon={icon} tone={tone} />
        <ThemedText role="heading" variant="headline" style={styles.title}>
          {title}
        </ThemedText>
      </View>
      <ThemedText color="onSurfaceVariant">{text}</ThemedText>
      {children ? <View style={styles.buttons}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: SPACING.md, padding: SPACING.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
