import uniqBy from 'lodash/uniqBy';

import { i18n } from '@/i18n/i18n';

import { findSpeaker, getActiveSpeakers, type Levels } from './mix';

export interface SpeakerFailure {
  id: string;
  name: string;
  reason: 'refused' | 'needsPassword' | 'droppedOut' | 'missing';
}

/**
 * The speakers that stopped playing between two reads. Players give no reason, so a new speaker
 * counts as a deliberate switch, unless it is the computer, which players fall back to.
 */
export function findDropouts(before: Levels, after: Levels): SpeakerFailure[] {
  const isDeliberate = getActiveSpeakers(after).some(
    ({ id, isComputer }) => !isComputer && !findSpeaker(before, id)?.active,
  );
  if (isDeliberate) return [];
  return getActiveSpeakers(before)
    .filter(({ id }) => !findSpeaker(after, id)?.active)
    .map(({ id, name }) => ({ id, name, reason: 'droppedOut' }));
}

/** One sentence for each reason, naming its speakers. */
export function describeFailures(failures: SpeakerFailure[]): string {
  return uniqBy(failures, 'reason')
    .map(({ reason }) => {
      const names = failures.filter((failure) => failure.reason === reason).map(({ name }) => name);
      return i18n.t(`speakers.failures.${reason}`, {
        count: names.length,
        names: names.join(i18n.t('speakers.nameSeparator')),
      });
    })
    .join(' ');
}
