/** There is no toggle: a stale button must not invert what the user asked for. */
const TRANSPORT_ACTIONS = ['previous', 'play', 'pause', 'next'] as const;
export type TransportAction = (typeof TRANSPORT_ACTIONS)[number];

export interface TransportCommand {
  type: TransportAction;
}

export interface TransportButton {
  action: TransportAction;
  label: string;
}

export type TransportButtons = [
  previous: TransportButton,
  playOrPause: TransportButton,
  next: TransportButton,
];

/**
 * A button may start the process, so a handler must be set while the bundle is first evaluated.
 * The system keeps the process running until the handler settles, for 30 s at most.
 */
export type CommandHandler<Command> = (command: Command) => Promise<void>;

export function parseTransportAction(value: unknown): TransportAction | undefined {
  return TRANSPORT_ACTIONS.find((action) => action === value);
}
