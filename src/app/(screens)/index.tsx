import { NowPlayingPage } from '@/components/now-playing/now-playing-page';
import { ServersPage } from '@/components/servers/servers-page';
import { useSessionState } from '@/session/session-provider';

export default function HomeRoute() {
  const hasServer = useSessionState((state) => state.serverId !== null);
  return hasServer ? <NowPlayingPage /> : <ServersPage />;
}
