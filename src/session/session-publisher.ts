import isEqual from 'lodash/isEqual';
import type { StoreApi } from 'zustand/vanilla';

import type { Capabilities } from '@/player/capabilities';
import type { NowPlaying } from '@/player/now-playing';

import type { SessionProblem } from './session-problem';
import { type ConnectionPhase, describePhase, type SessionState } from './session-state';
import type { SnapshotCache } from './snapshot-cache';

/** One server's write access to the session store. It ends when `signal` aborts. */
export interface SessionPublisher {
  getPhase(): ConnectionPhase;
  getProblem(): SessionProblem | null;
  /** Keeps the shown problem when `problem` is omitted. */
  publishPhase(phase: ConnectionPhase, problem?: SessionProblem | null): void;
  /** Leaves the counters to the next `publishCounters` or `publishStatus`. */
  publishConnected(capabilities: Capabilities, nowPlaying: NowPlaying): void;
  publishStatus(nowPlaying: NowPlaying, isRepeat: boolean): void;
  /** Raises the library revision for the next `publishCounters` or `publishStatus`. */
  recordLogin(): void;
  publishLibraryChange(): void;
  publishCounters(): void;
}

export interface SessionPublisherOptions {
  serverId: string;
  store: StoreApi<SessionState>;
  snapshots: SnapshotCache;
  signal: AbortSignal;
}

/** Spares subscribers a render when nothing has changed. */
function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return isEqual(previous, next) ? previous : next;
}

export function createSessionPublisher(options: SessionPublisherOptions): SessionPublisher {
  const { serverId, store, snapshots, signal } = options;
  let { statusCount, libraryRevision } = store.getState();
  let currentPhase: ConnectionPhase = 'attempting';

  function publishState(changes: Partial<SessionState>) {
    if (!signal.aborted) store.setState(changes);
  }

  function publishSnapshot(nowPlaying: NowPlaying, changes: Partial<SessionState>) {
    if (signal.aborted) return;
    const receivedAtMs = Date.now();
    const { capabilities } = { ...store.getState(), ...changes };
    if (capabilities) snapshots.setSnapshot(serverId, { capabilities, nowPlaying, receivedAtMs });
    publishState({
      ...changes,
      receivedAtMs,
      nowPlaying: reuseIfEqual(store.getState().nowPlaying, nowPlaying),
    });
  }

  function getProblem() {
    return store.getState().problem;
  }

  return {
    getProblem,
    getPhase: () => currentPhase,
    publishPhase(phase, problem = getProblem()) {
      currentPhase = phase;
      publishState(describePhase(phase, reuseIfEqual(getProblem(), problem)));
    },
    publishConnected(capabilities, nowPlaying) {
      currentPhase = 'connected';
      statusCount += 1;
      publishSnapshot(nowPlaying, {
        ...describePhase('connected', null),
        capabilities: reuseIfEqual(store.getState().capabilities, capabilities),
      });
    },
    publishStatus(nowPlaying, isRepeat) {
      if (!isRepeat) statusCount += 1;
      publishSnapshot(nowPlaying, { statusCount, libraryRevision });
    },
    recordLogin() {
      libraryRevision += 1;
    },
    publishLibraryChange() {
      libraryRevision += 1;
      publishState({ libraryRevision });
    },
    publishCounters: () => publishState({ statusCount, libraryRevision }),
  };
}
