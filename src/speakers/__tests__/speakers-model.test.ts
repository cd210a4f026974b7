import fc from 'fast-check';
import clamp from 'lodash/clamp';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

import { getFuzzOptions } from '@dev/testing/fuzz-options';
import { runCleanups } from '@dev/testing/test-cleanup';
import { waitForPromise } from '@dev/testing/wait-until';

import { getActiveLevels, HOUSE_SPEAKERS, startSpeakersApp } from './start-speakers-app';

const speakerName = fc.constantFrom(...HOUSE_SPEAKERS.map(({ name }) => name));
const anyLevel = fc.integer({ min: 0, max: 100 });
const defineAction = (type, fields) => fc.record({ type: fc.constant(type), ...fields });

const userAction = fc.oneof(
  defineAction('master', { level: anyLevel }),
  defineAction('key', { direction: fc.constantFrom(1, -1) }),
  defineAction('mute', { isMuted: fc.boolean() }),
  defineAction('level', { name: speakerName, level: anyLevel }),
  defineAction('active', { name: speakerName, isActive: fc.boolean() }),
  defineAction('scene', { levels: fc.dictionary(speakerName, anyLevel, { minKeys: 1 }) }),
);
const capAction = defineAction('cap', { name: speakerName, cap: fc.integer({ min: 5, max: 100 }) });
const otherRemoteAction = fc.oneof(
  defineAction('master', { level: anyLevel }),
  defineAction('level', { name: speakerName, level: anyLevel }),
  defineAction('active', { name: speakerName }),
);

function sendAction({ player, services: { speakers } }, action) {
  const speaker = action.name && player.getSpeaker(action.name);
  switch (action.type) {
    case 'master':
      return speakers.setMasterVolume(action.level);
    case 'key':
      return speakers.stepMasterVolume(action.direction);
    case 'mute':
      return speakers.setMuted(action.isMuted);
    case 'level':
      return speakers.setSpeakerVolume(speaker.id, action.level);
    case 'active':
      return speakers.setSpeakerActive(speaker, action.isActive);
    case 'cap':
      return speakers.setVolumeCap(speaker.id, action.cap);
    case 'scene': {
      const entries = Object.entries(action.levels);
      const saved = entries.map(([name, volume]) => ({ ...player.getSpeaker(name), volume }));
      return speakers.recallScene({ id: '1', name: 'Scene', speakers: saved });
    }
  }
}

function applyOnPlayer(player, { type, name, level }) {
  if (type === 'master') player.setVolume(level);
  if (type === 'level') player.setSpeakerLevel(name, level);
  if (type === 'active') player.setSpeakerActive(name, true);
}

/** The levels that the user means, by name. It never reads the player, so any drift adds up. */
function createModel(initialLevels) {
  const caps = {};
  let levels, shares, unmuteVolume;
  const getMaster = () => Math.max(...Object.values(levels));
  const applyCap = (level, name) => Math.min(level, caps[name] ?? 100);

  function setLevels(newLevels) {
    levels = newLevels;
    const weights = getMaster() > 0 ? levels : mapValues(levels, (_, name) => shares[name]);
    const peak = Math.max(...Object.values(weights));
    shares = mapValues(weights, (weight) => weight / peak);
    if (getMaster() > 0) unmuteVolume = undefined;
  }

  function setMaster(volume) {
    const limits = Object.keys(levels).map((name) => applyCap(100, name) / shares[name] + 1e-6);
    const master = clamp(volume, 0, Math.floor(Math.min(...limits)));
    levels = mapValues(shares, (share) => Math.round(share * master + 1e-6));
    if (master > 0) unmuteVolume = undefined;
  }

  function setMuted(isMuted) {
    if (isMuted === (getMaster() === 0)) return;
    if (isMuted) unmuteVolume = getMaster();
    setMaster(isMuted ? 0 : (unmuteVolume ?? 20));
  }

  /** The levels after a change to single speakers. A speaker joins at the level that it shows. */
  function getEditedLevels(action, shownLevel) {
    const { type, name } = action;
    if (type === 'scene') return mapValues(action.levels, applyCap);
    if (type === 'active' && !action.isActive) return omit(levels, name);
    if (type === 'active') return { [name]: applyCap(shownLevel, name), ...levels };
    if (!(name in levels)) return levels;
    const level = type === 'cap' ? Math.min(levels[name], action.cap) : action.level;
    return { ...levels, [name]: applyCap(level, name) };
  }

  setLevels(initialLevels);
  return {
    caps,
    getLevels: () => levels,
    /** Returns false for an edit that leaves nothing audible, since that defines no balance. */
    applyAction(action, shownLevel) {
      if (action.type === 'master') setMaster(action.level);
      else if (action.type === 'key') setMaster(getMaster() + 5 * action.direction);
      else if (action.type === 'mute') setMuted(action.isMuted);
      else {
        const editedLevels = getEditedLevels(action, shownLevel);
        if (!Object.values(editedLevels).some((level) => level > 0)) return false;
        if (!isEqual(editedLevels, levels)) setLevels(editedLevels);
      }
      if (action.type === 'cap') caps[action.name] = action.cap;
      return true;
    },
  };
}

