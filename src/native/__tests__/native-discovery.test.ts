import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { nativeDiscovery } from '../native-discovery';

// The library's own JavaScript runs. Only its native module is replaced.
jest.mock('react-native-zeroconf', () => {
  const methods = [
    'scan',
    'stop',
    'registerService',
    'unregisterService',
    'checkLocalNetworkAccess',
  ];
  jest.requireActual('react-native').NativeModules.RNZeroconf = Object.fromEntries(
    methods.map((name) => [name, jest.fn()]),
  );
  return jest.requireActual('react-native-zeroconf');
});

const { RNZeroconf } = NativeModules;
const SERVICE = { name: '0A1B', port: 3689, txt: { CtlN: 'Den' } };
const ADVERTISEMENT = { type: 'touch-remote', name: 'Phone', port: 40123, txt: { RemV: '10000' } };

function startBrowse() {
  const listener = { onFound: jest.fn(), onLost: jest.fn(), onError: jest.fn() };
  const stopBrowse = nativeDiscovery.browse('touch-able', listener);
  const [scanId] = RNZeroconf.scan.mock.lastCall;
  const emitEvent = (name, payload) =>
    DeviceEventEmitter.emit(`RNZeroconf${name}`, { scanId, ...payload });
  return { ...listener, scanId, stopBrowse, emitEvent };
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

test('reports a resolved service at its IPv4 address', () => {
  const { onFound, emitEvent } = startBrowse();
  emitEvent('Resolved', { ...SERVICE, host: 'den.local.', addresses: ['fe80::1', '192.0.2.5'] });
  expect(onFound).toHaveBeenCalledWith({ ...SERVICE, host: '192.0.2.5' });
});

test('skips a service that resolved to no address', () => {
  const { onFound, emitEvent } = startBrowse();
  emitEvent('Resolved', SERVICE);
  expect(onFound).not.toHaveBeenCalled();
});

test('reports a lost service to its own browse only', () => {
  const [first, second] = [startBrowse(), startBrowse()];
  first.emitEvent('Remove', SERVICE);
  expect(first.onLost).toHaveBeenCalledWith('0A1B');
  expect(second.onLost).not.toHaveBeenCalled();
});

test('reports a failed scan, and not a failed resolve', () => {
  const { onError, emitEvent } = startBrowse();
  emitEvent('Error', { message: 'Resolve timed out', serviceName: '0A1B' });
  emitEvent('Error', { message: 'Policy denied', code: -65570 });
  expect(onError.mock.calls).toEqual([[new Error('Policy denied')]]);
});

test('stops the scan and its events on unsubscribe', () => {
  const { scanId, onLost, stopBrowse, emitEvent } = startBrowse();
  stopBrowse();
  emitEvent('Remove', SERVICE);
  expect(RNZeroconf.stop).toHaveBeenCalledWith(scanId);
  expect(onLost).not.toHaveBeenCalled();
});

test('unpublishes once, by the name that the system used', async () => {
  RNZeroconf.registerService.mockResolvedValue({ name: 'Phone (2)' });
  const advertisement = await nativeDiscovery.advertise(ADVERTISEMENT);
  await advertisement.stop();
  await advertisement.stop();
  expect(RNZeroconf.unregisterService.mock.calls).toEqual([['Phone (2)']]);
});

test('leaves no scan running when publishing fails', async () => {
  RNZeroconf.registerService.mockRejectedValue(new Error('Policy denied'));
  await expect(nativeDiscovery.advertise(ADVERTISEMENT)).rejects.toThrow('Policy denied');
  expect(RNZeroconf.stop).toHaveBeenCalledWith(RNZeroconf.scan.mock.lastCall[0]);
});

test('passes on a denied local network permission', async () => {
  RNZeroconf.checkLocalNetworkAccess.mockResolvedValue('denied');
  expect(await nativeDiscovery.checkPermission()).toBe('denied');
});

test('reports the permission as unknown when the check fails', async () => {
  RNZeroconf.checkLocalNetworkAccess.mockRejectedValue(new Error('No network'));
  expect(await nativeDiscovery.checkPermission()).toBe('unknown');
});

test('waits for the answer while the permission prompt is open', async () => {
  AppState.currentState = 'inactive';
  RNZeroconf.checkLocalNetworkAccess.mockResolvedValueOnce('denied').mockResolvedValue('granted');
  expect(await nativeDiscovery.checkPermission()).toBe('granted');
});

test('checks the permission with a service type that no player uses', async () => {
  await nativeDiscovery.checkPermission();
  expect(RNZeroconf.checkLocalNetworkAccess.mock.lastCall[0]).toBe('_divan-check._tcp');
});
