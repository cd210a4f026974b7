import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { ThemedText } from '@/components/themed-text';
import { usePlayback } from '@/playback/playback-provider';
import { getNextRepeatMode } from '@/playback/playback-rules';
import type { RepeatMode } from '@/player/now-playing';
import { useSessionState } from '@/session/session-provider';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS, DISABLED_OPACITY } from '@/theme/tokens';

export function ShuffleButton({ isEnabled }: { isEnabled: boolean }) {
  const { t } = useTranslation();
  const { setShuffle } = usePlayback();
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  return (
    <IconButton
      role="switch"
      aria-checked={isEnabled}
      icon="shuffle"
      tone={isEnabled ? 'selected' : 'plain'}
      label={t('common.shuffle')}
      disabled={!areControlsEnabled}
      onPress={() => setShuffle(!isEnabled)}
    />
  );
}

export function RepeatButton({ mode }: { mode: RepeatMode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { setRepeat } = usePlayback();
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  const opacity = areControlsEnabled ? 1 : DISABLED_OPACITY;
  return (
    <View>
      <IconButton
        icon="repeat"
        tone={mode === 'off' ? 'plain' : 'selected'}
        label={t(`playback.repeat.${mode}`)}
        disabled={!areControlsEnabled}
        onPress={() => setRepeat(getNextRepeatMode(mode))}
      />
      {mode === 'one' && (
        <View aria-hidden style={[styles.badge, { backgroundColor: colors.primary, opacity }]}>
          <ThemedText variant="caption" color="onPrimary" allowFontScaling={false}>
            1
          </ThemedText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 16,
    alignItems: 'center',
    borderRadius: CORNERS.full,
    pointerEvents: 'none',
  },
});
