import { captureScreen, test, waitForToastToHide } from './captureScreen';
import { AppDriver } from '../browser/AppDriver';

const FIRESTORE_REQUESTS = '**/databases/**';

test('welcome', async ({ app, page }) => {
  await page.goto('/');
  await app.waitForText('halflight');
  await captureScreen(app, 'welcome');
  await app.pressButton('Terms');
  await captureScreen(app, 'legal-terms');
  await app.pressButton('Back');
  await app.pressButton('Privacy');
  await captureScreen(app, 'legal-privacy');
  await app.pressButton('Back');
  await app.pressButton('Sign in with Apple');
  await app.pressButton('Simulate a failure');
  await captureScreen(app, 'welcome-failed');
  await page.goto('/no-such-route');
  await app.waitForText('There’s nothing here.');
  await captureScreen(app, 'not-found');
});

test('launch states', async ({ app, page }) => {
  const heldRoutes = [];
  await page.route(FIRESTORE_REQUESTS, (route) => heldRoutes.push(route));
  await app.signIn();
  await app.waitForText('Opening your journal…');
  await captureScreen(app, 'launch-loading');
  await page.route(FIRESTORE_REQUESTS, (route) => route.abort('internetdisconnected'));
  await Promise.all(heldRoutes.map((route) => route.abort('internetdisconnected')));
  await app.waitForText('We can’t reach your journal.');
  await captureScreen(app, 'launch-unreachable');

  const { id } = await app.getUserReference();
  await page.evaluate((key) => localStorage.setItem(key, '{'), `halflight/members/${id}/profile`);
  await page.reload();
  await app.waitForText('Your journal didn’t open.');
  await captureScreen(app, 'launch-unreadable');
});

test('first download', async ({ app, page }) => {
  await page.route('**/*:runQuery*', () => undefined);
  await app.seedHistory('ninetyDays', true);
  await app.signIn();
  await app.waitForText(/^Downloading/);
  await captureScreen(app, 'today-downloading');
  await app.openTab('log');
  await captureScreen(app, 'log-loading');
  await app.openTab('dashboard');
  await captureScreen(app, 'dashboard-loading');
});

test('onboarding', async ({ app }) => {
  await app.signIn();
  await app.waitForText('Step 1 of 3');
  await captureScreen(app, 'onboarding-1');
  await app.pressButton('Continue');
  await captureScreen(app, 'onboarding-1-error');
  await app.fillField('Your name', 'Sam');
  await app.pressButton('Continue');
  await app.pressButton(/^Choose a morning ritual/);
  await captureScreen(app, 'onboarding-2-choices');
  await app.getControl('radio', /^One hard thing/).click();
  await app.waitForSheetToClose();
  await captureScreen(app, 'onboarding-2');
  await app.pressButton('Continue');
  await captureScreen(app, 'onboarding-3');
  await app.pressButton(/^Morning reminder/);
  await captureScreen(app, 'onboarding-3-time');
});

// React logs the error that this screen catches, so the test does not use the watched `app` fixture.
test('render error', async ({ page, timezoneId }) => {
  const app = new AppDriver(page, timezoneId);
  await app.signUp();
  const { id } = await app.getUserReference();
  const malformedMonth = JSON.stringify({ formatVersion: 1, value: [{ document: {} }] });
  await page.evaluate(
    (item) => localStorage.setItem(...item),
    [`halflight/members/${id}/ritualLogs/2027-01`, malformedMonth],
  );
  await page.reload();
  await app.waitForText('Halflight hit an error.');
  await captureScreen(app, 'render-error');
});

test('empty states', async ({ app }) => {
  await app.signUp({ isSubscribed: true });
  await app.waitForText(/^You’re subscribed/);
  await waitForToastToHide(app);
  await captureScreen(app, 'today-new');
  await app.pressButton('I feel the pull');
  await captureScreen(app, 'urge-new');
  await app.pressButton('Close');
  await app.pressButton('I got hijacked');
  await app.pressButton('Save');
  await captureScreen(app, 'hijack-errors');
  await app.pressButton('Close');
  await app.openTab('log');
  await captureScreen(app, 'log-empty');
  await app.openTab('dashboard');
  await captureScreen(app, 'dashboard-empty', 1150);
  await app.pressButton(/^Past reports/);
  await captureScreen(app, 'insights-empty');
  await app.pressButton('Back');
  await app.pressButton(/^If-then plans/);
  await captureScreen(app, 'plans-empty');
});

test('paywall', async ({ app }) => {
  await app.completeOnboarding();
  await app.waitForText('Yearly');
  await captureScreen(app, 'paywall');
  await app.pressButton('Restore');
  await app.waitForText(/^There is no subscription to restore/);
  await captureScreen(app, 'paywall-nothing-to-restore');
  await app.toggleDevControl('Cancel purchases');
  await app.toggleDevControl('Store is slow');
  await app.pressButton('Start trial');
  await captureScreen(app, 'paywall-purchasing');
  await app.toggleDevControl('Store is slow');
  await app.pressButton('Start trial');
  await app.waitForText(/^Purchase cancelled/);
  await captureScreen(app, 'paywall-cancelled');
  await app.toggleDevControl('Store fails');
  await app.pressButton('Start trial');
  await app.waitForText(/^That didn’t go through/);
  await captureScreen(app, 'paywall-purchase-failed');
  await app.setOffline(true);
  await captureScreen(app, 'paywall-offline');
  await app.setOffline(false);
  await captureScreen(app, 'paywall-plans-failed');
  await app.toggleDevControl('Store fails');
  await app.toggleDevControl('Store has no plans');
  await app.toggleDevControl('Store is slow');
  await app.pressButton('Retry');
  await captureScreen(app, 'paywall-loading');
  await app.waitForText('No plans are available.');
  await captureScreen(app, 'paywall-no-plans');
});
