/** Android requires a notification for the service. The media notification stands in for it. */
export interface ServiceNotice {
  title: string;
  channelName: string;
}

/**
 * Keeps the process, its sockets and its timers running in the background, with a wake lock.
 * Calls must not overlap.
 */
export interface ForegroundService {
  /**
   * Updates `notice` if the service already runs. Resolves to false when the system refuses, as
   * Android 12 and later may for an app in the background.
   */
  start(notice: ServiceNotice): Promise<boolean>;
  stop(): Promise<void>;
}
