import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SectionLabel } from '@/components/section-label';
import { COLLECTION_TRAITS } from '@/library/collection-traits';
import { getRowTitle } from '@/library/row-text';
import type { CollectionRef } from '@/player/library';
import { PAGE_GUTTER } from '@/theme/tokens';

import { CollectionHero } from './collection-hero';
import { DETAIL_BAR_HEIGHT, DetailBar } from './detail-bar';
import type { ListBlock } from './list-blocks';
import { PagedList } from './paged-list';
import { useHeroLayout } from './use-hero-layout';

interface CollectionDetailProps {
  collection: CollectionRef;
  positionKey?: string;
}

export function CollectionDetail({ collection, positionKey }: CollectionDetailProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isWide, solidBarOffset } = useHeroLayout();
  const [isBarSolid, setIsBarSolid] = useState(false);

  return (
    <>
      <DetailBar title={getRowTitle(t, collection)} isSolid={isBarSolid} isOverArtwork={!isWide} />
      <PagedList
        blocks={listDetailBlocks(collection)}
        positionKey={positionKey}
        topInset={insets.top + DETAIL_BAR_HEIGHT}
        onViewportChange={({ firstLineIndex, scrollOffset }) =>
          setIsBarSolid(firstLineIndex > 0 || scrollOffset > solidBarOffset)
        }
      />
    </>
  );
}

function listDetailBlocks(collection: CollectionRef): ListBlock[] {
  const hero: ListBlock = { type: 'element', element: <CollectionHero collection={collection} /> };
  if (collection.type === 'artist') {
    return [
      hero,
      { type: 'element', element: <BlockHeading section="albums" /> },
      { type: 'grid', query: { type: 'children', collection } },
      { type: 'element', element: <BlockHeading section="songs" /> },
      { type: 'list', query: { type: 'items', collection } },
    ];
  }
  const type = COLLECTION_TRAITS[collection.type].childUnit ? 'children' : 'items';
  return [hero, { type: 'list', query: { type, collection } }];
}

function BlockHeading({ section }: { section: 'albums' | 'songs' }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <SectionLabel title={t(`library.sections.${section}`)} />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { paddingHorizontal: PAGE_GUTTER } });
