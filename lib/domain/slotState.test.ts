import { assert, property, record } from 'fast-check';

import { buildAssignments } from '@/tests/support/records';
import {
  DATES,
  journalArbitrary,
  PROPERTY_OPTIONS,
  ritualIdArbitrary,
  slotArbitrary,
  timeArbitrary,
  timeZoneArbitrary,
} from '@/tests/support/slotArbitraries';

import { addAssignment } from './assignments';
import { parseLocalDateTime } from './localDate';
import { buildSlotHistory, getSlotState } from './slotState';

describe.each([
  ['Asia/Kolkata', '2027-02-10', '2027-02-11'],
  ['Europe/Berlin', '2027-03-28', '2027-03-29'],
  ['America/New_York', '2027-11-07', '2027-11-08'],
])('in %s on %s, a slot without a log', (timeZone, localDate, nextDate) => {
  const history = buildSlotHistory([], buildAssignments('2027-01-01'));

  test.each([
    ['morning', `${localDate}T11:59:59`, 'pending'],
    ['morning', `${localDate}T12:00:00`, 'missed'],
    ['evening', `${localDate}T23:59:59`, 'pending'],
    ['evening', `${nextDate}T00:00:00`, 'missed'],
  ])('%s at %s is %s', (slot, now, expectedState) => {
    setTimeZone(timeZone);
    expect(getSlotState(history, slot, localDate, new Date(now))).toBe(expectedState);
  });
});

test('a backdated log turns a missed slot into a done one', () => {
  const history = buildSlotHistory(
    [{ localDate: '2027-02-10', slot: 'morning' }],
    buildAssignments('2027-02-01'),
  );
  expect(getSlotState(history, 'morning', '2027-02-10', new Date('2027-02-11T09:00'))).toBe('done');
});

test('property: changing a ritual never changes the state of any date', () => {
  const changeArbitrary = record({
    slot: slotArbitrary,
    ritualId: ritualIdArbitrary,
    localTime: timeArbitrary,
    timeZone: timeZoneArbitrary,
  });
  const stateProperty = property(
    journalArbitrary,
    changeArbitrary,
    (journal, { slot, ritualId, localTime, timeZone }) => {
      setTimeZone(timeZone);
      const now = parseLocalDateTime(journal.today, localTime);
      const listStates = (assignments) =>
        DATES.map((localDate) =>
          getSlotState(buildSlotHistory(journal.ritualLogs, assignments), slot, localDate, now),
        );

      expect(listStates(addAssignment(journal.assignments, slot, ritualId, now))).toEqual(
        listStates(journal.assignments),
      );
    },
  );
  assert(stateProperty, PROPERTY_OPTIONS);
});
