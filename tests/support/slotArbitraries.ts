import { array, constantFrom, record, uniqueArray } from 'fast-check';

import { SLOTS } from '@/lib/domain/fields';
import { listLocalDates } from '@/lib/domain/localDate';

/** Includes the clock changes of Europe (28 March), Australia and Chile (4 April). */
export const DATES = listLocalDates('2027-03-24', '2027-04-06');
export const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 300 };

export const dateArbitrary = constantFrom(...DATES);
export const slotArbitrary = constantFrom(...SLOTS);
export const ritualIdArbitrary = constantFrom('square-up', 'unclench', null);
export const timeArbitrary = constantFrom('00:00', '02:30', '11:59', '12:00', '23:59');
export const timeZoneArbitrary = constantFrom(
  'Europe/Berlin',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
);

export const journalArbitrary = record({
  ritualLogs: array(record({ localDate: dateArbitrary, slot: slotArbitrary }), {
    maxLength: 60,
    size: 'max',
  }),
  assignments: uniqueArray(
    record({ slot: slotArbitrary, ritualId: ritualIdArbitrary, fromDate: dateArbitrary }),
    {
      selector: ({ slot, fromDate }) => slot + fromDate,
    },
  ),
  today: dateArbitrary,
});
