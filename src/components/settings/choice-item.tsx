import { StyleSheet, View } from 'react-native';

import { GroupItem } from '@/components/group-item';
import type { IconName } from '@/components/icon';
import { SegmentedControl, type SegmentedControlProps } from '@/components/segmented-control';
import { SPACING } from '@/theme/tokens';

/** A group item with its choices beside it, or beneath it where they do not fit. */
export function ChoiceItem<Value extends string>({
  icon,
  ...controlProps
}: SegmentedControlProps<Value> & { icon: IconName }) {
  return (
    <View style={styles.item}>
      <View style={styles.column}>
        <GroupItem icon={icon} title={controlProps.label} style={styles.title} />
      </View>
      <View style={styles.column}>
        <SegmentedControl {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  column: { flexGrow: 1, flexBasis: 260 },
  title: { padding: 0 },
});
