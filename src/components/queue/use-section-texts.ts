import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';

import { formatRunningTime, joinFacts } from '@/library/row-text';
import type { SectionRows } from '@/queue/queue-sections';

/** Titles that players send in English. Any other is the player's own translation. */
const TITLE_KEYS = new Map<string, 'coming' | 'backTo'>([
  ['', 'coming'],
  ['Up Next', 'coming'],
  ['Back To', 'backTo'],
]);

export function useSectionTexts({ title, subtitle, rows, isComplete }: SectionRows) {
  const { t } = useTranslation();
  const titleKey = TITLE_KEYS.get(title);
  const runningTime = isComplete && formatRunningTime(t, sumBy(rows, 'durationMs'));
  const count = t(isComplete ? 'queue.trackCount' : 'queue.section.atLeast', {
    count: rows.length,
  });
  return {
    title: titleKey ? t(`queue.section.${titleKey}`) : title,
    caption: joinFacts([subtitle, count, runningTime]),
  };
}
