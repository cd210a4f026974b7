import { HOUSE_SPEAKERS, startSpeakersApp } from './start-speakers-app';

describe.each(['itunes12', 'owntone'])('a cap on %s', (profile) => {
  async function startCappedApp() {
    const app = await startSpeakersApp({ profile });
    await app.setCap('Kitchen', 40);
    return app;
  }

  test('lowers only its own speaker when it is set', async () => {
    const app = await startSpeakersApp({ profile });
    await app.setCap('Computer', 15);
    expect(app.getLevels()).toEqual({ Computer: 15, Kitchen: 30 });
  });

  test('stops the speaker’s slider', async () => {
    const app = await startCappedApp();
    await app.setLevel('Kitchen', 100);
    expect(app.getPeakLevel('Kitchen')).toBe(40);
  });

  test('stops the master volume and keeps the balance', async () => {
    const app = await startCappedApp();
    await app.setMaster(100);
    expect(app.getLevels()).toEqual({ Computer: 80, Kitchen: 40 });
  });

  test('holds when another remote has just changed the balance', async () => {
    const app = await startCappedApp();
    app.player.setSpeakerLevel('Computer', 15);
    await app.setMaster(80);
    expect(app.getPeakLevel('Kitchen')).toBe(40);
  });

  test('holds on a cold start before anything was read', async () => {
    const app = await startCappedApp();
    await app.restartApp(() => app.player.setSpeakerLevel('Computer', 15));
    await app.setMaster(80);
    expect(app.getPeakLevel('Kitchen')).toBe(40);
  });

  test('that was set while muted holds on unmute', async () => {
    const app = await startSpeakersApp({ profile });
    await app.setMuted(true);
    await app.setCap('Kitchen', 10);
    app.clearLog();
    await app.setMuted(false);
    expect(app.getPeakLevel('Kitchen')).toBe(10);
  });

  test('holds for a speaker that is switched on with a higher remembered level', async () => {
    const app = await startSpeakersApp({ profile });
    await app.setCap('Bedroom', 15);
    await app.setActive('Bedroom', true);
    expect(app.getPeakLevel('Bedroom')).toBe(15);
  });

  test('of 100 removes the limit', async () => {
    const app = await startCappedApp();
    await app.setCap('Kitchen', 100);
    expect(app.getState().caps).toEqual({});
  });
});

test('a cap holds on iTunes when the next loudest speaker has a fractional level', async () => {
  const app = await startSpeakersApp();
  app.player.setSpeakerLevel('Computer', 98);
  app.player.setSpeakerLevel('Kitchen', 82.3);
  await app.setCap('Computer', 71);
  expect(app.getLevels()).toEqual({ Computer: 71, Kitchen: 82 });
});

test('a speaker joins no louder than the master volume, although OwnTone under-reports it', async () => {
  const app = await startSpeakersApp({ profile: 'owntone' });
  app.player.setVolume(8);
  await app.setActive('Bedroom', true);
  expect(app.getPeakLevel('Bedroom')).toBe(6);
});

test.each(['rhythmbox', 'touchremote', 'monkeytunes'])(
  'a cap holds on the fixed speaker of %s',
  async (profile) => {
    const app = await startSpeakersApp({ profile });
    await app.setCap('Computer', 55);
    app.clearLog();
    await app.setMaster(20);
    await app.setMaster(100);
    await app.stepMaster(1);
    expect(app.getPeakLevel('Computer')).toBe(55);
  },
);

test('a cap does not apply to the same speaker id on another server', async () => {
  const app = await startSpeakersApp();
  await app.setCap('Computer', 20);
  const second = await app.addPairedPlayer({ name: 'Study', speakers: HOUSE_SPEAKERS });
  app.services.session.connect(second.serverId);
  await app.setMaster(90);
  expect(second.player.getPlayback().volume).toBe(90);
});
