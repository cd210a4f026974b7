import noop from 'lodash/noop';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device } from '@/device/device';
import { combineSubscriptions, type Unsubscribe } from '@/device/unsubscribe';
import type { PlayerClient } from '@/player/player-client';
import type { ClientFactory } from '@/servers/probe-address';
import type { Servers } from '@/servers/servers';
import type { Settings } from '@/settings/settings';

import { type Connection, createConnection } from './connection';
import type { LinkMonitor } from './link-monitor';
import { createNotConnectedError } from './operation-gate';
import { createLoginLimiter } from './rate-limits';
import { acquireDemand, type Demand } from './session-demand';
import { describePhase, DISCONNECTED_STATE, type SessionState } from './session-state';
import { createSnapshotCache } from './snapshot-cache';

export interface Session {
  store: StoreApi<SessionState>;
  /** Loads the last known state and selects the last server. Needs loaded settings and servers. */
  restoreSession(): Promise<void>;
  /** Leaves the current server for a saved one, which the next launch selects too. */
  connect(serverId: string): void;
  /** Tests the link, or makes an attempt now and restarts the backoff. */
  retry(): void;
  /** Answers the `identityQuestion` problem. Only a yes lets the GUID go to that player. */
  answerIdentityQuestion(isOwnPlayer: boolean): void;
  /**
   * Calls `operation` at most once. During wake-up or a short outage it first waits up to 10 s.
   * Rejects with `notConnected` when `operation` never ran, with `cancelled` when the user has left
   * the server, and otherwise as `operation` does.
   */
  runOperation<Result>(operation: (client: PlayerClient) => Promise<Result>): Promise<Result>;
  /** Reads the status into the store. Never rejects: a failure shows in the store. */
  refreshStatus(): Promise<void>;
  /** Keeps the session polling and reconnecting in the background until it is released. */
  acquireHold(): Unsubscribe;
  dispose(): void;
}

export interface SessionDependencies {
  device: Device;
  createClient: ClientFactory;
  servers: Servers;
  settings: Settings;
  /** Called once per saved server, on its first login. */
  onUnsupportedPlayer(): void;
}

export function createSession(dependencies: SessionDependencies): Session {
  const { device, servers, settings } = dependencies;
  const store = createStore<SessionState>(() => ({
    ...DISCONNECTED_STATE,
    statusCount: 0,
    libraryRevision: 0,
    restartCount: 0,
  }));
  const demand = createStore<Demand>(() => ({
    isForeground: device.lifecycle.isForeground(),
    holdCount: 0,
    operationCount: 0,
  }));
  const snapshots = createSnapshotCache(servers);
  const limiter = createLoginLimiter();
  let connection: Connection | undefined;
  let isDisposed = false;

  function closeConnection() {
    connection?.close();
    connection = undefined;
  }

  function connect(serverId: string) {
    if (isDisposed || !servers.getServer(serverId)) return;
    const current = store.getState();
    if (current.serverId === serverId && current.state === 'connected') return connection?.retry();

    closeConnection();
    connection = createConnection({ ...dependencies, serverId, store, demand, snapshots, limiter });
    settings.setSetting('lastServerId', serverId);
    store.setState({
      ...DISCONNECTED_STATE,
      ...describePhase('attempting', null),
      ...snapshots.getSnapshot(serverId),
      serverId,
    });
    connection.start();
  }

  function disconnect() {
    closeConnection();
    settings.setSetting('lastServerId', null);
    store.setState(DISCONNECTED_STATE);
  }

  async function runOnLink<Result>(operation: (monitor: LinkMonitor) => Promise<Result>) {
    if (!connection) throw createNotConnectedError();
    const releaseDemand = acquireDemand(demand, 'operationCount');
    try {
      return await connection.runOperation(operation);
    } finally {
      releaseDemand();
    }
  }

  const unsubscribe = combineSubscriptions([
    device.lifecycle.subscribe((isForeground) => demand.setState({ isForeground })),
    servers.subscribeToForget((serverId) => {
      if (store.getState().serverId === serverId) disconnect();
    }),
  ]);

  return {
    store,
    connect,
    retry: () => connection?.retry(),
    answerIdentityQuestion: (isOwnPlayer) => connection?.answerIdentityQuestion(isOwnPlayer),
    runOperation: (operation) => runOnLink(({ client }) => operation(client)),
    refreshStatus: () => runOnLink((monitor) => monitor.refreshStatus()).catch(noop),
    acquireHold: () => acquireDemand(demand, 'holdCount'),
    async restoreSession() {
      await snapshots.ready;
      const { lastServerId } = settings.store.getState();
      if (lastServerId !== null) connect(lastServerId);
    },
    dispose() {
      isDisposed = true;
      closeConnection();
      unsubscribe();
    },
  };
}
