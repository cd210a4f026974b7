import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Artwork } from '@/components/artwork/artwork';
import { HeroArtwork } from '@/components/artwork/hero-artwork';
import { VerticalGradient } from '@/components/vertical-gradient';
import { getSummaryQuery, summarizeCollection } from '@/library/collection-summary';
import { useFirstPage } from '@/library/use-pages';
import type { CollectionRef } from '@/player/library';
import { useTheme } from '@/theme/theme-provider';
import { PAGE_GUTTER, SPACING } from '@/theme/tokens';

import { usePane } from './browse-pane';
import { DETAIL_BAR_HEIGHT } from './detail-bar';
import { HeroButtons } from './hero-buttons';
import { HeroTexts } from './hero-texts';
import { getRowIcon } from './library-icons';
import { useHeroLayout } from './use-hero-layout';

/** Keeps text readable on the backdrop of a white or black cover, in both themes. */
const BACKDROP_OPACITY = 0.22;

export function CollectionHero({ collection }: { collection: CollectionRef }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { catalog, width } = usePane();
  const { isWide, artworkSize } = useHeroLayout();
  const firstPage = useFirstPage(catalog, getSummaryQuery(collection));
  const summary = firstPage && summarizeCollection(t, collection, firstPage);
  const artwork = summary?.artwork ?? null;
  const subtitle = summary?.creator ?? '';
  const row = { ...collection, artwork, subtitle, itemCount: null, childCount: null };
  const coverProps = {
    artwork,
    seed: collection.name,
    icon: getRowIcon(collection),
  };
  const description = (
    <View style={[styles.description, isWide && styles.besideCover]}>
      <HeroTexts collection={collection} summary={summary} />
      {firstPage?.totalCount !== 0 && <HeroButtons collection={row} isStretched={!isWide} />}
    </View>
  );

  if (!isWide) {
    const height = insets.top + artworkSize;
    return (
      <View>
        {summary ? (
          <HeroArtwork width={width} height={height} {...coverProps} />
        ) : (
          <VerticalGradient
            stops={[colors.surfaceContainerHighest, colors.background]}
            style={{ height }}
          />
        )}
        <View style={styles.belowCover}>{description}</View>
      </View>
    );
  }

  // Without this, the placeholder for a missing cover would flash before every real one.
  const coverStyle = !summary && styles.hidden;
  const paddingTop = insets.top + DETAIL_BAR_HEIGHT;
  return (
    <View style={[styles.wideHero, { paddingTop }]}>
      <HeroArtwork
        isBlurred
        width={width}
        height={paddingTop + artworkSize}
        fadeHeight={artworkSize}
        style={[styles.backdrop, coverStyle]}
        {...coverProps}
      />
      <Artwork
        size={artworkSize}
        shape={collection.type === 'artist' ? 'round' : 'square'}
        style={coverStyle}
        {...coverProps}
      />
      {description}
    </View>
  );
}

const styles = StyleSheet.create({
  description: { gap: SPACING.lg },
  belowCover: { marginTop: -SPACING.xl, paddingHorizontal: PAGE_GUTTER, paddingBottom: SPACING.lg },
  wideHero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    paddingHorizontal: PAGE_GUTTER,
    paddingBottom: SPACING.xl,
  },
  besideCover: { flex: 1 },
  backdrop: { position: 'absolute', top: 0, left: 0, opacity: BACKDROP_OPACITY },
  hidden: { opacity: 0 },
});
