export type PlayerErrorCode =
  /** No connection could be opened, so nothing was sent. `cause` is the `ConnectError`. */
  | 'unreachable'
  /** The connection closed after the request was written: it may have taken effect. */
  | 'connectionLost'
  /** No reply in time: the request may have taken effect. */
  | 'timeout'
  /** The reply is not HTTP or not DMAP, or is truncated. */
  | 'invalidReply'
  | 'replyTooLarge'
  /** A login got 401 or 403. */
  | 'pairingRevoked'
  /** A login got 500, 503 or no session id: revoked, or the player is shutting down. */
  | 'loginRefused'
  /** A request was refused again after a fresh login. */
  | 'sessionRefused'
  | 'loginRateLimited'
  /** The player at the address is not the one that the pairing belongs to. */
  | 'wrongPlayer'
  /** The player answered a valid request with an error status. */
  | 'requestFailed'
  | 'unsupported'
  /** The item, collection or queue entry no longer exists. */
  | 'notFound'
  | 'speakerNeedsPassword'
  /** There is no session and none is being opened. */
  | 'notConnected'
  /** The caller aborted, the client was closed or the user switched servers. Never shown. */
  | 'cancelled';

/** The only error that `PlayerClient` rejects with. Its message holds no URL, GUID or session id. */
export class PlayerError extends Error {
  constructor(
    readonly code: PlayerErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'PlayerError';
  }
}

export function hasErrorCode(error: unknown, ...codes: PlayerErrorCode[]): error is PlayerError {
  return error instanceof PlayerError && codes.includes(error.code);
}
