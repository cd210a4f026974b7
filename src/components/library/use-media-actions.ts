import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/action-sheet';
import type { IconName } from '@/components/icon';
import { hasRelatedCollection } from '@/library/related-collections';
import type { MediaItem, RelatedCollections } from '@/player/library';
import type { NowPlaying } from '@/player/now-playing';
import type { ItemRef, PlayMode, PlayTarget } from '@/player/play-request';
import { useQueue } from '@/queue/queue-provider';
import { useSessionState } from '@/session/session-provider';

import { useOpenRelatedCollection } from './collection-navigation';

const PLAY_MODE_ICONS: Record<PlayMode, IconName> = {
  play: 'play-outline',
  shuffle: 'shuffle',
  next: 'return-down-forward',
  append: 'list-outline',
};
const RELATION_ICONS = { artist: 'person-outline', album: 'disc-outline' } as const;

/** Builds the sheet actions that the library, Now Playing and History have in common. */
export function useMediaActions() {
  const { t } = useTranslation();
  const { playMedia, startMix } = useQueue();
  const openRelatedCollection = useOpenRelatedCollection();
  const hasUpNext = useSessionState((state) => state.capabilities?.queue.listing === 'upNext');
  const disabled = useSessionState((state) => !state.areControlsEnabled);

  function createPlayAction(target: PlayTarget, mode: PlayMode): SheetAction {
    const isPlayQueue = mode === 'append' && !hasUpNext;
    return {
      label: isPlayQueue ? t('library.appendToQueue') : t(`library.playModes.${mode}`),
      icon: PLAY_MODE_ICONS[mode],
      disabled,
      onPress: () => playMedia({ target, mode }),
    };
  }

  function createMixAction(seed: ItemRef): SheetAction {
    return {
      label: t('library.startMix'),
      icon: 'sparkles-outline',
      disabled,
      onPress: () => startMix(seed),
    };
  }

  /** Null for a track that has no such collection. */
  function createGoToAction(
    track: MediaItem | NowPlaying,
    relation: keyof RelatedCollections,
  ): SheetAction | null {
    if (!hasRelatedCollection(track, relation)) return null;
    return {
      label: t(`library.goTo.${relation}`),
      icon: RELATION_ICONS[relation],
      disabled,
      onPress: () => openRelatedCollection(track, relation),
    };
  }

  return { createPlayAction, createMixAction, createGoToAction };
}
