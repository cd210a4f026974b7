import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/action-sheet';
import { useNotices } from '@/notices/notices-provider';
import type { LoadedTrack } from '@/playback/playback-provider';
import {
  useNeedsForeground,
  useSleepCountdown,
  useSleepPlan,
} from '@/playback/sleep-countdown-provider';
import type { SleepPlan } from '@/playback/sleep-plan';
import { useSessionState } from '@/session/session-provider';

const DURATIONS_IN_MINUTES = [5, 15, 30, 45, 60, 90];

export function describeSleepPlan(plan: SleepPlan, t: TFunction): string {
  return plan.type === 'time'
    ? t('playback.sleep.pausesAtTime', { time: new Date(plan.pauseAtMs) })
    : t('playback.sleep.pausesAtTrackEnd');
}

function createTimedPlan(minuteCount: number): SleepPlan {
  return { type: 'time', pauseAtMs: Date.now() + minuteCount * 60_000 };
}

export function SleepPicker({ track, onClose }: { track: LoadedTrack | null; onClose(): void }) {
  const { t } = useTranslation();
  const { showNotice } = useNotices();
  const { startCountdown, cancelCountdown } = useSleepCountdown();
  const runningPlan = useSleepPlan();
  const hint = t(useNeedsForeground() ? 'playback.sleep.foregroundHint' : 'playback.sleep.hint');
  const disabled = !useSessionState((state) => state.areControlsEnabled);
  const hasTrackEnd = track !== null && track.totalMs > 0;

  function choosePlan(plan: SleepPlan) {
    startCountdown(plan);
    showNotice({ message: describeSleepPlan(plan, t) });
  }

  return (
    <ActionSheet
      title={t('playback.sleep.title')}
      caption={runningPlan ? describeSleepPlan(runningPlan, t) : hint}
      onClose={onClose}
      actions={[
        runningPlan && {
          label: t('playback.sleep.turnOff'),
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: cancelCountdown,
        },
        ...DURATIONS_IN_MINUTES.map((count): SheetAction => ({
          label: t('playback.sleep.minutes', { count }),
          icon: 'time-outline',
          disabled,
          onPress: () => choosePlan(createTimedPlan(count)),
        })),
        hasTrackEnd && {
          label: t('playback.sleep.endOfTrack'),
          icon: 'musical-note-outline',
          disabled,
          onPress: () => choosePlan({ type: 'endOfTrack' }),
        },
      ]}
    />
  );
}
