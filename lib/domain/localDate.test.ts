import {
  addLocalDays,
  countDaysBetween,
  getWeekStart,
  listLocalDates,
  parseLocalDateTime,
  toLocalDate,
} from './localDate';

test.each([
  ['Pacific/Kiritimati', '2027-02-11'],
  ['Asia/Kathmandu', '2027-02-10'],
  ['Pacific/Pago_Pago', '2027-02-09'],
])('toLocalDate follows the device time zone %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);
  expect(toLocalDate(new Date('2027-02-10T10:30Z'))).toBe(expectedDate);
});

test.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe'])(
  'every date of a year survives parsing at midnight in %s',
  (timeZone) => {
    setTimeZone(timeZone);
    const dates = listLocalDates('2027-01-01', '2027-12-31');
    expect(dates).toHaveLength(365);
    expect(dates.map((localDate) => toLocalDate(parseLocalDateTime(localDate, '00:00')))).toEqual(
      dates,
    );
  },
);

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('addLocalDays(%s, %i) is %s', (localDate, dayCount, expectedDate) => {
  expect(addLocalDays(localDate, dayCount)).toBe(expectedDate);
});

test('a 23-hour day counts as one day', () => {
  setTimeZone('Europe/Berlin');
  expect(countDaysBetween('2027-03-28', '2027-03-29')).toBe(1);
});

test.each([
  [0, '2027-02-07'],
  [1, '2027-02-01'],
  [6, '2027-02-06'],
])(
  'with first weekday %i, Sunday 7 February is in the week of %s',
  (firstWeekdayIndex, expectedDate) => {
    expect(getWeekStart('2027-02-07', firstWeekdayIndex)).toBe(expectedDate);
  },
);
