import mapKeys from 'lodash/mapKeys';

import type { DiscoveredService } from '@/device/discovery';

import { type SavedServer, toServerId } from './saved-server';

export const PLAYER_SERVICE_TYPE = 'touch-able';

export type DiscoveredServer = Pick<
  SavedServer,
  'id' | 'name' | 'host' | 'port' | 'dbId' | 'advertisedType'
>;

export function toDiscoveredServer({ name, host, port, txt }: DiscoveredService): DiscoveredServer {
  const { ctln, dbid, dvty } = mapKeys(txt, (_value, key) => key.toLowerCase());
  return {
    id: toServerId(name),
    name: ctln?.trim() || host,
    host,
    port,
    dbId: dbid ?? '',
    advertisedType: dvty,
  };
}
