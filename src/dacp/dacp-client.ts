import type { PlayerStatus } from '@/player/now-playing';
import type { PlayerClient, PlayerClientOptions } from '@/player/player-client';

import { createArtworkClient } from './artwork-client';
import { Requester } from './connection/requester';
import { createPlaybackClient } from './control/playback-client';
import { createQueueClient } from './control/queue-client';
import { createSpeakerClient } from './control/speaker-client';
import { StatusTracker } from './control/status-tracker';
import { Transport } from './control/transport';
import { createLibraryClient } from './library/library-client';
import { LibraryStore } from './library/library-store';
import { createCueClient } from './play/cue-client';

const omitWireFields = ({ revision, nowPlaying }: PlayerStatus) => ({ revision, nowPlaying });

/** Sends nothing until a method is called. */
export function createDacpClient(options: PlayerClientOptions): PlayerClient {
  const requester = new Requester(options);
  const store = new LibraryStore(requester);
  const status = new StatusTracker(requester, store);
  const context = { requester, store, status, transport: new Transport(requester, status) };
  const cueClient = createCueClient(context);

  return {
    getServerInfo: () => requester.getServerInfo(),
    async logIn() {
      const { serverInfo, profile } = await requester.logIn();
      return { serverInfo, capabilities: profile.capabilities };
    },
    logOut: () => requester.logOut(),
    close: () => requester.close(),
    getStatus: () => status.getStatus().then(omitWireFields),
    waitForStatus: (revision) => status.waitForStatus(revision).then(omitWireFields),
    ...createPlaybackClient(context, cueClient),
    ...createSpeakerClient(requester),
    ...createQueueClient(context, cueClient),
    ...createArtworkClient(context),
    ...createLibraryClient(store),
    ...cueClient,
  };
}
