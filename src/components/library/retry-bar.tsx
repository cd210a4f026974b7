import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ThemedText } from '@/components/themed-text';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS, SPACING } from '@/theme/tokens';

/** Reports that part of a list is missing, while the rest stays usable. */
export function RetryBar({ message, onRetry }: { message: string; onRetry(): void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.inverseSurface }]}>
      <ThemedText role="alert" aria-live="polite" color="inverseOnSurface" style={styles.message}>
        {message}
      </ThemedText>
      <Button tone="tonal" label={t('common.retry')} onPress={() => onRetry()} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: CORNERS.sheet,
  },
  message: { flex: 1 },
});
