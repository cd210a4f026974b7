import { type PlayerTxtRecord, readPlayerTxtRecord } from '@/dacp/pairing-protocol';
import type { DiscoveredService } from '@/device/discovery';

import { type SavedServer, toServerId } from './saved-server';

export type DiscoveredServer = Pick<SavedServer, 'id' | 'name' | 'host' | 'port' | 'dbId'> &
  Pick<PlayerTxtRecord, 'advertisedType' | 'product'>;

export function toDiscoveredServer(service: DiscoveredService): DiscoveredServer {
  const { host, port, txt } = service;
  const { name, databaseId, advertisedType, product } = readPlayerTxtRecord(txt);
  return {
    id: toServerId(service.name),
    name: name.trim() || host,
    host,
    port,
    dbId: databaseId,
    advertisedType,
    product,
  };
}
