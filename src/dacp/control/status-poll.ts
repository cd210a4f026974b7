import { POLL_SETTINGS, READ_SETTINGS, type RequestSettings } from '@/dacp/connection/exchange';
import { CONTROL_PATH, type Requester } from '@/dacp/connection/requester';
import type { DmapNode } from '@/dmap/dmap-node';
import { hasErrorCode, PlayerError } from '@/player/player-error';

/** Every player answers this revision without waiting. */
const IMMEDIATE_REVISION = 1;
const RENEWAL_INTERVAL_MS = 60_000;
/** Longer than a connect can take, so the player holds the new poll before the old one closes. */
const OVERLAP_MS = 5000;

export async function fetchStatusReply(
  requester: Requester,
  revision = IMMEDIATE_REVISION,
  settings: RequestSettings = READ_SETTINGS,
): Promise<DmapNode> {
  const path = `${CONTROL_PATH}playstatusupdate?revision-number=${revision}`;
  try {
    return await requester.fetchReply(path, settings, ['cmst']);
  } catch (error) {
    // Every player serves the status, so any refusal of it concerns the session.
    if (hasErrorCode(error, 'requestFailed'))
      throw new PlayerError('sessionRefused', error.message);
    throw error;
  }
}

export interface StatusPoll {
  revision: number;
  reply: Promise<DmapNode>;
  /** Rejects `reply` with `cancelled`. */
  cancel(): void;
}

/**
 * Waits for the status after `revision`. Aborting a poll ends an iTunes session unless a newer one
 * has replaced it, so each request is closed only some time after its successor was opened.
 */
export function startStatusPoll(requester: Requester, revision: number): StatusPoll {
  const { lifetime } = requester;
  let rejectPoll: ((error: unknown) => void) | undefined;

  const reply = lifetime.waitForEvent<DmapNode>((resolve, reject) => {
    let openRequest: AbortController | undefined;
    let cancelRenewal: () => void;
    rejectPoll = reject;

    function releaseRequest() {
      const request = openRequest;
      openRequest = undefined;
      cancelRenewal();
      if (request) lifetime.startTimer(OVERLAP_MS, () => request.abort());
    }

    function sendRequest() {
      const request = new AbortController();
      const settings = { ...POLL_SETTINGS, signal: request.signal };
      const result = fetchStatusReply(requester, revision, settings);
      const handleResult = () => {
        if (openRequest !== request) return;
        openRequest = undefined;
        result.then(resolve, reject);
      };
      result.then(handleResult, handleResult);
      openRequest = request;
      cancelRenewal = lifetime.startTimer(RENEWAL_INTERVAL_MS, renewRequest);
    }

    function renewRequest() {
      releaseRequest();
      sendRequest();
      // A held poll and a dead link are equally silent. This request must be answered.
      fetchStatusReply(requester).catch(reject);
    }

    sendRequest();
    return releaseRequest;
  });

  const cancel = () => rejectPoll?.(new PlayerError('cancelled', 'The poll was replaced'));
  return { revision, reply, cancel };
}
