import { reconcileMix } from '@/speakers/mix';
import { applyChange } from '@/speakers/mix-change';
import { getMasterLimit } from '@/speakers/volume-caps';

/** Active speakers with the ids "0", "1" and so on, as a player that flattens at 0 lists them. */
function createListing(levels) {
  const masterVolume = Math.max(...levels);
  const speakers = levels.map((volume, index) => ({
    id: String(index),
    active: true,
    volume,
    relativeVolume: masterVolume === 0 ? 100 : Math.round((100 * volume) / masterVolume),
  }));
  return { masterVolume, speakers };
}

const createMix = (levels) => reconcileMix(null, createListing(levels));
const getLevels = ({ speakers }) => speakers.map(({ volume }) => volume);
const setMaster = (mix, volume, caps = {}) => applyChange(mix, { type: 'setMaster', volume }, caps);

describe('getMasterLimit', () => {
  test.each([
    [[60, 30], {}, 100],
    [[60, 30], { 0: 70 }, 70],
    [[60, 30], { 0: 90, 1: 40 }, 80],
    [[60, 30], { 1: 55 }, 100],
    [[60, 0], { 1: 5 }, 100],
  ])('for the levels %j and the caps %j is %i', (levels, caps, expected) => {
    expect(getMasterLimit(createMix(levels), caps).volume).toBe(expected);
  });
});

describe('reconcileMix', () => {
  test('keeps the balance when the listing differs only by rounding', () => {
    const mix = reconcileMix(createMix([80, 20]), createListing([2, 1]));
    expect(getLevels(setMaster(mix, 80))).toEqual([80, 20]);
  });

  test('adopts a balance that was changed on the player', () => {
    expect(getLevels(reconcileMix(createMix([80, 20]), createListing([80, 60])))).toEqual([80, 60]);
  });

  test('forgets the unmute volume once the player is audible', () => {
    const muted = applyChange(createMix([80]), { type: 'setMuted', isMuted: true }, {});
    expect(reconcileMix(muted, createListing([10])).unmuteVolume).toBeNull();
  });
});

describe('applyChange', () => {
  test('hands the master volume to the next speaker when the loudest falls below it', () => {
    const mix = applyChange(
      createMix([80, 40]),
      { type: 'setLevel', speakerId: '0', volume: 20 },
      {},
    );
    expect(mix.masterVolume).toBe(40);
    expect(getLevels(mix)).toEqual([20, 40]);
  });

  test('ignores a raise of a volume that is above its cap already', () => {
    expect(setMaster(createMix([80]), 85, { 0: 50 }).masterVolume).toBe(80);
  });

  test('lowers a volume that is above its cap at least to the cap', () => {
    expect(setMaster(createMix([80]), 75, { 0: 50 }).masterVolume).toBe(50);
  });

  test('unmutes to a quiet volume when no earlier one is known', () => {
    const mix = applyChange(createMix([0]), { type: 'setMuted', isMuted: false }, {});
    expect(mix.masterVolume).toBe(20);
  });

  test('steps up from 0 while muted', () => {
    const muted = applyChange(createMix([80]), { type: 'setMuted', isMuted: true }, {});
    expect(applyChange(muted, { type: 'stepMaster', direction: 1 }, {}).masterVolume).toBe(5);
  });
});
