import { DAY_MS, toLocalDate } from '@/lib/domain/localDate';
import { computeStreak } from '@/lib/domain/streak';
import {
  buildAssignments,
  buildCustomRitual,
  buildDump,
  buildHijack,
  buildPlan,
  buildRitualLog,
  buildRitualLogs,
  buildTriggerMerge,
  buildUrge,
} from '@/tests/support/records';
import { buildProfileFields } from '@/tests/support/syncDevice';

import { closeDevices, signInTwoDevices, syncInOrder } from './emulatorDevices';

let first;
let second;

beforeEach(async () => {
  [first, second] = await signInTwoDevices();
});

afterEach(closeDevices);

function expectOnBothDevices(collectionName, expectedRecords) {
  expect(first.listRecords(collectionName)).toMatchObject(expectedRecords);
  expect(second.listRecords(collectionName)).toEqual(first.listRecords(collectionName));
  expect([first, second].map((device) => device.getSyncState().pendingCount)).toEqual([0, 0]);
}

test('a ritual logged offline survives a restart and reaches the second device', async () => {
  first.isOnline = false;
  await first.save('ritualLogs', buildRitualLog({ note: 'no signal' }));
  await first.sync();

  first.restart();
  first.isOnline = true;
  await syncInOrder(first, second);

  expectOnBothDevices('ritualLogs', [{ note: 'no signal' }]);
});

test('case 3: one morning saved in Singapore and again in Los Angeles is one log', async () => {
  async function saveMorning(device, timeZone, instant, moods) {
    setTimeZone(timeZone);
    device.getNowMs = () => Date.parse(instant);
    const localDate = toLocalDate(new Date(instant));
    await device.save('ritualLogs', buildRitualLog({ localDate, ...moods }));
  }
  await saveMorning(first, 'Asia/Singapore', '2027-02-09T23:00Z', { moodBefore: 2, moodAfter: 3 });
  await saveMorning(second, 'America/Los_Angeles', '2027-02-10T17:00Z', {
    moodBefore: 3,
    moodAfter: 4,
  });

  await syncInOrder(second, first, second);

  expectOnBothDevices('ritualLogs', [{ localDate: '2027-02-10', moodBefore: 3, moodAfter: 4 }]);
});

test('case 6: a second device computes the streak from its first download', async () => {
  await first.saveProfile(buildProfileFields({ assignments: buildAssignments('2027-02-01') }));
  await first.saveAll('ritualLogs', buildRitualLogs('2027-02-01', '2027-02-05'));

  await syncInOrder(first, second);

  const streak = computeStreak({
    ritualLogs: second.listRecords('ritualLogs'),
    assignments: second.getProfile().assignments,
    today: '2027-02-06',
  });
  expect(streak).toEqual({ current: 5, best: 5 });
});

test.each([
  ['ritualLogs', buildRitualLog()],
  ['hijacks', buildHijack()],
  ['dumps', buildDump()],
  ['urges', buildUrge()],
  ['plans', buildPlan()],
  ['customRituals', buildCustomRitual()],
  ['triggerMerges', buildTriggerMerge()],
])('case 21: a delete in %s reaches a device that was offline', async (collectionName, record) => {
  await first.save(collectionName, record);
  await syncInOrder(first, second);
  expectOnBothDevices(collectionName, [{ id: record.id }]);
  second.isOnline = false;
  await first.remove(collectionName, record.id);
  await first.sync();
  await second.sync();

  second.isOnline = true;
  await syncInOrder(second, first);

  expectOnBothDevices(collectionName, []);
});

describe('a hijack that both devices hold', () => {
  const hijack = buildHijack();

  function editAt(device, nowMs, trigger) {
    device.getNowMs = () => nowMs;
    return device.save('hijacks', { ...hijack, trigger });
  }

  function removeAt(device, nowMs) {
    device.getNowMs = () => nowMs;
    return device.remove('hijacks', hijack.id);
  }

  beforeEach(async () => {
    await editAt(first, 1_000, 'original');
    await syncInOrder(first, second);
  });

  describe.each([
    ['earlier', () => syncInOrder(first, second, first)],
    ['later', () => syncInOrder(second, first, second)],
  ])('when the %s change is uploaded first', (_, syncDevices) => {
    test('the later of two crossed edits wins', async () => {
      await editAt(first, 2_000, 'earlier');
      await editAt(second, 3_000, 'later');

      await syncDevices();

      expectOnBothDevices('hijacks', [{ trigger: 'later' }]);
    });

    test('a delete wins over an earlier edit', async () => {
      await editAt(first, 2_000, 'earlier');
      await removeAt(second, 3_000);

      await syncDevices();

      expectOnBothDevices('hijacks', []);
    });

    test('an edit wins over an earlier delete', async () => {
      await removeAt(first, 2_000);
      await editAt(second, 3_000, 'later');

      await syncDevices();

      expectOnBothDevices('hijacks', [{ trigger: 'later' }]);
    });
  });

  test('the first upload wins between edits with equal updatedAt', async () => {
    await editAt(first, 2_000, 'uploaded first');
    await editAt(second, 2_000, 'uploaded second');

    await syncInOrder(first, second, first);

    expectOnBothDevices('hijacks', [{ trigger: 'uploaded first' }]);
  });

  test('an edit from a fast clock does not block the next edit', async () => {
    await editAt(first, 2_000 + DAY_MS, 'fast clock');
    await syncInOrder(first, second);
    await editAt(second, 3_000, 'correct clock');

    await syncInOrder(second, first);

    expectOnBothDevices('hijacks', [{ trigger: 'correct clock' }]);
  });
});
