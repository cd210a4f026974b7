import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';

import { formatRunningTime, joinFacts } from '@/library/row-text';
import type { SectionRows } from '@/queue/queue-sections';

export function useSectionTexts({ title, subtitle, rows, isComplete }: SectionRows) {
  const { t } = useTranslation();
  const runningTime = isComplete && formatRunningTime(t, sumBy(rows, 'durationMs'));
  const count = t(isComplete ? 'queue.trackCount' : 'queue.section.atLeast', {
    count: rows.length,
  });
  return {
    title: title || t('queue.section.coming'),
    caption: joinFacts([subtitle, count, runningTime]),
  };
}
