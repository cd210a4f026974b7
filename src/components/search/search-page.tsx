import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationButton, type NavigationButtonProps } from '@/components/navigation-button';
import { useSearch, useSearchState } from '@/search/search-provider';
import { SPACING } from '@/theme/tokens';

import { RecentSearchList } from './recent-search-list';
import { SearchField } from './search-field';
import { SearchResultList } from './search-result-list';

export function SearchPage({ navigation }: { navigation: NavigationButtonProps['type'] }) {
  const insets = useSafeAreaInsets();
  const { setTypedText } = useSearch();
  const isIdle = useSearchState((state) => !state.isSearching && state.results === null);

  useEffect(() => () => setTypedText(''), [setTypedText]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.header, { marginTop: insets.top }]}>
        <NavigationButton type={navigation} />
        <View style={styles.field}>
          <SearchField />
        </View>
      </View>
      {isIdle ? <RecentSearchList /> : <SearchResultList />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  field: { flex: 1, flexDirection: 'row', marginHorizontal: SPACING.xs },
});
