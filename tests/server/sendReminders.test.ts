import '@/dev/emulatorAdmin';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createSendReminders, REMINDER_PAGE_SIZE } from '@/functions/src/sendReminders';
import { notifications } from '@/locales/en/notifications';
import { buildProfile, buildRitualLog } from '@/tests/support/records';

jest.mock('firebase-functions/logger');

const MORNING_MS = Date.parse('2027-02-10T07:00Z');
const EVENING_MS = Date.parse('2027-02-10T21:00Z');

// sendReminders queries every member, so this suite has a project of its own.
const firestore = getFirestore(
  initializeApp({ projectId: 'demo-halflight-reminders' }, 'reminders'),
);
const users = firestore.collection('users');
const sendPush = jest.fn();

beforeEach(async () => {
  jest.resetAllMocks();
  sendPush.mockResolvedValue('sent');
  await firestore.recursiveDelete(users);
});

/** Creates a member in London whose 07:00 reminder is due and whose token is `userId`. */
function createMember(userId, fields = {}) {
  const profile = buildProfile({ id: userId, pushToken: userId, nextPushAt: MORNING_MS });
  return users.doc(userId).set({ ...profile, ...fields });
}

function runSendReminders(nowMs = MORNING_MS) {
  return createSendReminders({ firestore, pushSender: { sendPush }, getNowMs: () => nowMs }).run(
    {},
  );
}

async function readProfile(userId) {
  return (await users.doc(userId).get()).data();
}

function listPushedTokens() {
  return sendPush.mock.calls.map(([push]) => push.token).sort();
}

test('a push holds the fixed text and nothing from the journal', async () => {
  await createMember('sam');

  await runSendReminders();

  const data = { slot: 'morning', localDate: '2027-02-10' };
  expect(sendPush.mock.calls).toEqual([[{ ...notifications.morning, token: 'sam', data }]]);
});

test('a push advances nextPushAt and changes no other field', async () => {
  await createMember('sam');
  const previous = await readProfile('sam');

  await runSendReminders();

  expect(await readProfile('sam')).toEqual({ ...previous, nextPushAt: EVENING_MS });
});

test('nextPushAt follows a clock change in a half-hour zone', async () => {
  const eveningMs = Date.parse('2027-04-03T21:00+10:30');
  await createMember('sam', { timezone: 'Australia/Adelaide', nextPushAt: eveningMs });

  await runSendReminders(eveningMs);

  expect(listPushedTokens()).toEqual(['sam']);
  expect((await readProfile('sam')).nextPushAt).toBe(Date.parse('2027-04-04T07:00+09:30'));
});

test.each([
  ['in the future', EVENING_MS],
  ['null', null],
])('a member whose nextPushAt is %s gets no push', async (_, nextPushAt) => {
  await createMember('sam', { nextPushAt });

  await runSendReminders();

  expect(sendPush).not.toHaveBeenCalled();
});

test('a slot that is done is skipped', async () => {
  await createMember('sam');
  await users.doc('sam/ritualLogs/2027-02-10_morning').set(buildRitualLog());

  await runSendReminders();

  expect(sendPush).not.toHaveBeenCalled();
  expect((await readProfile('sam')).nextPushAt).toBe(EVENING_MS);
});

test('a slot whose log was deleted is not done', async () => {
  await createMember('sam');
  await users.doc('sam/ritualLogs/2027-02-10_morning').set({ deleted: true });

  await runSendReminders();

  expect(listPushedTokens()).toEqual(['sam']);
});

test('overlapping runs push once to each member and log no error', async () => {
  await Promise.all([createMember('alex'), createMember('sam')]);

  await Promise.all(Array.from({ length: 5 }, () => runSendReminders()));

  expect(listPushedTokens()).toEqual(['alex', 'sam']);
  expect(logger.error).not.toHaveBeenCalled();
});

test('members due at the same time are all reached across pages', async () => {
  const userIds = Array.from({ length: REMINDER_PAGE_SIZE + 1 }, (_, index) => `member-${index}`);
  await Promise.all(userIds.map((userId) => createMember(userId)));

  await runSendReminders();

  expect(listPushedTokens()).toEqual(userIds.sort());
});

test.each([{ timezone: 'Mars/Olympus' }, { morningReminder: '25:00' }, { assignments: [42] }])(
  'a profile with %j is logged, turned off and stops no other',
  async (fields) => {
    await Promise.all([createMember('invalid', fields), createMember('valid')]);

    await runSendReminders();

    expect(listPushedTokens()).toEqual(['valid']);
    expect((await readProfile('invalid')).nextPushAt).toBeNull();
    expect(logger.error).toHaveBeenCalledTimes(1);
  },
);

test('a failed push is logged and stops no other', async () => {
  await Promise.all([createMember('alex'), createMember('sam')]);
  sendPush.mockRejectedValueOnce(new Error('sendPush timed out'));

  await runSendReminders();

  expect(listPushedTokens()).toEqual(['alex', 'sam']);
  expect(logger.error).toHaveBeenCalledTimes(1);
});

test('a member without a token is turned off', async () => {
  await createMember('sam', { pushToken: null });

  await runSendReminders();

  expect((await readProfile('sam')).nextPushAt).toBeNull();
});

test('an unregistered token is removed', async () => {
  await createMember('sam');
  sendPush.mockResolvedValue('unregistered');

  await runSendReminders();

  expect(await readProfile('sam')).toMatchObject({ pushToken: null, nextPushAt: null });
});

test('a token that replaces an unregistered one during the push is kept', async () => {
  await createMember('sam');
  sendPush.mockImplementation(async () => {
    await users.doc('sam').update({ pushToken: 'new-token' });
    return 'unregistered';
  });

  await runSendReminders();

  expect((await readProfile('sam')).pushToken).toBe('new-token');
});
