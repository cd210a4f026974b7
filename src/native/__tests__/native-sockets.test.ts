import { DeviceEventEmitter, NativeModules } from 'react-native';

import { nativeSockets } from '../native-sockets';

// The library's own JavaScript runs. Only its native module is replaced.
jest.mock('react-native-tcp-socket', () => {
  const methods = ['connect', 'write', 'end', 'destroy', 'listen', 'close', 'setNoDelay'];
  jest.requireActual('react-native').NativeModules.TcpSockets = Object.fromEntries(
    [...methods, 'addListener', 'removeListeners'].map((name) => [name, jest.fn()]),
  );
  return jest.requireActual('react-native-tcp-socket');
});

const { TcpSockets } = NativeModules;
const ADDRESS = { host: '192.0.2.5', port: 3689 };

function startConnect(timeoutMs = 4000) {
  const result = nativeSockets.connect(ADDRESS, timeoutMs);
  const [id] = TcpSockets.connect.mock.lastCall;
  const emitEvent = (name, payload) => DeviceEventEmitter.emit(name, { id, ...payload });
  return { id, result, emitEvent };
}

async function openConnection() {
  const { id, result, emitEvent } = startConnect();
  emitEvent('connect', { connection: {} });
  return { id, connection: await result, emitEvent };
}

async function startListener(onConnection = jest.fn()) {
  const result = nativeSockets.listen(onConnection);
  const [id] = TcpSockets.listen.mock.lastCall;
  const connection = { localAddress: '0.0.0.0', localPort: 40123 };
  DeviceEventEmitter.emit('listening', { id, connection });
  const info = { id: -id, connection: { remoteAddress: '192.0.2.9' } };
  const acceptConnection = () => DeviceEventEmitter.emit('connection', { id, info });
  return { listener: await result, acceptConnection };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

test('rounds the connect timeout up to the whole seconds that iOS uses', () => {
  startConnect(500).emitEvent('connect', { connection: {} });
  expect(TcpSockets.connect.mock.lastCall[3]).toEqual({ ...ADDRESS, connectTimeout: 1000 });
});

test.each([
  ['failed to connect to /192.0.2.5: ECONNREFUSED (Connection refused)', 'refused'],
  ['Connection refused', 'refused'],
  ['Unable to resolve host "den": No address associated with hostname', 'unknownHost'],
  ['nodename nor servname provided, or not known', 'unknownHost'],
  ['Attempt to connect to host timed out', 'unreachable'],
  [null, 'unreachable'],
])('maps the connect error %p to %s', async (error, reason) => {
  const { result, emitEvent } = startConnect();
  emitEvent('error', { error });
  await expect(result).rejects.toMatchObject({ name: 'ConnectError', reason });
});

test('rejects at the timeout and destroys a socket that connects later', async () => {
  const { id, result, emitEvent } = startConnect(4000);
  jest.advanceTimersByTime(4000);
  await expect(result).rejects.toMatchObject({ reason: 'unreachable' });
  emitEvent('connect', { connection: {} });
  expect(TcpSockets.destroy).toHaveBeenCalledWith(id);
});

describe('when the end event precedes the connect event', () => {
  function openEndedConnection() {
    const { result, emitEvent } = startConnect();
    emitEvent('end');
    emitEvent('connect', { connection: {} });
    return result;
  }

  test('reports the close', async () => {
    const connection = await openEndedConnection();
    const onClose = jest.fn();
    connection.onClose(onClose);
    jest.runAllTicks();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('sets no option on the destroyed socket', async () => {
    await openEndedConnection();
    expect(TcpSockets.setNoDelay).not.toHaveBeenCalled();
  });
});

test('writes bytes', async () => {
  const { id, connection } = await openConnection();
  connection.write(Uint8Array.of(0, 255));
  expect(TcpSockets.write).toHaveBeenCalledWith(id, 'AP8=', 0);
});

test('delivers received bytes', async () => {
  const { connection, emitEvent } = await openConnection();
  const bytes = [];
  connection.onData((chunk) => bytes.push(...chunk));
  emitEvent('data', { data: 'AP8=' });
  expect(bytes).toEqual([0, 255]);
});

test.each(['end', 'error', 'close'])('ignores a write after the %s event', async (eventName) => {
  const { connection, emitEvent } = await openConnection();
  emitEvent(eventName);
  connection.write(Uint8Array.of(1));
  expect(TcpSockets.write).not.toHaveBeenCalled();
});

test('reports one close for an error that a close event follows', async () => {
  const { connection, emitEvent } = await openConnection();
  const onClose = jest.fn();
  connection.onClose(onClose);
  emitEvent('error', { error: 'Connection reset' });
  emitEvent('close');
  jest.runAllTicks();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('reports its own close without waiting for the native event', async () => {
  const { connection } = await openConnection();
  const onClose = jest.fn();
  connection.onClose(onClose);
  connection.close();
  jest.runAllTicks();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('listens on the port that the system picked', async () => {
  const { listener } = await startListener();
  expect(listener.port).toBe(40123);
});

test('passes the remote host of an accepted connection', async () => {
  const onConnection = jest.fn();
  (await startListener(onConnection)).acceptConnection();
  expect(onConnection).toHaveBeenCalledWith(expect.anything(), '192.0.2.9');
});

test('closes the native server once, also with a connection still open', async () => {
  const { listener, acceptConnection } = await startListener();
  acceptConnection();
  listener.close();
  listener.close();
  expect(TcpSockets.close).toHaveBeenCalledTimes(1);
});

test('rejects when it cannot listen', async () => {
  const result = nativeSockets.listen(jest.fn());
  DeviceEventEmitter.emit('error', { id: TcpSockets.listen.mock.lastCall[0], error: 'EPERM' });
  await expect(result).rejects.toThrow('EPERM');
});
