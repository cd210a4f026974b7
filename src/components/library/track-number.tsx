import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ThemedText } from '@/components/themed-text';
import { ICON_SIZES } from '@/theme/tokens';

import { CURRENT_TRACK_ICON } from './library-icons';

export const TRACK_NUMBER_WIDTH = 32;

export function TrackNumber({
  trackNumber,
  isCurrent,
}: {
  trackNumber: number;
  isCurrent: boolean;
}) {
  return (
    <View style={styles.frame}>
      {isCurrent ? (
        <Icon name={CURRENT_TRACK_ICON} size={ICON_SIZES.small} color="primary" />
      ) : (
        <ThemedText variant="label" color="onSurfaceVariant">
          {trackNumber || '–'}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TRACK_NUMBER_WIDTH,
    minHeight: 44,
  },
});
