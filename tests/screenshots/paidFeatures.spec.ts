import { FieldValue } from 'firebase-admin/firestore';

import { captureScreen, test, waitForToastToHide } from './captureScreen';

test('dashboard in free mode', async ({ app }) => {
  await app.signInAsFreeMember();
  await app.openTab('dashboard');
  await captureScreen(app, 'dashboard-locked', 1150);
  await app.pressButton('See all triggers, or merge two');
  await app.page.getByRole('checkbox').nth(0).click();
  await app.page.getByRole('checkbox').nth(1).click();
  await captureScreen(app, 'triggers');
  await app.pressButton('Merge these two');
  await waitForToastToHide(app);
  await captureScreen(app, 'triggers-merged');
});

test('dashboard and analysis', async ({ app, page }) => {
  await app.signInAsSubscriber();
  await app.openTab('dashboard');
  await captureScreen(app, 'dashboard', 1150);
  const heldRoute = new Promise((resolve) => page.route('**/runAnalysis', resolve));
  await app.pressButton('Run pattern analysis');
  await captureScreen(app, 'insights-running');
  await (await heldRoute).continue();
  await app.waitForText('your patterns');
  await captureScreen(app, 'report', 2700);
  await app
    .getButton(/^See the \d+ entries/)
    .first()
    .click();
  await captureScreen(app, 'report-entries');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await captureScreen(app, 'insights');
});

test('failed report', async ({ app, page }) => {
  await app.signInAsSubscriber();
  const [{ id }] = await app.listServerRecords('reports');
  const changes = {
    status: 'failed',
    updatedAt: Date.now(),
    syncedAt: FieldValue.serverTimestamp(),
  };
  await (await app.getUserReference()).collection('reports').doc(id).update(changes);
  await page.goto(`/insights/${id}`);
  await app.waitForText('This analysis failed.');
  await captureScreen(app, 'report-failed');
  const [hijack] = await app.listServerRecords('hijacks');
  await page.goto(`/insights/entries?ids=${hijack.id},2026-01-01_deleted`);
  await app.waitForText('entry removed');
  await captureScreen(app, 'report-entry-removed');
});

test('walkthrough', async ({ app, page }) => {
  await app.signInAsSubscriber();
  const heldRoute = new Promise((resolve) => page.route(/\.m4a/, resolve, { times: 1 }));
  await app.openTab('library');
  await app.pressButton(/^The long exhale/);
  await app.pressButton('Play walkthrough');
  await captureScreen(app, 'walkthrough-loading');
  await (await heldRoute).abort('internetdisconnected');
  await captureScreen(app, 'walkthrough-failed');
  await app.pressButton('Retry');
  await app.getControl('slider', 'Position').click();
  await captureScreen(app, 'walkthrough');
  await app.seekToEnd();
  await app.waitForText('That’s the whole guide.');
  await captureScreen(app, 'walkthrough-finished');
  await app.pressButton('Mark ritual done');
  await captureScreen(app, 'walkthrough-slot');
});
