import type { Cue, WalkthroughScript } from '@/lib/domain/walkthrough';

import { synthesizeBed } from './bed';
import { synthesizeBreathTones } from './breathTones';
import { computeFadeGain, SAMPLE_RATE_HZ, toLinearGain, toSampleCount } from './samples';

const BED_DUCKING_DB = -12;
/** Less than the bed's, so that the breath can still be followed under speech. */
const TONE_DUCKING_DB = -6;
const DUCKING_ATTACK_SEC = 0.4;
const DUCKING_RELEASE_SEC = 1.5;

export interface SpokenCue extends Cue {
  samples: Float32Array;
}

function getEndSec(cue: SpokenCue): number {
  return cue.startSec + cue.samples.length / SAMPLE_RATE_HZ;
}

function assertCuesFit(script: WalkthroughScript, cues: SpokenCue[]): void {
  for (const [index, cue] of cues.entries()) {
    const limitSec = cues.at(index + 1)?.startSec ?? script.durationSec;
    const endSec = getEndSec(cue);
    if (endSec > limitSec) {
      throw new Error(
        `${script.ritualId}: cue "${cue.text}" ends at ${endSec.toFixed(2)} s; expected at most ${limitSec} s`,
      );
    }
  }
}

/** Returns the ducking depth per sample: 1 during a cue, ramping to 0 on either side. */
function buildDuckingEnvelope(cues: SpokenCue[], sampleCount: number): Float32Array {
  const envelope = new Float32Array(sampleCount);
  for (const cue of cues) {
    const attackStartSec = cue.startSec - DUCKING_ATTACK_SEC;
    const releaseEndSec = getEndSec(cue) + DUCKING_RELEASE_SEC;
    const startIndex = Math.max(toSampleCount(attackStartSec), 0);
    const endIndex = Math.min(toSampleCount(releaseEndSec), sampleCount);
    for (let index = startIndex; index < endIndex; index += 1) {
      const timeSec = index / SAMPLE_RATE_HZ;
      const attackGain = computeFadeGain(timeSec - attackStartSec, DUCKING_ATTACK_SEC);
      const releaseGain = computeFadeGain(releaseEndSec - timeSec, DUCKING_RELEASE_SEC);
      envelope[index] = Math.max(envelope[index], attackGain * releaseGain);
    }
  }
  return envelope;
}

/**
 * Returns `cues` mixed over the bed and the breath tones. Throws if a cue overruns the next one or
 * the end of `script`.
 */
export function mixWalkthrough(script: WalkthroughScript, cues: SpokenCue[]): Float32Array {
  assertCuesFit(script, cues);
  const speech = new Float32Array(toSampleCount(script.durationSec));
  for (const cue of cues) {
    speech.set(cue.samples, toSampleCount(cue.startSec));
  }
  const bed = synthesizeBed(script.durationSec);
  const tones = synthesizeBreathTones(script);
  const ducking = buildDuckingEnvelope(cues, speech.length);
  return speech.map(
    (sample, index) =>
      sample +
      bed[index] * toLinearGain(BED_DUCKING_DB * ducking[index]) +
      tones[index] * toLinearGain(TONE_DUCKING_DB * ducking[index]),
  );
}
