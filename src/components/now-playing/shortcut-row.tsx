import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

import { StarRating } from './star-rating';
import { useQueueShortcut, useSpeakersShortcut } from './use-shortcuts';

/** The shortcuts show their labels where no stars take up the room between them. */
export function ShortcutRow({ canRate }: { canRate: boolean }) {
  const speakersShortcut = useSpeakersShortcut();
  const queueShortcut = useQueueShortcut();

  if (!canRate) {
    return (
      <View style={[styles.row, styles.wrappingRow]}>
        <Button tone="text" {...speakersShortcut} />
        {queueShortcut && <Button tone="text" {...queueShortcut} />}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <IconButton {...speakersShortcut} />
      <StarRating />
      <View style={styles.edge}>{queueShortcut && <IconButton {...queueShortcut} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -SPACING.md },
  wrappingRow: { flexWrap: 'wrap' },
  edge: { width: TOUCH_TARGET_SIZE },
});
