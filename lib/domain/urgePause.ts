import type { BreathPhase } from './walkthrough';

export const PAUSE_DURATION_SEC = 60;
const INHALE_SEC = 4;
const EXHALE_SEC = 6;

/** Returns the breath at `elapsedSec` of the pause, or null once the pause is over. */
export function getPauseBreathAt(elapsedSec: number): BreathPhase | null {
  if (elapsedSec >= PAUSE_DURATION_SEC) return null;
  const cycleStartSec = elapsedSec - (elapsedSec % (INHALE_SEC + EXHALE_SEC));
  const exhaleStartSec = cycleStartSec + INHALE_SEC;
  if (elapsedSec < exhaleStartSec) {
    return {
      kind: 'inhale',
      startSec: cycleStartSec,
      durationSec: INHALE_SEC,
      startFill: 0,
      endFill: 1,
    };
  }
  return {
    kind: 'exhale',
    startSec: exhaleStartSec,
    durationSec: EXHALE_SEC,
    startFill: 1,
    endFill: 0,
  };
}
