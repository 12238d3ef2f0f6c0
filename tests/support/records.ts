import { listLocalDates, parseLocalDateTime } from '@/lib/domain/localDate';

/** Builders of valid records. A test passes only the fields that it is about. */

export const USER_ID = 'member-1';
const DEFAULT_DATE = '2027-02-10';
let recordCount = 0;

function buildBase(localDate, localTime = '12:00') {
  recordCount += 1;
  const updatedAt = parseLocalDateTime(localDate, localTime).getTime();
  return { id: `${localDate}_${recordCount}`, userId: USER_ID, updatedAt };
}

export function buildRitualLog({ localDate = DEFAULT_DATE, slot = 'morning', ...fields } = {}) {
  const base = buildBase(localDate, slot === 'morning' ? '07:30' : '21:30');
  return {
    ...base,
    id: `${localDate}_${slot}`,
    ritualId: slot === 'morning' ? 'one-hard-thing' : 'close-the-day',
    slot,
    localDate,
    completedAt: base.updatedAt,
    moodBefore: 2,
    moodAfter: 4,
    note: null,
    ...fields,
  };
}

/** Returns a log for each of `slots` on every date from `startDate` to `endDate`. */
export function buildRitualLogs(startDate, endDate, slots = ['morning', 'evening']) {
  return listLocalDates(startDate, endDate).flatMap((localDate) =>
    slots.map((slot) => buildRitualLog({ localDate, slot })),
  );
}

export function buildUrge({ localDate = DEFAULT_DATE, localTime = '08:00', ...fields } = {}) {
  const base = buildBase(localDate, localTime);
  return {
    ...base,
    occurredAt: base.updatedAt,
    localDate,
    localTime,
    trigger: 'late email',
    ...fields,
  };
}

export function buildHijack(fields = {}) {
  return buildUrge({
    behaviour: 'doom scrolling',
    aftermath: null,
    intensity: 3,
    tags: [],
    ...fields,
  });
}

export function buildDump({ localDate = DEFAULT_DATE, plainText = 'busy head', ...fields } = {}) {
  return {
    ...buildBase(localDate, '08:20'),
    id: localDate,
    localDate,
    body: `<div>${plainText}</div>`,
    plainText,
    mood: null,
    wordCount: plainText.split(' ').length,
    revision: 0,
    ...fields,
  };
}

export function buildPlan({ startDate = DEFAULT_DATE, ...fields } = {}) {
  const base = buildBase(startDate, '06:00');
  return {
    ...base,
    trigger: 'late email',
    action: 'close the laptop',
    createdAt: base.updatedAt,
    startDate,
    archivedAt: null,
    ...fields,
  };
}

export function buildCustomRitual(fields = {}) {
  return {
    ...buildBase(DEFAULT_DATE, '06:00'),
    title: 'Cold water',
    slot: 'morning',
    steps: ['Run the tap cold.'],
    removedAt: null,
    ...fields,
  };
}

export function buildTriggerMerge(fields = {}) {
  return {
    ...buildBase(DEFAULT_DATE, '06:00'),
    sourceTrigger: 'slack ping',
    targetTrigger: 'late email',
    ...fields,
  };
}

/** Returns assignments of the default rituals to `slots`, starting on `fromDate`. */
export function buildAssignments(fromDate, slots = ['morning', 'evening']) {
  return slots.map((slot) => ({ slot, ritualId: buildRitualLog({ slot }).ritualId, fromDate }));
}

/** Returns a free member's profile, whose current ritual ids follow from `assignments`. */
export function buildProfile({ assignments = buildAssignments(DEFAULT_DATE), ...fields } = {}) {
  const findRitualId = (slot) =>
    assignments.findLast((assignment) => assignment.slot === slot)?.ritualId ?? null;
  return {
    id: USER_ID,
    appleSub: 'apple-member-1',
    email: 'member@example.com',
    displayName: 'Sam',
    shadowDescription: null,
    createdAt: parseLocalDateTime(DEFAULT_DATE, '06:00').getTime(),
    morningRitualId: findRitualId('morning'),
    eveningRitualId: findRitualId('evening'),
    assignments,
    morningReminder: '07:00',
    eveningReminder: '21:00',
    timezone: 'Europe/London',
    pushToken: null,
    nextPushAt: null,
    fieldUpdatedAt: {},
    entitlementActive: false,
    entitlementExpiresAt: null,
    entitlementIsTrial: false,
    lastAnalysisAt: null,
    ...fields,
  };
}
