import clamp from 'lodash/clamp';

import { formatArtworkKey, getArtworkOwner } from '@/dacp/artwork-refs';
import { getMediaKind } from '@/dacp/media-kinds';
import type { PlayerProfile } from '@/dacp/player-profile';
import type { DmapNode } from '@/dmap/dmap-node';
import type { PlayerStatus, PlayState, RepeatMode } from '@/player/now-playing';
import { PlayerError } from '@/player/player-error';

/** Indexed by their code on the wire. */
export const REPEAT_MODES: RepeatMode[] = ['off', 'one', 'all'];

/** 5 and 6 are fast-forward and rewind. */
const PLAY_STATES: Record<number, PlayState> = {
  3: 'paused',
  4: 'playing',
  5: 'playing',
  6: 'playing',
};

export interface StatusReading extends PlayerStatus {
  containerId: number;
  /** Except on Apple's players, the index of the loaded track in the unshuffled queue. */
  containerItemId: number;
}

export function readStatus(reply: DmapNode, { control, library }: PlayerProfile): StatusReading {
  if (!reply.findChild('cmsr')) throw new PlayerError('invalidReply', 'The status has no revision');
  const [libraryId = 0, containerId = 0, containerItemId = 0, itemId = 0] = reply.getNumbers(
    'canp',
    4,
  );
  const playState = PLAY_STATES[reply.getNumber('caps')] ?? 'stopped';
  const isLoaded = playState !== 'stopped';
  const totalMs = isLoaded ? reply.getNumber('cast') : 0;
  // The ids of a stream are invented, and change with its song title.
  const isTrack = totalMs > 0;
  const hasItemId = isTrack && itemId !== 0;
  const albumId = isTrack ? reply.getId('asai') : null;
  const title = reply.getText('cann');
  const artist = reply.getText('cana');
  const album = reply.getText('canl');
  const cacheKey = formatArtworkKey(getArtworkOwner('album', albumId), [title, artist, album]);
  const hasArtwork = isLoaded && library.hasNowPlayingArtwork;

  return {
    revision: reply.getNumber('cmsr'),
    containerId,
    containerItemId,
    nowPlaying: {
      playState,
      itemId: hasItemId ? String(itemId) : null,
      libraryId: hasItemId ? libraryId : null,
      albumId,
      kind: isLoaded && !isTrack ? 'station' : getMediaKind(reply.getNumber('cmmk')),
      title,
      artist,
      album,
      elapsedMs: clamp(totalMs - reply.getNumber('cant', totalMs), 0, totalMs),
      totalMs,
      shuffle: reply.getFlag('cash'),
      repeat: REPEAT_MODES[reply.getNumber('carp')] ?? 'off',
      visualizer: reply.getFlag('cave') && reply.getFlag('cavs'),
      artwork: hasArtwork ? { cacheKey, source: { type: 'nowPlaying' } } : null,
      canGeniusMix: hasItemId && reply.getFlag('ceGS'),
      canSeek: control.canSetProperties && isTrack && reply.getFlag('casc', true),
      canShuffle: control.canSetProperties && reply.getFlag('caas'),
      canRepeat: control.canSetProperties && reply.getFlag('caar'),
      canRate: control.canSetProperties && hasItemId && reply.getFlag('casu', true),
      canSetVisualizer: reply.getFlag('cave'),
      canSetVolume: reply.getFlag('cavc', true),
    },
  };
}
