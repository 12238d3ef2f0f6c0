import { sortBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

import { createRandom, type Random } from './random';

const FAMILY_ERROR_RATE = 0.05;
const RANDOM_SEED = 1;
const MAX_SAMPLE_COUNT = 10_000;
const MAX_EXCEEDANCE_COUNT = 100;

/**
 * Estimates how often `sampleStatistic` reaches `observedStatistic`. Sampling stops early when
 * that is frequent (Besag and Clifford's sequential p-value). The seed is fixed.
 */
export function estimatePValue(
  observedStatistic: number,
  sampleStatistic: (random: Random) => number,
): number {
  const random = createRandom(RANDOM_SEED);
  let exceedanceCount = 0;
  for (let sampleCount = 1; sampleCount <= MAX_SAMPLE_COUNT; sampleCount += 1) {
    if (sampleStatistic(random) >= observedStatistic) exceedanceCount += 1;
    if (exceedanceCount === MAX_EXCEEDANCE_COUNT) return exceedanceCount / sampleCount;
  }
  return (exceedanceCount + 1) / (MAX_SAMPLE_COUNT + 1);
}

/** Returns the `tests` that pass the weighted Holm procedure, strongest first. */
export function selectSignificant<T extends { pValue: number; weight: number }>(
  tests: readonly T[],
): T[] {
  const significantTests: T[] = [];
  let remainingWeight = sumBy(tests, (test) => test.weight);
  for (const test of sortBy(tests, [({ pValue, weight }) => pValue / weight])) {
    if (test.pValue > (FAMILY_ERROR_RATE * test.weight) / remainingWeight) break;
    significantTests.push(test);
    remainingWeight -= test.weight;
  }
  return significantTests;
}
