import type { StoreApi } from 'zustand/vanilla';

import { subscribeToAbort } from '@/async/abort';
import { sleep } from '@/async/sleep';
import { waitForState } from '@/async/wait-for-state';
import type { Unsubscribe } from '@/device/unsubscribe';
import { hasErrorCode, PlayerError } from '@/player/player-error';
import type { ServerDiscovery } from '@/servers/server-discovery';

import type { LinkConnector, OpenedLink } from './link-connector';
import { addEndedLink, EMPTY_LINK_HISTORY } from './link-history';
import { createLinkMonitor, type LinkMonitor } from './link-monitor';
import { createNotConnectedError, type OperationGate } from './operation-gate';
import type { RetryScheduler } from './retry-scheduler';
import { type Demand, needsLink, needsPolling } from './session-demand';
import type { SessionProblem } from './session-problem';
import type { SessionPublisher } from './session-publisher';

export interface ConnectionLoopOptions {
  connector: LinkConnector;
  discovery: ServerDiscovery;
  demand: StoreApi<Demand>;
  gate: OperationGate<LinkMonitor>;
  publisher: SessionPublisher;
  scheduler: RetryScheduler;
  diagnoseError(error: unknown): SessionProblem;
}

export interface ConnectionLoop {
  /** Keeps a link open whenever there is demand for one, until `signal` aborts. */
  run(signal: AbortSignal): Promise<void>;
  getMonitor(): LinkMonitor | undefined;
}

export function createConnectionLoop(options: ConnectionLoopOptions): ConnectionLoop {
  const { connector, discovery, demand, gate, publisher, scheduler, diagnoseError } = options;
  let connectedMonitor: LinkMonitor | undefined;
  let releaseBrowse: Unsubscribe | undefined;
  let history = EMPTY_LINK_HISTORY;

  function stopBrowsing() {
    releaseBrowse?.();
    releaseBrowse = undefined;
  }

  async function pollOnDemand(monitor: LinkMonitor) {
    const { signal } = monitor;
    if (await waitForState(demand, needsPolling, { signal })) await monitor.runPolls();
  }

  async function announceLink(monitor: LinkMonitor, { capabilities, status }: OpenedLink) {
    const delayMs = publisher.getProblem() ? history.requiredUptimeMs : 0;
    if (delayMs > 0) await sleep(delayMs, monitor.signal);
    if (monitor.signal.aborted) return;

    connectedMonitor = monitor;
    gate.open(monitor);
    subscribeToAbort(monitor.signal, () => {
      connectedMonitor = undefined;
      gate.close();
    });
    publisher.publishConnected(capabilities, status);
    // `status` predates the wait.
    if (delayMs > 0) void monitor.testLink();
  }

  /** Resolves to the error that ended the link. */
  async function serveLink(opened: OpenedLink, signal: AbortSignal): Promise<unknown> {
    stopBrowsing();
    const openedAtMs = Date.now();
    const monitor = createLinkMonitor({
      client: opened.link.client,
      initialRevision: opened.status.revision,
      onStatus: publisher.publishStatus,
      onLibraryChange: publisher.publishLibraryChange,
    });
    subscribeToAbort(monitor.signal, () =>
      connector.releaseLink(opened.link, monitor.getFailure()),
    );
    const unsubscribe = subscribeToAbort(signal, () => {
      monitor.failLink(new PlayerError('cancelled', 'The link is no longer needed'));
    });
    await Promise.all([announceLink(monitor, opened), pollOnDemand(monitor)]);
    unsubscribe();

    history = addEndedLink(history, Date.now() - openedAtMs, monitor.getFailure());
    scheduler.startOutage(null, history.linkCount - 1);
    return monitor.getFailure();
  }

  function recordFailedAttempt(error: unknown): unknown {
    // Any other error is a new problem, which the first link that opens has solved.
    if (!hasErrorCode(error, 'loginRateLimited')) history = { ...history, requiredUptimeMs: 0 };
    return error;
  }

  async function keepConnected(signal: AbortSignal) {
    history = EMPTY_LINK_HISTORY;
    scheduler.startOutage(publisher.getProblem());
    while (!signal.aborted) {
      releaseBrowse ??= discovery.acquireBrowse();
      scheduler.recordAttempt();
      publisher.publishPhase('attempting');
      const error = await connector
        .openLink(signal)
        .then((opened) => serveLink(opened, signal), recordFailedAttempt);
      if (signal.aborted) break;

      const problem = diagnoseError(error);
      const { isProblemShown, retryDelayMs } = scheduler.recordFailure(problem);
      publisher.publishPhase('waiting', isProblemShown ? problem : undefined);
      if (publisher.getProblem() && !scheduler.isAttemptRequested()) {
        gate.rejectWaiters(createNotConnectedError());
      }
      await scheduler.waitForAttempt(retryDelayMs, signal);
    }
    stopBrowsing();
  }

  async function abortWithoutDemand(activity: AbortController, signal: AbortSignal) {
    // The next operation may have started by the time the wait resolves.
    while (!signal.aborted && needsLink(demand.getState())) {
      await waitForState(demand, (current) => !needsLink(current), { signal });
    }
    activity.abort();
  }

  return {
    getMonitor: () => connectedMonitor,
    async run(signal) {
      while (!signal.aborted) {
        if (!(await waitForState(demand, needsLink, { signal }))) return;
        const activity = new AbortController();
        void abortWithoutDemand(activity, signal);
        await keepConnected(activity.signal);
        publisher.publishPhase('idle');
      }
    },
  };
}
