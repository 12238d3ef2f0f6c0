import { mixWalkthrough } from './mix';
import { computeRms, toSampleCount } from './samples';

const script = { ritualId: 'example', durationSec: 5, cues: [], breaths: [] };

function buildSilentCue({ startSec, durationSec }) {
  return { startSec, text: 'Sit down.', samples: new Float32Array(toSampleCount(durationSec)) };
}

function measureLevelDb(samples, startSec, endSec) {
  const segment = samples.subarray(toSampleCount(startSec), toSampleCount(endSec));
  return 20 * Math.log10(computeRms(segment));
}

test('lowers the bed by 12 dB during a cue', () => {
  const bed = mixWalkthrough(script, []);
  const mix = mixWalkthrough(script, [buildSilentCue({ startSec: 1, durationSec: 1 })]);

  expect(measureLevelDb(mix, 1, 2) - measureLevelDb(bed, 1, 2)).toBeCloseTo(-12);
});

test('restores the bed after a cue', () => {
  const bed = mixWalkthrough(script, []);
  const mix = mixWalkthrough(script, [buildSilentCue({ startSec: 1, durationSec: 1 })]);

  expect(measureLevelDb(mix, 4, 5)).toBeCloseTo(measureLevelDb(bed, 4, 5));
});

test('throws when a cue overruns the next', () => {
  const cues = [
    buildSilentCue({ startSec: 1, durationSec: 1.5 }),
    buildSilentCue({ startSec: 2, durationSec: 1 }),
  ];

  expect(() => mixWalkthrough(script, cues)).toThrow(
    'example: cue "Sit down." ends at 2.50 s; expected at most 2 s',
  );
});

test('throws when the last cue overruns the script', () => {
  const cues = [buildSilentCue({ startSec: 4, durationSec: 2 })];

  expect(() => mixWalkthrough(script, cues)).toThrow('ends at 6.00 s; expected at most 5 s');
});
