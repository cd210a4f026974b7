import { getElapsedMs } from '@/player/now-playing';

import type { TimedStatus } from './displayed-status';
import { hasLoadedTrack } from './playback-rules';

const TIMED_FADE_MS = 30_000;
/** Short, so that the end of the track is still heard. */
const TRACK_FADE_MS = 8000;
/** Leaves the pause time to arrive before the next track starts. */
const TRACK_END_MARGIN_MS = 1500;
/** Above 0, at which players lose the balance between their speakers. */
const FINAL_VOLUME_FRACTION = 0.1;

export type SleepPlan = { type: 'time'; pauseAtMs: number } | { type: 'endOfTrack' };

export function getFadeDurationMs(plan: SleepPlan): number {
  return plan.type === 'time' ? TIMED_FADE_MS : TRACK_FADE_MS;
}

/** `Infinity` while the track is paused, and null when nothing is loaded that has an end. */
export function getPauseTimeMs(plan: SleepPlan, status: TimedStatus, nowMs: number): number | null {
  if (plan.type === 'time') return plan.pauseAtMs;
  const { nowPlaying, receivedAtMs } = status;
  if (!hasLoadedTrack(nowPlaying) || nowPlaying.totalMs === 0) return null;
  if (nowPlaying.playState === 'paused') return Infinity;
  const remainingMs = nowPlaying.totalMs - getElapsedMs(nowPlaying, receivedAtMs, nowMs);
  return nowMs + remainingMs - TRACK_END_MARGIN_MS;
}

/** `remainingFraction` falls from 1 to 0 over the fade. */
export function getFadedVolume(originalVolume: number, remainingFraction: number): number {
  return Math.ceil(originalVolume * Math.max(remainingFraction, FINAL_VOLUME_FRACTION));
}
