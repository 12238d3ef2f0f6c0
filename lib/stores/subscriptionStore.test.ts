import { DAY_MS } from '@/lib/domain/localDate';
import { ServerFunctionError } from '@/lib/services/serverFunctions';
import { buildHijack } from '@/tests/support/records';
import { flushPromises } from '@/tests/support/reminderDevice';
import { createSubscriptionDevice } from '@/tests/support/subscriptionDevice';

import { selectRecords } from './collectionStore';

afterEach(() => jest.useRealTimers());

describe('loadPlans', () => {
  test("holds the store's plans", async () => {
    const { paywall } = await createSubscriptionDevice();

    await paywall.loadPlans();

    expect(paywall.state.getState().plans).toMatchObject([
      { period: 'yearly', priceText: '$39.99', trialDayCount: 7 },
      { period: 'monthly', priceText: '$6.99', trialDayCount: 7 },
    ]);
  });

  test.each([
    [{ hasPlans: false }, 'loaded'],
    [{ shouldFail: true }, 'failed'],
  ])('with %j ends as %s without plans', async (settings, plansStatus) => {
    const { paywall, fake } = await createSubscriptionDevice();
    fake.controls.setState(settings);

    await paywall.loadPlans();

    expect(paywall.state.getState()).toMatchObject({ plansStatus, plans: [] });
  });

  test('is loading until a slow store answers', async () => {
    const { paywall, fake } = await createSubscriptionDevice();
    jest.useFakeTimers();
    fake.controls.setState({ delayMs: 3_000 });

    paywall.loadPlans();
    await jest.advanceTimersByTimeAsync(2_999);
    expect(paywall.state.getState().plansStatus).toBe('loading');
    await jest.advanceTimersByTimeAsync(1);
    expect(paywall.state.getState().plansStatus).toBe('loaded');
  });

  test('ignores the late failure of an earlier request', async () => {
    const { paywall, subscription } = await createSubscriptionDevice();
    let rejectRequest;
    const request = new Promise((_, reject) => (rejectRequest = reject));
    jest.spyOn(subscription, 'getPlans').mockReturnValueOnce(request);
    const firstLoad = paywall.loadPlans();
    await paywall.loadPlans();

    rejectRequest(new Error('getPlans timed out'));
    await firstLoad;

    expect(paywall.state.getState().plansStatus).toBe('loaded');
  });
});

describe('startTrial', () => {
  test('uploads a queued profile and resolves with the entitlement in the profile store', async () => {
    const { paywall, getProfile, clock } = await createSubscriptionDevice();

    expect(await paywall.startTrial('yearly')).toBe('entitled');
    expect(getProfile()).toMatchObject({
      entitlementActive: true,
      entitlementExpiresAt: clock.nowMs + 7 * DAY_MS,
      entitlementIsTrial: true,
    });
  });

  test('is pending until it has an outcome', async () => {
    const { paywall } = await createSubscriptionDevice();

    const purchase = paywall.startTrial('yearly');
    expect(paywall.state.getState()).toMatchObject({ pendingAction: 'purchase', outcome: null });
    await purchase;
    expect(paywall.state.getState()).toMatchObject({ pendingAction: null, outcome: 'entitled' });
  });

  test('purchases once on a double tap', async () => {
    const { paywall, verifyPurchase } = await createSubscriptionDevice();

    await Promise.all([paywall.startTrial('yearly'), paywall.startTrial('yearly')]);

    expect(verifyPurchase).toHaveBeenCalledTimes(1);
  });

  test.each([
    [{ shouldCancel: true }, 'cancelled'],
    [{ shouldFail: true }, 'failed'],
  ])('with %j ends as %s in free mode', async (settings, expectedOutcome) => {
    const { paywall, fake, getProfile } = await createSubscriptionDevice();
    fake.controls.setState(settings);

    expect(await paywall.startTrial('yearly')).toBe(expectedOutcome);
    expect(getProfile().entitlementActive).toBe(false);
  });

  test('does not ask the store while the server is unreachable', async () => {
    const { paywall, remote, subscription } = await createSubscriptionDevice();
    const startTrial = jest.spyOn(subscription, 'startTrial');
    remote.server.isReachable = false;

    expect(await paywall.startTrial('yearly')).toBe('offline');
    expect(startTrial).not.toHaveBeenCalled();
  });

  test('does not charge a member who has subscribed on another device', async () => {
    const phone = await createSubscriptionDevice();
    const tablet = await createSubscriptionDevice({ remote: phone.remote });
    await phone.paywall.startTrial('yearly');

    expect(await tablet.paywall.startTrial('monthly')).toBe('entitled');
    expect(tablet.verifyPurchase).not.toHaveBeenCalled();
  });

  test('is unconfirmed when the network fails after the verification', async () => {
    const { paywall, remote, subscription } = await createSubscriptionDevice();
    subscription.onChange(() => (remote.server.isReachable = false));

    expect(await paywall.startTrial('yearly')).toBe('unconfirmed');
  });

  test('says when another account uses the subscription', async () => {
    const { paywall, verifyPurchase } = await createSubscriptionDevice();
    verifyPurchase.mockRejectedValue(new ServerFunctionError('verifyPurchase', 'already-exists'));

    expect(await paywall.startTrial('yearly')).toBe('otherAccount');
  });
});

describe('restore', () => {
  test('finds nothing before a purchase', async () => {
    const { paywall } = await createSubscriptionDevice();

    expect(await paywall.restore()).toBe('nothingToRestore');
  });

  test('recovers an unverified purchase after a restart', async () => {
    const { paywall, verifyPurchase, remote, storage } = await createSubscriptionDevice();
    verifyPurchase.mockRejectedValue(new ServerFunctionError('verifyPurchase', 'internal'));
    await paywall.startTrial('yearly');

    const restarted = await createSubscriptionDevice({ remote, storage });

    expect(await restarted.paywall.restore()).toBe('entitled');
  });

  test('finds nothing once the subscription has ended', async () => {
    const { paywall, clock } = await createSubscriptionDevice();
    await paywall.startTrial('yearly');

    clock.nowMs += 7 * DAY_MS;

    expect(await paywall.restore()).toBe('nothingToRestore');
  });
});

describe('start', () => {
  test('an expiry ends the entitlement and keeps the journal', async () => {
    const { paywall, fake, journal, getProfile } = await createSubscriptionDevice();
    paywall.start();
    await paywall.startTrial('yearly');
    await journal.hijacks.save(buildHijack());

    await fake.expire();
    await flushPromises();

    expect(getProfile().entitlementActive).toBe(false);
    expect(selectRecords(journal.hijacks.state.getState())).toHaveLength(1);
  });

  test('a change after stop reads nothing', async () => {
    const { paywall, fake, remote } = await createSubscriptionDevice();
    await paywall.startTrial('yearly');
    const readProfile = jest.spyOn(remote, 'readProfile');
    const stop = paywall.start();

    stop();
    await fake.expire();
    await flushPromises();

    expect(readProfile).not.toHaveBeenCalled();
  });
});
