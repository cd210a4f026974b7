import { getDragValue, getSteppedValue, getTapValue } from '../slider-math';

const volumeRange = { max: 100, limit: 100, step: 5, mode: 'relative' };
const seekRange = { max: 240, limit: 240, step: 10, mode: 'absolute' };

describe('a relative slider', () => {
  it('moves one step on a tap at the far end', () => {
    expect(getTapValue(20, 1, volumeRange)).toBe(25);
  });

  it('moves by the travel of a drag that starts at the far end', () => {
    const touch = { startValue: 20, positionFraction: 1, travelFraction: 0.02 };
    expect(getDragValue(touch, volumeRange)).toBe(22);
  });

  it('stops a drag at the limit', () => {
    const touch = { startValue: 20, positionFraction: 1, travelFraction: 0.8 };
    expect(getDragValue(touch, { ...volumeRange, limit: 60 })).toBe(60);
  });

  it('stops a step at zero', () => {
    expect(getSteppedValue(3, -1, volumeRange)).toBe(0);
  });
});

describe('an absolute slider', () => {
  it('goes to the tapped position', () => {
    expect(getTapValue(10, 0.5, seekRange)).toBe(120);
  });

  it('stays at the start when a drag leaves the track', () => {
    const touch = { startValue: 100, positionFraction: -0.3, travelFraction: -0.7 };
    expect(getDragValue(touch, seekRange)).toBe(0);
  });
});
