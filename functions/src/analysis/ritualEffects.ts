import { orderBy, partition, uniq } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';

import { addLocalDays } from '@/lib/domain/localDate';
import type { RitualEffect } from '@/lib/domain/report';

import { computeHijacksPerDay, listIds, type Journal } from './journal';

function computeRitualEffect(ritualId: string, { ritualLogs, days }: Journal): RitualEffect {
  const logs = ritualLogs.filter((log) => log.ritualId === ritualId);
  const followingDates = new Set(logs.map((log) => addLocalDays(log.localDate, 1)));
  // The day before the first is unknown, so the first day belongs to neither set.
  const [daysWith, daysWithout] = partition(days.slice(1), (day) =>
    followingDates.has(day.localDate),
  );
  return {
    ritualId,
    logCount: logs.length,
    avgMoodDelta: meanBy(logs, (log) => log.moodAfter - log.moodBefore),
    dayCountWith: daysWith.length,
    hijacksNextDay: computeHijacksPerDay(daysWith),
    dayCountWithout: daysWithout.length,
    hijacksNextDayWithout: daysWithout.length > 0 ? computeHijacksPerDay(daysWithout) : null,
    entryIds: listIds(logs),
  };
}

/** Returns the figures of every logged ritual, most often logged first. */
export function computeRitualEffects(journal: Journal): RitualEffect[] {
  const ritualIds = uniq(journal.ritualLogs.map((log) => log.ritualId));
  const effects = ritualIds.map((ritualId) => computeRitualEffect(ritualId, journal));
  return orderBy(effects, ['logCount'], ['desc']);
}
