import { omit } from 'es-toolkit/object';
import * as fc from 'fast-check';

import { findRitual } from '@/content/rituals';
import { listLocalDates } from '@/lib/domain/localDate';
import { analysisResultSchema } from '@/lib/domain/report';
import { buildDump, buildHijack, buildRitualLog, buildRitualLogs } from '@/tests/support/records';

import { analyzePatterns } from './analyzePatterns';
import { listIds } from './journal';

const PERIOD = { periodStart: '2027-02-01', periodEnd: '2027-03-02' };
const DATES = listLocalDates(PERIOD.periodStart, PERIOD.periodEnd);

function analyze(fields) {
  return analyzePatterns({
    ritualLogs: [],
    hijacks: [],
    dumps: [],
    assignments: [],
    ...PERIOD,
    ...fields,
  });
}

function buildDailyHijacks(count, fields = {}) {
  return DATES.slice(0, count).map((localDate) => buildHijack({ localDate, ...fields }));
}

describe('triggers', () => {
  test('counts and cites every wording of a trigger', () => {
    const hijacks = ['late email', 'Late emails!', 'late email'].map((trigger, index) =>
      buildHijack({ trigger, localDate: DATES[index] }),
    );
    expect(analyze({ hijacks }).triggers).toEqual([
      { label: 'late email', count: 3, entryIds: listIds(hijacks) },
    ]);
  });

  test('ignores a hijack outside the period', () => {
    expect(analyze({ hijacks: [buildHijack({ localDate: '2027-01-31' })] }).triggers).toEqual([]);
  });
});

describe('loops', () => {
  test('reports a repeated chain with its counts', () => {
    const repeats = buildDailyHijacks(3, { behaviour: 'scrolling', aftermath: 'up late' });
    const hijacks = [...repeats, buildHijack({ behaviour: 'snacking' })];
    expect(analyze({ hijacks }).loops).toEqual([
      {
        kind: 'chain',
        steps: [
          { role: 'trigger', label: 'late email' },
          { role: 'behaviour', label: 'scrolling' },
          { role: 'aftermath', label: 'up late' },
        ],
        description:
          '3 times out of 4, “late email” led to “scrolling”. All of those ended in “up late”.',
        entryIds: listIds(repeats),
      },
    ]);
  });

  test('leaves a one-off aftermath out of a chain', () => {
    const hijacks = [...buildDailyHijacks(2), buildHijack({ aftermath: 'up late' })];
    expect(analyze({ hijacks }).loops[0].steps).toHaveLength(2);
  });

  test.each([
    ['10:00', [['late email', 'guilt']]],
    ['11:01', []],
  ])('after an 08:00 hijack, a daily one at %s gives the cascades %j', (localTime, expected) => {
    const hijacks = [
      ...buildDailyHijacks(3),
      ...buildDailyHijacks(3, { trigger: 'guilt', localTime }),
    ];
    const cascades = analyze({ hijacks }).loops.filter((loop) => loop.kind === 'cascade');
    expect(cascades.map(({ steps }) => steps.map((step) => step.label))).toEqual(expected);
  });
});

describe('ritual effects', () => {
  test('case 7: logs 2→4 and 3→4 and a dump with no mood give an avgMoodDelta of 1.5', () => {
    const ritualLogs = [
      buildRitualLog({ localDate: '2027-02-08', moodBefore: 2, moodAfter: 4 }),
      buildRitualLog({ localDate: '2027-02-09', moodBefore: 3, moodAfter: 4 }),
    ];
    const dumps = [buildDump({ localDate: '2027-02-09', mood: null })];
    expect(analyze({ ritualLogs, dumps }).ritualEffects).toMatchObject([
      { avgMoodDelta: 1.5, logCount: 2, entryIds: listIds(ritualLogs) },
    ]);
  });

  test('compares the days after a ritual with the days after going without it', () => {
    const ritualLogs = buildRitualLogs('2027-02-26', '2027-02-27', ['evening']);
    const hijacks = ['2027-02-27', '2027-03-01', '2027-03-01', '2027-03-02'].map((localDate) =>
      buildHijack({ localDate }),
    );
    expect(analyze({ ritualLogs, hijacks }).ritualEffects).toMatchObject([
      { dayCountWith: 2, hijacksNextDay: 0.5, dayCountWithout: 2, hijacksNextDayWithout: 1.5 },
    ]);
  });

  test('has no next-day sample for a ritual first done on the last day', () => {
    const ritualLogs = [buildRitualLog({ localDate: PERIOD.periodEnd })];
    expect(analyze({ ritualLogs }).ritualEffects).toMatchObject([
      { dayCountWith: 0, hijacksNextDay: 0, dayCountWithout: 0, hijacksNextDayWithout: null },
    ]);
  });
});

