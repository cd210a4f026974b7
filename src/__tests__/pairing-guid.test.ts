import { inspect } from 'node:util';

import { startSimulatedApp } from '@dev/testing/test-app';
import { waitForPromise } from '@dev/testing/wait-until';

const LOGIN_FAULTS = {
  'is refused': (faults) => faults.replaceReply('/login', { status: 503 }),
  'gets an invalid reply': (faults) => faults.sendRawReply('/login', 'junk\r\n\r\n'),
  'loses its reply': (faults) => faults.dropReply('/login'),
  'times out': (faults) => faults.stall('/login'),
};

it.each(Object.keys(LOGIN_FAULTS))('is not in the error of a login that %s', async (fault) => {
  const { player, services } = await startSimulatedApp();
  LOGIN_FAULTS[fault](player.faults);
  const login = services.session.runOperation((client) => client.logIn());
  const error = await waitForPromise(login.catch((loginError) => loginError));

  expect(error).toBeInstanceOf(Error);
  expect(inspect(error, { depth: null }).toUpperCase()).not.toContain(player.pairingGuid);
});

it('is stored in the server’s record only', async () => {
  const { device, player, serverId } = await startSimulatedApp();
  player.playAlbum('Low Tide Almanac');
  await jest.advanceTimersByTimeAsync(5000);
  const keys = [...device.storage.entries]
    .filter((entry) => entry.join().toUpperCase().includes(player.pairingGuid))
    .map(([key]) => key);
  expect(keys).toEqual([`servers:v1:${serverId}`]);
});
