import { useStore } from 'zustand';

import { createRequiredContext } from '@/context/create-required-context';
import { useDevice } from '@/device/device-provider';

import type { SleepCountdown } from './sleep-countdown';
import type { SleepPlan } from './sleep-plan';

export const [SleepCountdownProvider, useSleepCountdown] =
  createRequiredContext<SleepCountdown>('SleepCountdown');

export function useSleepPlan(): SleepPlan | null {
  return useStore(useSleepCountdown().store, (state) => state.plan);
}

/** Whether the countdown stops when the app leaves the screen: iOS has no foreground service. */
export function useNeedsForeground(): boolean {
  return useDevice().glance.android === null;
}
