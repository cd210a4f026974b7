import { i18n } from '@/i18n/i18n';
import type { PlayRequest, PlayTarget } from '@/player/play-request';

function getTargetName(target: PlayTarget): string {
  switch (target.type) {
    case 'item':
      return quoteName(target.item.title);
    case 'collection': {
      const { type, name } = target.collection;
      return type === 'tvSeason' ? i18n.t('queue.target.season') : quoteName(name);
    }
    case 'allSongs':
      return i18n.t('queue.target.allSongs');
    case 'itemList':
      return i18n.t('queue.trackCount', { count: target.items.length });
  }
}

export function quoteName(name: string): string {
  return i18n.t('queue.target.quoted', { name: name || i18n.t('common.untitled') });
}

/** The notice for a request that the player has carried out. */
export function describePlayRequest({ target, mode }: PlayRequest): string {
  return i18n.t(`queue.played.${mode}`, { name: getTargetName(target) });
}
