import isEqual from 'lodash/isEqual';
import type { StoreApi } from 'zustand/vanilla';

import { subscribeToAbort } from '@/async/abort';
import type { Capabilities } from '@/player/capabilities';
import { getElapsedMs, type PlayerStatus } from '@/player/now-playing';

import { type Demand, needsPolling } from './session-demand';
import type { SessionProblem } from './session-problem';
import { type ConnectionPhase, describePhase, type SessionState } from './session-state';
import type { SnapshotCache } from './snapshot-cache';

/** One server's write access to the session store. It ends when `signal` aborts. */
export interface SessionPublisher {
  getPhase(): ConnectionPhase;
  getProblem(): SessionProblem | null;
  /** Keeps the shown problem when `problem` is omitted. */
  publishPhase(phase: ConnectionPhase, problem?: SessionProblem | null): void;
  /** Raises the library revision for the next `publishConnected`. */
  recordLogin(): void;
  publishConnected(capabilities: Capabilities, status: PlayerStatus): void;
  publishStatus(status: PlayerStatus, isRepeat: boolean): void;
  publishLibraryChange(): void;
}

export interface SessionPublisherOptions {
  serverId: string;
  store: StoreApi<SessionState>;
  demand: StoreApi<Demand>;
  snapshots: SnapshotCache;
  signal: AbortSignal;
}

/** Spares subscribers a render when nothing has changed. */
function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return isEqual(previous, next) ? previous : next;
}

/** Stops the position of a player that is out of reach, which would otherwise look live. */
function freezePosition({ nowPlaying, receivedAtMs }: SessionState): Partial<SessionState> {
  if (nowPlaying?.playState !== 'playing' || nowPlaying.isBuffering) return {};
  const elapsedMs = getElapsedMs(nowPlaying, receivedAtMs, Date.now());
  return { nowPlaying: { ...nowPlaying, elapsedMs, isBuffering: true } };
}

export function createSessionPublisher(options: SessionPublisherOptions): SessionPublisher {
  const { serverId, store, demand, snapshots, signal } = options;
  let { statusCount, libraryRevision, restartCount } = store.getState();
  let statusRevision = 0;
  let capabilities: Capabilities | null = null;
  let currentPhase: ConnectionPhase = 'idle';

  function publishState(changes: Partial<SessionState>) {
    if (!signal.aborted) store.setState(changes);
  }

  function getProblem() {
    return store.getState().problem;
  }

  function describeConnection(problem: SessionProblem | null): Partial<SessionState> {
    const description = describePhase(currentPhase, reuseIfEqual(getProblem(), problem));
    // Subscribers answer a new connection with operations. If a background operation showed as one,
    // each of those would open the link again, without end.
    return needsPolling(demand.getState())
      ? { ...description, statusCount, libraryRevision }
      : { ...description, state: 'suspended' };
  }

  function recordStatus({ nowPlaying, revision }: PlayerStatus): Partial<SessionState> {
    if (revision < statusRevision) restartCount += 1;
    statusRevision = revision;

    const receivedAtMs = Date.now();
    if (capabilities && !signal.aborted) {
      snapshots.setSnapshot(serverId, { capabilities, nowPlaying, receivedAtMs });
    }
    return {
      nowPlaying: reuseIfEqual(store.getState().nowPlaying, nowPlaying),
      receivedAtMs,
      restartCount,
    };
  }

  const unsubscribeFromDemand = demand.subscribe((current, previous) => {
    if (needsPolling(current) !== needsPolling(previous))
      publishState(describeConnection(getProblem()));
  });
  subscribeToAbort(signal, unsubscribeFromDemand);

  return {
    getProblem,
    getPhase: () => currentPhase,
    publishPhase(phase, problem = getProblem()) {
      currentPhase = phase;
      publishState({
        ...describeConnection(problem),
        ...(problem && freezePosition(store.getState())),
      });
    },
    recordLogin() {
      libraryRevision += 1;
    },
    publishConnected(newCapabilities, status) {
      currentPhase = 'connected';
      statusCount += 1;
      capabilities = reuseIfEqual(store.getState().capabilities, newCapabilities);
      publishState({ ...describeConnection(null), ...recordStatus(status), capabilities });
    },
    publishStatus(status, isRepeat) {
      if (!isRepeat) statusCount += 1;
      publishState({ ...recordStatus(status), statusCount });
    },
    publishLibraryChange() {
      libraryRevision += 1;
      publishState({ libraryRevision });
    },
  };
}
