import { setTimeout as delay } from 'node:timers/promises';

import { createLibrary } from '@dev/fake-player/library/create-library';
import { startTestApp } from '@dev/testing/test-app';
import { waitUntil } from '@dev/testing/wait-until';

const TITLES = ['First', 'Second', 'Third'];

async function startPlayingApp() {
  const app = await startTestApp({
    library: createLibrary(TITLES.map((title) => ({ title }))),
    beforeLaunch: ({ player }) => player.playTracks(TITLES),
  });
  await waitUntil(() => app.player.getHeldPollCount() === 1);
  const skipToNext = () => app.services.session.runOperation((client) => client.skipToNext());
  return { ...app, skipToNext };
}

it('carries out a tap once after waking up on a link that went silent', async () => {
  const { device, player, skipToNext } = await startPlayingApp();
  device.sockets.setLinkState('silent');
  device.sockets.setLinkState('up');
  device.lifecycle.setForeground(true);
  await skipToNext();
  expect(player.getPlayback().title).toBe('Second');
});

it('shows nothing for cuts of 1 s, and catches up after each', async () => {
  const { device, player, problemTypes, waitForSession } = await startPlayingApp();
  for (const title of TITLES.slice(1)) {
    device.sockets.setLinkState('cut');
    player.skipToNext();
    await delay(1000);
    device.sockets.setLinkState('up');
    await waitForSession({ state: 'connected', nowPlaying: { title } });
  }
  expect(problemTypes).toEqual([]);
});

it('reads replies that arrive a byte at a time', async () => {
  const { player, waitForSession } = await startPlayingApp();
  player.faults.trickle(/server-info|login|playstatusupdate/);
  await player.restart();
  player.playTrack('Third');
  await waitForSession({ state: 'connected', nowPlaying: { title: 'Third' } });
});

describe('a kept-alive connection that closes just as we write', () => {
  const readServerInfo = ({ session }) => session.runOperation((client) => client.getServerInfo());

  it('costs a read nothing', async () => {
    const { player, services } = await startPlayingApp();
    await readServerInfo(services);
    player.faults.closeOnNextRequest('/server-info');
    expect((await readServerInfo(services)).libraryName).toBe(player.name);
  });

  it('fails a command without repeating it', async () => {
    const { player, services, skipToNext } = await startPlayingApp();
    await readServerInfo(services);
    player.faults.closeOnNextRequest('nextitem');
    await expect(skipToNext()).rejects.toMatchObject({ code: 'connectionLost' });
    await skipToNext();
    expect(player.getPlayback().title).toBe('Second');
  });
});

it('skips exactly once when the reply to Next is lost', async () => {
  const { player, skipToNext, waitForSession } = await startPlayingApp();
  player.faults.dropReply('nextitem');
  await expect(skipToNext()).rejects.toMatchObject({ code: 'connectionLost' });
  await waitForSession({ state: 'connected', nowPlaying: { title: 'Second' } });
  expect(player.getRequests('nextitem')).toHaveLength(1);
});

it('reports replies that are not DMAP, and recovers when they end', async () => {
  const { player, services, waitForProblem, waitForSession } = await startPlayingApp();
  const removeFault = player.faults.replaceReply('', { body: '<html>Sign in</html>' });
  await player.restart();
  await waitForProblem('unreadableReplies');
  removeFault();
  services.session.retry();
  await waitForSession({ state: 'connected' });
});

describe.each(['wifi', 'ethernet'])('losing %s', (networkType) => {
  it('shows the problem and disables the controls at once', async () => {
    const { device, getSessionState } = await startPlayingApp();
    device.network.setType(networkType);
    device.network.setType('cellular');
    expect(getSessionState()).toMatchObject({
      state: 'error',
      problem: { type: 'offHomeNetwork' },
      areControlsEnabled: false,
    });
  });

  it('ends when the network returns', async () => {
    const { device, waitForSession } = await startPlayingApp();
    device.network.setType('none');
    await waitForSession({ state: 'error', isRetrying: false });
    device.network.setType(networkType);
    await waitForSession({ state: 'connected', areControlsEnabled: true });
  });
});
