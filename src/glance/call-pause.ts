import PQueue from 'p-queue';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CallState } from '@/device/glance/phone-calls';
import { combineSubscriptions, type Unsubscribe } from '@/device/unsubscribe';
import { getTrackKey, type NowPlaying } from '@/player/now-playing';

import type { AndroidGlanceContext } from './glance-dependencies';

/** Players round the position, and may play on briefly after they report a pause. */
const POSITION_TOLERANCE_MS = 3000;

export interface CallPause {
  /** `isPausedByCall` lasts until playback has resumed, or no longer will. */
  store: StoreApi<{ isPausedByCall: boolean }>;
  dispose(): void;
}

function isUnchangedSince(pausedStatus: NowPlaying, status: NowPlaying | null): boolean {
  return (
    status?.playState === pausedStatus.playState &&
    getTrackKey(status) === getTrackKey(pausedStatus) &&
    Math.abs(status.elapsedMs - pausedStatus.elapsedMs) <= POSITION_TOLERANCE_MS
  );
}

/** Pauses for a call, and resumes after the last call unless playback has changed meanwhile. */
export function createCallPause(context: AndroidGlanceContext): CallPause {
  const { android, settings, session, playback } = context;
  const store = createStore(() => ({ isPausedByCall: false }));
  // In order, because a call can end before its pause is confirmed.
  const steps = new PQueue({ concurrency: 1 });
  let unsubscribeFromCalls: Unsubscribe | undefined;
  let isInCall = false;
  /** The status right after Divan's own pause. Null when there is nothing to resume. */
  let pausedStatus: NowPlaying | null = null;

  function setPausedStatus(status: NowPlaying | null) {
    if (status === pausedStatus) return;
    pausedStatus = status;
    store.setState({ isPausedByCall: status !== null });
  }

  async function fetchPlayState() {
    await session.refreshStatus();
    const { state, nowPlaying } = session.store.getState();
    return state === 'connected' ? nowPlaying?.playState : undefined;
  }

  async function pauseForCall() {
    if ((await fetchPlayState()) !== 'playing') return;
    if (await playback.pause()) setPausedStatus(session.store.getState().nowPlaying);
  }

  async function resumeAfterCall() {
    if (!pausedStatus) return;
    const isConnected = (await fetchPlayState()) !== undefined;
    // The fetched status clears pausedStatus if it differs.
    if (isConnected && pausedStatus) await playback.play();
    setPausedStatus(null);
  }

  function handleCallState(callState: CallState) {
    const wasInCall = isInCall;
    isInCall = callState !== 'idle';
    if (isInCall !== wasInCall) void steps.add(isInCall ? pauseForCall : resumeAfterCall);
  }

  function forgetCall() {
    isInCall = false;
    setPausedStatus(null);
  }

  const unsubscribe = combineSubscriptions([
    settings.store.subscribe(({ pauseOnCall }) => {
      if (pauseOnCall) {
        unsubscribeFromCalls ??= android.phoneCalls.subscribe(handleCallState);
      } else {
        unsubscribeFromCalls?.();
        unsubscribeFromCalls = undefined;
        forgetCall();
      }
    }),
    session.store.subscribe(({ state, serverId, nowPlaying }, previous) => {
      // A suspended app can learn of the call's end hours late, and must not start music then.
      if (state === 'suspended' || serverId !== previous.serverId) forgetCall();
      if (pausedStatus && !isUnchangedSince(pausedStatus, nowPlaying)) setPausedStatus(null);
    }),
    // A second pause, such as the sleep timer's, changes no status.
    playback.subscribeToCommands((command) => {
      if (command === 'pause') setPausedStatus(null);
    }),
  ]);

  return {
    store,
    dispose() {
      unsubscribe();
      unsubscribeFromCalls?.();
    },
  };
}
