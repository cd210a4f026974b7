import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZES, SPACING } from '@/theme/tokens';

import { useGroupLayout } from './group';
import { Icon, type IconName } from './icon';
import { type DiscTone, IconDisc } from './icon-disc';
import { ThemedText } from './themed-text';
import { Touchable, type TouchableProps } from './touchable';

export interface GroupItemProps extends Omit<TouchableProps, 'children' | 'label'> {
  icon: IconName;
  iconTone?: DiscTone;
  title: string;
  caption?: string;
  /** Not interactive. Defaults to a chevron when the item can be pressed. */
  indicator?: ReactNode;
  /** A control of its own, beside the pressable area. It replaces the chevron. */
  trailing?: ReactNode;
}

export function GroupItem({
  icon,
  iconTone,
  title,
  caption,
  indicator,
  trailing,
  style,
  ...touchableProps
}: GroupItemProps) {
  const { hasIcons } = useGroupLayout();
  const content = (
    <>
      {hasIcons && <IconDisc icon={icon} tone={iconTone} />}
      <View style={styles.texts}>
        <ThemedText variant="title">{title}</ThemedText>
        {caption ? <ThemedText color="onSurfaceVariant">{caption}</ThemedText> : null}
      </View>
      {indicator}
    </>
  );
  const hasChevron = indicator === undefined && trailing === undefined;

  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable
          label={caption ? `${title}, ${caption}` : title}
          style={[styles.item, style]}
          {...touchableProps}
        >
          {content}
          {hasChevron && <Icon name="chevron-forward" size={ICON_SIZES.small} />}
        </Touchable>
      ) : (
        <View style={[styles.item, style]}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  item: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: { flex: 1 },
});
