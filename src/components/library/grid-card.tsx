import { StyleSheet, View } from 'react-native';

import type { ListRowProps } from '@/components/list-row';
import { PressableContainer } from '@/components/pressable-container';
import { RowTexts } from '@/components/row-texts';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/tokens';

export const CARD_PADDING = 6;
export const CARD_TEXT_HEIGHT = 58;

export function getCardArtworkSize(cardWidth: number): number {
  return Math.floor(cardWidth - 2 * (CARD_PADDING + StyleSheet.hairlineWidth));
}

interface GridCardProps extends ListRowProps {
  width: number;
  label: string;
}

/** `ListRow` stood upright: `leading` is artwork of `getCardArtworkSize`. */
export function GridCard({
  width,
  leading,
  title,
  titleLineCount,
  caption,
  trailing,
  ...containerProps
}: GridCardProps) {
  return (
    <PressableContainer
      style={[styles.card, { width }]}
      contentStyle={styles.content}
      trailing={<View style={styles.trailing}>{trailing}</View>}
      {...containerProps}
    >
      {leading}
      <View style={[styles.texts, !caption && styles.centered]}>
        <RowTexts
          variant="denseTitle"
          title={title}
          titleLineCount={titleLineCount}
          caption={caption}
        />
      </View>
    </PressableContainer>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'stretch' },
  content: { paddingTop: CARD_PADDING, paddingHorizontal: CARD_PADDING },
  texts: {
    flexGrow: 1,
    minHeight: CARD_TEXT_HEIGHT,
    paddingVertical: 10,
    paddingLeft: CARD_PADDING,
    paddingRight: SPACING.xl + 2,
  },
  centered: { justifyContent: 'center' },
  trailing: { position: 'absolute', right: 0, bottom: (CARD_TEXT_HEIGHT - TOUCH_TARGET_SIZE) / 2 },
});
