import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme-provider';

import { SectionLabel } from './section-label';

/** Where an item's text starts, after its icon. */
export const GROUP_TEXT_INSET = 64;

/** One tonal container with a divider between its direct children. */
export function Group({ title, children }: { title?: string; children: ReactNode }) {
  const { containerStyle } = useTheme();
  const dividerStyle = [styles.divider, { backgroundColor: containerStyle.borderColor }];
  const items = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {title ? <SectionLabel title={title} /> : null}
      <View style={containerStyle}>
        {items.map((item, index) => (
          <Fragment key={item.key}>
            {index > 0 && <View style={dividerStyle} />}
            {item}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, marginLeft: GROUP_TEXT_INSET },
});
