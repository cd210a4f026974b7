import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/artwork/artwork';
import { Icon } from '@/components/icon';
import type { LibraryRow } from '@/player/library';
import { useTheme } from '@/theme/theme-provider';
import { CORNERS } from '@/theme/tokens';

import { CURRENT_TRACK_ICON, getRowIcon } from './library-icons';

interface RowArtworkProps {
  row: LibraryRow;
  size: number;
  isCurrent: boolean;
}

/** A cover, with a badge on the current track and a dot on an unplayed item. */
export function RowArtwork({ row, size, isCurrent }: RowArtworkProps) {
  const { colors } = useTheme();
  const isUnplayed = row.type === 'item' && row.hasBeenPlayed === false;
  const markStyle = { backgroundColor: colors.primary, borderColor: colors.surfaceContainer };

  return (
    <View style={styles.frame}>
      <Artwork
        artwork={row.artwork}
        size={size}
        shape={row.type === 'artist' || row.type === 'composer' ? 'round' : 'square'}
        seed={row.type === 'item' ? row.album || row.title : row.name}
        icon={getRowIcon(row)}
      />
      {isCurrent && (
        <View style={[styles.badge, markStyle]}>
          <Icon name={CURRENT_TRACK_ICON} size={16} color="onPrimary" />
        </View>
      )}
      {isUnplayed && !isCurrent && <View style={[styles.dot, markStyle]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderWidth: 2,
    borderRadius: CORNERS.full,
  },
  dot: {
    position: 'absolute',
    top: -2,
    right: -2,
    width: 16,
    height: 16,
    borderWidth: 3,
    borderRadius: CORNERS.full,
  },
});
