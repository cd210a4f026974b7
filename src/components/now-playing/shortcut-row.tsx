import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { StarRating } from './star-rating';
import { useQueueShortcut, useSpeakersShortcut } from './use-shortcuts';

export function ShortcutRow({ canRate }: { canRate: boolean }) {
  const speakersShortcut = useSpeakersShortcut();
  const queueShortcut = useQueueShortcut();
  return (
    <View style={styles.row}>
      <IconButton {...speakersShortcut} />
      {canRate && <StarRating />}
      <View style={styles.edge}>{queueShortcut && <IconButton {...queueShortcut} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -SPACING.md },
  edge: { width: TOUCH_TARGET_SIZE },
});
