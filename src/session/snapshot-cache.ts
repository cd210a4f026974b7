import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import * as v from 'valibot';

import type { Capabilities } from '@/player/capabilities';
import { MEDIA_KINDS } from '@/player/library';
import type { NowPlaying } from '@/player/now-playing';
import type { Servers } from '@/servers/servers';

/** What the app paints before the player has answered. */
export interface Snapshot {
  capabilities: Capabilities;
  nowPlaying: NowPlaying;
  receivedAtMs: number;
}

const artworkSchema = v.object({
  cacheKey: v.string(),
  source: v.object({ type: v.literal('nowPlaying') }),
});

const snapshotSchema: v.GenericSchema<unknown, Snapshot> = v.object({
  capabilities: v.object({
    queue: v.object({
      listing: v.picklist(['upNext', 'playQueue', 'none']),
      ...v.entriesFromList(
        ['canAppend', 'canPlayNext', 'canJump', 'canRemove', 'canMove', 'canClear'],
        v.boolean(),
      ),
    }),
    ...v.entriesFromList(
      ['canSelectSpeakers', 'canSortByDateAdded', 'canPlayShuffled'],
      v.boolean(),
    ),
  }),
  nowPlaying: v.object({
    playState: v.picklist(['stopped', 'paused', 'playing']),
    kind: v.picklist(MEDIA_KINDS),
    repeat: v.picklist(['off', 'one', 'all']),
    libraryId: v.nullable(v.number()),
    artwork: v.nullable(artworkSchema),
    ...v.entriesFromList(['itemId', 'albumId'], v.nullable(v.string())),
    ...v.entriesFromList(['title', 'artist', 'album'], v.string()),
    ...v.entriesFromList(['elapsedMs', 'totalMs'], v.number()),
    ...v.entriesFromList(['shuffle', 'visualizer', 'canGeniusMix', 'canSeek'], v.boolean()),
    ...v.entriesFromList(
      ['canShuffle', 'canRepeat', 'canRate', 'canSetVisualizer', 'canSetVolume'],
      v.boolean(),
    ),
  }),
  receivedAtMs: v.number(),
});

export interface SnapshotCache {
  ready: Promise<void>;
  getSnapshot(serverId: string): Snapshot | undefined;
  /** Does nothing when only the position has changed. */
  setSnapshot(serverId: string, snapshot: Snapshot): void;
}

function omitPosition({ capabilities, nowPlaying }: Snapshot) {
  return { capabilities, nowPlaying: omit(nowPlaying, 'elapsedMs') };
}

export function createSnapshotCache(servers: Servers): SnapshotCache {
  const table = servers.openServerTable({
    name: 'snapshots',
    version: 1,
    schema: snapshotSchema,
    isCache: true,
  });

  return {
    ready: table.ready,
    getSnapshot: table.getValue,
    setSnapshot(serverId, snapshot) {
      const previous = table.getValue(serverId);
      if (previous && isEqual(omitPosition(previous), omitPosition(snapshot))) return;
      void table.setValue(serverId, snapshot);
    },
  };
}
