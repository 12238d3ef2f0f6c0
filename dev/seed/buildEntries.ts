/** Entries depend only on their age in days, so a history looks the same on any date. */

import { range } from 'es-toolkit/math';

import { createRandom, drawIndex, drawItem } from '@/functions/src/analysis/random';
import type { JournalEntries } from '@/functions/src/analysis/selectEntries';
import type { Dump } from '@/lib/domain/dump';
import { SLOTS } from '@/lib/domain/fields';
import type { Hijack } from '@/lib/domain/hijack';
import { buildRecordId, type RecordBase } from '@/lib/domain/record';
import { getRitualLogId, type RitualLog } from '@/lib/domain/ritualLog';

import { DUMP_TEXTS, HIJACK_TEMPLATES, RITUAL_NOTES, type HijackTemplate } from './journalTexts';
import { getOccurrence, type SeedContext } from './seedCalendar';

export const RITUAL_IDS = { morning: 'one-hard-thing', evening: 'close-the-day' };
export const PLAN_DAYS_AGO = 20;

const RITUAL_HOURS = { morning: 7, evening: 21 };
const NOTE_SHARE = 0.25;
/** Today's evening is left open. The four days before today are complete. */
const UNLOGGED_DAYS_AGO = {
  morning: [9, 23, 24, 33, 38, 45, 51, 52, 58, 64, 69, 70, 77, 83, 86],
  evening: [
    0, 5, 8, 9, 12, 22, 23, 26, 28, 33, 36, 41, 44, 48, 51, 52, 56, 61, 64, 67, 69, 73, 76, 80, 83,
    85,
  ],
};

function buildRitualLogs(context: SeedContext, daysAgo: number): RitualLog[] {
  const random = createRandom(-daysAgo);
  return SLOTS.filter((slot) => !UNLOGGED_DAYS_AGO[slot].includes(daysAgo)).map((slot) => {
    const { localDate, occurredAt } = getOccurrence(
      context,
      daysAgo,
      RITUAL_HOURS[slot],
      drawIndex(45, random),
    );
    const moodBefore = drawItem([2, 2, 3, 3], random);
    return {
      id: getRitualLogId(localDate, slot),
      userId: context.userId,
      updatedAt: occurredAt,
      ritualId: RITUAL_IDS[slot],
      slot,
      localDate,
      completedAt: occurredAt,
      moodBefore,
      moodAfter: moodBefore + drawItem([0, 1, 1, 1, 2], random),
      note: random() < NOTE_SHARE ? drawItem(RITUAL_NOTES[slot], random) : null,
    };
  });
}

/** Hijacks follow missed evenings and become rarer over time, most of all the plan's trigger. */
function listHijackChances(daysAgo: number): [HijackTemplate, number][] {
  const isAfterMissedEvening = UNLOGGED_DAYS_AGO.evening.includes(daysAgo + 1);
  const ageFactor = 1 + daysAgo / 90;
  return [
    [HIJACK_TEMPLATES.lateEmail, isAfterMissedEvening ? 0.9 : 0.24 * ageFactor],
    [HIJACK_TEMPLATES.badSleep, isAfterMissedEvening ? 0.85 : 0],
    [HIJACK_TEMPLATES.alone, 0.16 * ageFactor],
    [HIJACK_TEMPLATES.comparison, daysAgo > PLAN_DAYS_AGO ? 0.3 : 0.04],
    [HIJACK_TEMPLATES.occasional, 0.1 * ageFactor],
  ];
}

function buildHijacks(context: SeedContext, daysAgo: number): Hijack[] {
  const random = createRandom(daysAgo);
  return listHijackChances(daysAgo)
    .filter(([, chance]) => random() < chance)
    .map(([template], index) => {
      const occurrence = getOccurrence(
        context,
        daysAgo,
        drawItem(template.hours, random),
        drawIndex(60, random),
      );
      return {
        id: buildRecordId(occurrence.localDate, `hijack-${index}`),
        userId: context.userId,
        updatedAt: occurrence.occurredAt,
        ...occurrence,
        trigger: drawItem(template.triggers, random),
        behaviour: drawItem(template.behaviours, random),
        aftermath: drawItem(template.aftermaths, random),
        intensity: drawItem([2, 3, 3, 4, 4, 5], random),
        tags: template.tags,
      };
    });
}

function buildDump(context: SeedContext, daysAgo: number, plainText: string): Dump {
  const { localDate, occurredAt } = getOccurrence(
    context,
    daysAgo,
    20,
    drawIndex(60, createRandom(daysAgo)),
  );
  return {
    id: localDate,
    userId: context.userId,
    updatedAt: occurredAt,
    localDate,
    body: plainText.replace(/(.+)\n?/g, '<div>$1</div>'),
    plainText,
    mood: [3, 4, null, 3][daysAgo % 4],
    wordCount: plainText.split(/\s+/).length,
    revision: 1,
  };
}

/** Returns the entries that had been saved by `timeMs`. */
export function selectEntriesUntil(entries: JournalEntries, timeMs: number): JournalEntries {
  const isSaved = (entry: RecordBase): boolean => entry.updatedAt <= timeMs;
  return {
    ritualLogs: entries.ritualLogs.filter(isSaved),
    hijacks: entries.hijacks.filter(isSaved),
    dumps: entries.dumps.filter(isSaved),
  };
}

/** Returns the entries of the `dayCount` dates that end today, up to `context.now`. */
export function buildEntries(context: SeedContext, dayCount: number): JournalEntries {
  const ages = range(dayCount);
  const dumpAges = ages.filter((daysAgo) => [1, 3, 6].includes(daysAgo % 7));
  const entries = {
    ritualLogs: ages.flatMap((daysAgo) => buildRitualLogs(context, daysAgo)),
    hijacks: ages.flatMap((daysAgo) => buildHijacks(context, daysAgo)),
    dumps: dumpAges.map((daysAgo, index) =>
      buildDump(context, daysAgo, DUMP_TEXTS[index % DUMP_TEXTS.length]),
    ),
  };
  return selectEntriesUntil(entries, context.now.getTime());
}
