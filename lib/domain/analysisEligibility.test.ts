import { buildDump, buildHijack, buildRitualLogs } from '@/tests/support/records';

import { getAnalysisPeriod, getNextAnalysisAt, hasEnoughEntries } from './analysisEligibility';
import { DAY_MS } from './localDate';

test('the period is the 30 dates that end today', () => {
  expect(getAnalysisPeriod('2027-01-09')).toEqual({
    periodStart: '2026-12-11',
    periodEnd: '2027-01-09',
  });
});

test.each([
  ['2027-01-11', false],
  ['2027-01-12', true],
  ['2027-02-10', true],
  ['2027-02-11', false],
])('on 2027-02-10, a fifth entry dated %s is enough: %s', (localDate, expected) => {
  const entries = {
    ritualLogs: buildRitualLogs('2027-02-01', '2027-02-03', ['morning']),
    dumps: [buildDump({ localDate: '2027-02-01' })],
    hijacks: [buildHijack({ localDate })],
  };
  expect(hasEnoughEntries(entries, getAnalysisPeriod('2027-02-10'))).toBe(expected);
});

test('the first run is available at once', () => {
  expect(getNextAnalysisAt(null, 1_000)).toBeNull();
});

test('the next run is due 24 hours after the last', () => {
  expect(getNextAnalysisAt(1_000, DAY_MS + 999)).toBe(DAY_MS + 1_000);
});

test('a run is available exactly 24 hours after the last', () => {
  expect(getNextAnalysisAt(1_000, DAY_MS + 1_000)).toBeNull();
});
