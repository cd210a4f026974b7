import PQueue from 'p-queue';
import * as v from 'valibot';

import type { Servers } from '@/servers/servers';
import type { Session } from '@/session/session';
import { getActiveIds, isSameLevel } from '@/speakers/mix';
import type { Speakers } from '@/speakers/speakers';

import { getFadedVolume } from './sleep-plan';

const fadeSchema = v.object({
  originalVolume: v.number(),
  /** What the fade has set. There are two while it is unknown whether a step has arrived. */
  expectedVolumes: v.array(v.number()),
  /** The speakers that were active at `originalVolume`. */
  speakerIds: v.array(v.string()),
});
type Fade = v.InferOutput<typeof fadeSchema>;

/**
 * Lowers the selected server's master volume and stores the one to restore. A fade is forgotten as
 * soon as the user has chosen another volume or speaker.
 */
export interface VolumeFader {
  startFade(): Promise<void>;
  lowerVolume(remainingFraction: number): Promise<void>;
  hasUnfinishedFade(): Promise<boolean>;
  restoreVolume(): Promise<void>;
}

export interface VolumeFaderDependencies {
  session: Session;
  speakers: Speakers;
  servers: Servers;
}

interface FadeContext {
  serverId: string;
  volume: number;
  fade: Fade;
}

export function createVolumeFader(dependencies: VolumeFaderDependencies): VolumeFader {
  const { session, speakers, servers } = dependencies;
  const table = servers.openServerTable({ name: 'fades', version: 1, schema: fadeSchema });
  const tasks = new PQueue({ concurrency: 1 });

  /** Resolves to null when the player of `serverId` could not be read. */
  async function readVolume(serverId: string) {
    await speakers.refreshSpeakers();
    const { masterVolume, loadError } = speakers.store.getState();
    return session.store.getState().serverId === serverId && !loadError ? masterVolume : null;
  }

  function isFadeUntouched({ expectedVolumes, speakerIds }: Fade, volume: number) {
    return (
      volume > 0 &&
      expectedVolumes.some((expected) => isSameLevel(expected, volume)) &&
      getActiveIds(speakers.store.getState()).every((id) => speakerIds.includes(id))
    );
  }

  async function readFade(serverId: string): Promise<FadeContext | undefined> {
    await table.ready;
    const fade = table.getValue(serverId);
    const volume = fade ? await readVolume(serverId) : null;
    if (!fade || volume === null) return undefined;
    if (isFadeUntouched(fade, volume)) return { serverId, volume, fade };
    await table.removeValue(serverId);
    return undefined;
  }

  /** Runs `task` after all earlier ones, for the server that is selected now. */
  async function enqueueTask<Result>(task: (serverId: string) => Promise<Result>) {
    const { serverId } = session.store.getState();
    return serverId === null ? undefined : tasks.add(() => task(serverId));
  }

  /** Skips `task` when there is no fade. */
  function enqueueFadeTask<Result>(task: (context: FadeContext) => Promise<Result>) {
    return enqueueTask(async (serverId) => {
      const context = await readFade(serverId);
      return context && task(context);
    });
  }

  return {
    startFade: () =>
      enqueueTask(async (serverId) => {
        // An interrupted fade still holds the volume that the user chose.
        if (await readFade(serverId)) return;
        const volume = await readVolume(serverId);
        if (!volume) return;
        await table.setValue(serverId, {
          originalVolume: volume,
          expectedVolumes: [volume],
          speakerIds: getActiveIds(speakers.store.getState()),
        });
      }),
    lowerVolume: (remainingFraction) =>
      enqueueFadeTask(async ({ serverId, volume, fade }) => {
        const target = getFadedVolume(fade.originalVolume, remainingFraction);
        if (target >= volume) return;
        // Not awaited: the step would overwrite a change that the user made during the write.
        void table.setValue(serverId, { ...fade, expectedVolumes: [volume, target] });
        if (await speakers.setMasterVolume(target)) {
          await table.setValue(serverId, { ...fade, expectedVolumes: [target] });
        }
      }),
    hasUnfinishedFade: async () => (await enqueueTask(readFade)) !== undefined,
    restoreVolume: () =>
      enqueueFadeTask(async ({ serverId, fade }) => {
        if (await speakers.setMasterVolume(fade.originalVolume)) await table.removeValue(serverId);
      }),
  };
}
