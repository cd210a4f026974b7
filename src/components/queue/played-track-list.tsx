import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/empty-state';
import { useMediaActions } from '@/components/library/use-media-actions';
import { MoreButton } from '@/components/more-button';
import { PendingState } from '@/components/pending-state';
import { ScrollColumn } from '@/components/scroll-page';
import { getTrackKey } from '@/player/now-playing';
import { type QueueRow, toItemList } from '@/queue/queue-contents';
import { useQueue } from '@/queue/queue-provider';
import { useSessionState } from '@/session/session-provider';

import { queueStyles } from './queue-metrics';
import { TrackMenu } from './track-menu';
import { TrackRow } from './track-row';

/** The player's history, latest first. */
export function PlayedTrackList() {
  const { t } = useTranslation();
  const { playedTracks, replayRow } = useQueue();
  const { rows, error } = useStore(playedTracks.store);
  const isEnabled = useSessionState((state) => state.areControlsEnabled);
  const trackKey = useStore(
    useQueue().store,
    ({ contents }) => contents && getTrackKey(contents.nowPlaying),
  );
  const [menuRow, setMenuRow] = useState<QueueRow | null>(null);

  useEffect(() => {
    if (isEnabled) void playedTracks.loadRows();
  }, [playedTracks, isEnabled, trackKey]);

  if (!rows || error) {
    return (
      <ScrollColumn>
        <PendingState error={error} onRetry={playedTracks.loadRows} />
      </ScrollColumn>
    );
  }
  if (rows.length === 0) {
    return (
      <ScrollColumn>
        <EmptyState
          icon="time-outline"
          title={t('queue.history.emptyTitle')}
          hint={t('queue.history.emptyHint')}
        />
      </ScrollColumn>
    );
  }
  return (
    <>
      <FlashList
        data={[...rows].reverse()}
        contentContainerStyle={queueStyles.listContent}
        renderItem={({ item: row }) => (
          <View style={[queueStyles.column, queueStyles.rowCell]}>
            <TrackRow
              track={row}
              trailing={<MoreButton name={row.title} onPress={() => setMenuRow(row)} />}
              disabled={!isEnabled}
              onPress={() => replayRow(row)}
              onLongPress={() => setMenuRow(row)}
            />
          </View>
        )}
      />
      {menuRow && <PlayedTrackMenu row={menuRow} onClose={() => setMenuRow(null)} />}
    </>
  );
}

function PlayedTrackMenu({ row, onClose }: { row: QueueRow; onClose(): void }) {
  const { t } = useTranslation();
  const queue = useQueue();
  const { createPlayAction } = useMediaActions();
  const capabilities = useSessionState((state) => state.capabilities?.queue);
  const disabled = useSessionState((state) => !state.areControlsEnabled);
  const target = toItemList([row]);

  return (
    <TrackMenu
      row={row}
      onClose={onClose}
      actions={[
        {
          label: t('queue.actions.playNow'),
          icon: 'play-outline',
          disabled,
          onPress: () => queue.replayRow(row),
        },
        capabilities?.canPlayNext && createPlayAction(target, 'next'),
        capabilities?.canAppend && createPlayAction(target, 'append'),
      ]}
    />
  );
}
