import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { usePlayback } from '@/playback/playback-provider';
import { useSessionState } from '@/session/session-provider';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS } from '@/theme/tokens';

/** Three characters still fit the disc. */
const MAX_FONT_SCALE = 1.4;
const SKIPS = {
  back: { offsetSeconds: -15, sign: '−', labelKey: 'playback.skipBack' },
  forward: { offsetSeconds: 30, sign: '+', labelKey: 'playback.skipForward' },
} as const;

interface TimeSkipButtonProps {
  direction: keyof typeof SKIPS;
  size: number;
}

export function TimeSkipButton({ direction, size }: TimeSkipButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { skipBy } = usePlayback();
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  const { offsetSeconds, sign, labelKey } = SKIPS[direction];
  const count = Math.abs(offsetSeconds);
  const discStyle = { width: size, height: size, backgroundColor: colors.surfaceContainerHighest };

  return (
    <Touchable
      label={t(labelKey, { count })}
      disabled={!areControlsEnabled}
      style={[styles.button, discStyle]}
      onPress={() => skipBy(offsetSeconds * 1000)}
    >
      <ThemedText variant="title" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {sign + count}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNERS.full },
});
