import { addAssignment, getAssignedRitualId } from './assignments';

test.each([
  ['morning', '2027-02-10T11:59', '2027-02-10'],
  ['morning', '2027-02-10T12:00', '2027-02-11'],
  ['evening', '2027-02-10T23:59', '2027-02-10'],
])('a %s ritual assigned at %s starts on %s', (slot, now, expectedDate) => {
  expect(addAssignment([], slot, 'half-speed', new Date(now))[0].fromDate).toBe(expectedDate);
});

test('a second change on one day replaces the first', () => {
  const now = new Date('2027-02-10T08:00');
  const assignments = addAssignment([], 'morning', 'square-up', now);
  expect(addAssignment(assignments, 'morning', 'half-speed', now)).toMatchObject([
    { ritualId: 'half-speed' },
  ]);
});

test.each([
  ['2027-01-31', null],
  ['2027-02-04', 'square-up'],
  ['2027-02-05', null],
])('an unordered history gives %s the ritual %s', (localDate, expectedId) => {
  const assignments = [
    { slot: 'morning', ritualId: null, fromDate: '2027-02-05' },
    { slot: 'morning', ritualId: 'square-up', fromDate: '2027-02-01' },
  ];
  expect(getAssignedRitualId(assignments, 'morning', localDate)).toBe(expectedId);
});
