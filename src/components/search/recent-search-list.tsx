import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { GroupHeading } from '@/components/group-heading';
import { IconButton } from '@/components/icon-button';
import { IconDisc } from '@/components/icon-disc';
import { usePane } from '@/components/library/browse-pane';
import { ListRow } from '@/components/list-row';
import { CELL_GAP } from '@/library/pane-layout';
import { useSearch } from '@/search/search-provider';
import { PAGE_GUTTER } from '@/theme/tokens';

export function RecentSearchList() {
  const { t } = useTranslation();
  const { serverId } = usePane().catalog;
  const { recents, setTypedText, submitSearch } = useSearch();
  const texts = useStore(recents.store, (textsByServer) => textsByServer[serverId]) ?? [];

  function repeatSearch(text: string) {
    Keyboard.dismiss();
    setTypedText(text);
    submitSearch();
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {texts.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title={t('search.start.title')}
          hint={t('search.start.hint')}
        />
      ) : (
        <GroupHeading title={t('search.recent.title')}>
          <Button
            tone="text"
            label={t('search.recent.clear')}
            onPress={() => recents.clearRecentSearches(serverId)}
          />
        </GroupHeading>
      )}
      <View style={styles.rows}>
        {texts.map((text) => (
          <ListRow
            key={text}
            title={text}
            leading={<IconDisc icon="time-outline" />}
            onPress={() => repeatSearch(text)}
            trailing={
              <IconButton
                icon="close"
                tone="plain"
                label={t('search.recent.remove', { text })}
                onPress={() => recents.removeRecentSearch(serverId, text)}
              />
            }
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_GUTTER, paddingBottom: PAGE_GUTTER },
  rows: { gap: CELL_GAP },
});
