import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Artwork } from '@/components/artwork/artwork';
import { HeroArtwork } from '@/components/artwork/hero-artwork';
import { useLayoutSize } from '@/components/use-layout-size';
import { applyOpacity } from '@/theme/apply-opacity';
import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

import { getSplitCoverSize, MAX_CONTROLS_WIDTH } from './now-playing-layout';
import { QueuePreview } from './queue-preview';
import type { FrameProps } from './stacked-frame';
import { TopBar } from './top-bar';
import { getTrackCover } from './track-cover';

/** At this opacity, text keeps its contrast over a white or a black cover. */
const BACKDROP_SCRIM_OPACITY = 0.8;

export function SplitFrame({ track, layout, children }: FrameProps) {
  const scrimColor = applyOpacity(useTheme().colors.background, BACKDROP_SCRIM_OPACITY);
  const insets = useSafeAreaInsets();
  const [{ width, height }, onLayout] = useLayoutSize();
  const cover = getTrackCover(track);
  const coverSize = getSplitCoverSize(width, height - insets.top);

  return (
    <View style={[styles.frame, { paddingTop: insets.top }]} onLayout={onLayout}>
      <HeroArtwork
        {...cover}
        isBlurred
        width={width}
        height={height}
        fadeHeight={height}
        style={styles.backdrop}
      />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: scrimColor }]} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {!layout.isCompact && <TopBar track={track} tone="tonal" />}
        <View style={[styles.columns, !layout.isCompact && styles.regularColumns]}>
          <View>
            <Artwork
              {...cover}
              size={coverSize}
              hasTransition
              style={!layout.isCompact && styles.raisedCover}
            />
            {layout.isCompact && (
              <View style={StyleSheet.absoluteFill}>
                <TopBar track={track} tone="overlay" />
              </View>
            )}
          </View>
          <View style={styles.controls}>{children}</View>
        </View>
        {layout.hasQueuePreview && (
          <View style={styles.preview}>
            <QueuePreview columnCount={3} />
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  backdrop: { position: 'absolute', top: 0 },
  content: { flexGrow: 1 },
  columns: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
  },
  regularColumns: { gap: SPACING.xl, paddingLeft: 2 * SPACING.xl, paddingRight: SPACING.xl },
  raisedCover: { boxShadow: '0 12px 32px rgba(0, 0, 0, 0.22)' },
  controls: { flex: 1, maxWidth: MAX_CONTROLS_WIDTH, paddingHorizontal: SPACING.xl },
  preview: { paddingHorizontal: 2 * SPACING.xl, paddingBottom: SPACING.lg },
});
