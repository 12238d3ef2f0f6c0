import type { BreathPhase } from '@/lib/domain/walkthrough';

/** One breath cycle. It starts and ends with a lung fill of 0. */
export type BreathPattern = Omit<BreathPhase, 'startSec'>[];

/** 16 seconds per cycle. */
export const BOX_BREATH: BreathPattern = [
  { kind: 'inhale', durationSec: 4, startFill: 0, endFill: 1 },
  { kind: 'hold', durationSec: 4, startFill: 1, endFill: 1 },
  { kind: 'exhale', durationSec: 4, startFill: 1, endFill: 0 },
  { kind: 'hold', durationSec: 4, startFill: 0, endFill: 0 },
];

/** 19 seconds per cycle. */
export const FOUR_SEVEN_EIGHT_BREATH: BreathPattern = [
  { kind: 'inhale', durationSec: 4, startFill: 0, endFill: 1 },
  { kind: 'hold', durationSec: 7, startFill: 1, endFill: 1 },
  { kind: 'exhale', durationSec: 8, startFill: 1, endFill: 0 },
];

/** 11 seconds per cycle. */
export const CYCLIC_SIGH: BreathPattern = [
  { kind: 'inhale', durationSec: 3, startFill: 0, endFill: 0.75 },
  { kind: 'topUp', durationSec: 1, startFill: 0.75, endFill: 1 },
  { kind: 'exhale', durationSec: 7, startFill: 1, endFill: 0 },
];

/** 10 seconds per cycle. */
export const SLOW_BREATH: BreathPattern = [
  { kind: 'inhale', durationSec: 4, startFill: 0, endFill: 1 },
  { kind: 'exhale', durationSec: 6, startFill: 1, endFill: 0 },
];
