import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BrowseScreen } from '@/components/library/browse-screen';
import { SectionPage } from '@/components/library/section-page';
import { LIBRARY_SECTIONS } from '@/player/library';

import UnmatchedRoute from '../[...unmatched]';

export default function SectionRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const section = LIBRARY_SECTIONS.find((candidate) => candidate === params.section);
  if (!section) return <UnmatchedRoute />;

  return (
    <BrowseScreen
      hasDetailPane
      header={{ title: t(`library.sections.${section}`), navigation: 'menu' }}
    >
      <SectionPage section={section} />
    </BrowseScreen>
  );
}
