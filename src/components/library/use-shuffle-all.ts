import { useTranslation } from 'react-i18next';

import { useCatalogQuery } from '@/library/library-browser-provider';
import { useQueue } from '@/queue/queue-provider';
import { useSessionState } from '@/session/session-provider';

/** The props of a button that shuffles the selected library. Null where the player cannot. */
export function useShuffleAll() {
  const { t } = useTranslation();
  const { playMedia } = useQueue();
  const libraryId = useCatalogQuery().data?.selectedLibrary.id;
  const canPlayShuffled = useSessionState((state) => state.capabilities?.canPlayShuffled);
  const disabled = useSessionState((state) => !state.areControlsEnabled);

  if (!canPlayShuffled || libraryId === undefined) return null;
  return {
    label: t('library.shuffleAll'),
    disabled,
    onPress: () => playMedia({ target: { type: 'allSongs', libraryId }, mode: 'shuffle' }),
  };
}
