import { mapValues } from 'es-toolkit/object';

import { analyzePatterns } from '@/functions/src/analysis/analyzePatterns';
import { buildReport } from '@/functions/src/analysis/buildReport';
import { selectEntries, type JournalEntries } from '@/functions/src/analysis/selectEntries';
import { getAnalysisPeriod } from '@/lib/domain/analysisEligibility';
import type { Assignment } from '@/lib/domain/assignments';
import { SLOTS } from '@/lib/domain/fields';
import { DAY_MS } from '@/lib/domain/localDate';
import type { Plan } from '@/lib/domain/plan';
import { DEFAULT_REMINDER_TIMES, type Profile, type ProfileFields } from '@/lib/domain/profile';
import { buildRecordId } from '@/lib/domain/record';
import type { Report } from '@/lib/domain/report';
import type { Urge } from '@/lib/domain/urge';

import { buildEntries, PLAN_DAYS_AGO, RITUAL_IDS, selectEntriesUntil } from './buildEntries';
import { PLAN_TEXT, SHADOW_DESCRIPTION } from './journalTexts';
import { getOccurrence, type SeedContext } from './seedCalendar';

const HISTORY_DAY_COUNTS = { twoWeeks: 14, ninetyDays: 90 };
const REMAINING_SUBSCRIPTION_MS = 275 * DAY_MS;
const REPORT_DAYS_AGO = [58, 30, 16, 3];
const URGES = [
  { daysAgo: 18, hour: 13, trigger: PLAN_TEXT.trigger },
  { daysAgo: 15, hour: 22, trigger: 'late email' },
  { daysAgo: 13, hour: 14, trigger: PLAN_TEXT.trigger },
  { daysAgo: 10, hour: 18, trigger: null },
  { daysAgo: 6, hour: 12, trigger: PLAN_TEXT.trigger },
  { daysAgo: 3, hour: 22, trigger: 'late email' },
  { daysAgo: 1, hour: 15, trigger: PLAN_TEXT.trigger },
];

export interface MemberOptions extends SeedContext {
  appleSub: string;
  history: keyof typeof HISTORY_DAY_COUNTS;
  isSubscribed: boolean;
}

interface MemberDocuments {
  profile: Profile;
  collections: JournalEntries & { urges: Urge[]; plans: Plan[]; reports: Report[] };
}

function buildProfileFields(options: MemberOptions): ProfileFields {
  const signUp = getOccurrence(options, HISTORY_DAY_COUNTS[options.history] - 1, 6, 45);
  return {
    ...DEFAULT_REMINDER_TIMES,
    appleSub: options.appleSub,
    email: `${options.appleSub}@example.com`,
    displayName: 'Sam',
    shadowDescription: SHADOW_DESCRIPTION,
    createdAt: signUp.occurredAt,
    morningRitualId: RITUAL_IDS.morning,
    eveningRitualId: RITUAL_IDS.evening,
    assignments: SLOTS.map((slot) => ({
      slot,
      ritualId: RITUAL_IDS[slot],
      fromDate: signUp.localDate,
    })),
    timezone: options.timezone,
    pushToken: null,
    nextPushAt: null,
  };
}

function buildUrges(context: SeedContext): Urge[] {
  return URGES.map(({ daysAgo, hour, trigger }) => {
    const occurrence = getOccurrence(context, daysAgo, hour, 3 * daysAgo);
    const id = buildRecordId(occurrence.localDate, 'urge');
    return { id, userId: context.userId, updatedAt: occurrence.occurredAt, ...occurrence, trigger };
  });
}

function buildPlan(context: SeedContext): Plan {
  const { localDate, occurredAt } = getOccurrence(context, PLAN_DAYS_AGO, 8);
  return {
    ...PLAN_TEXT,
    id: buildRecordId(localDate, 'plan'),
    userId: context.userId,
    updatedAt: occurredAt,
    createdAt: occurredAt,
    startDate: localDate,
    archivedAt: null,
  };
}

function buildPastReports(
  context: SeedContext,
  entries: JournalEntries,
  assignments: Assignment[],
): Promise<Report[]> {
  const reports = REPORT_DAYS_AGO.map((daysAgo) => {
    const { localDate, occurredAt: createdAt } = getOccurrence(context, daysAgo, 18, 30);
    const selection = selectEntries(
      selectEntriesUntil(entries, createdAt),
      getAnalysisPeriod(localDate),
    );
    const identity = { id: buildRecordId(localDate, 'report'), userId: context.userId, createdAt };
    return buildReport(analyzePatterns, { ...selection, assignments }, identity);
  });
  return Promise.all(reports);
}

/** Returns a member's documents. Only the 90-day history has urges, a plan and reports. */
export async function buildMember(options: MemberOptions): Promise<MemberDocuments> {
  const { userId, history, isSubscribed, now } = options;
  const fields = buildProfileFields(options);
  const entries = buildEntries(options, HISTORY_DAY_COUNTS[history]);
  const isLongHistory = history === 'ninetyDays';
  const reports = isLongHistory ? await buildPastReports(options, entries, fields.assignments) : [];
  return {
    profile: {
      ...fields,
      id: userId,
      fieldUpdatedAt: mapValues(fields, () => fields.createdAt),
      entitlementActive: isSubscribed,
      entitlementExpiresAt: isSubscribed ? now.getTime() + REMAINING_SUBSCRIPTION_MS : null,
      entitlementIsTrial: false,
      lastAnalysisAt: reports.at(-1)?.createdAt ?? null,
    },
    collections: {
      ...entries,
      urges: isLongHistory ? buildUrges(options) : [],
      plans: isLongHistory ? [buildPlan(options)] : [],
      reports,
    },
  };
}
