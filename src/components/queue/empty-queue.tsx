import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ScrollColumn } from '@/components/scroll-page';
import { openTopLevelScreen } from '@/navigation/navigate';
import { usePlayback } from '@/playback/playback-provider';
import { useSessionState } from '@/session/session-provider';

import { CurrentTrack } from './current-track';

/** `isHidden`: the player has a queue, but lists none of it while stopped. */
export function EmptyQueue({ isHidden }: { isHidden: boolean }) {
  const { t } = useTranslation();
  const playback = usePlayback();
  const isEnabled = useSessionState((state) => state.areControlsEnabled);

  return (
    <ScrollColumn>
      <View>
        <CurrentTrack />
      </View>
      {isHidden ? (
        <EmptyState
          icon="stop-outline"
          title={t('queue.hidden.title')}
          hint={t('queue.hidden.hint')}
        >
          <Button
            label={t('common.play')}
            icon="play"
            disabled={!isEnabled}
            onPress={() => playback.play()}
          />
        </EmptyState>
      ) : (
        <EmptyState icon="list-outline" title={t('queue.empty.title')} hint={t('queue.empty.hint')}>
          <Button
            label={t('queue.empty.search')}
            icon="search"
            tone="tonal"
            onPress={() => openTopLevelScreen('/search')}
          />
        </EmptyState>
      )}
    </ScrollColumn>
  );
}
