import { isReturningAfterAbsence } from './absence';

test.each([
  ['2027-02-07', true],
  ['2027-02-08', false],
])('a latest entry on %s gives %s on 10 February', (localDate, expected) => {
  expect(isReturningAfterAbsence([[{ localDate }]], '2027-01-01', '2027-02-10')).toBe(expected);
});

test('a member who has just signed up is not returning', () => {
  expect(isReturningAfterAbsence([], '2027-02-09', '2027-02-10')).toBe(false);
});
