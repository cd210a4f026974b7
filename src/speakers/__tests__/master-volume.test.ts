import times from 'lodash/times';

import { PROFILE_NAMES } from '@dev/fake-player/profiles/profiles';
import { waitForPromise, waitUntil } from '@dev/testing/wait-until';

import { startSpeakersApp } from './start-speakers-app';

const createLoneSpeaker = (level) => [{ name: 'Computer', isActive: true, level }];

describe.each(PROFILE_NAMES)('volume keys on %s', (profile) => {
  test('ten presses at once add exactly 50', async () => {
    const app = await startSpeakersApp({ profile, speakers: createLoneSpeaker(25) });
    await waitForPromise(Promise.all(times(10, () => app.services.speakers.stepMasterVolume(1))));
    expect(app.getLevels()).toEqual({ Computer: 75 });
  });

  test('ten presses in turn add exactly 50', async () => {
    const app = await startSpeakersApp({ profile, speakers: createLoneSpeaker(25) });
    for (let press = 0; press < 10; press++) await app.stepMaster(1);
    expect(app.getLevels()).toEqual({ Computer: 75 });
  });
});

test.each([5, 10, 15, 20, 30, 40])(
  'ten presses add exactly 50 to %i, which Rhythmbox reports one too high',
  async (level) => {
    const app = await startSpeakersApp({
      profile: 'rhythmbox',
      speakers: createLoneSpeaker(level),
    });
    await waitForPromise(Promise.all(times(10, () => app.services.speakers.stepMasterVolume(1))));
    expect(app.getLevels()).toEqual({ Computer: level + 50 });
  },
);

test('a key press starts from a volume that the player changed without a status', async () => {
  const app = await startSpeakersApp({ speakers: createLoneSpeaker(80) });
  app.player.setVolume(10);
  await app.stepMaster(1);
  expect(app.getLevels()).toEqual({ Computer: 15 });
});

test.each([
  [98, 1, 100],
  [3, -1, 0],
])('a key press at %i in direction %i stops at %i', async (level, direction, expected) => {
  const app = await startSpeakersApp({ speakers: createLoneSpeaker(level) });
  await app.stepMaster(direction);
  expect(app.getLevels()).toEqual({ Computer: expected });
});

test('a slider that shows a stale, higher volume moves the true one by its travel', async () => {
  const app = await startSpeakersApp({ speakers: createLoneSpeaker(80) });
  app.player.setVolume(10);
  await waitForPromise(app.services.speakers.setMasterVolume(75, 80));
  expect(app.getLevels()).toEqual({ Computer: 5 });
});

test('a change shows before the player answers', async () => {
  const app = await startSpeakersApp();
  void app.services.speakers.setMasterVolume(20);
  expect(app.getState().masterVolume).toBe(20);
});

test('a drag sends only its latest value after the request in flight', async () => {
  const app = await startSpeakersApp();
  const releaseRequest = app.player.faults.stall('setproperty');
  void app.services.speakers.setMasterVolume(50);
  await waitUntil(() => app.player.getRequests('setproperty').length > 0);
  for (const volume of [45, 40, 35]) void app.services.speakers.setMasterVolume(volume);
  releaseRequest();
  await app.setMaster(30);

  const targets = app.player.getRequests('setproperty').map(({ target }) => target);
  expect(targets.map((target) => /volume=(\d+)/.exec(target)[1])).toEqual(['50', '30']);
});

test('a refused change rolls back and says so', async () => {
  const app = await startSpeakersApp();
  app.player.faults.replaceReply('setproperty', { status: 500 });
  expect(await app.setMaster(20)).toBe(false);
  expect(app.getState().masterVolume).toBe(60);
  expect(app.noticeMessages).toEqual(['The player couldn’t do that.']);
});

