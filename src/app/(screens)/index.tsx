import { ServersPage } from '@/components/servers/servers-page';

export default function HomeRoute() {
  return <ServersPage />;
}
