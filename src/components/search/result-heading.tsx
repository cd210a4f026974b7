import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { GroupHeading } from '@/components/group-heading';
import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import type { SearchQuery } from '@/player/library';
import { useSearch } from '@/search/search-provider';
import { CORNERS, ICON_SIZES, SPACING } from '@/theme/tokens';

export function ResultHeading({ query, hasMore }: { query: SearchQuery; hasMore: boolean }) {
  const { t } = useTranslation();
  const { submitSearch } = useSearch();
  const { group, text } = query;
  const title = t(`library.sections.${group}`);

  function openGroup() {
    Keyboard.dismiss();
    submitSearch();
    router.push({ pathname: '/search-group', params: { group, text } });
  }

  return (
    <GroupHeading title={title}>
      {hasMore && (
        <Touchable
          label={t('search.seeAllIn', { group: title })}
          onPress={openGroup}
          style={styles.link}
        >
          <ThemedText variant="denseTitle" color="primary">
            {t('search.seeAll')}
          </ThemedText>
          <Icon name="chevron-forward" size={ICON_SIZES.small} color="primary" />
        </Touchable>
      )}
    </GroupHeading>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACING.md,
    borderRadius: CORNERS.full,
  },
});
