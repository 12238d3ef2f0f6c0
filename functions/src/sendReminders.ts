import { filterAsync } from 'es-toolkit/array';
import {
  GrpcStatus,
  type DocumentReference,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import type { Reminder } from '@/lib/domain/reminders';
import { getRitualLogId } from '@/lib/domain/ritualLog';
import { notifications } from '@/locales/en/notifications';

import { planPushes, pushSettingsSchema } from './planPushes';
import type { PushSender } from './pushSender';

export const REMINDER_PAGE_SIZE = 250;

const SCHEDULE_OPTIONS = { schedule: '*/5 * * * *', timeoutSeconds: 300, memory: '1GiB' } as const;

interface SendRemindersOptions {
  firestore: Firestore;
  pushSender: PushSender;
  getNowMs?: () => number;
}

/** Returns whether a write failed because the document changed or was deleted after its read. */
function isWriteConflict(error: unknown): boolean {
  if (typeof error !== 'object' || error === null || !('code' in error)) return false;
  return error.code === GrpcStatus.FAILED_PRECONDITION || error.code === GrpcStatus.NOT_FOUND;
}

async function isReminderNeeded(user: DocumentReference, reminder: Reminder): Promise<boolean> {
  const logId = getRitualLogId(reminder.localDate, reminder.slot);
  const log = await user.collection('ritualLogs').doc(logId).get();
  return !log.exists || log.get('deleted') === true;
}

/** Returns the scheduled function that pushes the reminders that no phone has scheduled. */
export function createSendReminders({
  firestore,
  pushSender,
  getNowMs = () => Date.now(),
}: SendRemindersOptions): ScheduleFunction {
  async function remindMember(user: QueryDocumentSnapshot, nowMs: number): Promise<void> {
    const precondition = { lastUpdateTime: user.updateTime };
    const { data: settings, error } = pushSettingsSchema.safeParse(user.data());
    if (error) logger.error(`users/${user.id} has invalid reminder fields`, error);
    if (!settings?.pushToken) {
      // Otherwise every run would read this profile again. The app sets the field on its next start.
      await user.ref.update({ nextPushAt: null }, precondition);
      return;
    }

    const { dueReminders, nextPushAt } = planPushes(settings, nowMs);
    const reminders = await filterAsync(dueReminders, (due) => isReminderNeeded(user.ref, due));
    // Only one of several overlapping runs passes the precondition and goes on to send.
    const { writeTime } = await user.ref.update({ nextPushAt }, precondition);

    for (const { slot, localDate } of reminders) {
      const push = { ...notifications[slot], token: settings.pushToken, data: { slot, localDate } };
      if ((await pushSender.sendPush(push)) === 'unregistered') {
        await user.ref.update({ pushToken: null, nextPushAt: null }, { lastUpdateTime: writeTime });
        return;
      }
    }
  }

  async function remindMembers(users: QueryDocumentSnapshot[], nowMs: number): Promise<void> {
    const attempts = users.map((user) =>
      remindMember(user, nowMs).catch((error: unknown) => {
        if (!isWriteConflict(error)) logger.error(`Reminder for users/${user.id} failed`, error);
      }),
    );
    await Promise.all(attempts);
  }

  return onSchedule(SCHEDULE_OPTIONS, async () => {
    const nowMs = getNowMs();
    const dueQuery = firestore
      .collection('users')
      .where('nextPushAt', '<=', nowMs)
      .orderBy('nextPushAt')
      .select(...Object.keys(pushSettingsSchema.shape))
      .limit(REMINDER_PAGE_SIZE);

    let page = await dueQuery.get();
    await remindMembers(page.docs, nowMs);
    while (page.size === REMINDER_PAGE_SIZE) {
      page = await dueQuery.startAfter(page.docs.at(-1)).get();
      await remindMembers(page.docs, nowMs);
    }
  });
}
