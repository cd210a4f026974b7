import type { PlayerState } from '@dev/fake-player/engine/player-state';
import type { Container, Database } from '@dev/fake-player/library/databases';
import { interpretQuery } from '@dev/fake-player/library/query-dialects';
import { toPersistentId } from '@dev/fake-player/library/query-matcher';
import {
  InvalidQueryError,
  MATCH_ALL,
  MATCH_NONE,
  QuerySyntaxError,
  type QueryNode,
} from '@dev/fake-player/library/query-parser';
import type { HttpRequest } from '@dev/fake-player/wire/http-messages';

import { PlayerCrash, ProtocolViolation, recordViolation, SERVER_ERROR } from './responses';

export function readInteger({ params }: HttpRequest, name: string): number {
  const text = params.get(name);
  if (text !== null && /^-?\d+$/.test(text)) return Number(text);
  throw new ProtocolViolation(`Parameter ${name} must be an integer, got ${JSON.stringify(text)}`);
}

/** An invalid query is recorded as a violation, and then treated as the real player treats it. */
export function readQuery(
  state: PlayerState,
  request: HttpRequest,
  text = request.params.get('query') ?? request.params.get('filter'),
): QueryNode {
  if (text === null) return MATCH_ALL;
  try {
    return interpretQuery(state.profile, text);
  } catch (error) {
    if (!(error instanceof InvalidQueryError)) throw error;
    const { family, query } = state.profile;
    const message = `Invalid query (${error.message})`;
    if (family === 'rhythmbox' && error instanceof QuerySyntaxError) throw new PlayerCrash(message);
    if (query.invalidQueryResult === 'error') throw new ProtocolViolation(message, SERVER_ERROR);
    recordViolation(state, request, message);
    return query.invalidQueryResult === 'everything' ? MATCH_ALL : MATCH_NONE;
  }
}

/** The order that the player really applies. Null is the order of the container. */
export function readSortOrder(
  { profile }: PlayerState,
  { params }: HttpRequest,
  fallback: string | null = null,
): string | null {
  const order = params.get('sort') ?? '';
  return profile.library.sortOrders.includes(order) ? order : fallback;
}

/** Finds the candidate that a parameter such as `item-spec='dmap.itemid:0x1F'` names. */
export function findBySpec<Candidate extends { id: number; containerItemId?: number }>(
  { profile }: PlayerState,
  { params }: HttpRequest,
  name: string,
  candidates: readonly Candidate[],
): Candidate | undefined {
  const specPattern = /^'dmap\.(itemid|persistentid|containeritemid):(0x[\dA-Fa-f]+|\d+)'$/;
  const [, field, idText] = specPattern.exec(params.get(name) ?? '') ?? [];
  if (!idText) throw new ProtocolViolation(`Parameter ${name} is malformed`, SERVER_ERROR);
  const id = Number(BigInt(idText) - (field === 'persistentid' ? toPersistentId(profile, 0) : 0n));
  const property = field === 'containeritemid' ? 'containerItemId' : 'id';
  return candidates.find((candidate) => candidate[property] === id);
}

export function getDatabase({ catalog }: PlayerState, id: number | undefined): Database {
  const database = catalog.getDatabases().find((candidate) => candidate.id === id);
  if (!database) throw new ProtocolViolation(`No database has id ${id}`, SERVER_ERROR);
  return database;
}

/** The database that `srcdatabase` names, or else the main one. */
export function readSourceDatabase(state: PlayerState, { params }: HttpRequest): Database {
  const text = params.get('srcdatabase');
  if (text === null) return state.catalog.getMainDatabase();
  if (!/^0x[\da-f]+$/i.test(text)) throw new ProtocolViolation('Parameter srcdatabase must be hex');
  return getDatabase(state, Number(BigInt(text) - toPersistentId(state.profile, 0)));
}

/** The containers that can be addressed through `database`. OwnTone ignores the database id. */
export function getReachableContainers(state: PlayerState, database: Database): Container[] {
  if (state.profile.family !== 'owntone') return database.containers;
  return state.catalog.getDatabases().flatMap(({ containers }) => containers);
}
