import { useEffect } from 'react';
import { useStore } from 'zustand';

import { createRequiredContext } from '@/context/create-required-context';

import type { Diagnostics, DiagnosticsState } from './diagnostics';

export const [DiagnosticsProvider, useDiagnostics] =
  createRequiredContext<Diagnostics>('Diagnostics');

/** Runs the checks when the component mounts, and cancels them when it unmounts. */
export function useConnectionChecks(): DiagnosticsState {
  const { store, runChecks, cancelChecks } = useDiagnostics();
  useEffect(() => {
    void runChecks();
    return cancelChecks;
  }, [runChecks, cancelChecks]);
  return useStore(store);
}
