import fc from 'fast-check';

import { getFuzzOptions } from '@dev/testing/fuzz-options';
import { waitForPromise } from '@dev/testing/wait-until';

import { startQueueApp, UP_NEXT_PROFILES } from './start-queue-app';

const UNDO_MERGE_WINDOW_MS = 10_000;

// The model is an array of titles, indexed by position: 0 is the loaded track.
const formatModel = ([loadedTitle, ...titles]) => `${loadedTitle}|${titles.join('')}`;
const readModel = (app) => [...app.getPlayerQueue().replace('|', '')];
const toPosition = (model, seed) => 1 + (seed % (model.length - 1));
const removeTitle = (model, position) => model.toSpliced(position, 1);
const moveTitle = (model, from, to) => removeTitle(model, from).toSpliced(to, 0, model[from]);

/** Each starts a command and returns it with the model that the user expects. */
const USER_EDITS = {
  remove: (app, model, { from }) => [app.removeAt(from - 1), removeTitle(model, from)],
  move: (app, model, { from, to }) => [app.moveTo(from - 1, to - 1), moveTitle(model, from, to)],
  clear: (app, model) => [app.queue.clearQueue(), model.slice(0, 1)],
  jump: (app, model, { from }) => [app.queue.playRow(app.getRows()[from - 1]), model.slice(from)],
  play: (app, _model, { titles }) => [app.playTitles(titles.slice(0, 2)), titles.slice(0, 2)],
  playNext: (app, model, { titles }) => [
    app.playTitles(titles, 'next'),
    model.toSpliced(1, 0, ...titles),
  ],
};

const PLAYER_CHANGES = {
  endTrack: (player) => player.endTrack(),
  remove: (player, { from }) => player.removeFromQueue(from),
  move: (player, { from, to }) => player.moveInQueue(from, to),
  playNext: (player, { titles }) => player.playNext(titles.slice(0, 1)),
  append: (player, { titles }) => player.addToQueue(titles),
};

// Five titles make duplicates frequent.
const titlesArbitrary = fc.array(fc.constantFrom(...'ABCDE'), { minLength: 6, maxLength: 10 });
const createActionArbitrary = (...types) =>
  fc.record({
    type: fc.constantFrom(...types),
    from: fc.nat(30),
    to: fc.nat(30),
    titles: titlesArbitrary,
  });
const createBurstArbitrary = (...types) =>
  fc.array(createActionArbitrary(...types), { minLength: 1, maxLength: 3 });
const playerChangeArbitrary = createActionArbitrary(...Object.keys(PLAYER_CHANGES));

/** The `edits` of one step start together, as quick gestures do. */
const stepArbitrary = fc.oneof(
  fc.record({ playerChange: playerChangeArbitrary }),
  fc.record({ edits: createBurstArbitrary('remove', 'move') }),
  fc.record({ edits: fc.tuple(createActionArbitrary('playNext')) }),
  fc.record({ edits: createBurstArbitrary('remove'), isUndone: fc.boolean() }),
  fc.record({ edits: createBurstArbitrary('play'), isUndone: fc.boolean() }),
  fc.record({ edits: fc.tuple(createActionArbitrary('clear', 'jump')), isUndone: fc.boolean() }),
);

function resolvePositions(model, action) {
  return { ...action, from: toPosition(model, action.from), to: toPosition(model, action.to) };
}

async function resetPlayer(app, titles, { isShuffled = false, isPaused = false } = {}) {
  app.player.setShuffle(false);
  app.player.playTracks(titles);
  app.player.setShuffle(isShuffled);
  await jest.advanceTimersByTimeAsync(UNDO_MERGE_WINDOW_MS);
  if (isPaused) app.player.pause();
}

async function runEdits(app, { edits, isUndone }) {
  const originalModel = readModel(app);
  const { state, shuffle } = app.player.getPlayback();
  let expectedModel = originalModel;
  const commands = [];
  for (const edit of edits) {
    const positions = resolvePositions(expectedModel, edit);
    const [command, model] = USER_EDITS[edit.type](app, expectedModel, positions);
    commands.push(command);
    expectedModel = model;
  }
  await waitForPromise(Promise.all(commands));
  expect(app.getPlayerQueue()).toBe(formatModel(expectedModel));
  if (!isUndone) return;
  await app.pressNoticeAction();
  expect(app.getPlayerQueue()).toBe(formatModel(originalModel));
  expect(app.player.getPlayback()).toMatchObject({ state, shuffle });
}

describe.each(UP_NEXT_PROFILES)('the model on %s', (profile) => {
  test('agrees with the player and the screen after every step', async () => {
    const app = await startQueueApp(profile, 'A');
    const modesArbitrary = fc.record({ isShuffled: fc.boolean(), isPaused: fc.boolean() });
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 8 });

    async function runSteps(titles, modes, steps) {
      await resetPlayer(app, titles, modes);
      for (const { playerChange, ...editStep } of steps) {
        if (readModel(app).length < 5) app.player.addToQueue(titles);
        await jest.advanceTimersByTimeAsync(UNDO_MERGE_WINDOW_MS);
        expect(app.getDisplayedTitles()).toBe(readModel(app).slice(1).join(''));
        if (playerChange) {
          PLAYER_CHANGES[playerChange.type](
            app.player,
            resolvePositions(readModel(app), playerChange),
          );
        } else {
          await runEdits(app, editStep);
        }
      }
    }

    await fc.assert(
      fc.asyncProperty(titlesArbitrary, modesArbitrary, stepsArbitrary, runSteps),
      getFuzzOptions(20),
    );
  });

  test('a removal that loses a race removes the selected row and no other', async () => {
    const app = await startQueueApp(profile, 'A');
    const model = [...'ABCDEFGH'];

    async function runRace(positionSeed, change) {
      const position = toPosition(model, positionSeed);
      await resetPlayer(app, model);
      let changedModel;
      await app.raceCommand(
        () => app.removeAt(position - 1),
        () => {
          PLAYER_CHANGES[change.type](app.player, {
            ...resolvePositions(model, change),
            titles: ['X'],
          });
          changedModel = readModel(app);
        },
      );
      // No read shows a row that is added and removed between two reads, and a row that is moved
      // to the end and removed there reads as if the other remote had removed it.
      fc.pre(changedModel[position] !== 'X');
      fc.pre(change.type !== 'move' || position < model.length - 1);
      // Removing the following row reads as removing the same row, and that row is restored.
      fc.pre(change.type !== 'remove' || toPosition(model, change.from) !== position + 1);
      const expectedModel = changedModel.filter(
        (title, index) => index === 0 || title !== model[position],
      );
      expect(app.getPlayerQueue()).toBe(formatModel(expectedModel));
    }

    await fc.assert(
      fc.asyncProperty(fc.nat(30), playerChangeArbitrary, runRace),
      getFuzzOptions(40),
    );
  });

  test('a move that loses a race to the end of the track reorders no other row', async () => {
    const app = await startQueueApp(profile, 'A');
    const model = [...'ABCDEFGH'];
    const positionArbitrary = fc.integer({ min: 1, max: model.length - 1 });

    async function runRace(from, to) {
      fc.pre(from !== to);
      await resetPlayer(app, model);
      await app.raceCommand(() => app.moveTo(from - 1, to - 1), app.player.endTrack);
      const expectedTitles = moveTitle(model, from, to).filter((title) => !'AB'.includes(title));
      expect(app.getPlayerQueue()).toBe(formatModel(['B', ...expectedTitles]));
    }

    await fc.assert(
      fc.asyncProperty(positionArbitrary, positionArbitrary, runRace),
      getFuzzOptions(30),
    );
  });
});
