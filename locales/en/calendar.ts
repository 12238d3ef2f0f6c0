export const calendar = {
  weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday',
  months: 'January February March April May June July August September October November December',
  shortMonths: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec',
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  date: '{{day}} {{month}}',
  dateWithYear: '{{day}} {{month}} {{year}}',
  dateWithWeekday: '{{weekday}} {{date}}',
  dateTime: '{{date}}, {{time}}',
};
