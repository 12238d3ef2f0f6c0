import { buildAssignments } from '@/tests/support/records';

import { findBackdateTarget, findLastNightTarget } from './completionTarget';
import { buildSlotHistory } from './slotState';

const history = buildSlotHistory([], buildAssignments('2027-02-01'));

test.each([
  ['2027-02-11T00:00', '2027-02-10'],
  ['2027-02-11T03:59', '2027-02-10'],
  ['2027-02-11T04:00', undefined],
])('at %s, last night is %s', (now, expectedDate) => {
  expect(findLastNightTarget(history, new Date(now))?.localDate).toBe(expectedDate);
});

test('case 2: after a 23-hour day, yesterday is still the previous date', () => {
  setTimeZone('Europe/Berlin');
  expect(findLastNightTarget(history, new Date('2027-03-29T00:30')).localDate).toBe('2027-03-28');
});

test('backdating logs the ritual that was assigned yesterday', () => {
  const target = { ritualId: 'square-up', slot: 'morning', localDate: '2027-02-10' };
  expect(findBackdateTarget(history, target, '2027-02-10').ritualId).toBe('one-hard-thing');
});

test('a log cannot be backdated by more than one day', () => {
  const target = { ritualId: 'square-up', slot: 'morning', localDate: '2027-02-09' };
  expect(findBackdateTarget(history, target, '2027-02-10')).toBeNull();
});
