import type { Dump } from './dump';
import type { Hijack } from './hijack';
import { toLocalDate, toLocalTime } from './localDate';
import type { RitualLog } from './ritualLog';
import type { Urge } from './urge';

export interface JournalEntries {
  hijacks: readonly Hijack[];
  ritualLogs: readonly RitualLog[];
  dumps: readonly Dump[];
  urges: readonly Urge[];
}

/** One item of the Log. `timestamp` orders the items of one date. */
export type FeedEntry = { timestamp: number } & (
  | { kind: 'hijack'; record: Hijack }
  | { kind: 'ritualLog'; record: RitualLog }
  | { kind: 'dump'; record: Dump }
  | { kind: 'urge'; record: Urge }
);

export type EntryKind = FeedEntry['kind'];
export type FeedRow = FeedEntry | { kind: 'dateHeader'; localDate: string };

function compareNewestFirst(first: FeedEntry, second: FeedEntry): number {
  if (first.record.localDate === second.record.localDate) return second.timestamp - first.timestamp;
  return first.record.localDate < second.record.localDate ? 1 : -1;
}

/** Returns the entries, newest first by their stored `localDate`, so that travel reorders nothing. */
export function buildFeed(
  { hijacks, ritualLogs, dumps, urges }: JournalEntries,
  isIncluded: (record: FeedEntry['record']) => boolean = () => true,
): FeedEntry[] {
  return [
    ...hijacks
      .filter(isIncluded)
      .map<FeedEntry>((record) => ({ kind: 'hijack', record, timestamp: record.occurredAt })),
    ...ritualLogs
      .filter(isIncluded)
      .map<FeedEntry>((record) => ({ kind: 'ritualLog', record, timestamp: record.completedAt })),
    ...dumps
      .filter(isIncluded)
      .map<FeedEntry>((record) => ({ kind: 'dump', record, timestamp: record.updatedAt })),
    ...urges
      .filter(isIncluded)
      .map<FeedEntry>((record) => ({ kind: 'urge', record, timestamp: record.occurredAt })),
  ].sort(compareNewestFirst);
}

/** Returns `entries` with a header before the first entry of each date. */
export function insertDateHeaders(entries: readonly FeedEntry[]): FeedRow[] {
  const rows: FeedRow[] = [];
  let previousDate: string | undefined;
  for (const entry of entries) {
    const { localDate } = entry.record;
    if (localDate !== previousDate) rows.push({ kind: 'dateHeader', localDate });
    rows.push(entry);
    previousDate = localDate;
  }
  return rows;
}

/** Returns the texts that the member wrote in `entry`. */
export function listEntryTexts({ kind, record }: FeedEntry): string[] {
  switch (kind) {
    case 'hijack':
      return [record.trigger, record.behaviour, record.aftermath ?? '', ...record.tags];
    case 'ritualLog':
      return [record.note ?? ''];
    case 'dump':
      return [record.plainText];
    case 'urge':
      return [record.trigger ?? ''];
  }
}

/** Returns null for a log or dump written on a later date, whose time would mislead. */
export function getEntryTime({ record, timestamp }: FeedEntry): string | null {
  if ('localTime' in record) return record.localTime;
  const writtenAt = new Date(timestamp);
  return toLocalDate(writtenAt) === record.localDate ? toLocalTime(writtenAt) : null;
}
