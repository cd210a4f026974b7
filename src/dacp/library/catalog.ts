import { ignoreRefusal } from '@/dacp/connection/exchange';
import type { Requester } from '@/dacp/connection/requester';
import { buildEqualsTerm, buildNotEqualsTerm, FIELDS } from '@/dacp/query-language';
import type { DmapNode } from '@/dmap/dmap-node';
import { PlayerError } from '@/player/player-error';

import {
  buildItemsRequest,
  fetchTable,
  getTotalCount,
  type ListRequest,
  readItemId,
} from './list-request';

const DATABASE_KINDS = { 0: 'main', 1: 'main', 2: 'shared', 100: 'radio' } as const;

/** By `aePS`, since the names are localized. */
const CONTAINER_ROLES = {
  0: 'playlist',
  1: 'podcast',
  4: 'movie',
  5: 'tvshow',
  6: 'song',
  7: 'audiobook',
  10: 'rental',
  12: 'genius',
  13: 'course',
  16: 'mix',
} as const;

const CONTAINER_META = [
  FIELDS.name,
  'dmap.itemcount',
  FIELDS.id,
  FIELDS.persistentId,
  'daap.baseplaylist',
  'com.apple.itunes.special-playlist',
  'com.apple.itunes.smart-playlist',
  'dmap.parentcontainerid',
  'daap.songcontentdescription',
];

export const STREAM_DATA_KIND = 1;
/** As many as fit in one query beside `OTHER_KIND_EXCLUSIONS`. */
const MAX_STREAM_IDS = 40;

/**
 * Excludes OwnTone's movies, podcasts, audiobooks and TV shows. It answers these clauses from an
 * index, while a clause that selects songs makes it read every track to leave out the streams.
 */
export const OTHER_KIND_EXCLUSIONS = [2, 4, 8, 64].map((code) => [
  buildNotEqualsTerm(FIELDS.extendedMediaKind, code),
]);

type ValueOf<Table> = Table[keyof Table];
export type ContainerRole = ValueOf<typeof CONTAINER_ROLES> | 'base' | 'other';

export interface Database {
  id: number;
  persistentId: string | null;
  name: string;
  kind: ValueOf<typeof DATABASE_KINDS> | 'other';
}

export interface Container {
  id: number;
  persistentId: string | null;
  parentId: number;
  name: string;
  description: string;
  role: ContainerRole;
  isSmart: boolean;
  itemCount: number | null;
}

export interface MusicStreams {
  /** No more than fit in one query, which may be fewer than `totalCount`. */
  itemIds: number[];
  totalCount: number;
}

function lookUpCode<Name>(names: Record<number, Name>, code: number): Name | 'other' {
  return names[code] ?? 'other';
}

function readIdentity(row: DmapNode) {
  return { id: row.getNumber('miid'), persistentId: row.getId('mper'), name: row.getText('minm') };
}

export function readDatabase(row: DmapNode): Database {
  return { ...readIdentity(row), kind: lookUpCode(DATABASE_KINDS, row.getNumber('mdbk')) };
}

export function readContainer(row: DmapNode): Container {
  return {
    ...readIdentity(row),
    parentId: row.getNumber('mpco'),
    description: row.getText('ascn').split(',,,').join(', '),
    role: row.getFlag('abpl') ? 'base' : lookUpCode(CONTAINER_ROLES, row.getNumber('aePS')),
    isSmart: row.getFlag('aeSP'),
    itemCount: row.findChild('mimc') ? row.getNumber('mimc') : null,
  };
}

/** Concurrent callers share one load, and a failed load is not kept. */
function loadOnce<Key, Value>(
  loads: Map<Key, Promise<Value>>,
  key: Key,
  load: () => Promise<Value>,
) {
  const cached = loads.get(key);
  if (cached) return cached;
  const started = load();
  loads.set(key, started);
  started.catch(() => loads.get(key) === started && loads.delete(key));
  return started;
}

/** A player's databases and containers, each loaded on first use. */
export class Catalog {
  private readonly databases = new Map<'all', Promise<Database[]>>();
  private readonly containers = new Map<number, Promise<Container[]>>();
  private readonly streams = new Map<number, Promise<MusicStreams | undefined>>();
  private sharedDatabaseIds: (number | null)[] = [];

  constructor(private readonly requester: Requester) {}

  clearEntries(): void {
    for (const loads of [this.databases, this.containers, this.streams]) loads.clear();
  }

  getDatabases(): Promise<Database[]> {
    return loadOnce(this.databases, 'all', async () => {
      const table = await this.fetchUrgently({ path: '/databases', rootTags: ['avdb'] });
      const databases = await table.mapRows(readDatabase);
      this.sharedDatabaseIds = databases
        .filter(({ kind }) => kind === 'shared')
        .map(({ id }) => id);
      return databases;
    });
  }

  async getMainDatabase(): Promise<Database> {
    const [database] = await this.getDatabases();
    if (!database) throw new PlayerError('notFound', 'The player lists no database');
    return database;
  }

  /** An id from before a restart of the player resolves to the main database. */
  async getDatabase(databaseId: number): Promise<Database> {
    const databases = await this.getDatabases();
    return databases.find(({ id }) => id === databaseId) ?? this.getMainDatabase();
  }

  /** Sends no request, so it is false until the databases have been loaded. */
  isKnownAsShared(databaseId: number | null): boolean {
    return this.sharedDatabaseIds.includes(databaseId);
  }

  getContainers({ id }: Database): Promise<Container[]> {
    return loadOnce(this.containers, id, async () => {
      const path = `/databases/${id}/containers`;
      const table = await this.fetchUrgently({ path, rootTags: ['aply'], meta: CONTAINER_META });
      return table.mapRows(readContainer);
    });
  }

  reloadContainers(database: Database): Promise<Container[]> {
    this.containers.delete(database.id);
    return this.getContainers(database);
  }

  async findContainer(database: Database, role: ContainerRole): Promise<Container | undefined> {
    return (await this.getContainers(database)).find((container) => container.role === role);
  }

  /** The radio streams in the Music container. Undefined where they are not listed as music. */
  getMusicStreams(database: Database): Promise<MusicStreams | undefined> {
    return loadOnce(this.streams, database.id, async () => {
      if (!this.requester.profile.library.listsStreamsAsMusic) return undefined;
      const table = await ignoreRefusal(
        this.fetchUrgently({
          ...buildItemsRequest(database.id),
          clauses: [[buildEqualsTerm(FIELDS.dataKind, STREAM_DATA_KIND)], ...OTHER_KIND_EXCLUSIONS],
          range: { offset: 0, limit: MAX_STREAM_IDS },
        }),
      );
      return (
        table && { itemIds: await table.mapRows(readItemId), totalCount: getTotalCount(table) }
      );
    });
  }

  /** Commands depend on the catalog, so it never waits behind lists. */
  private fetchUrgently(request: ListRequest) {
    return fetchTable(this.requester, request, { isUrgent: true });
  }
}
