import { useEffect, useMemo } from 'react';

import { goHome } from '@/navigation/navigate';
import { usePairing, usePairingState } from '@/pairing/pairing-provider';

/** Pairs while the component is mounted, and goes home once a player has accepted. */
export function usePairingAttempt(host: string | undefined, port: number) {
  const { store, startPairing, cancelPairing } = usePairing();
  const state = usePairingState();
  const address = useMemo(() => (host && port ? { host, port } : undefined), [host, port]);

  useEffect(() => {
    return store.subscribe(({ type }, previous) => {
      const isDiscarded = previous.type === 'limitReached' && type === 'idle';
      if (type === 'paired' || isDiscarded) goHome();
    });
  }, [store]);

  useEffect(() => {
    startPairing(address);
    return cancelPairing;
  }, [address, startPairing, cancelPairing]);

  return { state, address, restartPairing: () => startPairing(address) };
}
