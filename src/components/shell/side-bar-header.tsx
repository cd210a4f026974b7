import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '@/components/app-logo';
import { useSelectedServer } from '@/components/connection/use-selected-server';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/theme/tokens';

export function SideBarHeader({ isRail }: { isRail: boolean }) {
  const { t } = useTranslation();
  const server = useSelectedServer();

  return (
    <View style={styles.header}>
      <AppLogo size={44} />
      {!isRail && (
        <View style={styles.texts}>
          <ThemedText variant="headline">{t('common.appName')}</ThemedText>
          {server && (
            <ThemedText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
              {server.name}
            </ThemedText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  texts: { flex: 1 },
});
