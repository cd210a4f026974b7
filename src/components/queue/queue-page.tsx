import { useFocusEffect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/icon-button';
import { PageHeader } from '@/components/page-header';
import { PendingState } from '@/components/pending-state';
import { ScrollColumn } from '@/components/scroll-page';
import { useDisplayedListing, useQueue } from '@/queue/queue-provider';
import { useSessionState } from '@/session/session-provider';

import { EmptyQueue } from './empty-queue';
import { PlayedTrackList } from './played-track-list';
import { QueueList } from './queue-list';
import { QueueMenuButton } from './queue-menu-button';
import { queueStyles } from './queue-metrics';

export function QueuePage() {
  const { t } = useTranslation();
  const isPlayQueue = useSessionState((state) => state.capabilities?.queue.listing === 'playQueue');
  const [isHistoryShown, setIsHistoryShown] = useState(false);
  const title = t(isPlayQueue ? 'shell.playQueue' : 'shell.upNext');
  useFocusEffect(useQueue().observeContents);

  return (
    <>
      <View style={queueStyles.column}>
        <PageHeader
          title={isHistoryShown ? t('queue.history.title') : title}
          navigation="menu"
          actions={
            <>
              <IconButton
                role="switch"
                aria-checked={isHistoryShown}
                icon={isHistoryShown ? 'time' : 'time-outline'}
                tone={isHistoryShown ? 'filled' : 'tonal'}
                label={t('queue.history.title')}
                onPress={() => setIsHistoryShown(!isHistoryShown)}
              />
              <QueueMenuButton title={title} />
            </>
          }
        />
      </View>
      {isHistoryShown ? <PlayedTrackList /> : <QueuedTracks />}
    </>
  );
}

function QueuedTracks() {
  const queue = useQueue();
  const listing = useDisplayedListing();
  const error = useStore(queue.store, (state) => state.error);
  // Without a connection the banner explains the failure, and the last rows stay displayed.
  const isConnected = useSessionState(({ state }) => state === 'connected');
  if (!listing || (error && isConnected)) {
    return (
      <ScrollColumn>
        <PendingState error={error} onRetry={queue.reloadContents} />
      </ScrollColumn>
    );
  }
  if (listing.rows.length === 0) return <EmptyQueue isHidden={!listing.isComplete} />;
  return <QueueList listing={listing} />;
}
