import { usePathname } from 'expo-router';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Artwork } from '@/components/artwork/artwork';
import { fitWorkTitle } from '@/components/fit-work-title';
import { ListRow } from '@/components/list-row';
import { useIsForeground } from '@/components/use-visibility';
import { goHome } from '@/navigation/navigate';
import { useLoadedTrack } from '@/playback/playback-provider';
import { useElapsedSeconds } from '@/playback/use-elapsed-seconds';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { PlayPauseButton } from './play-pause-button';
import { getTrackCover } from './track-cover';
import { TrackSkipButton } from './transport-row';

const PATHS_WITHOUT_MINI_PLAYER = ['/', '/pairing'];
/** The width that margins, artwork and buttons take from the text. */
const CHROME_WIDTH = 192;

export function MiniPlayer() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pathname = usePathname();
  const track = useLoadedTrack();
  const { width, fontScale } = useWindowDimensions();
  if (!track || PATHS_WITHOUT_MINI_PLAYER.includes(pathname)) return null;
  const title = track.title || t('common.untitled');
  const caption = track.artist || track.album;

  return (
    <View role="region" aria-label={t('playback.miniPlayer')} style={styles.frame}>
      <ListRow
        label={t('playback.openNowPlaying', { title: compact([title, caption]).join(', ') })}
        title={fitWorkTitle(title, (width - CHROME_WIDTH) / fontScale)}
        caption={caption}
        leading={<Artwork {...getTrackCover(track)} size={TOUCH_TARGET_SIZE} hasTransition />}
        trailing={
          <View style={styles.buttons}>
            <PlayPauseButton size={40} />
            <TrackSkipButton direction="next" tone="plain" />
          </View>
        }
        style={{ backgroundColor: colors.secondaryContainer }}
        onPress={goHome}
      />
      {track.totalMs > 0 && <MiniProgress totalMs={track.totalMs} />}
    </View>
  );
}

function MiniProgress({ totalMs }: { totalMs: number }) {
  const { colors } = useTheme();
  const fraction = (useElapsedSeconds(useIsForeground()) * 1000) / totalMs;
  // A transform, since a new width would cost a layout pass each second while a list scrolls.
  const lineStyle = { backgroundColor: colors.primary, transform: [{ scaleX: fraction }] };
  return <View style={[styles.progress, lineStyle]} />;
}

const styles = StyleSheet.create({
  frame: {
    margin: SPACING.sm,
    marginTop: SPACING.xs,
    borderRadius: CORNERS.container,
    overflow: 'hidden',
  },
  buttons: { flexDirection: 'row', paddingRight: SPACING.xs },
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    transformOrigin: 'left',
    pointerEvents: 'none',
  },
});
