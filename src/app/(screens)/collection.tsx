import { useRoute } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BrowseScreen } from '@/components/library/browse-screen';
import { CollectionDetail } from '@/components/library/collection-detail';
import { getRowTitle } from '@/library/row-text';
import { parseCollectionParams } from '@/navigation/open-collection';

import UnmatchedRoute from './[...unmatched]';

export default function CollectionRoute() {
  const { t } = useTranslation();
  // `useLocalSearchParams` decodes a second time, which corrupts a name that holds `%20`.
  const collection = parseCollectionParams(useRoute().params);
  if (!collection) return <UnmatchedRoute />;

  return (
    <BrowseScreen
      hasDetailPane={false}
      header={{ title: getRowTitle(t, collection), navigation: 'back' }}
    >
      <CollectionDetail collection={collection} />
    </BrowseScreen>
  );
}
