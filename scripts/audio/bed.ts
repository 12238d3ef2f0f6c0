import { sumBy } from 'es-toolkit';

import { computeFadeGain, computeSine, generateSamples, normalizeRms } from './samples';

const BED_LEVEL_DB = -31;
const FADE_IN_SEC = 1;
const FADE_OUT_SEC = 3;

/** A D major chord. The swell periods are distinct primes, so the blend does not repeat. */
const PARTIALS = [
  { frequencyHz: 110, gain: 0.6, swellPeriodSec: 29 },
  { frequencyHz: 146.83, gain: 1, swellPeriodSec: 23 },
  { frequencyHz: 220, gain: 0.8, swellPeriodSec: 19 },
  { frequencyHz: 587.33, gain: 0.1, swellPeriodSec: 31 },
  { frequencyHz: 739.99, gain: 0.05, swellPeriodSec: 37 },
];

/** Returns the background chord that plays under a whole walkthrough. */
export function synthesizeBed(durationSec: number): Float32Array {
  const samples = generateSamples(durationSec, (timeSec) => {
    const chord = sumBy(PARTIALS, ({ frequencyHz, gain, swellPeriodSec }) => {
      const swellGain = 0.7 + 0.3 * computeSine(1 / swellPeriodSec, timeSec);
      return gain * swellGain * computeSine(frequencyHz, timeSec);
    });
    const fadeInGain = computeFadeGain(timeSec, FADE_IN_SEC);
    const fadeOutGain = computeFadeGain(durationSec - timeSec, FADE_OUT_SEC);
    return chord * fadeInGain * fadeOutGain;
  });
  return normalizeRms(samples, BED_LEVEL_DB);
}