/** The speakers that rose to, or joined at, a level above their cap in any step of `log`. */
function findCapViolations(log, caps) {
  const steps = log.map(getActiveLevels);
  return steps
    .slice(1)
    .flatMap((levels, index) =>
      Object.entries(levels).filter(
        ([name, level]) => level > (caps[name] ?? 100) && level > (steps[index][name] ?? 0),
      ),
    );
}

describe.each(['itunes12', 'owntone'])('random changes on %s', (profile) => {
  async function startApp(isPlaying) {
    const app = await startSpeakersApp({ profile });
    if (isPlaying) app.player.playAlbum('Low Tide Almanac');
    return app;
  }

  test('keep every speaker within 1 of the intended level and at or below its cap', async () => {
    const action = fc.oneof({ arbitrary: userAction, weight: 8 }, capAction);
    const actions = fc.array(action, { maxLength: 40, size: 'max' });
    const property = fc.asyncProperty(fc.boolean(), actions, async (isPlaying, sequence) => {
      const app = await startApp(isPlaying);
      const model = createModel(app.getLevels());
      for (const step of sequence) {
        const shown = app.getState().speakers.find(({ name }) => name === step.name);
        if (!model.applyAction(step, shown?.volume)) continue;
        expect(await waitForPromise(sendAction(app, step))).toBe(true);

        const levels = app.getLevels();
        expect(Object.keys(levels).sort()).toEqual(Object.keys(model.getLevels()).sort());
        for (const [name, expected] of Object.entries(model.getLevels())) {
          expect(levels[name]).toBeGreaterThanOrEqual(expected - 1);
          expect(levels[name]).toBeLessThanOrEqual(Math.min(expected + 1, model.caps[name] ?? 100));
        }
        const { speakerLog } = app.player;
        expect(findCapViolations(speakerLog, model.caps)).toEqual([]);
        speakerLog.splice(0, speakerLog.length - 1);
      }
    });
    await fc.assert(property.afterEach(runCleanups), getFuzzOptions(15));
  });

  test('pass no cap when bursts of changes follow those of another remote', async () => {
    const round = fc.tuple(
      fc.array(otherRemoteAction, { maxLength: 3 }),
      fc.array(userAction, { minLength: 1, maxLength: 4 }),
    );
    const property = fc.asyncProperty(
      fc.boolean(),
      fc.array(capAction, { minLength: 1, maxLength: 4 }),
      fc.array(round, { maxLength: 20, size: 'max' }),
      async (isPlaying, capActions, rounds) => {
        const app = await startApp(isPlaying);
        const { player } = app;
        const caps = Object.fromEntries(capActions.map(({ name, cap }) => [name, cap]));
        for (const action of capActions) await waitForPromise(sendAction(app, action));
        for (const [otherActions, burst] of rounds) {
          for (const action of otherActions) applyOnPlayer(player, action);
          const startIndex = player.speakerLog.length - 1;
          await waitForPromise(Promise.all(burst.map((action) => sendAction(app, action))));
          expect(findCapViolations(player.speakerLog.slice(startIndex), caps)).toEqual([]);
        }
      },
    );
    await fc.assert(property.afterEach(runCleanups), getFuzzOptions(15));
  });
});
