import type { QueueSection } from '@/player/queue';

import { listKeys, type QueueRow, type RowListing } from './queue-contents';
import type { Insertion } from './queue-edits';

export interface SectionRows extends QueueSection {
  rows: QueueRow[];
  /** False when the section may continue after the end of the listing. */
  isComplete: boolean;
}

export function groupBySection({ rows, sections, isComplete }: RowListing): SectionRows[] {
  const groups: SectionRows[] = [];
  for (const row of rows) {
    if (groups.at(-1)?.key !== row.section) {
      const { title = '', subtitle = '' } = sections.find(({ key }) => key === row.section) ?? {};
      groups.push({ key: row.section, title, subtitle, rows: [], isComplete: true });
    }
    groups.at(-1)?.rows.push(row);
  }
  const lastGroup = groups.at(-1);
  if (lastGroup) lastGroup.isComplete = isComplete;
  return groups;
}

/**
 * The move that swaps the section at `upperIndex` with the next one. Undefined unless both exist
 * and are listed to their end.
 */
export function createSectionSwap(
  sections: SectionRows[],
  upperIndex: number,
): Insertion | undefined {
  const upperSection = sections[upperIndex];
  const lowerSection = sections[upperIndex + 1];
  if (!upperSection || !lowerSection?.isComplete) return undefined;
  const earlierRows = sections.slice(0, upperIndex).flatMap(({ rows }) => rows);
  const precedingKeys = listKeys([...earlierRows, ...lowerSection.rows]);
  return { rows: upperSection.rows, precedingKeys };
}
