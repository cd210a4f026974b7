import type { TextVariant } from '@/theme/typography';

import { ThemedText } from './themed-text';

interface RowTextsProps {
  variant: TextVariant;
  title: string;
  titleLineCount?: number;
  caption?: string;
}

/** The title and caption of a row or card. `variant` applies to the title. */
export function RowTexts({ variant, title, titleLineCount, caption }: RowTextsProps) {
  return (
    <>
      <ThemedText variant={variant} numberOfLines={titleLineCount}>
        {title}
      </ThemedText>
      {caption ? (
        <ThemedText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {caption}
        </ThemedText>
      ) : null}
    </>
  );
}
