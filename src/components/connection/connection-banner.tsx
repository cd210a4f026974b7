import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { useSessionState } from '@/session/session-provider';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS, ICON_SIZES, SPACING } from '@/theme/tokens';

/** These screens explain the problem themselves. */
const PATHS_WITHOUT_BANNER = ['/pairing', '/connection-help'];

export function ConnectionBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pathname = usePathname();
  const problem = useSessionState((state) => state.problem);
  if (!problem || PATHS_WITHOUT_BANNER.includes(pathname)) return null;
  const message = t(`connection.problems.${problem.type}`);

  return (
    <View role="alert" aria-live="polite" style={styles.frame}>
      <Touchable
        label={`${message}, ${t('connection.helpLink')}`}
        onPress={() => router.navigate('/connection-help')}
        style={[styles.banner, { backgroundColor: colors.tertiaryContainer }]}
      >
        <Icon name="cloud-offline-outline" color="onTertiaryContainer" />
        <ThemedText variant="denseTitle" color="onTertiaryContainer" style={styles.message}>
          {message}
        </ThemedText>
        <ThemedText variant="label" color="onTertiaryContainer">
          {t('connection.helpLink')}
        </ThemedText>
        <Icon name="chevron-forward" size={ICON_SIZES.small} color="onTertiaryContainer" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: SPACING.sm, paddingTop: SPACING.xs },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: CORNERS.container,
  },
  message: { flex: 1, marginHorizontal: SPACING.md },
});
