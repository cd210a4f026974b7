import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/icon';
import { useOpenRelatedCollection } from '@/components/library/collection-navigation';
import { openTopLevelScreen } from '@/navigation/navigate';
import { usePlayback } from '@/playback/playback-provider';
import type { RelatedCollections } from '@/player/library';
import { useSessionState } from '@/session/session-provider';

interface Shortcut {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function useSpeakersShortcut(): Shortcut {
  const { t } = useTranslation();
  return {
    icon: 'radio-outline',
    label: t('shell.speakers'),
    onPress: () => openTopLevelScreen('/speakers'),
  };
}

/** Null on a player that cannot list its queue. */
export function useQueueShortcut(): Shortcut | null {
  const { t } = useTranslation();
  const listing = useSessionState((state) => state.capabilities?.queue.listing ?? 'none');
  if (listing === 'none') return null;
  return {
    icon: 'list-outline',
    label: t(`shell.${listing}`),
    onPress: () => openTopLevelScreen('/up-next'),
  };
}

/** Returns the function that opens the artist or the album of the loaded track. */
export function useOpenTrackCollection() {
  const { store } = usePlayback();
  const openRelatedCollection = useOpenRelatedCollection();
  return (relation: keyof RelatedCollections) => {
    const { nowPlaying } = store.getState();
    if (nowPlaying) void openRelatedCollection(nowPlaying, relation);
  };
}
