import type { Capabilities } from '@/player/capabilities';
import type { NowPlaying } from '@/player/now-playing';

import type { SessionProblem } from './session-problem';

export interface SessionState {
  serverId: string | null;
  /**
   * `disconnected`: no server is selected.
   * `connecting`: launch, wake-up or a short outage. Controls stay enabled and operations wait.
   * `suspended`: in the background with no hold. Nothing polls, but operations still run.
   */
  state: 'disconnected' | 'connecting' | 'connected' | 'error' | 'suspended';
  /** What to tell the user. It keeps its object identity while the same problem lasts. */
  problem: SessionProblem | null;
  /** Whether an attempt is in flight while `problem` is shown. */
  isRetrying: boolean;
  areControlsEnabled: boolean;
  /** The last known values, also from an earlier launch. */
  capabilities: Capabilities | null;
  nowPlaying: NowPlaying | null;
  /** When `nowPlaying` arrived, for `getElapsedMs`. */
  receivedAtMs: number;
  /** Rises with each status. Volume, rating, speakers and the queue may have changed with it. */
  statusCount: number;
  /** Rises when the library changes and after each login, since ids may differ by session. */
  libraryRevision: number;
  /** Rises when the status revision falls, as it does when the player restarts. */
  restartCount: number;
}

export type ConnectionPhase = 'idle' | 'attempting' | 'waiting' | 'connected';

/** Leaves out the counters, which never fall. */
export const DISCONNECTED_STATE = {
  serverId: null,
  state: 'disconnected',
  problem: null,
  isRetrying: false,
  areControlsEnabled: false,
  capabilities: null,
  nowPlaying: null,
  receivedAtMs: 0,
} satisfies Partial<SessionState>;

export function describePhase(
  phase: ConnectionPhase,
  problem: SessionProblem | null,
): Pick<SessionState, 'state' | 'problem' | 'isRetrying' | 'areControlsEnabled'> {
  const unconnectedState = problem ? 'error' : 'connecting';
  return {
    state: phase === 'connected' ? phase : unconnectedState,
    problem,
    isRetrying: problem !== null && phase === 'attempting',
    areControlsEnabled: problem === null,
  };
}
