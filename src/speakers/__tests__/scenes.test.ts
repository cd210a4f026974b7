import { isSceneCurrent } from '@/speakers/scene';

import { getActiveLevels, startSpeakersApp } from './start-speakers-app';

/** Saves Kitchen at 50 and Bedroom at 20 as Dinner, then plays Computer at 80 and Bedroom at 60. */
async function startWithScene(options) {
  const speakers = [
    { name: 'Computer' },
    { name: 'Kitchen', isActive: true, level: 50 },
    { name: 'Bedroom', isActive: true, level: 20 },
  ];
  const app = await startSpeakersApp({ speakers, ...options });
  app.services.speakers.saveScene('Dinner');
  await app.setActive('Computer', true);
  await app.setActive('Kitchen', false);
  await app.setLevel('Computer', 80);
  await app.setLevel('Bedroom', 60);
  app.clearLog();
  return app;
}

function isDinnerCurrent(app) {
  return isSceneCurrent(app.getScene('Dinner'), app.getState().speakers, app.getState().caps);
}

const getSceneNames = (app) => app.getState().scenes.map(({ name }) => name);

describe.each(['itunes12', 'owntone'])('recalling a scene on %s', (profile) => {
  test('restores its speakers and levels, and makes it current', async () => {
    const app = await startWithScene({ profile });
    expect(isDinnerCurrent(app)).toBe(false);
    expect(await app.recallScene('Dinner')).toBe(true);
    expect(app.getLevels()).toEqual({ Kitchen: 50, Bedroom: 20 });
    expect(isDinnerCurrent(app)).toBe(true);
  });

  test('lowers before it raises', async () => {
    const app = await startWithScene({ profile });
    await app.recallScene('Dinner');
    const firstRaise = app.player.speakerLog
      .map(getActiveLevels)
      .find(({ Kitchen }) => Kitchen > 0);
    expect(firstRaise).toEqual({ Kitchen: 50, Bedroom: 20 });
  });

  test('obeys a cap that was set after it was saved', async () => {
    const app = await startWithScene({ profile });
    await app.setCap('Kitchen', 25);
    await app.recallScene('Dinner');
    expect(app.getPeakLevel('Kitchen')).toBe(25);
    expect(isDinnerCurrent(app)).toBe(true);
  });

  test('names a missing speaker and applies the rest', async () => {
    const app = await startWithScene({ profile });
    app.player.removeSpeaker('Kitchen');
    expect(await app.recallScene('Dinner')).toBe(false);
    expect(app.getLevels()).toEqual({ Bedroom: 20 });
    expect(app.noticeMessages.at(-1)).toBe('Kitchen isn’t available.');
  });

  test('changes nothing when all its speakers are missing', async () => {
    const app = await startWithScene({ profile });
    app.player.removeSpeaker('Kitchen');
    app.player.removeSpeaker('Bedroom');
    await app.recallScene('Dinner');
    expect(app.getLevels()).toEqual({ Computer: 80 });
    expect(app.noticeMessages.at(-1)).toBe('Kitchen, Bedroom aren’t available.');
  });

  test('keeps the previous speaker on when all its speakers refuse', async () => {
    const app = await startWithScene({ profile });
    app.player.setSpeakerFailure('Kitchen', 'refuses');
    app.player.setSpeakerFailure('Bedroom', 'refuses');
    await app.recallScene('Dinner');
    expect(Object.keys(app.getLevels())).toEqual(['Computer']);
  });
});

test.each(['Dinner', ' dinner ', 'DÍNNER'])('the name "%s" is a duplicate', async (name) => {
  const app = await startWithScene();
  expect(app.services.speakers.validateSceneName(name)).toBe(
    'You already have a scene called “Dinner”.',
  );
});

test('a rename may change only the case, and drops stray spaces', async () => {
  const app = await startWithScene();
  app.services.speakers.renameScene(app.getScene('Dinner'), ' DINNER ');
  expect(getSceneNames(app)).toEqual(['DINNER']);
});

test('an update takes the current speakers and levels', async () => {
  const app = await startWithScene();
  app.services.speakers.updateScene(app.getScene('Dinner'));
  expect(app.getScene('Dinner').speakers).toMatchObject([
    { name: 'Computer', volume: 80 },
    { name: 'Bedroom', volume: 60 },
  ]);
});

test.each(['updateScene', 'deleteScene'])('Undo reverts %s', async (command) => {
  const app = await startWithScene();
  const scene = app.getScene('Dinner');
  app.services.speakers[command](scene);
  expect(app.getState().scenes).not.toEqual([scene]);
  await app.pressNoticeAction();
  expect(app.getState().scenes).toEqual([scene]);
});

test('Undo after a server switch restores the scene to its own server', async () => {
  const app = await startWithScene();
  const second = await app.addPairedPlayer();
  app.services.speakers.deleteScene(app.getScene('Dinner'));
  app.services.session.connect(second.serverId);
  await app.pressNoticeAction();
  expect(getSceneNames(app)).toEqual([]);
  app.services.session.connect(app.serverId);
  expect(getSceneNames(app)).toEqual(['Dinner']);
});

test('a stored scene with an invalid level is skipped, and the others survive a restart', async () => {
  const app = await startWithScene();
  const invalid = { id: '1', name: 'Loud', speakers: [{ id: '0', name: 'Computer', volume: 900 }] };
  const key = `scenes:v1:${app.serverId}/1`;
  await app.restartApp(() => app.device.storage.setItem(key, JSON.stringify(invalid)));
  await app.refreshSpeakers();
  expect(getSceneNames(app)).toEqual(['Dinner']);
});

test('forgetting a server deletes its scenes, caps and last levels', async () => {
  const app = await startWithScene();
  await app.setCap('Kitchen', 25);
  app.services.servers.forgetServer(app.serverId);
  await jest.advanceTimersByTimeAsync(5000);
  const keys = await app.device.storage.getAllKeys();
  expect(keys.filter((key) => key.includes(app.serverId))).toEqual([]);
});
