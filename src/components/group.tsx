import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';

import { SectionLabel } from './section-label';

const MAX_FONT_SCALE_WITH_ICONS = 1.5;

/** Under large text, the items' decorative icons give up their width to the words. */
export function useGroupLayout() {
  const hasIcons = useWindowDimensions().fontScale <= MAX_FONT_SCALE_WITH_ICONS;
  return { hasIcons, textInset: hasIcons ? 64 : SPACING.md };
}

/** One tonal container with a divider between its direct children. */
export function Group({ title, children }: { title?: string; children: ReactNode }) {
  const { containerStyle } = useTheme();
  const { textInset } = useGroupLayout();
  const dividerStyle = [
    styles.divider,
    { marginLeft: textInset, backgroundColor: containerStyle.borderColor },
  ];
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
  divider: { height: StyleSheet.hairlineWidth },
});
