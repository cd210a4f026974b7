import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/artwork/artwork';
import { Icon, type IconName } from '@/components/icon';
import { ListRow, type ListRowProps, ROW_ARTWORK_SIZE } from '@/components/list-row';
import { formatClockTime } from '@/i18n/format-clock-time';
import type { QueueRow } from '@/queue/queue-contents';
import { TOUCH_TARGET_SIZE } from '@/theme/tokens';

type Track = Pick<QueueRow, 'title' | 'artist' | 'album' | 'durationMs' | 'artwork'>;

export function useTrackTexts({ title, artist, durationMs }: Track) {
  const { t } = useTranslation();
  const duration = durationMs > 0 && formatClockTime(durationMs);
  return { title: title || t('common.untitled'), caption: compact([artist, duration]).join(' · ') };
}

export function TrackArtwork({ track }: { track: Track }) {
  return <Artwork artwork={track.artwork} seed={track.album} size={ROW_ARTWORK_SIZE} />;
}

export function TrackRow({ track, style, ...rowProps }: { track: Track } & Partial<ListRowProps>) {
  const texts = useTrackTexts(track);
  return (
    <ListRow
      leading={<TrackArtwork track={track} />}
      style={[styles.row, style]}
      {...texts}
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
