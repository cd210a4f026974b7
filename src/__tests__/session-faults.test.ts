import { createDacpClient } from '@/dacp/dacp-client';
import { createNodeSockets } from '@dev/node/node-sockets';
import { startTestApp } from '@dev/testing/test-app';
import { waitUntil } from '@dev/testing/wait-until';

it('logs in again silently after a second remote has ended the session', async () => {
  const { player, services, problemTypes } = await startTestApp();
  player.faults.allowSingleSession();
  const secondRemote = createDacpClient({
    sockets: createNodeSockets(),
    address: player.address,
    authorizeLogin: () => player.pairingGuid,
  });
  await secondRemote.logIn();
  secondRemote.close();

  await services.session.runOperation((client) => client.setMasterVolume(17));
  expect([player.getPlayback().volume, problemTypes]).toEqual([17, []]);
});

it('reports refused polls before it reaches the login limit', async () => {
  const { player, waitForProblem } = await startTestApp();
  player.faults.refusePolls();
  await waitForProblem('sessionRefused');
  expect(player.getRequests('/login').length).toBeLessThan(10);
});

it('paces polls that return at once', async () => {
  const { player } = await startTestApp();
  player.faults.answerPollsImmediately();
  await waitUntil(() => player.getRequests('playstatusupdate').length >= 26);
  const polls = player.getRequests('playstatusupdate');
  expect(polls[25].receivedAtMs - polls[0].receivedAtMs).toBeGreaterThan(2000);
});

describe('a revoked pairing', () => {
  it.each([401, 403])('is deleted on status %i', async (status) => {
    const { player, services, serverId, waitForProblem } = await startTestApp();
    player.revokePairings({ status });
    services.session.retry();
    await waitForProblem('pairingRevoked');
    expect(services.servers.getPairingGuid(serverId)).toBeNull();
  });

  it.each([200, 500, 503])('is kept on status %i without a session id', async (status) => {
    const { player, services, serverId, waitForProblem } = await startTestApp();
    player.revokePairings({ status });
    services.session.retry();
    await waitForProblem('loginRefused');
    expect(services.servers.getPairingGuid(serverId)).toBe(player.pairingGuid);
  });

  it('is reported after a restart without contacting the player', async () => {
    const { player, services, serverId, restartApp, waitForProblem } = await startTestApp();
    services.servers.clearPairing(serverId);
    await restartApp();
    await waitForProblem('pairingRevoked');
    expect(player.getRequests('/server-info')).toHaveLength(1);
  });
});

describe('leaving a server', () => {
  it('cancels an operation in flight', async () => {
    const { player, services, serverId } = await startTestApp();
    player.faults.stall('/server-info');
    const operation = services.session.runOperation((client) => client.getServerInfo());
    await waitUntil(() => player.getRequests('/server-info').length === 2);
    services.servers.forgetServer(serverId);
    await expect(operation).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('never runs a waiting operation on the next server', async () => {
    const { player, services, addPairedPlayer, waitForSession } = await startTestApp();
    const next = await addPairedPlayer();
    await player.stop();
    await waitForSession({ state: 'connecting' });
    const operation = jest.fn();
    const result = services.session.runOperation(operation);
    services.session.connect(next.serverId);

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    await waitForSession({ state: 'connected' });
    expect(operation).not.toHaveBeenCalled();
  });

  it('ignores a status that is already on its way', async () => {
    const { player, services, addPairedPlayer, waitForSession } = await startTestApp();
    const next = await addPairedPlayer();
    await waitUntil(() => player.getHeldPollCount() === 1);
    const shownTitles = [];
    services.session.store.subscribe(({ nowPlaying }) => shownTitles.push(nowPlaying?.title));
    const { title } = player.getTracks()[0];
    player.playTrack(title);
    services.session.connect(next.serverId);

    await waitForSession({ serverId: next.serverId, state: 'connected' });
    await waitUntil(() => player.getOpenSocketCount() === 0);
    expect(shownTitles).not.toContain(title);
  });

  it('by forgetting it clears the session state', async () => {
    const { services, serverId, getSessionState } = await startTestApp();
    services.servers.forgetServer(serverId);
    expect(getSessionState()).toMatchObject({ state: 'disconnected', nowPlaying: null });
  });
});
