import { windowed } from 'es-toolkit';

import { RITUALS } from '@/content/rituals';
import { getBreathAt, getCaptionAt } from '@/lib/domain/walkthrough';

import { findWalkthrough, WALKTHROUGHS } from './index';

const INSTRUCTION_PREFIXES = {
  inhale: 'Breathe in',
  topUp: 'More',
  hold: 'Hold',
  exhale: 'Breathe out',
};

/** Returns the breath kind that `text` asks for, or undefined if it asks for none. */
function findInstructedKind(text) {
  return Object.keys(INSTRUCTION_PREFIXES).find((kind) =>
    text.startsWith(INSTRUCTION_PREFIXES[kind]),
  );
}

test('has exactly one script per ritual', () => {
  const ritualIds = WALKTHROUGHS.map((script) => script.ritualId);

  expect(ritualIds.sort()).toEqual(RITUALS.map((ritual) => ritual.id).sort());
});

test('returns undefined for an unknown ritual id', () => {
  expect(findWalkthrough('unknown')).toBeUndefined();
});

test('limits 4-7-8 breathing to four cycles', () => {
  const { breaths } = findWalkthrough('lights-down');

  expect(breaths.filter((phase) => phase.kind === 'inhale')).toHaveLength(4);
});

describe.each(RITUALS)('cues of $id', (ritual) => {
  const { cues, durationSec } = findWalkthrough(ritual.id);

  test('span the duration of the ritual', () => {
    expect(durationSec).toBe(ritual.durationSec);
  });

  test('span 2 to 8 whole minutes', () => {
    expect([2, 3, 4, 5, 6, 7, 8]).toContain(durationSec / 60);
  });

  test('ascend from start to end in intervals of at most 45 seconds', () => {
    const timesSec = [0, ...cues.map((cue) => cue.startSec), durationSec];
    const intervalsSec = windowed(timesSec, 2).map(([previous, next]) => next - previous);

    expect(Math.min(...intervalsSec)).toBeGreaterThan(0);
    expect(Math.max(...intervalsSec)).toBeLessThanOrEqual(45);
  });

  test('have at most 80 characters', () => {
    expect(cues.filter((cue) => cue.text.length > 80)).toEqual([]);
  });
});

const pacedScripts = WALKTHROUGHS.filter((script) => script.breaths.length > 0);

describe.each(pacedScripts)('breaths of $ritualId', (script) => {
  test('are continuous in time and lung fill', () => {
    for (const [previous, next] of windowed(script.breaths, 2)) {
      expect(next.startSec).toBe(previous.startSec + previous.durationSec);
      expect(next.startFill).toBe(previous.endFill);
    }
  });

  test('end before the last cue', () => {
    const { startSec, durationSec } = script.breaths.at(-1);

    expect(startSec + durationSec).toBeLessThanOrEqual(script.cues.at(-1).startSec);
  });

  test('start on each spoken breath instruction', () => {
    const instructions = script.cues.filter((cue) => findInstructedKind(cue.text));

    for (const { startSec, text } of instructions) {
      const kind = findInstructedKind(text);
      expect(getBreathAt(script, startSec)).toMatchObject({ kind, startSec });
    }
  });

  test('never contradict the caption', () => {
    const contradictedPhases = script.breaths.filter((phase) => {
      const kind = findInstructedKind(getCaptionAt(script, phase.startSec));
      return kind !== undefined && kind !== phase.kind;
    });

    expect(contradictedPhases).toEqual([]);
  });
});
