import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressLine } from '@/components/progress-line';
import { ThemedText } from '@/components/themed-text';
import { useCurrentTime } from '@/components/use-current-time';
import { formatClockTime } from '@/i18n/format-clock-time';
import { PAIRING_TIMEOUT_MS, type PairingPrompt } from '@/pairing/handshake';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS, SPACING } from '@/theme/tokens';

export function PairingCode({ prompt }: { prompt: PairingPrompt }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const remainingMs = prompt.deadlineMs - useCurrentTime(250);
  const digits = [...prompt.code];

  return (
    <View style={styles.block}>
      <ThemedText variant="bodyLarge" style={styles.centeredText}>
        {t('pairing.enterCode')}
      </ThemedText>
      <View
        accessible
        role="img"
        aria-label={t('pairing.codeLabel', { digits: digits.join(' ') })}
        style={styles.digits}
      >
        {digits.map((digit, index) => (
          <View key={index} style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
            <ThemedText variant="display" color="onPrimaryContainer">
              {digit}
            </ThemedText>
          </View>
        ))}
      </View>
      {prompt.wrongCodeCount > 0 && (
        <ThemedText
          role="alert"
          aria-live="polite"
          variant="denseTitle"
          color="error"
          style={styles.centeredText}
        >
          {t('pairing.wrongCode')}
        </ThemedText>
      )}
      <View style={styles.countdown}>
        <ProgressLine fraction={remainingMs / PAIRING_TIMEOUT_MS} />
        <ThemedText
          role="timer"
          variant="label"
          color="onSurfaceVariant"
          style={styles.centeredText}
        >
          {t('pairing.timeLeft', { time: formatClockTime(remainingMs) })}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 340,
    gap: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
  centeredText: { textAlign: 'center' },
  digits: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.xl,
    borderRadius: CORNERS.sheet,
  },
  countdown: { gap: SPACING.sm },
});
