import { addLocalDays } from './localDate';

const MIN_ABSENCE_DAY_COUNT = 3;

/** Returns whether the latest entry, or the sign-up if later, is three or more days before `today`. */
export function isReturningAfterAbsence(
  collections: (readonly { localDate: string }[])[],
  signUpDate: string,
  today: string,
): boolean {
  const cutoffDate = addLocalDays(today, -MIN_ABSENCE_DAY_COUNT);
  return (
    signUpDate <= cutoffDate &&
    collections.every((entries) => entries.every((entry) => entry.localDate <= cutoffDate))
  );
}
