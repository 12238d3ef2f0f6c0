import { buildHijack, buildPlan, buildTriggerMerge, buildUrge } from '@/tests/support/records';

import { DAY_MS } from './localDate';
import { computePlanProgress, findActivePlan } from './planProgress';

const plan = buildPlan({ startDate: '2027-02-01', trigger: 'late email' });

function buildProgress(input) {
  const defaults = {
    plan,
    hijacks: [],
    urges: [],
    merges: [],
    accountCreatedAt: 0,
    nowMs: plan.createdAt + 14 * DAY_MS,
  };
  return computePlanProgress({ ...defaults, ...input });
}

test('there is no rate during the first week', () => {
  expect(buildProgress({ nowMs: plan.createdAt + 7 * DAY_MS - 1 }).rateSince).toBeNull();
});

test('the rate counts every wording of the trigger and nothing else', () => {
  const hijacks = ['Late emails', 'slack ping', 'bad sleep'].map((trigger) =>
    buildHijack({ trigger }),
  );
  const merges = [buildTriggerMerge({ sourceTrigger: 'slack ping', targetTrigger: 'late email' })];
  expect(buildProgress({ hijacks, merges }).rateSince).toBe(1);
});

test('the earlier rate covers at most four weeks', () => {
  const hijacks = [
    buildHijack({ localDate: '2027-01-03' }),
    buildHijack({ localDate: '2027-01-04' }),
  ];
  expect(buildProgress({ hijacks }).rateBefore).toBe(0.25);
});

test('weeks before the journal began do not dilute the earlier rate', () => {
  const hijacks = [buildHijack({ localDate: '2027-01-28' })];
  expect(buildProgress({ hijacks, accountCreatedAt: plan.createdAt - 7 * DAY_MS }).rateBefore).toBe(
    1,
  );
});

test('an archived plan stops counting', () => {
  const archivedPlan = { ...plan, archivedAt: plan.createdAt + 7 * DAY_MS };
  const urges = [buildUrge({ localDate: '2027-02-03' }), buildUrge({ localDate: '2027-02-10' })];
  expect(buildProgress({ plan: archivedPlan, urges }).resistedUrgeCount).toBe(1);
});

test('the newest plan for a trigger is the active one', () => {
  const newerPlan = buildPlan({ startDate: '2027-02-05', trigger: 'Late emails' });
  expect(findActivePlan([plan, newerPlan], 'late email', [])).toBe(newerPlan);
});
