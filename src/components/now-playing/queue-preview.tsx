import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/artwork/artwork';
import { fitWorkTitle } from '@/components/fit-work-title';
import { ListRow } from '@/components/list-row';
import { ThemedText } from '@/components/themed-text';
import type { QueueRow } from '@/queue/queue-contents';
import { useDisplayedListing, useQueue } from '@/queue/queue-provider';
import { useSessionState } from '@/session/session-provider';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { useQueueShortcut } from './use-shortcuts';

/** Reserved while the queue is empty or loading, so that the controls above do not move. */
const PREVIEW_HEIGHT = 90;
/** In the narrowest column. */
const TITLE_WIDTH = 200;

/** The next few tracks, side by side. */
export function QueuePreview({ columnCount }: { columnCount: number }) {
  const rows = useDisplayedListing()?.rows ?? [];
  const title = useQueueShortcut()?.label;
  if (!title) return null;
  if (rows.length === 0) return <View style={styles.preview} />;

  return (
    <View role="group" aria-label={title} style={styles.preview}>
      <ThemedText variant="overline" color="onSurfaceVariant">
        {title}
      </ThemedText>
      <View style={styles.columns}>
        {range(columnCount).map((index) => (
          <View key={index} style={styles.column}>
            {rows[index] && <PreviewRow row={rows[index]} />}
          </View>
        ))}
      </View>
    </View>
  );
}

function PreviewRow({ row }: { row: QueueRow }) {
  const { t } = useTranslation();
  const { playRow } = useQueue();
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  return (
    <ListRow
      title={fitWorkTitle(row.title, TITLE_WIDTH) || t('common.untitled')}
      caption={row.artist}
      leading={<Artwork artwork={row.artwork} seed={row.album} size={TOUCH_TARGET_SIZE} />}
      disabled={!areControlsEnabled}
      onPress={() => playRow(row)}
    />
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm, minHeight: PREVIEW_HEIGHT, marginVertical: SPACING.lg },
  columns: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
});
