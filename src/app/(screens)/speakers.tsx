import { SpeakersPage } from '@/components/speakers/speakers-page';

export default function SpeakersRoute() {
  return <SpeakersPage />;
}
