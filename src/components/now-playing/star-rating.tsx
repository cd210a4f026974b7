import range from 'lodash/range';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { playSelectionHaptic } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { useIsScreenVisible } from '@/components/use-visibility';
import { usePlayback } from '@/playback/playback-provider';
import { MAX_STAR_COUNT } from '@/playback/rating';
import { useSessionState } from '@/session/session-provider';
import { CORNERS, TOUCH_TARGET_SIZE } from '@/theme/tokens';

export function StarRating() {
  const { t } = useTranslation();
  const { store, watchRating, rateTrack } = usePlayback().rating;
  const starCount = useStore(store, (state) => state.starCount ?? 0);
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  const isVisible = useIsScreenVisible();
  useEffect(() => (isVisible ? watchRating() : undefined), [isVisible, watchRating]);

  function handlePress(count: number) {
    playSelectionHaptic();
    void rateTrack(count);
  }

  return (
    <View role="radiogroup" aria-label={t('playback.rating.label')} style={styles.stars}>
      {range(1, MAX_STAR_COUNT + 1).map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-checked={count === starCount}
          label={t('playback.rating.stars', { count })}
          accessibilityHint={count === starCount ? t('playback.rating.clearHint') : undefined}
          disabled={!areControlsEnabled}
          style={styles.star}
          onPress={() => handlePress(count)}
        >
          <Icon
            name={count <= starCount ? 'star' : 'star-outline'}
            color={count <= starCount ? 'primary' : 'outline'}
            size={20}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', flexShrink: 1 },
  // The stars move closer together on a screen narrower than 360, as under display zoom.
  star: {
    width: TOUCH_TARGET_SIZE,
    minWidth: 0,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNERS.full,
  },
});
