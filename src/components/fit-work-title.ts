import { getMaxTitleLength } from '@/library/pane-layout';
import { shortenTitle } from '@/library/shorten-title';
import { TEXT_STYLES } from '@/theme/typography';

/** Keeps the movement of a title such as `Symphony No. 9: II. Largo` visible on a single line. */
export function fitWorkTitle(title: string, textWidth: number): string {
  if (!title.includes(': ')) return title;
  const twoLineLength = getMaxTitleLength(textWidth, TEXT_STYLES.title.fontSize);
  return shortenTitle(title, Math.floor(twoLineLength / 2));
}
