import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/themed-text';
import { type LoadedTrack, usePlaybackState } from '@/playback/playback-provider';
import { SPACING } from '@/theme/tokens';
import type { TextVariant } from '@/theme/typography';

import { CollectionNames } from './collection-names';
import { StatusOverline } from './status-overline';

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
      <CollectionNames track={track} />
    </View>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.xs } });
