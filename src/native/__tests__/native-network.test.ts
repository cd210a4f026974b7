import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNativeNetwork } from '../native-network';

// The library's own JavaScript runs on jest-expo's mock of its native module.
NativeModules.RNCNetInfo.getCurrentState.mockReturnValue(new Promise(() => {}));

function reportNetwork(type, details = null) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type,
    details,
    isConnected: type !== 'none',
  });
}

test('is unknown before the first report', () => {
  expect(createNativeNetwork().getType()).toBe('unknown');
});

test.each([
  ['wifi', 'wifi'],
  ['ethernet', 'ethernet'],
  ['none', 'none'],
  ['bluetooth', 'unknown'],
])('reports %s as %s', (reportedType, expectedType) => {
  const network = createNativeNetwork();
  const listener = jest.fn();
  network.subscribe(listener);
  reportNetwork(reportedType);
  expect(listener).toHaveBeenLastCalledWith(expectedType);
  expect(network.getType()).toBe(expectedType);
});

test('reports a new IP address, and not a new signal strength', () => {
  const listener = jest.fn();
  createNativeNetwork().subscribe(listener);
  reportNetwork('wifi', { ipAddress: '192.0.2.9', strength: 80 });
  reportNetwork('wifi', { ipAddress: '192.0.2.9', strength: 40 });
  reportNetwork('wifi', { ipAddress: '198.51.100.4', strength: 40 });
  expect(listener).toHaveBeenCalledTimes(2);
});

test('sends no reachability request', () => {
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
  createNativeNetwork();
  reportNetwork('wifi');
  expect(globalThis.fetch).not.toHaveBeenCalled();
});
