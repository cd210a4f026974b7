import once from 'lodash/once';
import type { StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/device/unsubscribe';

/** Who needs the session at the moment. */
export interface Demand {
  isForeground: boolean;
  holdCount: number;
  operationCount: number;
}

export function needsPolling({ isForeground, holdCount }: Demand): boolean {
  return isForeground || holdCount > 0;
}

export function needsLink(demand: Demand): boolean {
  return needsPolling(demand) || demand.operationCount > 0;
}

/** Raises `counter` until the returned function is called. */
export function acquireDemand(
  store: StoreApi<Demand>,
  counter: 'holdCount' | 'operationCount',
): Unsubscribe {
  store.setState((demand) => ({ [counter]: demand[counter] + 1 }));
  return once(() => store.setState((demand) => ({ [counter]: demand[counter] - 1 })));
}
