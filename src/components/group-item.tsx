import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_SIZES, SPACING } from '@/theme/tokens';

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
}

export function GroupItem({
  icon,
  iconTone,
  title,
  caption,
  indicator,
  style,
  ...touchableProps
}: GroupItemProps) {
  const content = (
    <>
      <IconDisc icon={icon} tone={iconTone} />
      <View style={styles.texts}>
        <ThemedText variant="title">{title}</ThemedText>
        {caption ? <ThemedText color="onSurfaceVariant">{caption}</ThemedText> : null}
      </View>
      {indicator}
    </>
  );
  if (!touchableProps.onPress) return <View style={[styles.item, style]}>{content}</View>;

  return (
    <Touchable
      label={caption ? `${title}, ${caption}` : title}
      style={[styles.item, style]}
      {...touchableProps}
    >
      {content}
      {indicator === undefined && <Icon name="chevron-forward" size={ICON_SIZES.small} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
});
