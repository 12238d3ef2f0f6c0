/** The native rate of flite's `rms` voice. Every track is mono at this rate. */
export const SAMPLE_RATE_HZ = 16_000;

export function toSampleCount(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE_HZ);
}

export function toLinearGain(gainDb: number): number {
  return 10 ** (gainDb / 20);
}

export function generateSamples(
  durationSec: number,
  computeSample: (timeSec: number) => number,
): Float32Array {
  return new Float32Array(toSampleCount(durationSec)).map((_, index) =>
    computeSample(index / SAMPLE_RATE_HZ),
  );
}

export function computeRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/** Returns `samples` scaled to an RMS level of `levelDb` dBFS. */
export function normalizeRms(samples: Float32Array, levelDb: number): Float32Array {
  const gain = toLinearGain(levelDb) / computeRms(samples);
  return samples.map((sample) => sample * gain);
}

/** Returns a raised-cosine ramp: 0 up to `elapsedSec` 0, and 1 from `fadeSec`. */
export function computeFadeGain(elapsedSec: number, fadeSec: number): number {
  if (elapsedSec <= 0) return 0;
  if (elapsedSec >= fadeSec) return 1;
  return (1 - Math.cos((Math.PI * elapsedSec) / fadeSec)) / 2;
}

export function computeSine(frequencyHz: number, timeSec: number): number {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}
