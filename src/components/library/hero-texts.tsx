import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { type CollectionSummary, TYPES_WITH_CREATOR } from '@/library/collection-summary';
import { getRowTitle } from '@/library/row-text';
import type { CollectionRef } from '@/player/library';
import { CORNERS, ICON_SIZES, SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { useOpenRelatedCollection } from './collection-navigation';

const MAX_LARGE_TITLE_LENGTH = 44;

interface HeroTextsProps {
  collection: CollectionRef;
  /** Undefined while the first page is loading. */
  summary: CollectionSummary | undefined;
}

export function HeroTexts({ collection, summary }: HeroTextsProps) {
  const { t } = useTranslation();
  const title = getRowTitle(t, collection);

  return (
    <View style={styles.texts}>
      <ThemedText variant="overline" color="onSurfaceVariant">
        {t(`library.collectionTypes.${collection.type}`)}
      </ThemedText>
      <ThemedText
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'headline' : 'pageTitle'}
      >
        {title}
      </ThemedText>
      {!summary && TYPES_WITH_CREATOR.includes(collection.type) && (
        <View style={styles.pendingCreator} />
      )}
      {summary?.creator ? <Creator {...summary} /> : null}
      <ThemedText color="onSurfaceVariant">{summary?.facts ?? ' '}</ThemedText>
    </View>
  );
}

function Creator({ creator, firstItem }: CollectionSummary) {
  const { t } = useTranslation();
  const openRelatedCollection = useOpenRelatedCollection();
  if (firstItem?.kind !== 'song' || firstItem.artist !== creator) {
    return <ThemedText variant="title">{creator}</ThemedText>;
  }
  return (
    <Touchable
      label={`${creator}, ${t('library.goTo.artist')}`}
      onPress={() => openRelatedCollection(firstItem, 'artist')}
      style={styles.link}
    >
      <ThemedText variant="title" style={styles.linkText}>
        {creator}
      </ThemedText>
      <Icon name="chevron-forward" size={ICON_SIZES.small} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2, paddingHorizontal: SPACING.xs },
  link: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    maxWidth: '100%',
    // The touch target overlaps the lines around it, so that the text keeps its rhythm.
    zIndex: 1,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: CORNERS.small,
  },
  pendingCreator: { height: TOUCH_TARGET_SIZE - 2 * SPACING.md },
  linkText: { flexShrink: 1 },
});
