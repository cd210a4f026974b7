import { useTranslation } from 'react-i18next';

import { useSelectedServer } from '@/components/connection/use-selected-server';
import { ThemedText } from '@/components/themed-text';
import { type LoadedTrack, usePlaybackState } from '@/playback/playback-provider';
import { isVideoKind } from '@/playback/playback-rules';
import { useSessionState } from '@/session/session-provider';
import type { SessionState } from '@/session/session-state';

function getStatusKey({ state, problem }: SessionState, { kind }: LoadedTrack, isPlaying: boolean) {
  if (problem) return 'offline';
  if (state === 'connecting') return 'connecting';
  if (!isPlaying) return 'paused';
  return isVideoKind(kind) ? 'showing' : 'playing';
}

/** Names the player, and says whether the track shown is current or only the last one known. */
export function StatusOverline({ track }: { track: LoadedTrack | null }) {
  const { t } = useTranslation();
  const name = useSelectedServer()?.name ?? '';
  const isPlaying = usePlaybackState((state) => state.nowPlaying?.playState === 'playing');
  const statusKey = useSessionState((state) => track && getStatusKey(state, track, isPlaying));
  return (
    <ThemedText variant="overline" color="onSurfaceVariant" numberOfLines={1}>
      {statusKey ? t(`playback.status.${statusKey}`, { name }) : name}
    </ThemedText>
  );
}
