import PQueue from 'p-queue';

import { ignoreRefusal } from '@/dacp/connection/exchange';
import type { ControlContext } from '@/dacp/control/control-context';
import { buildShuffleCommand } from '@/dacp/control/queue-commands';
import type { StatusReading } from '@/dacp/control/read-status';
import { openLibrary } from '@/dacp/library/list-pages';
import type { PlayMode } from '@/player/play-request';

import { buildIdScript, type IdBatch, splitIntoBatches } from './id-runs';
import { isReplacement, type PlayScript } from './play-commands';
import { createNoTracksError, type PlayPlan } from './play-plans';
import { type AddMode, addToShuffledQueue } from './shuffled-add';

export interface PlayJob {
  mode: PlayMode;
  /** Whether mode `play` leaves shuffle on, as it does for a tapped track. */
  keepsShuffle: boolean;
  createPlan(mode: PlayMode): Promise<PlayPlan>;
}

interface ActiveJob extends PlayJob {
  /** Whether a later job is about to replace the queue. */
  isSuperseded(): boolean;
}

/** A job whose first commands are known to match tracks. The batches are resolved as they are sent. */
interface PreparedJob extends ActiveJob {
  script: PlayScript;
  remainingBatches: IdBatch[];
}

/** Sends play requests one after another, since each can take many commands. */
export class PlayRunner {
  private readonly jobs = new PQueue({ concurrency: 1 });
  private jobCount = 0;
  private latestReplacementNumber = 0;

  constructor(private readonly context: ControlContext) {}

  async runJob(job: PlayJob): Promise<void> {
    const { mode } = job;
    const jobNumber = ++this.jobCount;
    const isSuperseded = () => this.latestReplacementNumber > jobNumber;
    const preparation = this.prepareJob({ ...job, isSuperseded }).then((prepared) => {
      if (isReplacement(mode) && !isSuperseded()) this.latestReplacementNumber = jobNumber;
      return prepared;
    });
    const execution = this.jobs.add(async () => {
      const [prepared, status] = await Promise.all([preparation, this.context.status.getStatus()]);
      if (isSuperseded()) return;
      if (isReplacement(mode)) return this.replaceQueue(prepared, status.nowPlaying.shuffle);
      await this.addToQueue(prepared, mode, status);
      await this.context.transport.restorePausedPosition(status.nowPlaying);
    });
    await Promise.all([preparation, execution]);
  }

  private async prepareJob(job: ActiveJob): Promise<PreparedJob> {
    const { requester, store } = this.context;
    const plan = await requester.runWithRelogin(() => job.createPlan(job.mode));
    if ('script' in plan) return { ...job, script: plan.script, remainingBatches: [] };

    const batches = splitIntoBatches(plan.items, store.profile.maxIdsPerQuery);
    if (job.mode === 'next') batches.reverse();
    for (const [index, batch] of batches.entries()) {
      const script = await this.buildBatchScript(batch, job.mode);
      if (script.startCommands.length + script.addCommands.length > 0) {
        return { ...job, script, remainingBatches: batches.slice(index + 1) };
      }
    }
    throw createNoTracksError();
  }

  private buildBatchScript({ libraryId, itemIds }: IdBatch, mode: PlayMode) {
    const { requester, store } = this.context;
    return requester.runWithRelogin(async () =>
      buildIdScript(await openLibrary(store, libraryId), itemIds, mode),
    );
  }

  private async replaceQueue(job: PreparedJob, wasShuffled: boolean) {
    const { requester, transport } = this.context;
    const { startCommands, needsShuffleOff } = job.script;
    const endsShuffled = job.mode === 'shuffle' || (job.keepsShuffle && wasShuffled);
    if (wasShuffled && (needsShuffleOff || !endsShuffled)) await this.setShuffle(false);
    await transport.sendStartCommands(...startCommands);

    const additions = this.sendAdditions(
      { ...job, mode: 'append' },
      transport.capturePlayState(true),
    );
    // On a player that may be unable to append, the started track is all that can be promised.
    await (requester.profile.capabilities.queue.canAppend ? additions : ignoreRefusal(additions));
    if (endsShuffled && needsShuffleOff) await this.setShuffle(true);
  }

  private async addToQueue(job: PreparedJob, mode: AddMode, status: StatusReading) {
    const { requester, transport } = this.context;
    const { playState, shuffle } = status.nowPlaying;
    const restorePlayState = transport.capturePlayState(playState === 'playing');
    const addTracks = async (addMode: AddMode) => {
      const prepared = addMode === mode ? job : await this.prepareJob({ ...job, mode: addMode });
      await this.sendAdditions(prepared, restorePlayState);
    };

    if (!requester.profile.queue.insertsAtUnshuffledIndex) return addTracks(mode);
    // Without a loaded track there is no index to insert at.
    if (playState === 'stopped') return addTracks('append');
    return shuffle ? addToShuffledQueue(this.context, status, mode, addTracks) : addTracks(mode);
  }

  private async sendAdditions(job: PreparedJob, restorePlayState: () => Promise<void>) {
    const sendScript = async ({ addCommands }: PlayScript) => {
      for (const command of addCommands) {
        if (job.isSuperseded()) return;
        await this.context.requester.sendCommand(command);
        await restorePlayState();
      }
    };
    await sendScript(job.script);
    for (const batch of job.remainingBatches) {
      if (!job.isSuperseded()) await sendScript(await this.buildBatchScript(batch, job.mode));
    }
  }

  private async setShuffle(isEnabled: boolean) {
    const { requester } = this.context;
    if (requester.profile.control.canSetProperties) {
      await requester.sendCommand(buildShuffleCommand(isEnabled));
    }
  }
}
