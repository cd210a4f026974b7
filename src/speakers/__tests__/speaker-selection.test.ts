import { waitForPromise, waitUntil } from '@dev/testing/wait-until';

import { startSpeakersApp } from './start-speakers-app';

describe.each(['itunes12', 'owntone'])('on %s', (profile) => {
  test('unchecking the loudest speaker leaves the other at its level', async () => {
    const app = await startSpeakersApp({ profile });
    expect(await app.setActive('Computer', false)).toBe(true);
    expect(app.getLevels()).toEqual({ Kitchen: 30 });
    expect(app.noticeMessages).toEqual([]);
  });

  test('a speaker returns at its own level after all speakers dropped out', async () => {
    const app = await startSpeakersApp({ profile });
    app.player.setSpeakerActive('Kitchen', false);
    app.player.setSpeakerActive('Computer', false);
    await app.setActive('Kitchen', true);
    expect(app.getLevels()).toEqual({ Kitchen: 30 });
  });

  test.each([
    ['refuses', 'Bedroom wouldn’t connect.'],
    ['needsPassword', 'Bedroom needs a password. Enter it on the computer.'],
  ])('a speaker with the failure %s is named', async (failure, message) => {
    const app = await startSpeakersApp({ profile });
    app.player.setSpeakerFailure('Bedroom', failure);
    expect(await app.setActive('Bedroom', true)).toBe(false);
    expect(app.noticeMessages).toEqual([message]);
    expect(app.getLevels()).toEqual({ Computer: 60, Kitchen: 30 });
  });
});

test('checking a speaker keeps one that another remote has just switched on', async () => {
  const app = await startSpeakersApp();
  app.player.setSpeakerActive('Den TV', true);
  await app.setActive('Bedroom', true);
  expect(app.getLevels()).toEqual({ Computer: 60, Kitchen: 30, Bedroom: 45, 'Den TV': 20 });
});

test('the last speaker stays on, and a notice says why', async () => {
  const app = await startSpeakersApp();
  await app.setActive('Computer', false);
  expect(await app.setActive('Kitchen', false)).toBe(false);
  expect(app.getLevels()).toEqual({ Kitchen: 30 });
  expect(app.noticeMessages).toEqual([expect.stringContaining('Kitchen is the only speaker')]);
});

test('a second speaker is switched on after the first took seconds to connect', async () => {
  const app = await startSpeakersApp();
  app.player.faults.delay('setspeakers', 5000, { times: 1 });
  const first = app.services.speakers.setSpeakerActive(app.player.getSpeaker('Bedroom'), true);
  await waitUntil(() => app.player.getRequests('setspeakers').length > 0);
  expect(await app.setActive('Den TV', true)).toBe(true);
  expect(await waitForPromise(first)).toBe(true);
});

test('Retry switches a failed speaker on and clears its failure', async () => {
  const app = await startSpeakersApp();
  app.player.setSpeakerFailure('Bedroom', 'refuses');
  await app.setActive('Bedroom', true);
  app.player.setSpeakerFailure('Bedroom', null);
  await app.pressNoticeAction();
  await waitUntil(() => expect(app.getState().failures).toEqual([]));
  expect(app.getLevels().Bedroom).toBe(45);
});

test('a speaker that drops out is named', async () => {
  const app = await startSpeakersApp();
  app.player.removeSpeaker('Kitchen');
  await waitUntil(() => expect(app.noticeMessages).toEqual(['Kitchen stopped playing.']));
});

test('Retry says that a speaker is still unavailable', async () => {
  const app = await startSpeakersApp();
  app.player.removeSpeaker('Kitchen');
  await app.refreshSpeakers();
  await app.pressNoticeAction();
  await waitUntil(() => expect(app.noticeMessages.at(-1)).toBe('Kitchen isn’t available.'));
});

test('a switch to another speaker on the computer is no dropout', async () => {
  const app = await startSpeakersApp();
  app.player.setSpeakerActive('Bedroom', true);
  app.player.setSpeakerActive('Kitchen', false);
  await app.refreshSpeakers();
  expect(app.noticeMessages).toEqual([]);
});

test('a speaker that was switched off while the app was closed is no dropout', async () => {
  const app = await startSpeakersApp();
  await app.restartApp(() => app.player.setSpeakerActive('Kitchen', false));
  await app.refreshSpeakers();
  expect(app.noticeMessages).toEqual([]);
});

test('a speaker that was switched off with a lost reply is no dropout', async () => {
  const app = await startSpeakersApp();
  app.player.faults.dropReply('setspeakers');
  await app.setActive('Kitchen', false);
  await app.refreshSpeakers();
  expect([app.getLevels(), app.getState().failures]).toEqual([{ Computer: 60 }, []]);
});
