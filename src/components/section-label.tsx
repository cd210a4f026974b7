import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { ThemedText } from './themed-text';

export function SectionLabel({ title }: { title: string }) {
  return (
    <ThemedText role="heading" variant="overline" color="primary" style={styles.label}>
      {title}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ label: { padding: SPACING.sm } });
