import { ServersPage } from '@/components/servers/servers-page';

export default function ServersRoute() {
  return <ServersPage />;
}
