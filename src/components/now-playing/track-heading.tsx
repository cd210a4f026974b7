import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { hasRelatedCollection } from '@/library/related-collections';
import { type LoadedTrack, usePlaybackState } from '@/playback/playback-provider';
import type { RelatedCollections } from '@/player/library';
import { useSessionState } from '@/session/session-provider';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';
import type { TextVariant } from '@/theme/typography';

import { StatusOverline } from './status-overline';
import { useOpenTrackCollection } from './use-shortcuts';

const MAX_SHORT_TITLE_LENGTH = 44;

/** A long title is set smaller, since classical titles often differ only at their end. */
function getTitleVariant(title: string, isCompact: boolean): TextVariant {
  if (title.length <= MAX_SHORT_TITLE_LENGTH) return isCompact ? 'headline' : 'pageTitle';
  return isCompact ? 'title' : 'headline';
}

export function TrackHeading({ track, isCompact }: { track: LoadedTrack; isCompact: boolean }) {
  const { t } = useTranslation();
  const isSkipPending = usePlaybackState((state) => state.isSkipPending);

  return (
    <View>
      <StatusOverline track={track} />
      <ThemedText
        role="heading"
        variant={getTitleVariant(track.title, isCompact)}
        color={isSkipPending ? 'outline' : 'onSurface'}
        numberOfLines={3}
        style={styles.title}
      >
        {track.title || t('common.untitled')}
      </ThemedText>
      <View style={styles.names}>
        <CollectionName track={track} relation="artist" />
        {track.artist !== '' && track.album !== '' && (
          <ThemedText aria-hidden variant="title" color="onSurfaceVariant">
            ·
          </ThemedText>
        )}
        <CollectionName track={track} relation="album" />
      </View>
    </View>
  );
}

interface CollectionNameProps {
  track: LoadedTrack;
  relation: keyof RelatedCollections;
}

/** A link where the library can open the collection, and otherwise plain text. */
function CollectionName({ track, relation }: CollectionNameProps) {
  const { t } = useTranslation();
  const openTrackCollection = useOpenTrackCollection();
  const areControlsEnabled = useSessionState((state) => state.areControlsEnabled);
  const name = track[relation];
  if (name === '') return null;

  const style = [styles.name, relation === 'artist' && track.album !== '' && styles.leadingName];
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
    return <View style={style}>{text}</View>;
  }
  return (
    <Touchable
      role="link"
      label={t(`playback.links.${relation}`, { name })}
      style={style}
      onPress={() => openTrackCollection(relation)}
    >
      {text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs },
  // The touch targets reach up behind the title, so that the names sit close beneath it.
  names: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SPACING.xl,
    marginTop: -10,
  },
  name: { flexShrink: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  // The album is cut short first.
  leadingName: { flexShrink: 0, maxWidth: '66%' },
});
