import type { Device } from '@/device/device';
import { i18n } from '@/i18n/i18n';
import type { Notices } from '@/notices/notices';
import type { ItemRef, PlayRequest } from '@/player/play-request';
import type { PlayerClient } from '@/player/player-client';
import type { Session } from '@/session/session';

import { describePlayRequest } from './describe-play-request';

/** Commands never reject: they report success and failure through `notices`. */
export interface Queue {
  playMedia(request: PlayRequest): Promise<void>;
  startMix(seed: ItemRef): Promise<void>;
  dispose(): void;
}

export interface QueueDependencies {
  device: Device;
  session: Session;
  notices: Notices;
}

export function createQueue({ session, notices }: QueueDependencies): Queue {
  let isDisposed = false;

  async function runCommand(command: (client: PlayerClient) => Promise<void>, message: string) {
    try {
      await session.runOperation(command);
      if (!isDisposed) notices.showNotice({ message });
    } catch (error) {
      notices.showError(error);
    }
    await session.refreshStatus();
  }

  return {
    playMedia: (request) =>
      runCommand((client) => client.playMedia(request), describePlayRequest(request)),
    startMix: (seed) => runCommand((client) => client.startMix(seed), i18n.t('queue.played.mix')),
    dispose() {
      isDisposed = true;
    },
  };
}
