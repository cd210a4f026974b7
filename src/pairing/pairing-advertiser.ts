import noop from 'lodash/noop';
import once from 'lodash/once';
import PQueue from 'p-queue';
import * as v from 'valibot';

import { sleep } from '@/async/sleep';
import { REMOTE_SERVICE_TYPE } from '@/dacp/pairing-protocol';
import type { Device } from '@/device/device';
import type { Advertisement, AdvertisementOptions } from '@/device/discovery';
import type { RecordStorage } from '@/storage/record-storage';

import { createRandomHex } from './pairing-secrets';

const INSTANCE_NAME_BYTES = 20;
/** mDNS caches keep a withdrawn record for one second (RFC 6762, 10.1), and miss a shorter gap. */
const REPUBLISH_GAP_MS = 1200;

/** Keeps at most one advertisement, however its calls overlap. */
export interface PairingAdvertiser {
  /** Replaces the current advertisement. Publishes nothing once `signal` has aborted. */
  publish(service: Pick<AdvertisementOptions, 'port' | 'txt'>, signal: AbortSignal): Promise<void>;
  withdraw(): void;
}

export function createPairingAdvertiser(device: Device, records: RecordStorage): PairingAdvertiser {
  const table = records.openTable({ name: 'pairing', version: 1, schema: v.string() });
  const queue = new PQueue({ concurrency: 1 });
  let advertisement: Advertisement | undefined;

  // Players keep one pairing per instance name: it must last on this phone and differ on another.
  const loadInstanceName = once(async () => {
    const storedName = await table.readRecord('instanceName');
    if (storedName) return storedName;
    const name = createRandomHex(device.system, INSTANCE_NAME_BYTES);
    await table.writeRecord('instanceName', name);
    return name;
  });

  async function stopAdvertisement() {
    // The system rejects this when it has dropped the advertisement already.
    await advertisement?.stop().catch(noop);
    advertisement = undefined;
  }

  return {
    publish: (service, signal) =>
      queue.add(async () => {
        if (advertisement) {
          await stopAdvertisement();
          await sleep(REPUBLISH_GAP_MS, signal);
        }
        const name = await loadInstanceName();
        if (signal.aborted) return;
        const options = { ...service, type: REMOTE_SERVICE_TYPE, name };
        advertisement = await device.discovery.advertise(options);
      }),
    withdraw: () => void queue.add(stopAdvertisement),
  };
}
