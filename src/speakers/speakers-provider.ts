import { useStore } from 'zustand';

import { createRequiredContext } from '@/context/create-required-context';

import type { Speakers } from './speakers';
import type { SpeakersState } from './speakers-state';

export const [SpeakersProvider, useSpeakers] = createRequiredContext<Speakers>('Speakers');

/** Re-renders only when the selected value changes. `selector` must not build a new object. */
export function useSpeakersState<Value>(selector: (state: SpeakersState) => Value): Value {
  return useStore(useSpeakers().store, selector);
}
