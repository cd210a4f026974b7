import { useTranslation } from 'react-i18next';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { hasRelatedCollection } from '@/library/related-collections';
import type { LoadedTrack } from '@/playback/playback-provider';
import type { RelatedCollections } from '@/player/library';
import { useSessionState } from '@/session/session-provider';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { useOpenTrackCollection } from './use-shortcuts';

const MAX_SINGLE_LINE_FONT_SCALE = 1.3;

/** The artist and the album: on one line, or on two under large text. */
export function CollectionNames({ track }: { track: LoadedTrack }) {
  const { fontScale } = useWindowDimensions();
  const hasBothNames = track.artist !== '' && track.album !== '';
  const isSharedLine = hasBothNames && fontScale <= MAX_SINGLE_LINE_FONT_SCALE;

  return (
    <View style={[styles.names, isSharedLine && styles.sharedLine]}>
      <CollectionName track={track} relation="artist" style={isSharedLine && styles.leadingName} />
      {isSharedLine && (
        <ThemedText aria-hidden variant="title" color="onSurfaceVariant">
          ·
        </ThemedText>
      )}
      <CollectionName track={track} relation="album" />
    </View>
  );
}

interface CollectionNameProps {
  track: LoadedTrack;
  relation: keyof RelatedCollections;
  style?: StyleProp<ViewStyle>;
}

/** A link where the library can open the collection, and otherwise plain text. */
function CollectionName({ track, relation, style }: CollectionNameProps) {
  const { t } = useTranslation();
  const openTrackCollection = useOpenTrackCollection();
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  const name = track[relation];
  if (name === '') return null;

  const text = (
    <ThemedText
      variant={relation === 'artist' ? 'title' : 'bodyLarge'}
      color={relation === 'artist' ? 'onSurface' : 'onSurfaceVariant'}
      numberOfLines={1}
    >
      {name}
    </ThemedText>
  );
  if (!areControlsEnabled || !hasRelatedCollection(track, relation)) {
    return <View style={[styles.name, style]}>{text}</View>;
  }
  return (
    <Touchable
      role="link"
      label={t(`playback.links.${relation}`, { name })}
      style={[styles.name, style]}
      onPress={() => openTrackCollection(relation)}
    >
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch targets reach up behind the title, so that the names sit close beneath it.
  names: { alignItems: 'flex-start', minHeight: SPACING.xl, marginTop: -10 },
  sharedLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1, justifyContent: 'center', maxWidth: '100%', minHeight: TOUCH_TARGET_SIZE },
  // The album is truncated first.
  leadingName: { flexShrink: 0, maxWidth: '66%' },
});