describe('suggestion', () => {
  test("quotes the member's trigger and names a library ritual", () => {
    const { suggestion, suggestedPlan } = analyze({ hijacks: buildDailyHijacks(3) });
    expect(suggestion).toBe(
      'If “late email” comes up, then I do The long exhale before anything else.',
    );
    expect(suggestedPlan.trigger).toBe('late email');
    expect(suggestedPlan.action).toContain(findRitual(suggestedPlan.ritualId).title);
  });

  test('answers a cascade with a ritual for after the first hijack', () => {
    const hijacks = ['scrolling', 'snacking', 'shopping'].flatMap((behaviour, index) => [
      buildHijack({ localDate: DATES[index], localTime: '08:00', behaviour }),
      buildHijack({ localDate: DATES[index], localTime: '09:00', trigger: behaviour }),
    ]);
    expect(analyze({ hijacks }).suggestion).toMatch(/^If “late email” gets me, .*On your own side/);
  });

  test('offers no plan without a hijack', () => {
    expect(analyze({ ritualLogs: [buildRitualLog()] }).suggestedPlan).toBeNull();
  });
});

describe('empty sections', () => {
  test('every section of an empty journal has too little data', () => {
    const reasons = Object.values(analyze({}).emptySections).map((section) => section.reason);
    expect(reasons).toEqual(Array(4).fill('tooLittleData'));
  });

  test('enough unrelated hijacks have no pattern', () => {
    const hijacks = DATES.map((localDate, index) =>
      buildHijack({ localDate, localTime: `${10 + (index % 14)}:00`, behaviour: `act ${index}` }),
    );
    expect(analyze({ hijacks }).emptySections).toMatchObject({
      loops: { reason: 'noPattern' },
      blindSpots: { reason: 'noPattern' },
    });
  });
});

test('the order of the entries does not change the result', () => {
  const hijacks = [...buildDailyHijacks(9), ...buildDailyHijacks(9, { trigger: 'rent' })];
  expect(analyze({ hijacks: [...hijacks].reverse() })).toEqual(analyze({ hijacks }));
});

test('an absent optional field is read as an empty one', () => {
  const hijacks = buildDailyHijacks(5, { intensity: 5 });
  const dumps = DATES.slice(0, 5).map((localDate) => buildDump({ localDate }));
  const sparseEntries = {
    hijacks: hijacks.map((hijack) => omit(hijack, ['aftermath', 'tags'])),
    dumps: dumps.map((dump) => omit(dump, ['mood'])),
  };
  expect(analyze(sparseEntries)).toEqual(analyze({ hijacks, dumps }));
});

test('any wording gives a valid result', () => {
  const anyText = fc.string({ unit: 'grapheme', minLength: 1 }).filter((text) => text.trim());
  fc.assert(
    fc.property(anyText, anyText, fc.nat(7), (trigger, otherText, hijackCount) => {
      const hijacks = buildDailyHijacks(hijackCount, { trigger, behaviour: otherText });
      const dumps = DATES.slice(0, 3).map((localDate) =>
        buildDump({ localDate, plainText: otherText }),
      );
      expect(analysisResultSchema.safeParse(analyze({ hijacks, dumps })).error).toBeUndefined();
    }),
  );
});
