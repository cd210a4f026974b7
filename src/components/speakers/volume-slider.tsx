import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Slider } from '@/components/slider';
import { ThemedText } from '@/components/themed-text';
import { MAX_VOLUME } from '@/speakers/mix';
import { VOLUME_STEP } from '@/speakers/mix-change';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

/** Three digits still fit the level's fixed width, which keeps the track still during a drag. */
const MAX_LEVEL_FONT_SCALE = 1.6;

interface VolumeSliderProps {
  label: string;
  /** Null while it is unknown. */
  volume: number | null;
  limit?: number;
  disabled?: boolean;
  leading?: ReactNode;
  /** Called throughout a drag, with the value that the thumb moved from. */
  onChange(volume: number, fromVolume: number): void;
}

/** A slider that no tap can make jump, followed by its level. */
export function VolumeSlider(props: VolumeSliderProps) {
  const { label, volume, limit, disabled, leading, onChange } = props;
  const { t } = useTranslation();
  const formatLevel = (level: number) => t('speakers.level', { level });

  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.slider}>
        <Slider
          label={label}
          value={volume ?? 0}
          max={MAX_VOLUME}
          limit={limit}
          step={VOLUME_STEP}
          mode="relative"
          disabled={disabled || volume === null}
          formatValue={formatLevel}
          onChange={onChange}
        />
      </View>
      <ThemedText
        aria-hidden
        variant="label"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={MAX_LEVEL_FONT_SCALE}
        style={styles.level}
      >
        {volume === null ? '' : formatLevel(volume)}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1 },
  level: { width: TOUCH_TARGET_SIZE, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
