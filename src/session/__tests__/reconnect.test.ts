import { startSimulatedApp } from '@dev/testing/test-app';
import { waitForPromise } from '@dev/testing/wait-until';

const LONG_POLL = /playstatusupdate\?revision-number=(?!1&)/;

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

async function startSettledApp(options) {
  const app = await startSimulatedApp(options);
  await advanceTime(5000);
  return app;
}

async function cutLink(device, durationMs) {
  device.sockets.setLinkState('cut');
  await advanceTime(durationMs);
  device.sockets.setLinkState('up');
}

describe('backoff', () => {
  it('waits 1, 2, 4 … 30 s', async () => {
    const { device } = await startSettledApp();
    device.sockets.connectAttempts.length = 0;
    await cutLink(device, 100_000);
    const attempts = device.sockets.connectAttempts;
    const gapsMs = attempts.slice(1).map(({ atMs }, index) => atMs - attempts[index].atMs);
    expect(gapsMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  it.each([
    ['a network event', ({ device }) => device.network.setType('wifi')],
    ['a return to the app', ({ device }) => device.lifecycle.setForeground(true)],
    ['a new advertisement', ({ player }) => player.restart()],
    ['Retry', ({ services }) => services.session.retry()],
    ['an operation', ({ services }) => void services.session.refreshStatus()],
  ])('ends on %s', async (_title, sendEvent) => {
    const app = await startSettledApp();
    await cutLink(app.device, 40_000);
    await sendEvent(app);
    await advanceTime(300);
    expect(app.getSessionState().state).toBe('connected');
  });

  it('makes few attempts for a burst of network events', async () => {
    const { device } = await startSettledApp();
    device.sockets.setLinkState('cut');
    device.sockets.connectAttempts.length = 0;
    for (let count = 0; count < 100; count += 1) {
      device.network.setType('wifi');
      await advanceTime(10);
    }
    expect(device.sockets.connectAttempts.length).toBeLessThanOrEqual(4);
  });
});

describe('the shown problem', () => {
  it('stays absent for an outage of 2.9 s', async () => {
    const { device, problemTypes, waitForSession } = await startSettledApp();
    await cutLink(device, 2900);
    await waitForSession({ state: 'connected' });
    expect(problemTypes).toEqual([]);
  });

  it('appears after 3 s', async () => {
    const { device, problemTypes } = await startSettledApp();
    await cutLink(device, 3100);
    expect(problemTypes).toEqual(['playerUnreachable']);
  });

  it('stays absent through ten minutes of cuts of 1 s every 10 s', async () => {
    const { device, problemTypes, getSessionState } = await startSettledApp();
    for (let count = 0; count < 60; count += 1) {
      await cutLink(device, 1000);
      await advanceTime(9000);
    }
    expect([getSessionState().state, problemTypes]).toEqual(['connected', []]);
  });

  it('appears for a player that goes silent while the app is untouched', async () => {
    const { player, problemTypes } = await startSettledApp();
    player.faults.goSilent();
    await advanceTime(90_000);
    expect(problemTypes).toEqual(['playerUnreachable']);
  });

  it('names a refused permission', async () => {
    const { device, problemTypes } = await startSettledApp();
    device.discovery.permission = 'denied';
    await cutLink(device, 100);
    expect(problemTypes).toEqual(['permissionDenied']);
  });

  it('stays absent on a hotspot, where the player answers on a cellular network', async () => {
    const { device, problemTypes, restartApp, waitForSession } = await startSettledApp();
    await restartApp(() => (device.network = { ...device.network, getType: () => 'cellular' }));
    await waitForSession({ state: 'connected' });
    expect(problemTypes).toEqual([]);
  });

  it('stays absent for one refused login from a player that is starting', async () => {
    const { player, problemTypes, getSessionState } = await startSettledApp();
    player.faults.replaceReply('/login', { status: 503 }, { times: 1 });
    await player.restart();
    await advanceTime(3000);
    expect([getSessionState().state, problemTypes]).toEqual(['connected', []]);
  });
});

describe('request storms', () => {
  it('stops logging in after refused logins', async () => {
    const { player, problemTypes } = await startSettledApp();
    player.requests.length = 0;
    player.revokePairings({ status: 503 });
    await advanceTime(600_000);
    expect([player.getRequests('/login').length, problemTypes]).toEqual([2, ['loginRefused']]);
  });

  it('keeps to the login limit when only the long-poll is refused', async () => {
    const { player } = await startSettledApp();
    player.faults.replaceReply(LONG_POLL, { status: 403 });
    await advanceTime(600_000);
    expect(player.getRequests('/login').length).toBeLessThanOrEqual(100);
  });

  it('shows one steady problem when every link fails on its first long-poll', async () => {
    const { player, problemTypes } = await startSettledApp();
    player.faults.sendRawReply(LONG_POLL, '');
    await advanceTime(600_000);
    expect(problemTypes).toEqual(['playerUnreachable']);
  });

  it.each([0, 1500])(
    'shows one steady problem when each long-poll is refused after %i ms',
    async (delayMs) => {
      const { player, problemTypes } = await startSettledApp();
      player.faults.delay(LONG_POLL, delayMs);
      player.faults.replaceReply(LONG_POLL, { status: 403 });
      await advanceTime(600_000);
      expect(problemTypes).toEqual(['sessionRefused']);
    },
  );

  it('recovers once the long-poll is no longer refused', async () => {
    const { player, getSessionState } = await startSettledApp();
    player.faults.replaceReply(LONG_POLL, { status: 403 });
    await advanceTime(600_000);
    player.faults.removeAll();
    await advanceTime(90_000);
    expect(getSessionState().state).toBe('connected');
  });

  it('sends at most 100 polls a minute when polls return at once', async () => {
    const { player } = await startSettledApp();
    player.faults.answerPollsImmediately();
    await advanceTime(60_000);
    expect(player.getRequests('playstatusupdate').length).toBeLessThanOrEqual(100);
  });

  it('shows a change at once on Rhythmbox, whose poll returns every second', async () => {
    const { player, getSessionState } = await startSettledApp({ profile: 'rhythmbox' });
    player.playTrack(player.getTracks()[0].title);
    await advanceTime(100_100);
    player.pause();
    await advanceTime(50);
    expect(getSessionState().nowPlaying.playState).toBe('paused');
  });
});

describe('an operation', () => {
  it('waits through a short outage and runs once', async () => {
    const { device, services, waitForSession } = await startSettledApp();
    device.sockets.setLinkState('cut');
    await waitForSession({ state: 'connecting' });
    const operation = jest.fn(async () => 'result');
    const result = services.session.runOperation(operation);
    await cutLink(device, 2000);
    expect([await waitForPromise(result), operation.mock.calls.length]).toEqual(['result', 1]);
  });

  it('is rejected when the outage lasts, and does not run afterwards', async () => {
    const { device, services, waitForSession } = await startSettledApp();
    device.sockets.setLinkState('cut');
    await waitForSession({ state: 'connecting' });
    const operation = jest.fn();
    const result = waitForPromise(services.session.runOperation(operation));
    await expect(result).rejects.toMatchObject({ code: 'notConnected' });
    device.sockets.setLinkState('up');
    await waitForSession({ state: 'connected' });
    expect(operation).not.toHaveBeenCalled();
  });

  it('reveals a dead link by failing', async () => {
    const { player, services, problemTypes } = await startSettledApp();
    player.faults.goSilent();
    await waitForPromise(services.session.refreshStatus());
    await advanceTime(13_000);
    expect(problemTypes).toEqual(['playerUnreachable']);
  });
});