describe.each(['itunes12', 'owntone'])('the balance on %s', (profile) => {
  /** Any change of a speaker makes a player recompute its percentages, all to 100 at volume 0. */
  const flattenBalance = (app) => app.player.setSpeakerLevel('Kitchen', 0);

  test('returns on unmute without overshoot after the player flattened it', async () => {
    const app = await startSpeakersApp({ profile });
    await app.setMuted(true);
    expect(app.getLevels()).toEqual({ Computer: 0, Kitchen: 0 });
    flattenBalance(app);
    await app.setMuted(false);
    expect(app.getLevels()).toEqual({ Computer: 60, Kitchen: 30 });
    expect(app.getPeakLevel('Kitchen')).toBe(30);
  });

  test('returns on unmute after a restart of the app', async () => {
    const app = await startSpeakersApp({ profile });
    await app.setMuted(true);
    await app.restartApp(() => flattenBalance(app));
    await app.setMuted(false);
    expect(app.getLevels()).toEqual({ Computer: 60, Kitchen: 30 });
  });

  test('survives a slow drag through 0', async () => {
    const app = await startSpeakersApp({ profile });
    await app.setMaster(0);
    flattenBalance(app);
    for (let volume = 1; volume <= 60; volume++) await app.setMaster(volume);
    expect(Math.abs(app.getLevels().Kitchen - 30)).toBeLessThanOrEqual(1);
  });

  test('does not drift over many changes that return to the same levels', async () => {
    const app = await startSpeakersApp({ profile });
    await app.setLevel('Kitchen', 35);
    for (let cycle = 0; cycle < 20; cycle++) {
      await app.setMaster(70 + cycle);
      await app.setMaster(60);
      await app.setLevel('Computer', 10);
      await app.setLevel('Computer', 60);
    }
    expect(app.getLevels()).toEqual({ Computer: 60, Kitchen: 35 });
  });

  test('includes a speaker that was switched on while muted, which stays silent until then', async () => {
    const app = await startSpeakersApp({ profile });
    await app.setMuted(true);
    await app.setActive('Bedroom', true);
    expect(app.getPeakLevel('Bedroom')).toBe(0);
    await app.setMuted(false);
    expect(app.getLevels()).toEqual({ Computer: 60, Kitchen: 30, Bedroom: 45 });
  });
});

test('unmute restores the volume after a mute whose reply was lost', async () => {
  const app = await startSpeakersApp();
  app.player.faults.dropReply('setproperty', { times: 1 });
  await app.setMuted(true);
  await waitUntil(() => app.getState().masterVolume === 0);
  await app.setMuted(false);
  expect(app.getLevels()).toEqual({ Computer: 60, Kitchen: 30 });
});

describe('after a stall', () => {
  async function pressDuringStall(app, direction) {
    const releaseRequests = app.player.faults.stall('getspeakers');
    const results = [];
    for (let press = 0; press < 5; press++) {
      results.push(app.services.speakers.stepMasterVolume(direction));
      await jest.advanceTimersByTimeAsync(1000);
    }
    releaseRequests();
    return waitForPromise(Promise.all(results));
  }

  test('no waiting raise is sent', async () => {
    const app = await startSpeakersApp();
    expect(await pressDuringStall(app, 1)).toEqual(times(5, () => false));
    expect(app.getPeakLevel('Computer')).toBe(60);
    expect(app.noticeMessages.at(-1)).toMatch(/didn’t turn anything up/);
  });

  test('every waiting decrease is sent', async () => {
    const app = await startSpeakersApp();
    await pressDuringStall(app, -1);
    expect(app.getLevels().Computer).toBe(35);
  });
});

test('a waiting change does not follow the user to another server', async () => {
  const app = await startSpeakersApp();
  const second = await app.addPairedPlayer();
  const result = app.services.speakers.setMasterVolume(100);
  app.services.session.connect(second.serverId);
  expect(await waitForPromise(result)).toBe(false);
  await waitUntil(() => app.getState().masterVolume === 50);
  expect(second.player.getRequests('setproperty')).toEqual([]);
});

test('an idle minute on Rhythmbox costs few reads and no store update', async () => {
  const app = await startSpeakersApp({ profile: 'rhythmbox' });
  const listener = jest.fn();
  app.services.speakers.store.subscribe(listener);
  app.player.playAlbum('Low Tide Almanac');
  app.clearLog();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.player.getRequests('playstatusupdate').length).toBeGreaterThan(30);
  expect(app.player.getRequests('getspeakers').length).toBeLessThanOrEqual(7);
  expect(listener).not.toHaveBeenCalled();
});

test('a change in the background lets the session suspend again', async () => {
  const app = await startSpeakersApp({
    beforeLaunch: ({ device }) => device.lifecycle.setForeground(false),
  });
  expect(await app.setMaster(40)).toBe(true);
  await app.waitForSession({ state: 'suspended' });
  app.clearLog();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.player.requests).toEqual([]);
});
