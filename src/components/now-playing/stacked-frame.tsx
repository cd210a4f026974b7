import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeroArtwork } from '@/components/artwork/hero-artwork';
import { useLayoutSize } from '@/components/use-layout-size';
import type { LoadedTrack } from '@/playback/playback-provider';
import { SPACING } from '@/theme/tokens';

import { MAX_CONTROLS_WIDTH, type NowPlayingLayout } from './now-playing-layout';
import { QueuePreview } from './queue-preview';
import { TopBar } from './top-bar';
import { getTrackCover } from './track-cover';

const MIN_COVER_HEIGHT = 160;
/** How far the end of the hero's fade reaches behind the text. */
const HERO_OVERLAP = 10;
const FADE_FRACTION = 0.42;

export interface FrameProps {
  track: LoadedTrack | null;
  layout: NowPlayingLayout;
  /** The controls. */
  children: ReactNode;
}

/** The cover takes all spare height, so the controls stay put when a title needs another line. */
export function StackedFrame({ track, layout, children }: FrameProps) {
  const insets = useSafeAreaInsets();
  const [{ width, height }, onLayout] = useLayoutSize();
  const coverAreaStyle = { paddingTop: insets.top, minHeight: insets.top + MIN_COVER_HEIGHT };
  const paddingBottom = layout.isCompact ? SPACING.xs : SPACING.lg;

  return (
    <ScrollView bounces={false} contentContainerStyle={[styles.fill, { paddingBottom }]}>
      <View style={[styles.fill, coverAreaStyle]} onLayout={onLayout}>
        <HeroArtwork
          {...getTrackCover(track)}
          width={width}
          height={height + HERO_OVERLAP}
          fadeHeight={HERO_OVERLAP + FADE_FRACTION * height}
          style={styles.hero}
        />
        <TopBar track={track} tone="overlay" />
      </View>
      <View style={styles.controls}>
        {children}
        {layout.hasQueuePreview && <QueuePreview columnCount={2} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  hero: { position: 'absolute', top: 0 },
  controls: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTROLS_WIDTH,
    paddingHorizontal: SPACING.xl,
  },
});
