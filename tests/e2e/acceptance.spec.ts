import { expect, test } from '../browser/fixtures';

test('acceptance 1: a first hijack appears in the Log and on the Dashboard', async ({ app }) => {
  await app.signUp();
  await app.logHijack('late email', 'doom scrolling');

  await app.openTab('log');
  await expect(app.getButton(/intensity/)).toHaveText([/late email.*doom scrolling/]);
  await app.openTab('dashboard');
  await expect(app.getText('This week: 1')).toBeVisible();
});

test('acceptance 2: completing the only assigned slot starts a streak', async ({ app, page }) => {
  await app.signUp();
  await app.pressButton('Done: Morning');
  await app.rateMoods(2, 4);
  await app.pressButton('Save');

  await expect(page.getByRole('alert')).toContainText('Streak: 1 day.');
  await expect(app.getButton('One hard thing Morning · mood 2 to 4 Done')).toBeVisible();
});

test.describe('with a controlled clock', () => {
  test.use({ timezoneId: 'UTC' });

  test('acceptance 3: a pending morning becomes missed at noon', async ({ app, page }) => {
    await page.clock.install({ time: '2027-02-10T11:50Z' });
    await app.signUp();
    await page.clock.pauseAt('2027-02-10T11:59Z');
    await expect(app.getText('Pending')).toBeVisible();

    await page.clock.fastForward('02:00');

    await expect(app.getText('Missed')).toBeVisible();
  });

  test('acceptance 4: an incomplete day ends the streak and keeps the best', async ({
    app,
    page,
  }) => {
    async function completeDay(localDate, slots) {
      await page.clock.setSystemTime(`${localDate}T21:00Z`);
      await page.reload();
      for (const slot of slots) await app.completeRitual(slot, 2, 4);
    }
    await page.clock.install({ time: '2027-02-01T08:00Z' });
    await app.signUp();
    await app.assignEveningRitual();

    await completeDay('2027-02-01', ['Morning', 'Evening']);
    await completeDay('2027-02-02', ['Morning', 'Evening']);
    await completeDay('2027-02-03', ['Morning', 'Evening']);
    await completeDay('2027-02-04', ['Morning']);
    await completeDay('2027-02-05', []);
    await app.openTab('dashboard');

    await expect(app.getControl('img', 'Current streak: 0')).toBeVisible();
    await expect(app.getControl('img', 'Best streak: 3')).toBeVisible();
  });
});

test('acceptance 5: a brain dump resumes and stays one entry', async ({ app }) => {
  await app.signUp();
  await app.pressButton(/^Brain dump/);
  await app.getEditor().pressSequentially('the review is on Monday');
  await app.waitForText(/^5 words/);
  await app.pressButton('Close');

  await app.pressButton(/^Brain dump/);
  await expect(app.getEditor()).toHaveText('the review is on Monday');
  await app.pressButton('Close');
  await app.openTab('log');
  await expect(app.getButton(/^Brain dump/)).toHaveText([/the review is on Monday/]);
});

test('acceptance 6: an empty trigger shows an error and saves nothing', async ({ app, page }) => {
  await app.signUp();
  await app.pressButton('I got hijacked');
  await app.fillField('What the Shadow did', 'doom scrolling');
  await app.pressButton('Save');

  await expect(app.getText('Name what set it off.')).toBeVisible();
  await page.goto('/log');
  await expect(app.getText('Nothing logged yet — your first entry starts the map.')).toBeVisible();
});

test('acceptance 7: analysis needs five entries', async ({ app }) => {
  await app.signUp({ isSubscribed: true });
  await app.logHijacks(3, 'late email');
  await app.openTab('dashboard');
  await expect(app.getButton('Run pattern analysis')).toBeDisabled();
  await expect(app.getText('Log at least 5 entries to analyse.')).toBeVisible();

  await app.openTab('today');
  await app.logHijacks(2, 'bad sleep');
  await app.openTab('dashboard');

  await expect(app.getButton('Run pattern analysis')).toBeEnabled();
});

test('acceptance 8: a report cites existing entries for its trigger', async ({ app }) => {
  await app.signUp({ isSubscribed: true });
  await app.logHijacks(4, 'late email');
  await app.logHijacks(6, 'bad sleep');

  await app.openTab('dashboard');
  await app.pressButton('Run pattern analysis');
  await app.pressButton('late email 4 hijacks');

  await expect(app.getButton(/^late email doom scrolling/)).toHaveCount(4);
  await expect(app.getText('entry removed')).toHaveCount(0);
});

test('acceptance 9: a ritual logged offline reaches a second device', async ({
  app,
  secondDevice,
}) => {
  await app.signUp();
  await app.setOffline(true);
  await app.completeRitual('Morning', 2, 4);
  await app.waitForText(/^Offline · .* waiting$/);

  await app.setOffline(false);
  await expect.poll(() => app.listServerRecords('ritualLogs')).toHaveLength(1);
  await secondDevice.signIn();

  await expect(secondDevice.getText('Morning · mood 2 to 4')).toBeVisible();
});

test('acceptance 10: a purchase from Play walkthrough starts playback', async ({ app, page }) => {
  await app.signUp();
  await app.openTab('library');
  await app.pressButton(/^The long exhale/);
  await app.pressButton(/^Play walkthrough/);
  await expect(app.getText('see the whole pattern')).toBeVisible();

  await app.pressButton('Start trial');

  const getPositionSec = () => page.locator('audio').evaluate((audio) => audio.currentTime);
  await expect.poll(getPositionSec).toBeGreaterThan(2);
  await expect(app.getControl('slider', 'Position')).not.toHaveAttribute('aria-valuenow', '0');
});

test('acceptance 11: a deleted account starts again with Onboarding', async ({ app }) => {
  await app.signInAsFreeMember();
  const userReference = await app.getUserReference();
  await app.deleteAccount();

  await app.signUp();

  await app.openTab('log');
  await expect(app.getText('Nothing logged yet — your first entry starts the map.')).toBeVisible();
  expect(await userReference.listCollections()).toEqual([]);
});
