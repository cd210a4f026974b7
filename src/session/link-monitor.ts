import { sleep } from '@/async/sleep';
import type { PlayerStatus } from '@/player/now-playing';
import type { PlayerClient } from '@/player/player-client';
import { hasErrorCode, PlayerError } from '@/player/player-error';

import { createTokenBucket } from './rate-limits';

/** A slow player fails this test too. It only costs a reconnect, which has the full timeout. */
const LINK_TEST_TIMEOUT_MS = 2000;
const STATUS_POLL_BURST = 20;
/** Below 1 s, since Rhythmbox answers the poll every second and must not be delayed. */
const STATUS_POLL_INTERVAL_MS = 800;
const LIBRARY_POLL_BURST = 5;
const LIBRARY_POLL_INTERVAL_MS = 30_000;

export interface LinkMonitorOptions {
  client: PlayerClient;
  initialRevision: number;
  /** `isRepeat` marks a poll that returned without a new revision. */
  onStatus(status: PlayerStatus, isRepeat: boolean): void;
  onLibraryChange(): void;
}

/** Follows an open link until its first failure. */
export interface LinkMonitor {
  client: PlayerClient;
  /** Aborts on the first failure. */
  signal: AbortSignal;
  getFailure(): unknown;
  failLink(error: unknown): void;
  /** Resolves once the link has failed and the status poll has ended. */
  runPolls(): Promise<void>;
  refreshStatus(): Promise<void>;
  /** Fails the link unless the player answers promptly. Concurrent calls share one request. */
  testLink(): Promise<void>;
  /** Fails or tests the link when an operation's `error` concerns the link itself. */
  reportError(error: unknown): void;
}

export function createLinkMonitor(options: LinkMonitorOptions): LinkMonitor {
  const { client, initialRevision, onStatus, onLibraryChange } = options;
  const controller = new AbortController();
  const { signal } = controller;
  let failure: unknown;
  let pendingTest: Promise<void> | undefined;
  let latestStatus: Pick<PlayerStatus, 'revision'> = { revision: initialRevision };

  function failLink(error: unknown) {
    if (signal.aborted) return;
    failure = error;
    controller.abort();
  }

  /** Long-polls when `pollRevision` is given. */
  async function fetchStatus(pollRevision?: number): Promise<void> {
    const statusAtRequest = latestStatus;
    const status = await (pollRevision === undefined
      ? client.getStatus()
      : client.waitForStatus(pollRevision));
    if (signal.aborted) return;
    // Replies on two connections may arrive out of order, but a restart also lowers the revision.
    const mayBeStale = latestStatus !== statusAtRequest && status.revision < latestStatus.revision;
    if (mayBeStale) return fetchStatus();
    latestStatus = status;
    onStatus(status, status.revision === pollRevision);
  }

  async function pollStatus() {
    const bucket = createTokenBucket(STATUS_POLL_BURST, STATUS_POLL_INTERVAL_MS);
    while (!signal.aborted) {
      await fetchStatus(latestStatus.revision).catch(failLink);
      await sleep(bucket.reserveToken(), signal);
    }
  }

  async function pollLibrary() {
    const bucket = createTokenBucket(LIBRARY_POLL_BURST, LIBRARY_POLL_INTERVAL_MS);
    while (!signal.aborted) {
      try {
        await client.waitForLibraryChange();
        if (!signal.aborted) onLibraryChange();
      } catch {
        // The status poll judges the link. A player that fails only this poll is still usable.
        await sleep(LIBRARY_POLL_INTERVAL_MS, signal);
      }
      await sleep(bucket.reserveToken(), signal);
    }
  }

  async function runTest() {
    const timer = setTimeout(() => {
      failLink(new PlayerError('timeout', `No status within ${LINK_TEST_TIMEOUT_MS} ms`));
    }, LINK_TEST_TIMEOUT_MS);
    await fetchStatus().catch(failLink);
    clearTimeout(timer);
    pendingTest = undefined;
  }

  function testLink() {
    pendingTest ??= runTest();
    return pendingTest;
  }

  return {
    client,
    signal,
    failLink,
    testLink,
    getFailure: () => failure,
    refreshStatus: () => fetchStatus(),
    runPolls() {
      // This wait never ends on a player that announces no changes.
      void pollLibrary();
      return pollStatus();
    },
    reportError(error) {
      if (signal.aborted) return;
      if (hasErrorCode(error, 'unreachable', 'pairingRevoked', 'loginRefused', 'wrongPlayer')) {
        failLink(error);
      } else if (hasErrorCode(error, 'connectionLost', 'timeout', 'loginRateLimited')) {
        void testLink();
      }
    },
  };
}
