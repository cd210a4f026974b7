import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { startTestApp } from '@dev/testing/test-app';
import { waitUntil } from '@dev/testing/wait-until';

async function expectRecovery({ player, waitForSession }) {
  const { title } = player.getTracks()[3];
  player.playTrack(title);
  await waitForSession({ state: 'connected', problem: null, nowPlaying: { title } });
}

describe('a player that restarts', () => {
  it.each(PROFILE_NAMES)('is followed again: %s', async (profile) => {
    const app = await startTestApp({ profile });
    await app.player.restart();
    await expectRecovery(app);
  });

  it('raises the library revision', async () => {
    const { player, getSessionState } = await startTestApp();
    const { libraryRevision } = getSessionState();
    await player.restart();
    await waitUntil(() =>
      expect(getSessionState().libraryRevision).toBeGreaterThan(libraryRevision),
    );
  });

  it('has its new port saved', async () => {
    const app = await startTestApp();
    await app.player.restart({ port: 0 });
    await expectRecovery(app);
    expect(app.services.servers.getServer(app.serverId).port).toBe(app.player.address.port);
  });

  it('is found at a new address', async () => {
    const app = await startTestApp();
    const { player, device } = app;
    await player.stopAdvertising();
    device.playerHosts.clear();
    await player.restart();
    device.playerHosts.add('192.0.2.7');
    const service = {
      name: player.serviceName,
      host: '192.0.2.7',
      port: player.address.port,
      txt: {},
    };
    device.discovery.getServices = () => [service];
    app.services.servers.discovery.rescan();

    await expectRecovery(app);
    expect(app.services.servers.getServer(app.serverId).host).toBe('192.0.2.7');
  });

  it('is recognized by its fingerprint when it has stopped advertising', async () => {
    const app = await startTestApp();
    await app.player.stopAdvertising();
    await app.player.restart();
    await expectRecovery(app);
  });
});

describe('a different player at the old address', () => {
  async function replacePlayer(playerOptions) {
    const app = await startTestApp();
    const { port } = app.player.address;
    await app.player.stop();
    const otherPlayer = await app.startPlayer({ port, name: 'Other Library', ...playerOptions });
    await app.waitForProblem('identityQuestion');
    return { ...app, otherPlayer };
  }

  it('is never sent the GUID', async () => {
    const { player, otherPlayer } = await replacePlayer({ isPaired: false });
    expect(JSON.stringify(otherPlayer.requests)).not.toContain(player.pairingGuid);
  });

  it('does not cost the pairing after the user has rejected it', async () => {
    const app = await replacePlayer({ isPaired: false });
    app.services.session.answerIdentityQuestion(false);
    await app.waitForProblem('wrongPlayer');
    await app.player.start({ port: 0 });
    await expectRecovery(app);
  });

  it('does not cost the pairing after the user has confirmed it by mistake', async () => {
    const app = await replacePlayer({ profile: 'rhythmbox', isPaired: false });
    app.services.session.answerIdentityQuestion(true);
    await app.waitForProblem('loginRefused');
    expect(app.services.servers.getPairingGuid(app.serverId)).toBe(app.player.pairingGuid);
  });

  it('becomes the saved player when the user confirms it and it accepts the GUID', async () => {
    const app = await replacePlayer({ isPaired: true });
    app.services.session.answerIdentityQuestion(true);
    await app.waitForSession({ state: 'connected' });
    expect(app.services.servers.getServer(app.serverId).name).toBe('Other Library');
  });
});
