import uniq from 'lodash/uniq';

import type { PlayerState } from '@dev/fake-player/engine/player-state';
import type { Container, Database } from '@dev/fake-player/library/databases';
import { toPersistentId } from '@dev/fake-player/library/query-matcher';
import { hashToId } from '@dev/fake-player/library/track';
import type { DmapElement } from '@dev/fake-player/wire/dmap-encoder';

import { createListResponse, createPagedResponse, readMetaNames } from './list-response';
import { getDatabase } from './parameters';
import {
  createDmapResponse,
  NO_CONTENT,
  ProtocolViolation,
  type RouteHandler,
  type Routes,
} from './responses';

const DATABASE_KIND_CODES = { main: 1, shared: 2, radio: 100 };
const MIX_SAMPLE_COUNT = 3;

function encodeDatabase({ profile, serviceName }: PlayerState, database: Database): DmapElement[] {
  const common = {
    miid: database.id,
    mper: toPersistentId(profile, database.id),
    minm: database.name,
    mimc: database.list.tracks.length,
    mctc: database.containers.length,
  };
  if (profile.family === 'rhythmbox') return Object.entries(common);
  const ownerId = database.kind === 'shared' ? hashToId(database.name) : BigInt(`0x${serviceName}`);
  return Object.entries({
    ...common,
    mdbk: DATABASE_KIND_CODES[database.kind],
    aeCs: database.kind === 'main',
    aeIM: profile.family === 'apple' ? ownerId : undefined,
    aeMk: database.kind === 'radio' ? 1 : undefined,
    meds: 3,
  });
}

const listDatabases: RouteHandler = (state, { headers }) => {
  // iTunes lists shared libraries and radio only to clients of DAAP 3.10 or later.
  const isModernClient = /^3\.[1-9]\d/.test(headers['client-daap-version'] ?? '');
  const listsAll = isModernClient || state.profile.family !== 'apple';
  const databases = listsAll ? state.catalog.getDatabases() : [state.catalog.getMainDatabase()];
  const rows = databases.map((database) => encodeDatabase(state, database));
  return createListResponse(state, 'avdb', rows);
};

function encodeContainer({ profile }: PlayerState, container: Container, metaNames: string[]) {
  const { id, name, type, tracks } = container;
  const common = {
    miid: id,
    mper: toPersistentId(profile, id),
    minm: name,
    mimc: tracks.length,
    mpco: container.parentId ?? 0,
    abpl: type === 'base' || undefined,
  };
  if (profile.family === 'rhythmbox') {
    return Object.entries({ ...common, 'f?ch': 0, aeSP: 0, aePP: 0, aePS: 0, aeSG: 0 });
  }
  const hasTypeTags = metaNames.includes('com.apple.itunes.smart-playlist');
  const hasSamples = type === 'mix' && metaNames.includes('daap.songcontentdescription');
  const samples = hasSamples ? uniq(tracks.map((track) => track.artist)) : undefined;
  return Object.entries({
    ...common,
    aeSP: (hasTypeTags && (type === 'smart' || type === 'special')) || undefined,
    aePS: hasTypeTags ? container.specialCode : undefined,
    ascn: samples?.slice(0, MIX_SAMPLE_COUNT).join(',,,'),
    meds: metaNames.includes('dmap.editcommandssupported') ? 0 : undefined,
  });
}

const listContainers: RouteHandler = (state, request, [databaseId]) => {
  const metaNames = readMetaNames(request);
  if (state.profile.family === 'dacpNet' && !metaNames.includes('daap.baseplaylist')) {
    throw new ProtocolViolation('Parameter meta must include daap.baseplaylist', NO_CONTENT);
  }
  return createPagedResponse(state, request, {
    rootTag: 'aply',
    rows: getDatabase(state, databaseId).containers,
    getName: (container) => container.name,
    encodeRow: (container) => encodeContainer(state, container, metaNames),
  });
};

const editContainer: RouteHandler = (state, { params }) => {
  if (params.get('action') !== 'refresh') throw new ProtocolViolation('Unknown playlist action');
  if (!state.profile.library.hasGenius) return { status: state.profile.control.unsupportedStatus };
  return createDmapResponse(state, 'medc', []);
};

export const DATABASE_ROUTES: Routes = {
  '/databases': listDatabases,
  '/databases/:id/containers': listContainers,
  '/databases/:id/containers/:id/edit': editContainer,
};
