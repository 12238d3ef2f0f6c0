import { getLungFillAt, type BreathPhase, type WalkthroughScript } from '@/lib/domain/walkthrough';

import {
  computeFadeGain,
  computeSine,
  generateSamples,
  SAMPLE_RATE_HZ,
  toLinearGain,
  toSampleCount,
} from './samples';

// D4 and A4, both in the bed's chord.
const EMPTY_PITCH_HZ = 293.66;
const FULL_PITCH_HZ = 440;

const PEAK_GAIN = toLinearGain(-23);
const GLIDE_ATTACK_SEC = 0.3;
const GLIDE_RELEASE_SEC = 0.5;
const BEAT_ATTACK_SEC = 0.02;
const BEAT_DURATION_SEC = 0.4;

function toPitchHz(lungFill: number): number {
  return EMPTY_PITCH_HZ * (FULL_PITCH_HZ / EMPTY_PITCH_HZ) ** lungFill;
}

function synthesizeGlide(phase: BreathPhase): Float32Array {
  let angleRad = 0;
  return generateSamples(phase.durationSec, (timeSec) => {
    const pitchHz = toPitchHz(getLungFillAt(phase, phase.startSec + timeSec));
    angleRad += (2 * Math.PI * pitchHz) / SAMPLE_RATE_HZ;
    const attackGain = computeFadeGain(timeSec, GLIDE_ATTACK_SEC);
    const releaseGain = computeFadeGain(phase.durationSec - timeSec, GLIDE_RELEASE_SEC);
    return PEAK_GAIN * attackGain * releaseGain * Math.sin(angleRad);
  });
}

function synthesizeBeats(phase: BreathPhase): Float32Array {
  const pitchHz = toPitchHz(phase.startFill);
  return generateSamples(phase.durationSec, (timeSec) => {
    const beatTimeSec = timeSec % 1;
    const attackGain = computeFadeGain(beatTimeSec, BEAT_ATTACK_SEC);
    const decayGain = 1 - computeFadeGain(beatTimeSec, BEAT_DURATION_SEC);
    return PEAK_GAIN * attackGain * decayGain * computeSine(pitchHz, timeSec);
  });
}

/** Returns a track whose pitch follows the lung fill. A hold sounds one beat per second. */
export function synthesizeBreathTones(script: WalkthroughScript): Float32Array {
  const track = new Float32Array(toSampleCount(script.durationSec));
  for (const phase of script.breaths) {
    const samples = phase.kind === 'hold' ? synthesizeBeats(phase) : synthesizeGlide(phase);
    track.set(samples, toSampleCount(phase.startSec));
  }
  return track;
}
