import { createStore, type StoreApi } from 'zustand/vanilla';

import { sleep } from '@/async/sleep';
import { waitForState } from '@/async/wait-for-state';
import { i18n } from '@/i18n/i18n';
import type { Notices } from '@/notices/notices';
import type { SessionState } from '@/session/session-state';

import type { Playback } from './playback';
import { getFadeDurationMs, getPauseTimeMs, type SleepPlan } from './sleep-plan';
import { createVolumeFader, type VolumeFaderDependencies } from './volume-fader';

const FADE_STEP_COUNT = 16;
/** Network speakers play on from their buffer for about two seconds. */
const RESTORE_DELAY_MS = 2500;
/** A pause that came even later could stop music that someone has started since. */
const MAX_OUTAGE_MS = 10 * 60_000;
/** Bounds the wake lock of a countdown that waits for the end of a paused track. */
const MAX_TRACK_PAUSE_MS = 30 * 60_000;

export interface SleepCountdownState {
  plan: SleepPlan | null;
  /** Stays true after `plan` has ended, until the volume is back. */
  isActive: boolean;
}

/** The sleep timer: it fades out, pauses, and then restores the volume. */
export interface SleepCountdown {
  store: StoreApi<SleepCountdownState>;
  /** Replaces a running countdown. */
  startCountdown(plan: SleepPlan): void;
  /** Restores the volume if the fade has begun. */
  cancelCountdown(): void;
  dispose(): void;
}

export interface SleepCountdownDependencies extends VolumeFaderDependencies {
  playback: Playback;
  notices: Notices;
}

const isConnected = ({ state }: SessionState) => state === 'connected';
const isPlaying = ({ nowPlaying }: SessionState) => nowPlaying?.playState === 'playing';

export function createSleepCountdown(dependencies: SleepCountdownDependencies): SleepCountdown {
  const { session, playback, notices } = dependencies;
  const store = createStore<SleepCountdownState>(() => ({ plan: null, isActive: false }));
  const fader = createVolumeFader(dependencies);
  let controller: AbortController | undefined;
  let taskCount = 0;
  /** Undefined until the first status after a launch, an outage or a server switch. */
  let wasPlaying: boolean | undefined;

  async function runWithHold(task: () => Promise<void>) {
    const releaseHold = session.acquireHold();
    taskCount += 1;
    store.setState({ isActive: true });
    await task();
    taskCount -= 1;
    store.setState({ isActive: taskCount > 0 });
    releaseHold();
  }

  /** Resolves to false when the track stays paused for too long. */
  function waitForResume(signal: AbortSignal) {
    const options = { signal, timeoutMs: MAX_TRACK_PAUSE_MS };
    return waitForState(
      playback.store,
      (state) => state.nowPlaying?.playState !== 'paused',
      options,
    );
  }

  /** Resolves to the time of the pause, or to null when there is nothing left to pause. */
  async function waitForFadeStart(plan: SleepPlan, signal: AbortSignal) {
    while (!signal.aborted) {
      const status = playback.store.getState();
      const pauseAtMs = getPauseTimeMs(plan, status, Date.now());
      if (pauseAtMs === null) break;
      if (pauseAtMs === Infinity) {
        if (await waitForResume(signal)) continue;
        break;
      }
      const fadeAtMs = pauseAtMs - getFadeDurationMs(plan);
      const timeoutMs = fadeAtMs - Date.now();
      await waitForState(playback.store, (state) => state !== status, { signal, timeoutMs });
      if (Date.now() >= fadeAtMs) return pauseAtMs;
    }
    return null;
  }

  async function runFade(pauseAtMs: number, durationMs: number, signal: AbortSignal) {
    await fader.startFade();
    while (!signal.aborted) {
      await fader.lowerVolume((pauseAtMs - Date.now()) / durationMs);
      await sleep(durationMs / FADE_STEP_COUNT, signal);
    }
  }

  /** Ends early when someone else pauses. A slow volume request never delays the pause. */
  async function fadeUntilPause(plan: SleepPlan, pauseAtMs: number, signal: AbortSignal) {
    const fade = new AbortController();
    void runFade(pauseAtMs, getFadeDurationMs(plan), fade.signal);
    const timeoutMs = pauseAtMs - Date.now();
    await waitForState(session.store, (state) => !isPlaying(state), { signal, timeoutMs });
    fade.abort();
  }

  function reportMissedPause() {
    notices.showNotice({ message: i18n.t('playback.sleep.missed'), isPersistent: true });
  }

  async function runCountdown(plan: SleepPlan, signal: AbortSignal) {
    const pauseAtMs = await waitForFadeStart(plan, signal);
    if (pauseAtMs !== null && !signal.aborted) {
      if (pauseAtMs > Date.now()) await fadeUntilPause(plan, pauseAtMs, signal);
      const timeoutMs = pauseAtMs + MAX_OUTAGE_MS - Date.now();
      const canPause =
        timeoutMs > 0 && (await waitForState(session.store, isConnected, { signal, timeoutMs }));
      if (canPause) await playback.pause();
      else if (!signal.aborted) reportMissedPause();
      await sleep(RESTORE_DELAY_MS, signal);
    }
    if (signal.aborted) return;
    store.setState({ plan: null });
    await restoreVolumeIfSilent();
  }

  /** While music is playing, only the user may raise the volume. */
  async function restoreVolumeIfSilent() {
    if (!(await fader.hasUnfinishedFade())) return;
    await session.refreshStatus();
    if (!isPlaying(session.store.getState())) return fader.restoreVolume();
    notices.showNotice({
      message: i18n.t('playback.sleep.volumeLowered'),
      action: { label: i18n.t('playback.sleep.restoreVolume'), onPress: fader.restoreVolume },
    });
  }

  function stopCountdown() {
    controller?.abort();
    store.setState({ plan: null });
  }

  function cancelCountdown() {
    if (!store.getState().plan) return;
    stopCountdown();
    void runWithHold(fader.restoreVolume);
  }

  function handleServerSwitch({ serverId }: SessionState) {
    if (store.getState().plan && serverId !== null) {
      notices.showNotice({ message: i18n.t('playback.sleep.cancelledBySwitch') });
    }
    stopCountdown();
  }

  /** Finishes a fade that a killed process, an outage or a server switch has interrupted. */
  function handleStatus(state: SessionState) {
    const isCheckDue = wasPlaying === undefined || (wasPlaying && !isPlaying(state));
    wasPlaying = isPlaying(state);
    if (isCheckDue && !store.getState().plan) void restoreVolumeIfSilent();
  }

  const unsubscribeFromSession = session.store.subscribe((state, previous) => {
    const hasSwitchedServer = state.serverId !== previous.serverId;
    if (hasSwitchedServer) handleServerSwitch(state);
    if (hasSwitchedServer || state.problem) wasPlaying = undefined;
    else if (state.statusCount !== previous.statusCount) handleStatus(state);
  });

  return {
    store,
    cancelCountdown,
    startCountdown(plan) {
      cancelCountdown();
      controller = new AbortController();
      const { signal } = controller;
      store.setState({ plan });
      void runWithHold(() => runCountdown(plan, signal));
    },
    dispose() {
      controller?.abort();
      unsubscribeFromSession();
    },
  };
}
