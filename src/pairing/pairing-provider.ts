import { useStore } from 'zustand';

import { createRequiredContext } from '@/context/create-required-context';

import type { Pairing, PairingState } from './pairing';

export const [PairingProvider, usePairing] = createRequiredContext<Pairing>('Pairing');

export function usePairingState(): PairingState {
  return useStore(usePairing().store);
}
