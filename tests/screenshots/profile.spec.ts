import { buildExportFile } from '@/lib/domain/exportFile';

import { captureScreen, test } from './captureScreen';
import { buildDump, buildHijack } from '../support/records';

test('profile', async ({ app, page }) => {
  await app.signInAsSubscriber();
  await app.openTab('profile');
  await captureScreen(app, 'profile', 1450);
  await app.pressButton(/^Crisis support/);
  await captureScreen(app, 'support');
  await app.pressButton('Back');
  await app.pressButton('Delete account');
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await captureScreen(app, 'delete-account');
  await app.setOffline(true);
  await captureScreen(app, 'delete-account-offline');
  await app.pressButton('Back');
  await app.pressButton('Edit name and Shadow');
  await captureScreen(app, 'profile-identity');
  await app.fillField('Your name', 'Samuel');
  await app.pressButton('Save');
  await app.pressButton('Sign out');
  await captureScreen(app, 'sign-out-unsynced');
  await app.pressButton('Stay signed in');
  await app.setOffline(false);

  page.once('dialog', (dialog) => dialog.accept());
  await app.getControl('switch', 'App lock').click();
  await page.reload();
  await app.waitForText('your journal is locked');
  await captureScreen(app, 'app-lock');
});

test('expired subscription and denied notifications', async ({ app }) => {
  await app.signInAsSubscriber();
  await app.toggleDevControl('Expire the subscription');
  await app.toggleDevControl('Deny notifications');
  await app.openTab('profile');
  await app.pressButton('Turn on reminders');
  await app.getButton(/^Expired/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'profile-expired-denied');
});

test('restore', async ({ app }) => {
  await app.signUp();
  await app.openTab('profile');
  await app.pressButton(/^Restore from an export/);
  await captureScreen(app, 'restore');
  await app.chooseFile('Choose a file', '{}');
  await app.waitForText('That isn’t a Halflight export.');
  await captureScreen(app, 'restore-refused');
  const hijacks = [buildHijack(), buildHijack({ trigger: '' }), buildHijack({ intensity: 9 })];
  const file = buildExportFile(null, { hijacks, dumps: [buildDump()] }, new Date());
  await app.chooseFile('Choose another file', JSON.stringify(file));
  await app.waitForText('In this file');
  await captureScreen(app, 'restore-preview');
  await app.pressButton('Restore 2 records');
  await captureScreen(app, 'restore-done');
});
