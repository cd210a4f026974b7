import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { subscribeToAbort } from '@/async/abort';
import { waitForState } from '@/async/wait-for-state';
import type { Device } from '@/device/device';
import { formatAddress } from '@/device/sockets';
import type { Servers } from '@/servers/servers';
import type { Session } from '@/session/session';

import { CHECK_IDS, type CheckId, chooseNextStep, type Findings, type NextStep } from './checks';
import { formatReport } from './report';

export interface DiagnosticsState {
  /** `getCheckStatus` turns these into the status of each row. */
  findings: Findings;
  /** Null until the last check has finished. */
  nextStep: NextStep | null;
}

/** Connection help. It examines the session's server, or any player when none is selected. */
export interface Diagnostics {
  store: StoreApi<DiagnosticsState>;
  /** Replaces a run in progress. Never rejects. */
  runChecks(): Promise<void>;
  cancelChecks(): void;
  getReport(appVersion: string): string;
}

export interface DiagnosticsDependencies {
  device: Device;
  servers: Servers;
  session: Session;
}

export function createDiagnostics(dependencies: DiagnosticsDependencies): Diagnostics {
  const { device, servers, session } = dependencies;
  const { discovery } = servers;
  const store = createStore<DiagnosticsState>(() => ({ findings: {}, nextStep: null }));
  let run = new AbortController();

  function getSelectedServer() {
    const { serverId } = session.store.getState();
    return serverId === null ? undefined : servers.getServer(serverId);
  }

  function findAdvertisedServer() {
    const server = getSelectedServer();
    return server
      ? discovery.findServer(server.id)
      : discovery.store.getState().discoveredServers[0];
  }

  async function checkDiscovery(signal: AbortSignal) {
    await waitForState(
      discovery.store,
      ({ scanStatus }) => scanStatus !== 'scanning' || findAdvertisedServer() !== undefined,
      { signal },
    );
    if (findAdvertisedServer()) return 'found';
    const { discoveredServers, scanStatus } = discovery.store.getState();
    if (scanStatus === 'failed') return 'browseFailed';
    return discoveredServers.length > 0 ? 'otherPlayersOnly' : 'noPlayers';
  }

  async function checkReachability() {
    const targets = uniqBy(compact([findAdvertisedServer(), getSelectedServer()]), formatAddress);
    const probes = await Promise.all(targets.map(servers.probePlayer));
    const probe = probes.find(({ type }) => type === 'answered') ?? probes[0];
    if (!probe) return 'skipped';
    return probe.type === 'answered' ? 'answered' : probe.errorCode;
  }

  async function checkLogin() {
    if (store.getState().findings.reachability !== 'answered') return 'skipped';
    if (!getSelectedServer()) {
      const advertised = findAdvertisedServer();
      return advertised && servers.getPairingGuid(advertised.id) ? 'skipped' : 'notPaired';
    }
    try {
      session.retry();
      await session.runOperation((client) => client.getStatus());
      return 'accepted';
    } catch {
      return session.store.getState().problem?.type ?? 'playerUnreachable';
    }
  }

  const checks: { [Id in CheckId]: (signal: AbortSignal) => Promise<Findings[Id]> } = {
    permission: () => device.discovery.checkPermission(),
    network: async () => device.network.getType(),
    discovery: checkDiscovery,
    reachability: checkReachability,
    login: checkLogin,
  };

  async function runChecks() {
    run.abort();
    run = new AbortController();
    const { signal } = run;
    store.setState({ findings: {}, nextStep: null });
    // A browse that another screen started may have settled long ago.
    discovery.rescan();
    const releaseBrowse = discovery.acquireBrowse();
    subscribeToAbort(signal, releaseBrowse);

    for (const checkId of CHECK_IDS) {
      const finding = await checks[checkId](signal);
      if (signal.aborted) return;
      store.setState(({ findings }) => ({ findings: { ...findings, [checkId]: finding } }));
    }
    releaseBrowse();
    store.setState(({ findings }) => ({ nextStep: chooseNextStep(findings) }));
  }

  return {
    store,
    runChecks,
    cancelChecks: () => run.abort(),
    getReport: (appVersion) =>
      formatReport({
        ...store.getState(),
        appVersion,
        system: device.system,
        server: getSelectedServer(),
      }),
  };
}
