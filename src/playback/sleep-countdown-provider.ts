import { useStore } from 'zustand';

import { createRequiredContext } from '@/context/create-required-context';

import type { SleepCountdown } from './sleep-countdown';
import type { SleepPlan } from './sleep-plan';

export const [SleepCountdownProvider, useSleepCountdown] =
  createRequiredContext<SleepCountdown>('SleepCountdown');

export function useSleepPlan(): SleepPlan | null {
  return useStore(useSleepCountdown().store, (state) => state.plan);
}
