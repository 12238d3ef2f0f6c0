import { MINUTE_MS } from '@/lib/domain/localDate';
import { listReminders } from '@/lib/domain/reminders';
import { buildAssignments, buildProfile } from '@/tests/support/records';

import { planPushes } from './planPushes';

const assignments = buildAssignments('2027-01-01');

function planAt(now, { nextPushAt = now, ...fields } = {}) {
  const settings = buildProfile({ assignments, nextPushAt: Date.parse(nextPushAt), ...fields });
  return planPushes(settings, Date.parse(now));
}

test.each([
  ['Asia/Kolkata', '2027-02-10T01:30Z', '2027-02-10T15:30Z'],
  ['Asia/Kathmandu', '2027-02-10T01:15Z', '2027-02-10T15:15Z'],
  ['America/St_Johns', '2027-02-10T10:30Z', '2027-02-11T00:30Z'],
  ['Pacific/Kiritimati', '2027-02-09T17:00Z', '2027-02-10T07:00Z'],
])('07:00 in %s is %s and is followed by %s', (timezone, morning, evening) => {
  expect(planAt(morning, { timezone })).toEqual({
    dueReminders: [{ slot: 'morning', localDate: '2027-02-10', dueAt: Date.parse(morning) }],
    nextPushAt: Date.parse(evening),
  });
});

describe.each(['UTC', 'America/Los_Angeles'])('on a server in %s', (serverTimeZone) => {
  test.each([
    ['Europe/Berlin', '02:30', '2027-03-26', '2027-03-30'],
    ['Europe/Berlin', '02:30', '2027-10-29', '2027-11-02'],
    ['America/New_York', '02:30', '2027-03-12', '2027-03-16'],
    ['America/New_York', '01:30', '2027-11-05', '2027-11-09'],
    ['America/Santiago', '23:30', '2027-04-01', '2027-04-06'],
    ['America/Santiago', '00:30', '2027-09-03', '2027-09-07'],
    ['Australia/Lord_Howe', '01:45', '2027-04-02', '2027-04-06'],
    ['Australia/Lord_Howe', '02:15', '2027-10-01', '2027-10-05'],
  ])(
    'pushes match a phone in %s at %s from %s to %s',
    (timezone, eveningReminder, startDate, endDate) => {
      const profile = buildProfile({ assignments, timezone, eveningReminder });
      setTimeZone(timezone);
      const expected = listReminders(profile, startDate, endDate);
      setTimeZone(serverTimeZone);

      const pushed = [];
      let nextPushAt = expected[0].dueAt;
      while (nextPushAt <= expected.at(-1).dueAt) {
        const plan = planPushes({ ...profile, nextPushAt }, nextPushAt + MINUTE_MS);
        pushed.push(...plan.dueReminders);
        nextPushAt = plan.nextPushAt;
      }

      expect(pushed).toEqual(expected);
    },
  );
});

test('a reminder before nextPushAt is left to the phone', () => {
  const plan = planAt('2027-02-10T07:30Z', { morningReminder: '07:00', eveningReminder: '07:30' });

  expect(plan.dueReminders).toMatchObject([{ slot: 'evening' }]);
});

test('two reminders at the same time are both due', () => {
  const plan = planAt('2027-02-10T09:00Z', { morningReminder: '09:00', eveningReminder: '09:00' });

  expect(plan.dueReminders).toMatchObject([{ slot: 'morning' }, { slot: 'evening' }]);
});

test('a reminder at 23:58 keeps its date when the run starts after midnight', () => {
  const plan = planAt('2027-02-11T00:00Z', {
    eveningReminder: '23:58',
    nextPushAt: '2027-02-10T23:58Z',
  });

  expect(plan.dueReminders).toMatchObject([{ slot: 'evening', localDate: '2027-02-10' }]);
});

test('reminders more than an hour late are dropped', () => {
  expect(planAt('2027-02-10T08:01Z', { nextPushAt: '2027-02-07T07:00Z' })).toEqual({
    dueReminders: [],
    nextPushAt: Date.parse('2027-02-10T21:00Z'),
  });
});

test('no assigned slot turns pushes off', () => {
  const plan = planAt('2027-02-10T07:00Z', { assignments: [] });

  expect(plan).toEqual({ dueReminders: [], nextPushAt: null });
});
