import PQueue from 'p-queue';

import { ignoreRefusal } from '@/dacp/connection/exchange';
import type { ControlContext } from '@/dacp/control/control-context';
import { openLibrary } from '@/dacp/library/list-pages';
import type { NowPlaying } from '@/player/now-playing';
import type { PlayMode } from '@/player/play-request';

import { buildIdScript, type IdBatch, splitIntoBatches } from './id-runs';
import { isReplacement, type PlayScript } from './play-commands';
import { createNoTracksError, type PlayPlan } from './play-plans';

export interface PlayJob {
  mode: PlayMode;
  /** Whether mode `play` leaves shuffle on, as it does for a tapped track. */
  keepsShuffle: boolean;
  createPlan(): Promise<PlayPlan>;
}

/** A job whose first commands are known to match tracks. The batches are resolved as they are sent. */
interface PreparedJob extends PlayJob {
  script: PlayScript;
  remainingBatches: IdBatch[];
}

/** Sends play requests one after another, since each can take many commands. */
export class PlayRunner {
  private readonly jobs = new PQueue({ concurrency: 1 });
  private jobCount = 0;
  /** The number of the latest job that is ready to replace the queue. */
  private latestReplacement = 0;

  constructor(private readonly context: ControlContext) {}

  async runJob(job: PlayJob): Promise<void> {
    const jobNumber = ++this.jobCount;
    const isSuperseded = () => this.latestReplacement > jobNumber;
    const preparation = this.context.requester.runWithRelogin(async () => {
      const prepared = await this.prepareJob(job);
      if (isReplacement(job.mode))
        this.latestReplacement = Math.max(this.latestReplacement, jobNumber);
      return prepared;
    });
    const execution = this.jobs.add(async () => {
      const [prepared, { nowPlaying }] = await Promise.all([
        preparation,
        this.context.status.getStatus(),
      ]);
      if (isReplacement(job.mode)) await this.replaceQueue(prepared, nowPlaying, isSuperseded);
      else await this.addToQueue(prepared, nowPlaying.playState === 'playing', isSuperseded);
    });
    await Promise.all([preparation, execution]);
  }

  private async prepareJob(job: PlayJob): Promise<PreparedJob> {
    const plan = await job.createPlan();
    if ('script' in plan) return { ...job, script: plan.script, remainingBatches: [] };

    const batches = splitIntoBatches(plan.items, this.context.store.profile.maxIdsPerQuery);
    if (job.mode === 'next') batches.reverse();
    for (const [index, batch] of batches.entries()) {
      const script = await this.buildBatchScript(batch, job.mode);
      if (script.startCommands.length + script.addCommands.length > 0) {
        return { ...job, script, remainingBatches: batches.slice(index + 1) };
      }
    }
    throw createNoTracksError();
  }

  private async buildBatchScript({ libraryId, itemIds }: IdBatch, mode: PlayMode) {
    return buildIdScript(await openLibrary(this.context.store, libraryId), itemIds, mode);
  }

  private async replaceQueue(job: PreparedJob, before: NowPlaying, isSuperseded: () => boolean) {
    const { startCommands, needsShuffleOff } = job.script;
    const endsShuffled = job.mode === 'shuffle' || (job.keepsShuffle && before.shuffle);
    if (before.shuffle && (needsShuffleOff || !endsShuffled)) await this.setShuffle(false);
    for (const command of startCommands) await this.context.transport.sendStartCommand(command);

    const additions = this.addToQueue({ ...job, mode: 'append' }, true, isSuperseded);
    // On a player that may be unable to append, the started track is all that can be promised.
    const { canAppend } = this.context.requester.profile.capabilities.queue;
    await (canAppend ? additions : ignoreRefusal(additions));
    if (endsShuffled && needsShuffleOff) await this.setShuffle(true);
  }

  private async addToQueue(job: PreparedJob, isPlaying: boolean, isSuperseded: () => boolean) {
    const { requester, transport } = this.context;
    const restorePlayState = transport.capturePlayState(isPlaying);
    const sendCommands = async ({ addCommands }: PlayScript) => {
      for (const command of addCommands) {
        if (isSuperseded()) return;
        await requester.sendCommand(command);
        await restorePlayState();
      }
    };

    await sendCommands(job.script);
    for (const batch of job.remainingBatches) {
      if (isSuperseded()) return;
      await sendCommands(
        await requester.runWithRelogin(() => this.buildBatchScript(batch, job.mode)),
      );
    }
  }

  private async setShuffle(isEnabled: boolean) {
    const { requester } = this.context;
    if (!requester.profile.control.canSetProperties) return;
    await requester.sendCommand(`setproperty?dacp.shufflestate=${Number(isEnabled)}`);
  }
}
