import type { SavedServer } from '@/servers/saved-server';
import { useSavedServer } from '@/servers/servers-provider';
import { useSessionState } from '@/session/session-provider';

export function useSelectedServer(): SavedServer | undefined {
  return useSavedServer(useSessionState((state) => state.serverId));
}
