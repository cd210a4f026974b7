import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeepScreenOn } from '@/components/keep-screen-on';
import { MasterVolume } from '@/components/speakers/master-volume';
import { useLoadedTrack, usePlaybackState } from '@/playback/playback-provider';
import { useNeedsForeground, useSleepPlan } from '@/playback/sleep-countdown-provider';
import { SPACING } from '@/theme/tokens';

import { IdlePanel } from './idle-panel';
import { getNowPlayingLayout } from './now-playing-layout';
import { SeekBar } from './seek-bar';
import { ShortcutRow } from './shortcut-row';
import { SplitFrame } from './split-frame';
import { StackedFrame } from './stacked-frame';
import { TrackHeading } from './track-heading';
import { TransportRow } from './transport-row';

export function NowPlayingPage() {
  const track = useLoadedTrack();
  const hasStatus = usePlaybackState((state) => state.nowPlaying !== null);
  const sleepPlan = useSleepPlan();
  const needsForeground = useNeedsForeground();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const layout = getNowPlayingLayout(width, height - insets.top - insets.bottom);
  const { isCompact } = layout;
  const Frame = layout.arrangement === 'split' ? SplitFrame : StackedFrame;

  return (
    <Frame track={track} layout={layout}>
      <View style={!isCompact && styles.regularControls}>
        {track ? (
          <>
            <View>
              <TrackHeading track={track} isCompact={isCompact} />
              <SeekBar track={track} />
            </View>
            <TransportRow track={track} isCompact={isCompact} />
          </>
        ) : (
          <IdlePanel />
        )}
        {hasStatus && (
          <>
            <View style={styles.volume}>
              <MasterVolume />
            </View>
            <ShortcutRow canRate={track?.canRate === true} />
          </>
        )}
      </View>
      {sleepPlan && needsForeground && <KeepScreenOn />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  regularControls: { gap: SPACING.md },
  // Aligns the mute glyph, and not its touch target, with the text.
  volume: { marginLeft: -SPACING.md },
});
