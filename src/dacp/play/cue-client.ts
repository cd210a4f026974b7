import shuffle from 'lodash/shuffle';

import { assertSupported } from '@/dacp/connection/exchange';
import type { ControlContext } from '@/dacp/control/control-context';
import type { LibraryStore } from '@/dacp/library/library-store';
import { openLibrary } from '@/dacp/library/list-pages';
import { planContainerItems } from '@/dacp/library/list-plans';
import { formatPath, formatSpec } from '@/dacp/query-language';
import type { PlayMode, PlayTarget } from '@/player/play-request';
import type { CueClient } from '@/player/player-client';

import { planItemPlay } from './item-play-plan';
import {
  createNoTracksError,
  planAllSongsPlay,
  planCollectionPlay,
  planContainerPlay,
  type PlayPlan,
} from './play-plans';
import { PlayRunner } from './play-runner';

async function planPlay(
  store: LibraryStore,
  target: PlayTarget,
  mode: PlayMode,
): Promise<PlayPlan> {
  switch (target.type) {
    case 'item': {
      const { item, context } = target;
      return planItemPlay(await openLibrary(store, item.libraryId), item, context, mode);
    }
    case 'collection': {
      const { collection } = target;
      return planCollectionPlay(await openLibrary(store, collection.libraryId), collection, mode);
    }
    case 'allSongs':
      return planAllSongsPlay(await openLibrary(store, target.libraryId), mode);
    case 'itemList':
      return { items: mode === 'shuffle' ? shuffle(target.items) : target.items };
  }
}

export function createCueClient(context: ControlContext): CueClient {
  const { requester, status, store } = context;
  const runner = new PlayRunner(context);

  return {
    async playMedia({ target, mode: requestedMode }) {
      // A mix can only be started shuffled.
      const isMix = target.type === 'collection' && target.collection.type === 'mix';
      const mode = isMix && requestedMode === 'play' ? 'shuffle' : requestedMode;
      const { queue, canPlayShuffled } = requester.profile.capabilities;
      const isModeSupported = {
        play: true,
        shuffle: canPlayShuffled,
        next: queue.canPlayNext,
        append: queue.canAppend,
      };
      assertSupported(isModeSupported[mode], `the play mode ${mode}`);
      const createPlan = (planMode: PlayMode) => planPlay(store, target, planMode);
      await runner.runJob({ mode, keepsShuffle: target.type === 'item', createPlan });
    },

    async startMix({ libraryId, id }) {
      const scope = await requester.runWithRelogin(() => openLibrary(store, libraryId));
      const seed = { 'database-spec': formatSpec(scope.database), 'item-spec': formatSpec({ id }) };
      await requester.sendCommand(formatPath('set-genius-seed', seed));

      // Whether the seed also starts the mix is undocumented, so the status decides.
      const [{ containerId, nowPlaying }, containers] = await Promise.all([
        status.getStatus(),
        requester.runWithRelogin(() => store.catalog.reloadContainers(scope.database)),
      ]);
      const genius = containers.find(({ role }) => role === 'genius');
      if (!genius) throw createNoTracksError();
      const isSeedPlaying = nowPlaying.playState === 'playing' && nowPlaying.itemId === id;
      if (isSeedPlaying && containerId === genius.id) return;
      const plan = planContainerItems(scope, genius);
      const createPlan = () => planContainerPlay(scope, genius, plan, 'play');
      await runner.runJob({ mode: 'play', keepsShuffle: false, createPlan });
    },
  };
}
