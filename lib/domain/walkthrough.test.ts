import { getBreathAt, getCaptionAt, getLungFillAt } from './walkthrough';

const inhale = { kind: 'inhale', startSec: 10, durationSec: 4, startFill: 0, endFill: 1 };
const exhale = { kind: 'exhale', startSec: 14, durationSec: 6, startFill: 1, endFill: 0 };
const script = {
  ritualId: 'example',
  durationSec: 120,
  cues: [
    { startSec: 2, text: 'Sit down.' },
    { startSec: 10, text: 'Follow the tone.' },
    { startSec: 110, text: 'Open your eyes.' },
  ],
  breaths: [inhale, exhale],
};

describe('getCaptionAt', () => {
  test('returns the first caption before any cue starts', () => {
    expect(getCaptionAt(script, 0)).toBe('Sit down.');
  });

  test('keeps a caption until the next cue starts', () => {
    expect(getCaptionAt(script, 9.99)).toBe('Sit down.');
    expect(getCaptionAt(script, 10)).toBe('Follow the tone.');
  });

  test('keeps the last caption past the end', () => {
    expect(getCaptionAt(script, 120.1)).toBe('Open your eyes.');
  });
});

describe('getBreathAt', () => {
  test('returns the phase that contains the position', () => {
    expect(getBreathAt(script, 12.5)).toEqual(inhale);
  });

  test('returns the later phase at a boundary', () => {
    expect(getBreathAt(script, 14)).toEqual(exhale);
  });

  test.each([9.99, 20])('returns null at %d s, outside every phase', (positionSec) => {
    expect(getBreathAt(script, positionSec)).toBeNull();
  });
});

describe('getLungFillAt', () => {
  test('increases during an inhale', () => {
    expect(getLungFillAt(inhale, 11)).toBe(0.25);
  });

  test('decreases during an exhale', () => {
    expect(getLungFillAt(exhale, 15.5)).toBe(0.75);
  });

  test('clamps a position outside the phase', () => {
    expect(getLungFillAt(inhale, 9)).toBe(0);
    expect(getLungFillAt(inhale, 15)).toBe(1);
  });
});
