import { createMemoryDiscovery } from '@dev/stand-ins/memory-discovery';
import { createSimulatedLifecycle } from '@dev/stand-ins/simulated-lifecycle';
import { createSimulatedNetwork } from '@dev/stand-ins/simulated-network';

import { createServerDiscovery } from '../server-discovery';

jest.useFakeTimers();

async function setUpDiscovery(permission = 'granted') {
  const device = {
    discovery: createMemoryDiscovery(),
    network: createSimulatedNetwork(),
    lifecycle: createSimulatedLifecycle(),
  };
  device.discovery.permission = permission;
  const advertisement = await device.discovery.advertise({
    type: 'touch-able',
    name: 'ab12',
    port: 3689,
    txt: { CTLN: 'Study', dvty: 'iTunes' },
  });
  const discovery = createServerDiscovery(device);
  const releaseBrowse = discovery.acquireBrowse();
  await jest.advanceTimersByTimeAsync(0);
  return { device, discovery, advertisement, releaseBrowse };
}

it('reads the service name and TXT keys without case', async () => {
  const { discovery } = await setUpDiscovery();
  expect(discovery.findServer('AB12')).toMatchObject({ name: 'Study', advertisedType: 'iTunes' });
});

it('drops a player that stops advertising', async () => {
  const { discovery, advertisement } = await setUpDiscovery();
  await advertisement.stop();
  expect(discovery.store.getState().discoveredServers).toEqual([]);
});

it('shares one browse until its last user releases it', async () => {
  const { device, discovery, releaseBrowse } = await setUpDiscovery();
  const releaseSecondBrowse = discovery.acquireBrowse();
  releaseBrowse();
  releaseBrowse();
  await jest.advanceTimersByTimeAsync(0);
  expect(device.discovery.getBrowseCount()).toBe(1);
  releaseSecondBrowse();
  expect(device.discovery.getBrowseCount()).toBe(0);
});

it('keeps a vanished player listed until a rescan has settled', async () => {
  const { device, discovery } = await setUpDiscovery();
  device.discovery.getServices = () => [];
  discovery.rescan();
  await jest.advanceTimersByTimeAsync(2999);
  expect(discovery.findServer('AB12')).toBeDefined();
  await jest.advanceTimersByTimeAsync(1);
  expect(discovery.store.getState()).toMatchObject({
    scanStatus: 'settled',
    discoveredServers: [],
  });
});

it('reports a refused permission', async () => {
  const { discovery } = await setUpDiscovery('denied');
  expect(discovery.store.getState()).toMatchObject({ permission: 'denied', scanStatus: 'failed' });
});

it('finds players when the user returns from granting the permission', async () => {
  const { device, discovery } = await setUpDiscovery('denied');
  device.discovery.permission = 'granted';
  device.lifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(discovery.findServer('AB12')).toBeDefined();
});
