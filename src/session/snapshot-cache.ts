import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import * as v from 'valibot';

import type { Capabilities } from '@/player/capabilities';
import { MEDIA_KINDS } from '@/player/library';
import type { NowPlaying } from '@/player/now-playing';
import type { RecordStorage } from '@/storage/record-storage';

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
  loadSnapshots(): Promise<void>;
  getSnapshot(serverId: string): Snapshot | undefined;
  /** Writes to storage only when more than the position has changed. */
  setSnapshot(serverId: string, snapshot: Snapshot): void;
  removeSnapshot(serverId: string): void;
}

function omitPosition({ capabilities, nowPlaying }: Snapshot) {
  return { capabilities, nowPlaying: omit(nowPlaying, 'elapsedMs') };
}

export function createSnapshotCache(records: RecordStorage): SnapshotCache {
  const table = records.openTable({
    name: 'snapshots',
    version: 1,
    schema: snapshotSchema,
    isCache: true,
  });
  let snapshots = new Map<string, Snapshot>();

  return {
    async loadSnapshots() {
      snapshots = await table.readAllRecords();
    },
    getSnapshot: (serverId) => snapshots.get(serverId),
    setSnapshot(serverId, snapshot) {
      const previous = snapshots.get(serverId);
      snapshots.set(serverId, snapshot);
      if (previous && isEqual(omitPosition(previous), omitPosition(snapshot))) return;
      void table.writeRecord(serverId, snapshot);
    },
    removeSnapshot(serverId) {
      snapshots.delete(serverId);
      void table.removeRecord(serverId);
    },
  };
}
