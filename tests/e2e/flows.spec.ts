import { readFile } from 'node:fs/promises';

import { expect, test } from '../browser/fixtures';

function listJournalKeys({ page }) {
  return page.evaluate(() =>
    Object.keys(localStorage).filter((key) => key.startsWith('halflight/members/')),
  );
}

test('a new member’s ritual and hijack survive a restart and reach Firestore', async ({
  app,
  page,
}) => {
  await app.signUp();
  await app.completeRitual('Morning', 2, 4);
  await app.logHijack('late email', 'doom scrolling');
  await expect
    .poll(() => app.listServerRecords('hijacks'))
    .toMatchObject([{ trigger: 'late email' }]);

  await page.reload();
  await app.openTab('log');

  await expect(app.getButton(/^late email/)).toBeVisible();
  await expect(app.getButton(/^One hard thing Mood 2 to 4/)).toBeVisible();
  expect(await app.listServerRecords('ritualLogs')).toMatchObject([{ moodAfter: 4 }]);
});

test('the sign-in and a queued entry survive a restart without a server', async ({ app, page }) => {
  await app.signUp();
  await page.route(/:(8080|9099)\//, (route) => route.abort('internetdisconnected'));
  await app.logHijack('late email', 'doom scrolling');

  await page.reload();
  await app.openTab('log');

  await expect(app.getButton(/^late email/)).toBeVisible();
  await expect(app.getText(/^Can’t sync · .* waiting$/)).toBeVisible();
});

test('a report’s suggestion becomes a plan that counts a resisted urge', async ({ app, page }) => {
  await app.signInAsSubscriber();
  await app.openTab('dashboard');
  await app.pressButton('Run pattern analysis');
  await app.pressButton('Make it my plan');
  const trigger = await app.getControl('textbox', 'If this comes up').inputValue();
  const action = await app.getControl('textbox', 'Then I').inputValue();
  await app.pressButton('Save');
  await expect(app.getButton('See my plan')).toBeVisible();

  await page.goto('/urge');
  await app.getControl('checkbox', trigger).click();
  await expect(app.getText(action)).toBeVisible();
  await app.pressButton('Skip the pause');
  await app.pressButton('It passed');
  await app.openTab('dashboard');
  await app.pressButton(/^If-then plans/);

  await expect(app.getText('1 urge resisted')).toBeVisible();
  await expect(app.getText(/too early to tell/)).toBeVisible();
});

test('an export restores the streak in a new account', async ({ app, page }) => {
  await app.signInAsFreeMember();
  const expectedStreak = await app.getText(/^\d+-day streak$/).innerText();
  await app.openTab('profile');
  const download = page.waitForEvent('download');
  await app.pressButton(/^Export your journal/);
  const exportText = await readFile(await (await download).path(), 'utf8');
  await app.deleteAccount();

  await app.signUp();
  await app.assignEveningRitual();
  await app.openTab('profile');
  await app.pressButton(/^Restore from an export/);
  await app.chooseFile('Choose a file', exportText);
  await app.pressButton(/^Restore \d+ records$/);
  await app.pressButton('Open the Log');
  await app.openTab('today');

  await expect(app.getText(expectedStreak)).toBeVisible();
});

test('deleting the account clears a second device', async ({ app, secondDevice }) => {
  await app.signInAsFreeMember();
  await secondDevice.signIn();
  await secondDevice.waitForText(/-day streak$/);
  await secondDevice.setOffline(true);

  await app.deleteAccount();
  await secondDevice.setOffline(false);

  await expect(secondDevice.getButton('Sign in with Apple')).toBeVisible();
  expect(await listJournalKeys(secondDevice)).toEqual([]);
});

test('a finished walkthrough marks its ritual done', async ({ app }) => {
  await app.signUp({ isSubscribed: true });
  await app.pressButton('Guide me');
  await expect(app.getButton('Pause')).toBeVisible();
  await app.seekToEnd();

  await app.pressButton('Mark ritual done');
  await app.rateMoods(1, 3);
  await app.pressButton('Save');

  await expect(app.getText('Morning · mood 1 to 3')).toBeVisible();
});

test('expiry locks the paid features again', async ({ app }) => {
  await app.signInAsSubscriber();
  await app.toggleDevControl('Expire the subscription');

  await app.openTab('dashboard');
  await app.pressButton(/^Past reports/);

  await expect(app.getText('see the whole pattern')).toBeVisible();
});
