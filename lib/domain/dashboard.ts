import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { JournalEntries } from './feed';
import { SLOTS } from './fields';
import { addLocalDays, getWeekStart, listLocalDates } from './localDate';
import { isSlotDone, isSlotOutstanding, type SlotHistory } from './slotState';
import type { TriggerMerge } from './triggerMerge';
import { rankTriggers } from './triggerRanking';

const FULL_DAY_COUNT = 30;
const FREE_DAY_COUNT = 7;
const WEEK_COUNT = 8;
const TOP_TRIGGER_COUNT = 3;

/** A day, or a week by its first date. `count` is null where free mode locks the value. */
export interface ChartPoint {
  localDate: string;
  count: number | null;
}

export interface Dashboard {
  /** The number of days that consistency, triggers and urges cover. */
  dayCount: number;
  /** Null when no slot counts in the period. */
  consistencyPercent: number | null;
  ritualsPerDay: ChartPoint[];
  hijacksPerWeek: ChartPoint[];
  topTriggers: { label: string; count: number }[];
  resistedUrgeCount: number;
}

interface DashboardInput extends Pick<JournalEntries, 'hijacks' | 'urges'> {
  history: SlotHistory;
  merges: readonly TriggerMerge[];
  today: string;
  firstWeekdayIndex: number;
  isSubscribed: boolean;
}

function filterByDate<T extends { localDate: string }>(
  entries: readonly T[],
  startDate: string,
  endDate: string,
): T[] {
  return entries.filter(({ localDate }) => localDate >= startDate && localDate <= endDate);
}

function countDoneSlots(history: SlotHistory, localDate: string): number {
  return SLOTS.filter((slot) => isSlotDone(history, slot, localDate)).length;
}

/** Done slots as a share of the slots that were assigned or logged, rounded down. */
function computeConsistencyPercent(history: SlotHistory, dates: string[]): number | null {
  const doneCount = sumBy(dates, (localDate) => countDoneSlots(history, localDate));
  const outstandingCounts = SLOTS.map(
    (slot) => dates.filter((localDate) => isSlotOutstanding(history, slot, localDate)).length,
  );
  const slotCount = doneCount + sum(outstandingCounts);
  return slotCount === 0 ? null : Math.floor((doneCount * 100) / slotCount);
}

/** Free mode shows only the current week, because every earlier one reaches past 7 days. */
function countHijacksPerWeek({
  hijacks,
  today,
  firstWeekdayIndex,
  isSubscribed,
}: DashboardInput): ChartPoint[] {
  const currentWeekStart = getWeekStart(today, firstWeekdayIndex);
  const firstWeekStart = addLocalDays(currentWeekStart, -7 * (WEEK_COUNT - 1));
  const chartedHijacks = hijacks.filter((hijack) => hijack.localDate >= firstWeekStart);
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) => {
    const localDate = addLocalDays(firstWeekStart, 7 * weekIndex);
    if (!isSubscribed && localDate !== currentWeekStart) return { localDate, count: null };
    const weekHijacks = filterByDate(chartedHijacks, localDate, addLocalDays(localDate, 6));
    return { localDate, count: weekHijacks.length };
  });
}

/** Returns the entries of the last 7 days, which are all that free mode may rank. */
export function filterByFreePeriod<T extends { localDate: string }>(
  entries: readonly T[],
  today: string,
): T[] {
  return filterByDate(entries, addLocalDays(today, 1 - FREE_DAY_COUNT), today);
}

export function computeDashboard(input: DashboardInput): Dashboard {
  const { history, hijacks, urges, merges, today, isSubscribed } = input;
  const dayCount = isSubscribed ? FULL_DAY_COUNT : FREE_DAY_COUNT;
  const startDate = addLocalDays(today, 1 - dayCount);
  const chartDates = listLocalDates(addLocalDays(today, 1 - FULL_DAY_COUNT), today);

  return {
    dayCount,
    consistencyPercent: computeConsistencyPercent(history, listLocalDates(startDate, today)),
    ritualsPerDay: chartDates.map((localDate) => ({
      localDate,
      count: localDate < startDate ? null : countDoneSlots(history, localDate),
    })),
    hijacksPerWeek: countHijacksPerWeek(input),
    topTriggers: rankTriggers(filterByDate(hijacks, startDate, today), merges)
      .slice(0, TOP_TRIGGER_COUNT)
      .map(({ label, entries }) => ({ label, count: entries.length })),
    resistedUrgeCount: filterByDate(urges, startDate, today).length,
  };
}
