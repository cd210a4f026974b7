import clamp from 'lodash/clamp';

import type { ChangeKind, Profile } from '@dev/fake-player/profiles/profile';

import type { PlayQueue, QueueEntry } from './play-queue';
import { createPlayhead } from './playhead';

/** From this position on, Previous restarts the track. */
const RESTART_THRESHOLD_MS = 3000;

/** In the order of their `carp` values. */
export const REPEAT_MODES = ['off', 'one', 'all'] as const;
export type RepeatMode = (typeof REPEAT_MODES)[number];

export type Transport = ReturnType<typeof createTransport>;

/** Moves through the queue. Methods that return a boolean return false when nothing could play. */
export function createTransport(
  profile: Profile,
  queue: PlayQueue,
  emitChange: (kind: ChangeKind) => void,
) {
  const { family, control } = profile;
  const playhead = createPlayhead({ profile, emitChange, onTrackEnd: finishTrack });
  let playedEntries: QueueEntry[] = [];
  let repeatMode: RepeatMode = 'off';

  const getDurationMs = () => queue.getCurrent()?.track.durationMs ?? 0;

  function playFrom(positionMs: number, bufferingMs = control.bufferingMs) {
    playhead.playFrom(positionMs, getDurationMs(), bufferingMs);
  }

  function navigateTo(positionMs: number) {
    if (playhead.getState() === 'playing' || control.resumesOnNavigation) playFrom(positionMs);
    else playhead.pauseAt(positionMs);
  }

  function recordCurrentAsPlayed(hasStarted = playhead.getPositionMs() > 0) {
    const entry = queue.getCurrent();
    if (!entry) return;
    const isRepeated = playedEntries.at(-1)?.track.id === entry.track.id;
    if (family === 'owntone' && (isRepeated || !hasStarted)) return;
    playedEntries = [...playedEntries, entry].slice(-control.maxHistoryLength);
  }

  function loadEntry(entry: QueueEntry) {
    const previous = queue.getCurrent();
    queue.setCurrent(entry);
    if (family !== 'rhythmbox') return;
    // Rhythmbox's play queue drops what it has played, and always continues with its first entry.
    if (previous !== entry) queue.removeWhere((candidate) => candidate === previous);
    queue.moveToIndex(entry, 0);
  }

  function unloadEntry() {
    queue.setCurrent(null);
    playhead.stop();
    emitChange('playback');
  }

  function stop() {
    recordCurrentAsPlayed();
    unloadEntry();
  }

  function startEntry(entry: QueueEntry | undefined): boolean {
    if (!entry || entry.track.isUnavailable) return false;
    recordCurrentAsPlayed();
    loadEntry(entry);
    playFrom(0);
    emitChange('playback');
    return true;
  }

  function loadNextEntry(repeatsTrack: boolean): boolean {
    const firstEntry = repeatMode === 'all' ? queue.getEntries()[0] : undefined;
    const entry = queue.getEntryAt(repeatsTrack ? 0 : 1) ?? firstEntry;
    if (entry) {
      loadEntry(entry);
      return true;
    }
    unloadEntry();
    if (family !== 'dacpNet') queue.removeWhere(() => true);
    return false;
  }

  function finishTrack() {
    if (!queue.getCurrent()) return;
    recordCurrentAsPlayed(true);
    emitChange('playCount');
    if (!loadNextEntry(repeatMode === 'one')) return;
    playFrom(0, 0);
    emitChange('playback');
  }

  return {
    getState: playhead.getState,
    isBuffering: playhead.isBuffering,
    isAudible: () => playhead.getState() === 'playing' && !playhead.isBuffering(),
    getPositionMs: () => Math.min(playhead.getPositionMs(), getDurationMs() || Infinity),
    getRepeatMode: () => repeatMode,
    /** Oldest first. */
    getPlayedEntries: () => playedEntries,
    startEntry,
    finishTrack,
    stop,

    forgetPlayedEntries() {
      playedEntries = [];
      emitChange('queue');
    },

    setRepeatMode(mode: RepeatMode) {
      repeatMode = mode;
      emitChange('repeat');
    },

    stopAndClearQueue() {
      stop();
      queue.removeWhere(() => true);
    },

    play(): boolean {
      if (playhead.getState() === 'stopped') return startEntry(queue.getEntries()[0]);
      if (playhead.getState() === 'paused') playFrom(playhead.getPositionMs());
      emitChange('playback');
      return true;
    },

    pause() {
      if (playhead.getState() !== 'playing') return;
      playhead.pauseAt(playhead.getPositionMs());
      emitChange('playback');
    },

    seek(positionMs: number) {
      if (getDurationMs() === 0) return;
      navigateTo(clamp(positionMs, 0, getDurationMs()));
      emitChange('seek');
    },

    skipToNext(): boolean {
      if (!queue.getCurrent()) return false;
      recordCurrentAsPlayed();
      if (!loadNextEntry(repeatMode === 'one' && family === 'owntone')) return false;
      navigateTo(0);
      emitChange('playback');
      return true;
    },

    skipToPrevious(): boolean {
      if (!queue.getCurrent()) return false;
      const isNearStart = playhead.getPositionMs() < RESTART_THRESHOLD_MS;
      const previous = isNearStart ? queue.getEntryAt(-1) : undefined;
      if (isNearStart && family === 'rhythmbox') {
        stop();
        return false;
      }
      if (family === 'owntone') recordCurrentAsPlayed();
      else if (previous === playedEntries.at(-1)) playedEntries = playedEntries.slice(0, -1);
      if (previous) loadEntry(previous);
      navigateTo(0);
      emitChange(previous ? 'playback' : 'trackRestart');
      return true;
    },
  };
}
