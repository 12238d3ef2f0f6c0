import { randomUUID } from 'node:crypto';

import { adminFirestore as firestore } from '@/dev/emulatorAdmin';
import { EMULATOR_PROJECT_ID } from '@/dev/emulatorConfig';
import { buildSimulatedReceipt } from '@/dev/functions/simulatedReceipt';
import { missingPushSender } from '@/functions/src/missingAdapters';
import { DAY_MS } from '@/lib/domain/localDate';
import { buildProfile } from '@/tests/support/records';

// The Functions runtime sets this variable, from which an entry point takes its project.
process.env.FIREBASE_CONFIG = JSON.stringify({ projectId: EMULATOR_PROJECT_ID });

/** Each entry point initialises the default Firebase app, so each needs its own module registry. */
function loadEntryPoint(modulePath) {
  let entryPoint;
  jest.isolateModules(() => (entryPoint = jest.requireActual(modulePath)));
  return entryPoint;
}

const productionFunctions = loadEntryPoint('@/functions/src/index');
const devFunctions = loadEntryPoint('@/dev/functions/index');

async function createMember() {
  const reference = firestore.doc(`users/${randomUUID()}`);
  await reference.set(buildProfile({ id: reference.id }));
  return reference;
}

function submitSimulatedReceipt({ verifyPurchase }, userId) {
  const status = { signedAt: Date.now(), expiresAt: Date.now() + DAY_MS, isTrial: true };
  const receipt = buildSimulatedReceipt({ ...status, subscriptionId: userId });
  return verifyPurchase.run({ auth: { uid: userId }, data: { receipt } });
}

test('the production functions refuse the simulated receipt and name the missing adapter', async () => {
  const member = await createMember();

  await expect(submitSimulatedReceipt(productionFunctions, member.id)).rejects.toMatchObject({
    code: 'unimplemented',
    message: 'No PurchaseVerifier adapter is configured',
  });
  expect((await member.get()).get('entitlementActive')).toBe(false);
});

test('the dev functions accept the simulated receipt', async () => {
  const member = await createMember();

  await submitSimulatedReceipt(devFunctions, member.id);

  expect((await member.get()).get('entitlementActive')).toBe(true);
});

test('the production push sender refuses and names the missing adapter', async () => {
  await expect(missingPushSender.sendPush({})).rejects.toThrow('No PushSender adapter');
});

test('both entry points export the same functions', () => {
  expect(Object.keys(devFunctions)).toEqual(Object.keys(productionFunctions));
});
