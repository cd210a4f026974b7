import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

import { PressableContainer, type PressableContainerProps } from './pressable-container';
import { RowTexts } from './row-texts';

export const ROW_ARTWORK_SIZE = 56;

export interface ListRowProps extends Omit<PressableContainerProps, 'children' | 'label'> {
  /** Artwork of `ROW_ARTWORK_SIZE`, or a track number. */
  leading: ReactNode;
  title: string;
  titleLineCount?: number;
  caption?: string;
  /** Defaults to the title and caption. */
  label?: string;
}

export function ListRow({
  leading,
  title,
  titleLineCount = 1,
  caption,
  label,
  ...containerProps
}: ListRowProps) {
  return (
    <PressableContainer
      label={label ?? (caption ? `${title}, ${caption}` : title)}
      contentStyle={styles.content}
      {...containerProps}
    >
      {leading}
      <View style={styles.texts}>
        <RowTexts variant="title" title={title} titleLineCount={titleLineCount} caption={caption} />
      </View>
    </PressableContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.sm },
  texts: { flex: 1, gap: 2 },
});
