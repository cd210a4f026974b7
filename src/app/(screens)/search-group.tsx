import { useRoute } from 'expo-router';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { BrowseScreen } from '@/components/library/browse-screen';
import { SearchGroupPage } from '@/components/search/search-group-page';
import { SEARCH_GROUPS } from '@/player/library';

import UnmatchedRoute from './[...unmatched]';

const paramsSchema = v.object({ group: v.picklist(SEARCH_GROUPS), text: v.string() });

export default function SearchGroupRoute() {
  const { t } = useTranslation();
  // `useLocalSearchParams` decodes a second time, which corrupts a text that holds `%20`.
  const { params } = useRoute();
  if (!v.is(paramsSchema, params)) return <UnmatchedRoute />;

  return (
    <BrowseScreen hasDetailPane header={{ title: t('shell.search'), navigation: 'back' }}>
      <SearchGroupPage group={params.group} text={params.text} />
    </BrowseScreen>
  );
}
