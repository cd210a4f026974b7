import isEqual from 'lodash/isEqual';
import type { StoreApi } from 'zustand/vanilla';

import { rejectOnAbort } from '@/async/abort';
import type { Device } from '@/device/device';
import type { NetworkType } from '@/device/network';
import { combineSubscriptions } from '@/device/unsubscribe';
import { PlayerError } from '@/player/player-error';
import type { ClientFactory } from '@/servers/probe-address';
import type { Servers } from '@/servers/servers';

import { createConnectionLoop } from './connection-loop';
import { createLinkConnector } from './link-connector';
import type { LinkMonitor } from './link-monitor';
import { createLoginGuard } from './login-guard';
import { createNotConnectedError, createOperationGate } from './operation-gate';
import type { LoginLimiter } from './rate-limits';
import { createRetryScheduler } from './retry-scheduler';
import { type Demand, needsLink } from './session-demand';
import { createServerDeselectedError } from './session-errors';
import { classifyError, isOffHomeNetwork, isPairingProblem } from './session-problem';
import { createSessionPublisher } from './session-publisher';
import type { SessionState } from './session-state';
import type { SnapshotCache } from './snapshot-cache';

/** An operation ends the backoff early, unless an attempt has failed this recently. */
const RECENT_FAILURE_MS = 2000;

export interface ConnectionOptions {
  serverId: string;
  device: Device;
  createClient: ClientFactory;
  servers: Servers;
  store: StoreApi<SessionState>;
  demand: StoreApi<Demand>;
  snapshots: SnapshotCache;
  limiter: LoginLimiter;
  onUnsupportedPlayer(): void;
}

/** The session with one server, from its selection until the user leaves it. */
export interface Connection {
  start(): void;
  runOperation<Result>(operation: (monitor: LinkMonitor) => Promise<Result>): Promise<Result>;
  retry(): void;
  answerIdentityQuestion(isOwnPlayer: boolean): void;
  close(): void;
}

export function createConnection(options: ConnectionOptions): Connection {
  const { serverId, device, servers, demand, limiter } = options;
  const { discovery } = servers;
  const lifetime = new AbortController();
  const publisher = createSessionPublisher({ ...options, signal: lifetime.signal });
  const guard = createLoginGuard(serverId, servers, limiter);
  const gate = createOperationGate<LinkMonitor>();
  const scheduler = createRetryScheduler();
  const connector = createLinkConnector({
    ...options,
    sockets: device.sockets,
    guard,
    onLogin: publisher.recordLogin,
  });
  const loop = createConnectionLoop({
    connector,
    discovery,
    demand,
    gate,
    publisher,
    scheduler,
    diagnoseError,
  });
  let networkType = device.network.getType();
  let advertisedServer = discovery.findServer(serverId);

  function diagnoseError(error: unknown) {
    guard.clearRevokedPairing(error);
    return classifyError(error, {
      networkType: device.network.getType(),
      permission: discovery.store.getState().permission,
      hasPairingGuid: servers.getPairingGuid(serverId) !== null,
    });
  }

  /** Tests the link, holding operations meanwhile, or asks for an attempt when there is none. */
  async function checkLink() {
    const monitor = loop.getMonitor();
    if (!monitor) return scheduler.requestAttempt();
    gate.close();
    await monitor.testLink();
    if (!monitor.signal.aborted) gate.open(monitor);
  }

  function retry() {
    scheduler.startOutage(publisher.getProblem());
    void checkLink();
  }

  function handleNetworkChange(newType: NetworkType) {
    const previousType = networkType;
    networkType = newType;
    if (!needsLink(demand.getState())) return;
    if (newType === previousType) return void checkLink();

    const isLost = isOffHomeNetwork(newType) && !isOffHomeNetwork(previousType);
    if (isLost && previousType !== 'unknown' && !isPairingProblem(publisher.getProblem())) {
      loop.getMonitor()?.failLink(new PlayerError('connectionLost', 'The network was lost'));
      publisher.publishPhase('attempting', { type: 'offHomeNetwork' });
    }
    retry();
  }

  function handleDiscoveryChange() {
    const previousServer = advertisedServer;
    advertisedServer = discovery.findServer(serverId);
    const isNew = advertisedServer !== undefined && !isEqual(advertisedServer, previousServer);
    // An attempt in flight picks up new addresses by itself.
    if (isNew && publisher.getPhase() === 'waiting') retry();
  }

  function waitForLink() {
    const problem = publisher.getProblem();
    if (problem && publisher.getPhase() === 'waiting' && !scheduler.isAttemptRequested()) {
      if (isPairingProblem(problem) || scheduler.getMsSinceFailure() < RECENT_FAILURE_MS) {
        throw createNotConnectedError();
      }
      scheduler.requestAttempt();
    }
    return gate.waitForLink();
  }

  const unsubscribe = combineSubscriptions([
    device.network.subscribe(handleNetworkChange),
    device.lifecycle.subscribe((isForeground) => isForeground && retry()),
    discovery.store.subscribe(handleDiscoveryChange),
  ]);

  return {
    start: () => void loop.run(lifetime.signal),
    retry,
    async runOperation(operation) {
      const monitor = await waitForLink();
      if (lifetime.signal.aborted) throw createServerDeselectedError();
      try {
        return await rejectOnAbort(
          operation(monitor),
          lifetime.signal,
          createServerDeselectedError,
        );
      } catch (error) {
        monitor.reportError(error);
        throw error;
      }
    },
    answerIdentityQuestion(isOwnPlayer) {
      const problem = publisher.getProblem();
      if (problem?.type !== 'identityQuestion') return;
      guard.recordIdentityAnswer(problem.serverInfo, isOwnPlayer);
      publisher.publishPhase(publisher.getPhase(), isOwnPlayer ? null : { type: 'wrongPlayer' });
      retry();
    },
    close() {
      lifetime.abort();
      loop.getMonitor()?.failLink(createServerDeselectedError());
      connector.close();
      gate.rejectWaiters(createServerDeselectedError());
      unsubscribe();
    },
  };
}
