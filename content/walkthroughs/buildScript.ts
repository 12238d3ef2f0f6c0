import type { BreathPhase, WalkthroughScript } from '@/lib/domain/walkthrough';

import type { BreathPattern } from './breathPatterns';

interface PacedBreathing {
  pattern: BreathPattern;
  startSec: number;
  cycleCount: number;
}

/** The compact form in which a script is written. */
export interface ScriptDefinition {
  ritualId: string;
  durationSec: number;
  breathing?: PacedBreathing;
  cues: [startSec: number, text: string][];
}

function listBreathPhases({ pattern, startSec, cycleCount }: PacedBreathing): BreathPhase[] {
  const phases: BreathPhase[] = [];
  let phaseStartSec = startSec;
  for (let cycleIndex = 0; cycleIndex < cycleCount; cycleIndex += 1) {
    for (const phase of pattern) {
      phases.push({ ...phase, startSec: phaseStartSec });
      phaseStartSec += phase.durationSec;
    }
  }
  return phases;
}

export function buildScript(definition: ScriptDefinition): WalkthroughScript {
  const { ritualId, durationSec, breathing, cues } = definition;
  return {
    ritualId,
    durationSec,
    cues: cues.map(([startSec, text]) => ({ startSec, text })),
    breaths: breathing ? listBreathPhases(breathing) : [],
  };
}
