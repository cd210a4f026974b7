import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';

import type { SectionRows } from '@/queue/queue-sections';

export function useSectionTexts({ title, subtitle, rows, isComplete }: SectionRows) {
  const { t } = useTranslation();
  const totalMinutes = Math.round(sumBy(rows, 'durationMs') / 60_000);
  const time = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
  const duration = t(time.hours > 0 ? 'queue.section.hours' : 'queue.section.minutes', time);
  const count = t(isComplete ? 'queue.trackCount' : 'queue.section.atLeast', {
    count: rows.length,
  });
  return {
    title: title || t('queue.section.coming'),
    caption: compact([subtitle, count, isComplete && totalMinutes > 0 && duration]).join(' · '),
  };
}
