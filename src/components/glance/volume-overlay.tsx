import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/icon';
import { ProgressLine } from '@/components/progress-line';
import { getVolumeIcon } from '@/components/speakers/master-volume';
import { ThemedText } from '@/components/themed-text';
import { useGlance } from '@/glance/glance-provider';
import { MAX_VOLUME } from '@/speakers/mix';
import { useSpeakersState } from '@/speakers/speakers-provider';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

const DISPLAY_MS = 2000;

/** Shows the player's volume after a key press, in place of the system's volume panel. */
export function VolumeOverlay() {
  const { subscribeToVolumeKeys } = useGlance();
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    const scheduleHide = debounce(() => setIsShown(false), DISPLAY_MS);
    const unsubscribe = subscribeToVolumeKeys(() => {
      setIsShown(true);
      scheduleHide();
    });
    return () => {
      unsubscribe();
      scheduleHide.cancel();
    };
  }, [subscribeToVolumeKeys]);

  return isShown ? <VolumeLevel /> : null;
}

function VolumeLevel() {
  const { t } = useTranslation();
  const { colors, containerStyle } = useTheme();
  const { top } = useSafeAreaInsets();
  const volume = useSpeakersState((state) => state.masterVolume);
  const label = volume === null ? undefined : t('glance.volumeOverlay', { volume });

  useEffect(() => {
    if (label) AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  if (volume === null) return null;
  return (
    <View style={[styles.anchor, { top: top + SPACING.sm }]}>
      <View
        role="status"
        aria-label={label}
        style={[containerStyle, styles.pill, { backgroundColor: colors.surfaceContainerHigh }]}
      >
        <Icon name={getVolumeIcon(volume)} color="primary" />
        <View style={styles.level}>
          <ProgressLine fraction={volume / MAX_VOLUME} />
        </View>
        <ThemedText variant="label" style={styles.value}>
          {volume}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'none' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: 224,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: CORNERS.full,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.2)',
  },
  level: { flex: 1 },
  value: { minWidth: SPACING.xl, textAlign: 'right' },
});
