import * as v from 'valibot';

import { PLAYER_PRODUCTS, SERVER_KINDS } from '@/player/server-info';
import { collapseSpaces } from '@/text/fold-text';

export const MAX_SAVED_SERVERS = 10;

const fingerprintSchema = v.object({
  product: v.picklist(PLAYER_PRODUCTS),
  libraryName: v.string(),
  macAddresses: v.array(v.string()),
});

const savedServerSchema = v.object({
  /** See `toServerId`. */
  id: v.string(),
  /** The name to show. It follows `defaultName` until the user renames the server. */
  name: v.string(),
  /** The player's own name for its library. */
  defaultName: v.string(),
  host: v.string(),
  port: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(65535)),
  dbId: v.string(),
  /** `DvTy` of the TXT record. */
  advertisedType: v.optional(v.string()),
  kind: v.picklist(SERVER_KINDS),
  protocolVersion: v.string(),
  /** Null until the player has answered once. */
  fingerprint: v.nullable(fingerprintSchema),
  lastConnectedAtMs: v.nullable(v.number()),
  /** `unverified`: the player has accepted the GUID, and no login with it has succeeded yet. */
  pairingState: v.picklist(['unverified', 'verified', 'revoked']),
  /** Orders servers by their first pairing, whatever the clock says. */
  sequenceNumber: v.number(),
});

const serverRecordSchema = v.object({
  server: savedServerSchema,
  /** Null once revoked. */
  pairingGuid: v.nullable(v.pipe(v.string(), v.regex(/^[0-9A-F]{16}$/))),
});

export type Fingerprint = v.InferOutput<typeof fingerprintSchema>;
/** Holds no secret. */
export type SavedServer = v.InferOutput<typeof savedServerSchema>;
export type ServerRecord = v.InferOutput<typeof serverRecordSchema>;

export const SERVERS_TABLE = { name: 'servers', version: 1, schema: serverRecordSchema };

/** Players vary the case of their mDNS instance name between discovery and pairing. */
export function toServerId(serviceName: string): string {
  return serviceName.toUpperCase();
}

export function createSavedServer(
  fields: Pick<SavedServer, 'id' | 'host' | 'port' | 'sequenceNumber'>,
): SavedServer {
  return {
    ...fields,
    name: fields.host,
    defaultName: fields.host,
    dbId: '',
    kind: 'other',
    protocolVersion: '',
    fingerprint: null,
    lastConnectedAtMs: null,
    pairingState: 'unverified',
  };
}

export function applyCustomName(server: SavedServer, typedName: string): SavedServer {
  return { ...server, name: collapseSpaces(typedName) || server.defaultName };
}

export function applyDefaultName(server: SavedServer, defaultName: string): SavedServer {
  const isRenamed = server.name !== server.defaultName;
  return { ...server, defaultName, name: isRenamed ? server.name : defaultName };
}
