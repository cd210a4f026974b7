import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

/** A light tick, for a change of selection. */
export function playSelectionHaptic(): void {
  void selectionAsync();
}

/** A firmer tap, for picking up, dropping or removing a row. */
export function playImpactHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}
