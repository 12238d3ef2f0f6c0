import { randomUUID } from 'node:crypto';

import { adminFirestore as firestore } from '@/dev/emulatorAdmin';
import { buildSimulatedReceipt, fakePurchaseVerifier } from '@/dev/functions/simulatedReceipt';
import { createVerifyPurchase } from '@/functions/src/verifyPurchase';
import { DAY_MS } from '@/lib/domain/localDate';
import { buildProfile } from '@/tests/support/records';

const NOW_MS = Date.parse('2027-02-10T12:00Z');

const verifyPurchase = createVerifyPurchase({
  firestore,
  purchaseVerifier: fakePurchaseVerifier,
  getNowMs: () => NOW_MS,
});

async function createMember() {
  const userId = randomUUID();
  await firestore.doc(`users/${userId}`).set(buildProfile({ id: userId }));
  return userId;
}

function buildReceipt({ subscriptionId = randomUUID(), signedAt = 1, remainingDayCount = 7 } = {}) {
  const expiresAt = NOW_MS + remainingDayCount * DAY_MS;
  return buildSimulatedReceipt({ subscriptionId, signedAt, expiresAt, isTrial: true });
}

function submitReceipt(userId, receipt = buildReceipt()) {
  return verifyPurchase.run({ auth: { uid: userId }, data: { receipt } });
}

async function readProfile(userId) {
  return (await firestore.doc(`users/${userId}`).get()).data();
}

test("a receipt sets the entitlement and keeps the owner's fields", async () => {
  const userId = await createMember();

  await submitReceipt(userId, buildReceipt({ remainingDayCount: 7 }));

  expect(await readProfile(userId)).toEqual({
    ...buildProfile({ id: userId }),
    entitlementActive: true,
    entitlementExpiresAt: NOW_MS + 7 * DAY_MS,
    entitlementIsTrial: true,
    subscriptionKeys: [expect.stringMatching(/^[0-9a-f]{64}$/)],
  });
});

test('the stored subscription names neither the member nor the store account', async () => {
  const userId = await createMember();
  await submitReceipt(userId);

  const [key] = (await readProfile(userId)).subscriptionKeys;
  const subscription = await firestore.doc(`subscriptions/${key}`).get();

  expect(Object.keys(subscription.data()).sort()).toEqual(['expiresAt', 'isTrial', 'signedAt']);
});

describe('refusals', () => {
  test('a signed-out caller is refused', async () => {
    const call = verifyPurchase.run({ data: { receipt: buildReceipt() } });

    await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('a deleted account is refused', async () => {
    const userId = await createMember();
    await firestore.doc(`deletedAccounts/${userId}`).set({});

    await expect(submitReceipt(userId)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('a missing profile is not created', async () => {
    const userId = randomUUID();

    await expect(submitReceipt(userId)).rejects.toMatchObject({ code: 'failed-precondition' });
    expect(await readProfile(userId)).toBeUndefined();
  });

  test.each([
    ['null', null],
    ['an empty string', ''],
    ['an oversized receipt', buildReceipt({ subscriptionId: 'x'.repeat(100_000) })],
    ['text that the store did not issue', 'not a receipt'],
  ])('%s is an invalid receipt', async (_, receipt) => {
    const call = submitReceipt(await createMember(), receipt);

    await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('several receipts on one account', () => {
  test.each([
    ['renewal', 30, true],
    ['refund', 0, false],
  ])('replaying an old receipt does not undo a %s', async (_, remainingDayCount, isActive) => {
    const [userId, subscriptionId] = [await createMember(), randomUUID()];
    const oldReceipt = buildReceipt({ subscriptionId, signedAt: 1, remainingDayCount: 7 });
    await submitReceipt(userId, oldReceipt);
    await submitReceipt(userId, buildReceipt({ subscriptionId, signedAt: 2, remainingDayCount }));

    await submitReceipt(userId, oldReceipt);

    expect(await readProfile(userId)).toMatchObject({
      entitlementActive: isActive,
      entitlementExpiresAt: NOW_MS + remainingDayCount * DAY_MS,
    });
  });

  test('an ended subscription does not end another that is running', async () => {
    const userId = await createMember();
    await submitReceipt(userId, buildReceipt({ signedAt: 1, remainingDayCount: 30 }));

    await submitReceipt(userId, buildReceipt({ signedAt: 2, remainingDayCount: -1 }));

    expect((await readProfile(userId)).entitlementActive).toBe(true);
  });
});

describe('one receipt on two accounts', () => {
  test('the second account is refused', async () => {
    const [firstId, secondId] = [await createMember(), await createMember()];
    const receipt = buildReceipt();
    await submitReceipt(firstId, receipt);

    await expect(submitReceipt(secondId, receipt)).rejects.toMatchObject({
      code: 'already-exists',
    });
    expect((await readProfile(secondId)).entitlementActive).toBe(false);
  });

  test('concurrent calls entitle exactly one', async () => {
    const userIds = [await createMember(), await createMember()];
    const receipt = buildReceipt();

    await Promise.allSettled(userIds.map((userId) => submitReceipt(userId, receipt)));

    const profiles = await Promise.all(userIds.map(readProfile));
    expect(profiles.filter((profile) => profile.entitlementActive)).toHaveLength(1);
  });

  test('the subscription moves once the first account is deleted', async () => {
    const [firstId, secondId] = [await createMember(), await createMember()];
    const receipt = buildReceipt();
    await submitReceipt(firstId, receipt);
    await firestore.doc(`users/${firstId}`).delete();

    await submitReceipt(secondId, receipt);

    expect((await readProfile(secondId)).entitlementActive).toBe(true);
  });

  test('deleting the first account does not undo a refund', async () => {
    const [firstId, secondId] = [await createMember(), await createMember()];
    const subscriptionId = randomUUID();
    await submitReceipt(
      firstId,
      buildReceipt({ subscriptionId, signedAt: 2, remainingDayCount: 0 }),
    );
    await firestore.doc(`users/${firstId}`).delete();

    await submitReceipt(secondId, buildReceipt({ subscriptionId, signedAt: 1 }));

    expect((await readProfile(secondId)).entitlementActive).toBe(false);
  });
});
