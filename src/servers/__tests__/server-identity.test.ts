import { createSavedServer } from '../saved-server';
import { applyResponder, findSavedServer, isSamePlayer } from '../server-identity';

const address = { host: '192.0.2.1', port: 3689 };
const fingerprint = { product: 'itunes', libraryName: 'Study', macAddresses: ['aa', 'bb'] };
const server = { ...createSavedServer({ id: 'A1', ...address, sequenceNumber: 1 }), fingerprint };

const createResponder = (changes) => ({ address, serverInfo: { ...fingerprint, ...changes } });

it.each([
  ['the fingerprint alone', {}, [], true],
  ['one remaining MAC address', { macAddresses: ['bb', 'cc'] }, [], true],
  ['a renamed library that mDNS shows', { libraryName: 'Den' }, ['A1'], true],
  ['a new network adapter that mDNS shows', { macAddresses: ['cc'] }, ['A1'], true],
  ['the fingerprint beside a stale record of another player', {}, ['A1', 'B2'], true],
  ['a renamed library without mDNS', { libraryName: 'Den' }, [], false],
  ['the same name on another computer', { macAddresses: ['cc'] }, [], false],
  ['a twin that mDNS names differently', {}, ['B2'], false],
  ['another product behind our stale record', { product: 'owntone' }, ['A1'], false],
  [
    'another computer behind our stale record',
    { libraryName: 'Den', macAddresses: ['cc'] },
    ['A1'],
    false,
  ],
  [
    'another advertised library behind our stale record',
    { libraryName: 'Den' },
    ['A1', 'B2'],
    false,
  ],
])('judges %s', (_title, changes, advertisedIds, expected) => {
  const discoveredServers = advertisedIds.map((id) => ({ id, ...address }));
  expect(isSamePlayer(server, createResponder(changes), discoveredServers)).toBe(expected);
});

it('ignores an mDNS record for another port', () => {
  const discoveredServers = [{ id: 'A1', ...address, port: 3690 }];
  expect(isSamePlayer(server, createResponder({ libraryName: 'Den' }), discoveredServers)).toBe(
    false,
  );
});

it('matches neither of two twins at a new address', () => {
  const twins = ['192.0.2.8', '192.0.2.9'].map((host) => ({ ...server, id: host, host }));
  expect(findSavedServer(twins, createResponder({}), [])).toBeUndefined();
});

it('does not name a server by its hex id', () => {
  expect(applyResponder(server, createResponder({ libraryName: 'a1' })).name).toBe(server.name);
});
