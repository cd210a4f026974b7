import { QueuePage } from '@/components/queue/queue-page';

export default function UpNextRoute() {
  return <QueuePage />;
}
