import { buildAssignments, buildProfile, buildRitualLog } from '@/tests/support/records';

import { parseLocalDateTime, toLocalDate } from './localDate';
import { listReminders, planReminders } from './reminders';
import { getDayPeriod } from './slotHours';
import { buildSlotHistory, getSlotState } from './slotState';

const assignments = buildAssignments('2027-02-01');

function planAt(now, { ritualLogs = [], ...fields } = {}) {
  return planReminders(buildProfile({ assignments, ...fields }), ritualLogs, new Date(now));
}

/** Returns when each local reminder of `slot` is due, in UTC to the minute. */
function listDueTimes(plan, slot) {
  return plan.localReminders
    .filter((reminder) => reminder.slot === slot)
    .map(({ dueAt }) => `${new Date(dueAt).toISOString().slice(0, 16)}Z`);
}

test('schedules both slots on 14 dates', () => {
  const plan = planAt('2027-02-10T06:00');

  expect(plan.localReminders).toHaveLength(28);
  expect(listDueTimes(plan, 'evening').at(-1)).toBe('2027-02-23T21:00Z');
});

test('nextPushAt is the first reminder that is not scheduled', () => {
  expect(planAt('2027-02-10T06:00').nextPushAt).toBe(Date.parse('2027-02-24T07:00Z'));
});

test('nextPushAt stays the same throughout a date', () => {
  expect(planAt('2027-02-10T23:59').nextPushAt).toBe(planAt('2027-02-10T00:00').nextPushAt);
});

test('leaves out a reminder that is due at this instant', () => {
  expect(listDueTimes(planAt('2027-02-10T07:00'), 'morning')[0]).toBe('2027-02-11T07:00Z');
});

test('case 9: a reminder set in Berlin follows the device to Tokyo, once', () => {
  setTimeZone('Asia/Tokyo');

  const plan = planAt('2027-02-10T20:00', { morningReminder: '07:00', timezone: 'Europe/Berlin' });

  expect(listDueTimes(plan, 'morning').slice(0, 2)).toEqual([
    '2027-02-10T22:00Z',
    '2027-02-11T22:00Z',
  ]);
});

test("case 10: a morning done at 06:40 removes today's reminder and keeps tomorrow's", () => {
  const ritualLogs = [buildRitualLog({ localDate: '2027-02-10', slot: 'morning' })];

  const plan = planAt('2027-02-10T06:40', { ritualLogs });

  expect(listDueTimes(plan, 'morning')[0]).toBe('2027-02-11T07:00Z');
  expect(listDueTimes(plan, 'evening')[0]).toBe('2027-02-10T21:00Z');
});

test('case 11: backdating yesterday leaves today pending, with its reminder', () => {
  const now = new Date('2027-02-11T06:30');
  const ritualLogs = [buildRitualLog({ localDate: '2027-02-10', completedAt: now.getTime() })];
  const history = buildSlotHistory(ritualLogs, assignments);

  expect(getSlotState(history, 'morning', '2027-02-11', now)).toBe('pending');
  expect(listDueTimes(planAt(now, { ritualLogs }), 'morning')[0]).toBe('2027-02-11T07:00Z');
});

describe('clock changes in Berlin', () => {
  beforeEach(() => setTimeZone('Europe/Berlin'));

  test('07:00 stays 07:00 when the clocks go forward', () => {
    const dueTimes = listDueTimes(planAt('2027-03-27T06:00'), 'morning');

    expect(dueTimes.slice(0, 2)).toEqual(['2027-03-27T06:00Z', '2027-03-28T05:00Z']);
  });

  test('a skipped 02:30 is due at 03:30', () => {
    const plan = planAt('2027-03-28T00:00', { morningReminder: '02:30' });

    expect(listDueTimes(plan, 'morning')[0]).toBe('2027-03-28T01:30Z');
  });

  test('a repeated 02:30 is due once', () => {
    const dueTimes = listDueTimes(
      planAt('2027-10-31T00:00', { morningReminder: '02:30' }),
      'morning',
    );

    expect(dueTimes.slice(0, 2)).toEqual(['2027-10-31T00:30Z', '2027-11-01T01:30Z']);
  });
});

describe('assignments', () => {
  test('an unassigned slot has no reminder', () => {
    const plan = planAt('2027-02-10T06:00', {
      assignments: buildAssignments('2027-02-01', ['evening']),
    });

    expect(listDueTimes(plan, 'morning')).toEqual([]);
    expect(plan.nextPushAt).toBe(Date.parse('2027-02-24T21:00Z'));
  });

  test('no assigned slot turns both channels off', () => {
    const plan = planAt('2027-02-10T06:00', { assignments: [] });

    expect(plan).toEqual({ localReminders: [], nextPushAt: null });
  });

  test('a slot assigned from tomorrow has no reminder today', () => {
    const plan = planAt('2027-02-10T06:00', { assignments: buildAssignments('2027-02-11') });

    expect(plan.localReminders[0].localDate).toBe('2027-02-11');
  });

  test('reminders end with the assignment', () => {
    const removal = { slot: 'morning', ritualId: null, fromDate: '2027-02-11' };

    const plan = planAt('2027-02-10T06:00', { assignments: [...assignments, removal] });

    expect(listDueTimes(plan, 'morning')).toEqual(['2027-02-10T07:00Z']);
  });
});

describe('an evening reminder after midnight', () => {
  test('belongs to the evening before', () => {
    const plan = planAt('2027-02-11T00:10', { eveningReminder: '00:30' });

    expect(plan.localReminders[0]).toEqual({
      slot: 'evening',
      localDate: '2027-02-10',
      dueAt: Date.parse('2027-02-11T00:30Z'),
    });
  });

  test('is removed by a log made before midnight', () => {
    const ritualLogs = [buildRitualLog({ localDate: '2027-02-10', slot: 'evening' })];

    const plan = planAt('2027-02-10T23:00', { eveningReminder: '00:30', ritualLogs });

    expect(listDueTimes(plan, 'evening')[0]).toBe('2027-02-12T00:30Z');
  });

  test('goes to the server after the last scheduled date', () => {
    const plan = planAt('2027-02-10T06:00', { eveningReminder: '00:30' });

    expect(listDueTimes(plan, 'evening').at(-1)).toBe('2027-02-23T00:30Z');
    expect(plan.nextPushAt).toBe(Date.parse('2027-02-24T00:30Z'));
  });

  test.each([
    ['03:59', 'night', '2027-02-11'],
    ['04:00', 'morning', '2027-02-10'],
  ])('at %s, in the %s period, is due on %s', (eveningReminder, dayPeriod, expectedDate) => {
    const profile = buildProfile({
      assignments: buildAssignments('2027-02-01', ['evening']),
      eveningReminder,
    });

    const [{ dueAt }] = listReminders(profile, '2027-02-10', '2027-02-10');

    expect(getDayPeriod(parseLocalDateTime('2027-02-10', eveningReminder))).toBe(dayPeriod);
    expect(toLocalDate(new Date(dueAt))).toBe(expectedDate);
  });
});
