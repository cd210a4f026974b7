import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '@/components/app-logo';
import { APP_VERSION } from '@/components/app-version';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/theme/tokens';

export function AppIdentity() {
  const { t } = useTranslation();
  return (
    <View style={styles.block}>
      <AppLogo size={96} />
      <ThemedText variant="pageTitle" style={styles.name}>
        {t('common.appName')}
      </ThemedText>
      <ThemedText color="onSurfaceVariant">
        {t('settings.about.version', { version: APP_VERSION })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', paddingVertical: SPACING.lg },
  name: { marginTop: SPACING.md },
});
