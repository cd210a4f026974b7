import PQueue from 'p-queue';

import { assertSupported } from '@/dacp/connection/exchange';
import type { Requester } from '@/dacp/connection/requester';
import type { NowPlaying } from '@/player/now-playing';
import { hasErrorCode } from '@/player/player-error';

import type { StatusTracker } from './status-tracker';

/** OwnTone applies a seek 200 ms after it has answered. */
const SEEK_CHECK_INTERVAL_MS = 250;
const MAX_SEEK_CHECKS = 6;
const SEEK_TOLERANCE_MS = 1500;
const MAX_DRIFT_MS = 1000;

/** The commands that change the play state or the position. */
export class Transport {
  /** Two toggles that both read the state before either is sent would cancel each other. */
  private readonly toggles = new PQueue({ concurrency: 1 });
  /** A new object for each request to start or pause, so that a later one can be detected. */
  private latestIntent = { isPlaying: false };

  constructor(
    private readonly requester: Requester,
    private readonly status: StatusTracker,
  ) {}

  /** Sends commands after which the player is meant to be playing. */
  async sendStartCommands(...commands: string[]): Promise<void> {
    const { requester, status } = this;
    const intent = { isPlaying: true };
    this.latestIntent = intent;
    const expectBuffering = () => {
      const { reportsBufferingAsPaused } = requester.profile.control;
      if (reportsBufferingAsPaused && this.latestIntent === intent) status.buffering.openWindow();
    };

    expectBuffering();
    try {
      await status.hideStopDuring(async () => {
        for (const command of commands) await requester.sendCommand(command);
      });
    } catch (error) {
      status.buffering.closeWindow();
      throw error;
    }
    // The reply can take seconds while speakers wake, and buffering begins only then.
    expectBuffering();
  }

  /** Resolves to false, having sent nothing, if the player is stopped. */
  async resumePlayback(): Promise<boolean> {
    const { hasPlayCommand } = this.requester.profile.control;
    if (hasPlayCommand && this.status.latest?.nowPlaying.playState === 'paused') {
      await this.sendStartCommands('play');
      return true;
    }
    return this.runToggle(async () => {
      const playState = await this.status.getPlayState();
      if (playState === 'paused') await this.sendPlayCommand();
      return playState !== 'stopped';
    });
  }

  /** The caller has seen that the player is not playing. */
  sendPlayCommand(): Promise<void> {
    const { hasPlayCommand } = this.requester.profile.control;
    return this.sendStartCommands(hasPlayCommand ? 'play' : 'playpause');
  }

  async pausePlayback(): Promise<void> {
    // A pause must not overtake a resume that is still reading the state.
    const isResumePending = this.toggles.pending > 0;
    if (!this.requester.profile.control.isPauseToggle && !isResumePending) return this.sendPause();
    await this.runToggle(async () => {
      if ((await this.status.getPlayState()) === 'playing') await this.sendPause();
    });
  }

  async skipTrack(command: 'nextitem' | 'previtem'): Promise<void> {
    const { canControlWhenStopped } = this.requester.profile.control;
    if (!canControlWhenStopped && (await this.status.getPlayState()) === 'stopped') return;
    try {
      await this.sendStartCommands(command);
    } catch (error) {
      // Past the last track every player stops, and OwnTone also answers 500.
      if (!hasErrorCode(error, 'requestFailed')) throw error;
      if ((await this.status.getPlayState()) !== 'stopped') throw error;
    }
  }

  async seekTo(elapsedMs: number): Promise<void> {
    const { canSetProperties, startsPlaybackOnEdit } = this.requester.profile.control;
    assertSupported(canSetProperties, 'seeking');
    const targetMs = Math.max(0, Math.round(elapsedMs));
    const command = `setproperty?dacp.playingtime=${targetMs}`;
    if (!startsPlaybackOnEdit) return this.requester.sendCommand(command);

    const { playState, canSeek } = (await this.status.getStatus()).nowPlaying;
    assertSupported(canSeek, 'seeking without a loaded track');
    const isPlaying = playState === 'playing';
    const restorePlayState = this.capturePlayState(isPlaying);
    await (isPlaying ? this.sendStartCommands(command) : this.requester.sendCommand(command));
    try {
      await this.waitForPosition(targetMs);
    } finally {
      await restorePlayState();
    }
  }

  /**
   * Returns a function that pauses the player again after an edit has started it. A play or pause
   * that is requested in between takes precedence over `wasPlaying`.
   */
  capturePlayState(wasPlaying: boolean): () => Promise<void> {
    const capturedIntent = this.latestIntent;
    return async () => {
      const { latestIntent } = this;
      const isPlaying = latestIntent === capturedIntent ? wasPlaying : latestIntent.isPlaying;
      if (!isPlaying && this.requester.profile.control.startsPlaybackOnEdit) await this.sendPause();
    };
  }

  /** Each start and pause rewinds OwnTone by one audio frame, which adds up over many edits. */
  async restorePausedPosition(before: NowPlaying): Promise<void> {
    const { startsPlaybackOnEdit } = this.requester.profile.control;
    if (!startsPlaybackOnEdit || before.playState !== 'paused') return;
    const after = (await this.status.getStatus()).nowPlaying;
    const isStillPaused = after.playState === 'paused' && after.itemId === before.itemId;
    if (isStillPaused && before.elapsedMs - after.elapsedMs > MAX_DRIFT_MS) {
      await this.seekTo(before.elapsedMs);
    }
  }

  private async sendPause(): Promise<void> {
    const intent = { isPlaying: false };
    this.latestIntent = intent;
    await this.requester.sendCommand('pause');
    if (this.latestIntent === intent) this.status.buffering.expectPause();
  }

  private async waitForPosition(targetMs: number): Promise<void> {
    for (let checkCount = 0; checkCount < MAX_SEEK_CHECKS; checkCount++) {
      await this.requester.lifetime.waitForDelay(SEEK_CHECK_INTERVAL_MS);
      const { elapsedMs } = (await this.status.getStatus()).nowPlaying;
      if (Math.abs(elapsedMs - targetMs) <= SEEK_TOLERANCE_MS) return;
    }
  }

  private runToggle<Result>(toggle: () => Promise<Result>): Promise<Result> {
    return this.toggles.add(toggle, { throwOnTimeout: true });
  }
}
