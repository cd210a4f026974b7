/** There is no toggle: a stale button must not invert what the user asked for. */
export const TRANSPORT_ACTIONS = ['previous', 'play', 'pause', 'next'] as const;
export type TransportAction = (typeof TRANSPORT_ACTIONS)[number];

export type TransportLabels = Record<TransportAction, string>;

export function parseTransportAction(value: unknown): TransportAction | undefined {
  return TRANSPORT_ACTIONS.find((action) => action === value);
}

/** The three buttons of every surface, from left to right. */
export function getTransportActions(isPlaying: boolean): TransportAction[] {
  return ['previous', isPlaying ? 'pause' : 'play', 'next'];
}
