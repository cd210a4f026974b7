import { useTranslation } from 'react-i18next';

import { useSelectedServer } from '@/components/connection/use-selected-server';
import { ThemedText } from '@/components/themed-text';
import type { LoadedTrack } from '@/playback/playback-provider';
import { isVideoKind } from '@/playback/playback-rules';
import { useSessionState } from '@/session/session-provider';
import type { SessionState } from '@/session/session-state';

function getStatusKey({ state, problem }: SessionState, { playState, kind }: LoadedTrack) {
  if (problem) return 'offline';
  if (state === 'connecting') return 'connecting';
  if (playState !== 'playing') return 'paused';
  return isVideoKind(kind) ? 'showing' : 'playing';
}

/** Names the player, and says whether the track shown is current or only the last one known. */
export function StatusOverline({ track }: { track: LoadedTrack | null }) {
  const { t } = useTranslation();
  const name = useSelectedServer()?.name ?? '';
  const statusKey = useSessionState((state) => track && getStatusKey(state, track));
  return (
    <ThemedText variant="overline" color="onSurfaceVariant" numberOfLines={1}>
      {statusKey ? t(`playback.status.${statusKey}`, { name }) : name}
    </ThemedText>
  );
}
