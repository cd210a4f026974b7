import { StyleSheet, View } from 'react-native';

import { ROW_ARTWORK_SIZE } from '@/components/list-row';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS, SPACING } from '@/theme/tokens';

import { CARD_PADDING, CARD_TEXT_HEIGHT, getCardArtworkSize } from './grid-card';
import type { RowBlock } from './list-blocks';

/** Has the size of the row or card that replaces it. */
export function SkeletonCell({ viewMode, width }: { viewMode: RowBlock['type']; width: number }) {
  const { colors, containerStyle } = useTheme();
  const isCard = viewMode === 'grid';
  const artworkSize = isCard ? getCardArtworkSize(width) : ROW_ARTWORK_SIZE;
  const fillStyle = { backgroundColor: colors.surfaceContainerHighest };

  return (
    <View aria-hidden style={[containerStyle, isCard ? styles.card : styles.row, { width }]}>
      <View style={[styles.artwork, fillStyle, { width: artworkSize, height: artworkSize }]} />
      <View style={isCard ? styles.cardTexts : styles.rowTexts}>
        <View style={[styles.title, fillStyle]} />
        <View style={[styles.caption, fillStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
  card: { paddingTop: CARD_PADDING, paddingHorizontal: CARD_PADDING },
  artwork: { alignSelf: 'center', borderRadius: CORNERS.artwork },
  rowTexts: { flex: 1, gap: SPACING.sm },
  cardTexts: {
    justifyContent: 'center',
    gap: SPACING.sm,
    height: CARD_TEXT_HEIGHT,
    marginLeft: CARD_PADDING,
  },
  title: { width: '62%', height: 12, borderRadius: CORNERS.full },
  caption: { width: '38%', height: 10, borderRadius: CORNERS.full },
});
