import { DAY_MS, HOUR_MS } from '@/lib/domain/localDate';

import { captureScreen, test, waitForToastToHide } from './captureScreen';
import { expect } from '../browser/fixtures';

test('today and the completion sheet', async ({ app, page }) => {
  await app.signInAsSubscriber();
  await captureScreen(app, 'today');
  await app.pressButton('Done: Evening');
  await app.pressButton('Save');
  await captureScreen(app, 'completion-errors');
  await app.rateMoods(2, 4);
  await captureScreen(app, 'completion');
  await app.setOffline(true);
  await app.pressButton('Save');
  await captureScreen(app, 'today-done-offline');
  await app.setOffline(false);

  await page.clock.setSystemTime(Date.now() + DAY_MS + 16 * HOUR_MS);
  await page.reload();
  await app.waitForText(/^Last night/);
  await captureScreen(app, 'today-night');
  await app.pressButton('Done: Morning');
  await captureScreen(app, 'completion-backdate');

  await page.clock.setSystemTime(Date.now() + 4 * DAY_MS + 5 * HOUR_MS);
  await page.reload();
  await app.waitForText('Missed');
  await captureScreen(app, 'today-returning');
});

test('hijack and log', async ({ app }) => {
  await app.signInAsSubscriber();
  await app.pressButton('I got hijacked');
  await app.getControl('checkbox', 'late email').click();
  await app.fillField('What the Shadow did', 'doom scrolling');
  await captureScreen(app, 'hijack');
  await app.pressButton(/^Change the time/);
  await captureScreen(app, 'hijack-time');
  await app.pressButton('Set time');
  await app.waitForSheetToClose();
  await app.fillField('What followed · optional', 'wanted to hurt myself');
  await app.waitForText(/^That sounds heavy/);
  await captureScreen(app, 'hijack-safety');
  await app.pressButton('Close');
  await captureScreen(app, 'hijack-discard');
  await app.pressButton('Discard');
  await app.openTab('log');
  await captureScreen(app, 'log');
  await app.fillField('Search your entries', 'no such words');
  await captureScreen(app, 'log-no-match');
  await app.fillField('Search your entries', 'email');
  await captureScreen(app, 'log-search');
  await app
    .getButton(/intensity/)
    .first()
    .click();
  await app.pressButton('Delete entry');
  await captureScreen(app, 'hijack-delete');
});

test('brain dump', async ({ app, page }) => {
  await app.signUp();
  await app.pressButton(/^Brain dump/);
  await app.getEditor().click();
  await captureScreen(app, 'dump-empty');
  await page.keyboard.type('The review is on Monday and I have not opened the slides.\n');
  await app.getControl('switch', 'Bulleted list').click();
  await expect(app.getControl('switch', 'Bulleted list')).toBeChecked();
  await page.keyboard.type('reply to the late email\nsleep before one');
  await app.waitForText(/Saved$/);
  await captureScreen(app, 'dump');
  await page.keyboard.type('\nI do not want to be alive');
  await app.waitForText(/^That sounds heavy/);
  await captureScreen(app, 'dump-safety');
  await app.pressButton('Mood');
  await captureScreen(app, 'dump-mood');
  await app.pressButton('Leave it out');
  await app.pressButton('Close');
  await app.waitForText(/^That sounds heavy/);
  await captureScreen(app, 'today-safety');
});

test('library', async ({ app }) => {
  await app.signInAsFreeMember();
  await app.openTab('library');
  await captureScreen(app, 'library');
  await app.pressButton(/^The long exhale/);
  await captureScreen(app, 'ritual-locked', 1150);
  await app.pressButton('Back');
  await app.pressButton('Your own');
  await app.pressButton('Save');
  await captureScreen(app, 'custom-ritual-errors');
  await app.fillField('Title', 'Kettle first');
  await app.fillField('Step 1', 'Leave the phone in the bedroom.');
  await app.pressButton('Add a step');
  await app.fillField('Step 2', 'Make tea and drink it standing up.');
  await captureScreen(app, 'custom-ritual');
  await app.pressButton('Save');
  await app.pressButton(/^Kettle first/);
  await waitForToastToHide(app);
  await captureScreen(app, 'custom-ritual-detail');
});

test('urge pause and plans', async ({ app }) => {
  await app.signInAsSubscriber();
  await app.pressButton('I feel the pull');
  await app.page.getByRole('checkbox').first().click();
  await captureScreen(app, 'urge');
  await app.pressButton('Skip the pause');
  await captureScreen(app, 'urge-outcome');
  await app.pressButton('It passed');
  await app.openTab('log');
  await app.getControl('radio', 'Urges').click();
  await app
    .getButton(/^Urge resisted/)
    .first()
    .click();
  await waitForToastToHide(app);
  await captureScreen(app, 'urge-entry');
  await app.pressButton('Close');
  await app.openTab('dashboard');
  await app.pressButton(/^If-then plans/);
  await captureScreen(app, 'plans');
  await app.pressButton('Archive');
  await captureScreen(app, 'plans-archived');
  await app.pressButton('Edit');
  await captureScreen(app, 'plan-form');
});
