/** `topUp` is the short second inhale of a sigh. */
export type BreathKind = 'inhale' | 'topUp' | 'hold' | 'exhale';

export interface BreathPhase {
  kind: BreathKind;
  startSec: number;
  durationSec: number;
  /** Lung fill when the phase starts, from 0 (empty) to 1 (full). */
  startFill: number;
  /** Lung fill when the phase ends. Equals `startFill` in a hold. */
  endFill: number;
}

/** A line that is both spoken and shown as a caption. */
export interface Cue {
  startSec: number;
  text: string;
}

/** The timed script behind a ritual's audio, captions and breathing animation. */
export interface WalkthroughScript {
  ritualId: string;
  durationSec: number;
  /** Ascending by `startSec`. */
  cues: Cue[];
  /** Ascending by `startSec`, without overlap. Breathing is unpaced in the gaps. */
  breaths: BreathPhase[];
}

/**
 * Returns the text of the latest cue started by `positionSec`. Before the first cue it returns that
 * cue's text, so that a player at position 0 has a caption.
 */
export function getCaptionAt(script: WalkthroughScript, positionSec: number): string {
  const latestCue = script.cues.findLast((cue) => cue.startSec <= positionSec);
  return (latestCue ?? script.cues[0]).text;
}

/** Returns the phase that contains `positionSec` (end exclusive), or null if breathing is unpaced. */
export function getBreathAt(script: WalkthroughScript, positionSec: number): BreathPhase | null {
  const phase = script.breaths.find(
    ({ startSec, durationSec }) => startSec <= positionSec && positionSec < startSec + durationSec,
  );
  return phase ?? null;
}

/** Returns the lung fill at `positionSec`, interpolated linearly and clamped to the ends of `phase`. */
export function getLungFillAt(phase: BreathPhase, positionSec: number): number {
  const progress = Math.min(Math.max((positionSec - phase.startSec) / phase.durationSec, 0), 1);
  return phase.startFill + (phase.endFill - phase.startFill) * progress;
}
