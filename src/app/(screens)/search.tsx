import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BrowseScreen } from '@/components/library/browse-screen';
import { SearchPage } from '@/components/search/search-page';
import { useSearch } from '@/search/search-provider';

export default function SearchRoute() {
  const { t } = useTranslation();
  const { submitSearch } = useSearch();
  const navigation = useLocalSearchParams().origin === 'library' ? 'back' : 'menu';

  function acceptSearch() {
    Keyboard.dismiss();
    submitSearch();
  }

  return (
    <BrowseScreen
      hasDetailPane
      header={{ title: t('shell.search'), navigation }}
      onRowInteraction={acceptSearch}
    >
      <SearchPage navigation={navigation} />
    </BrowseScreen>
  );
}
