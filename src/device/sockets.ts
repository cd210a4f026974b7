export interface SocketAddress {
  host: string;
  port: number;
}

export interface TcpConnection {
  /** Writing to a closed connection does nothing; `onClose` has reported the cause. */
  write(bytes: Uint8Array): void;
  /** Closes immediately and is idempotent. `onClose` still fires. */
  close(): void;
  /** Chunks have any size and boundary. */
  onData(listener: (chunk: Uint8Array) => void): void;
  /** Each listener fires once, whichever side closed. */
  onClose(listener: () => void): void;
}

export interface TcpListener {
  port: number;
  /** Stops accepting. Accepted connections stay open until they are closed one by one. */
  close(): void;
}

/**
 * `refused`: the host answered and nothing listens on the port.
 * `unknownHost`: the name did not resolve.
 * `unreachable`: no route, or no answer within `timeoutMs`.
 */
export type ConnectFailureReason = 'refused' | 'unknownHost' | 'unreachable';

export class ConnectError extends Error {
  constructor(
    readonly reason: ConnectFailureReason,
    options?: ErrorOptions,
  ) {
    super(`TCP connect failed: ${reason}`, options);
    this.name = 'ConnectError';
  }
}

export interface Sockets {
  /** Resolves once the connection accepts writes. Rejects with `ConnectError`. */
  connect(address: SocketAddress, timeoutMs: number): Promise<TcpConnection>;
  /** Listens on a free port. */
  listen(
    onConnection: (connection: TcpConnection, remoteHost: string) => void,
  ): Promise<TcpListener>;
}

/** Formats `host:port`, with brackets around an IPv6 literal. */
export function formatAddress({ host, port }: SocketAddress): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}
