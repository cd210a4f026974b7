import type { TFunction } from 'i18next';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Artwork } from '@/components/artwork/artwork';
import { fitWorkTitle } from '@/components/fit-work-title';
import { Icon, type IconName } from '@/components/icon';
import { ListRow, type ListRowProps, ROW_ARTWORK_SIZE } from '@/components/list-row';
import { formatClockTime } from '@/i18n/format-clock-time';
import { joinFacts } from '@/library/row-text';
import type { QueueRow } from '@/queue/queue-contents';
import { MAX_CONTENT_WIDTH, TOUCH_TARGET_SIZE } from '@/theme/tokens';

/** The width that gutters, paddings, artwork and the trailing button take from a row's text. */
const ROW_CHROME_WIDTH = 166;

type Track = Pick<QueueRow, 'title' | 'artist' | 'album' | 'durationMs' | 'artwork'>;

export function getTrackTexts(t: TFunction, { title, artist, durationMs }: Track) {
  const duration = durationMs > 0 && formatClockTime(durationMs);
  return { title: title || t('common.untitled'), caption: joinFacts([artist, duration]) };
}

export function TrackArtwork({ track }: { track: Track }) {
  return <Artwork artwork={track.artwork} seed={track.album} size={ROW_ARTWORK_SIZE} />;
}

export function TrackRow({ track, style, ...rowProps }: { track: Track } & Partial<ListRowProps>) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { title, caption } = getTrackTexts(t, track);
  const textWidth = (Math.min(width, MAX_CONTENT_WIDTH) - ROW_CHROME_WIDTH) / fontScale;
  return (
    <ListRow
      leading={<TrackArtwork track={track} />}
      style={[styles.row, style]}
      title={fitWorkTitle(title, textWidth)}
      caption={caption}
      label={compact([title, caption]).join(', ')}
      {...rowProps}
    />
  );
}

/** A decorative icon, aligned with the icon buttons of other rows. */
export function TrailingIcon({ name }: { name: IconName }) {
  return (
    <View style={styles.trailingIcon}>
      <Icon name={name} color="primary" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1 },
  trailingIcon: { alignItems: 'center', width: TOUCH_TARGET_SIZE },
});
