import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import throttle from 'lodash/throttle';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '@/device/unsubscribe';
import { i18n } from '@/i18n/i18n';
import type { ItemRef } from '@/player/play-request';
import { PlayerError } from '@/player/player-error';

import { createOptimisticProperty } from './optimistic-property';
import { getItemRef } from './playback-rules';
import type { CommandContext } from './run-command';

export const MAX_STAR_COUNT = 5;
const RATING_PER_STAR = 20;
/** A volume drag brings many statuses in a row. */
const MIN_READ_INTERVAL_MS = 500;

/** The rating of the loaded track, which is not part of the status. */
export interface Rating {
  /** `starCount` is null until it has been read. */
  store: StoreApi<{ starCount: number | null }>;
  /** Keeps `store` current until the returned function is called. */
  watchRating(): Unsubscribe;
  /** Choosing the shown count again clears the rating. */
  rateTrack(starCount: number): Promise<boolean>;
  dispose(): void;
}

interface ItemRating {
  item: ItemRef;
  starCount: number;
}

export function createRating(context: CommandContext): Rating {
  const { session, notices } = context;
  const store: Rating['store'] = createStore(() => ({ starCount: null }));
  let reportedRating: ItemRating | undefined;
  let readCount = 0;

  const property = createOptimisticProperty<ItemRating>(context, {
    async sendValue(client, { item, starCount }) {
      // TouchRemote rates whichever track is loaded, whatever item the request names.
      if (!isEqual(item, getLoadedItem())) {
        notices.showNotice({ message: i18n.t('playback.rating.trackChanged') });
        throw new PlayerError('cancelled', 'The rated track is no longer loaded');
      }
      await client.setRating(item, starCount * RATING_PER_STAR);
    },
    checkValue: async ({ item, starCount }) => (await readStarCount(item)) === starCount,
    onChange: publishRating,
  });

  function getLoadedItem() {
    return getItemRef(session.store.getState().nowPlaying);
  }

  function publishRating() {
    const ratings = [property.getPendingValue(), reportedRating];
    const shownRating = ratings.find((rating) => isEqual(rating?.item, getLoadedItem()));
    store.setState({ starCount: shownRating?.starCount ?? null });
  }

  async function readStarCount(item: ItemRef) {
    const readNumber = ++readCount;
    const rating = await session.runOperation((client) => client.getRating(item));
    const starCount = Math.round(rating / RATING_PER_STAR);
    if (readNumber === readCount) reportedRating = { item, starCount };
    publishRating();
    return starCount;
  }

  function refreshRating() {
    const { state, nowPlaying } = session.store.getState();
    const item = getLoadedItem();
    // A pending request reads the rating back by itself.
    if (isEqual(item, property.getPendingValue()?.item)) return;
    // After a failure the stars stay as they are, and the next status reads them again.
    if (item && nowPlaying?.canRate && state === 'connected') readStarCount(item).catch(noop);
  }

  const unsubscribeFromSession = session.store.subscribe((state, previous) => {
    if (state.serverId !== previous.serverId) {
      property.cancelRequest();
      reportedRating = undefined;
    }
    publishRating();
  });

  return {
    store,
    watchRating() {
      const scheduleRefresh = throttle(refreshRating, MIN_READ_INTERVAL_MS);
      const unsubscribe = session.store.subscribe((state, previous) => {
        if (state.statusCount !== previous.statusCount) scheduleRefresh();
      });
      refreshRating();
      return () => {
        unsubscribe();
        scheduleRefresh.cancel();
      };
    },
    async rateTrack(starCount) {
      const item = getLoadedItem();
      if (!item) return false;
      const isShownCount = starCount === store.getState().starCount;
      return property.requestValue({ item, starCount: isShownCount ? 0 : starCount });
    },
    dispose() {
      unsubscribeFromSession();
      property.cancelRequest();
    },
  };
}
