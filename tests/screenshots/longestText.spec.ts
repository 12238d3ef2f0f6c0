import { MAX_RITUAL_STEP_LENGTH, MAX_RITUAL_TITLE_LENGTH } from '@/lib/domain/customRitual';
import { MAX_DUMP_TEXT_LENGTH } from '@/lib/domain/dump';
import { MAX_BEHAVIOUR_LENGTH, MAX_TRIGGER_LENGTH } from '@/lib/domain/hijack';
import { MAX_PLAN_ACTION_LENGTH } from '@/lib/domain/plan';
import { MAX_DISPLAY_NAME_LENGTH, MAX_SHADOW_DESCRIPTION_LENGTH } from '@/lib/domain/profile';

import { captureScreen, test, waitForToastToHide } from './captureScreen';

function buildText(length) {
  return ''.padEnd(length, 'an unusually long sentence that keeps going ');
}

test('longest profile and ritual texts', async ({ app }) => {
  await app.signUp();
  await app.openTab('profile');
  await app.pressButton('Edit name and Shadow');
  await app.fillField('Your name', 'W'.repeat(MAX_DISPLAY_NAME_LENGTH));
  await app.fillField('Your Shadow · optional', buildText(MAX_SHADOW_DESCRIPTION_LENGTH + 2));
  await captureScreen(app, 'long-identity');
  await app.fillField('Your Shadow · optional', buildText(MAX_SHADOW_DESCRIPTION_LENGTH));
  await app.pressButton('Save');
  await captureScreen(app, 'long-profile');
  await app.openTab('library');
  await app.pressButton('Your own');
  await app.fillField('Title', buildText(MAX_RITUAL_TITLE_LENGTH));
  await app.fillField('Step 1', buildText(MAX_RITUAL_STEP_LENGTH));
  await app.pressButton('Save');
  await app.pressButton(/^an unusually/);
  await app.pressButton('Set as morning');
  await app.waitForText(/is now your morning ritual/);
  await waitForToastToHide(app);
  await captureScreen(app, 'long-ritual');
  await app.pressButton('Back');
  await app.openTab('today');
  await captureScreen(app, 'long-today');
});

test('longest entry texts', async ({ app, page }) => {
  await app.signUp();
  await app.logHijack(buildText(MAX_TRIGGER_LENGTH), buildText(MAX_BEHAVIOUR_LENGTH));
  await app.pressButton(/^Brain dump/);
  await app.getEditor().click();
  await page.keyboard.insertText(buildText(MAX_DUMP_TEXT_LENGTH + 10));
  await app.waitForText(/Saved$/);
  await captureScreen(app, 'long-dump');
  await app.pressButton('Close');
  await app.openTab('log');
  await captureScreen(app, 'long-log');
  await app.pressButton(/intensity 3/);
  await captureScreen(app, 'long-hijack');
  await app.pressButton('Close');
  await app.openTab('dashboard');
  await captureScreen(app, 'long-dashboard');
  await app.pressButton(/^If-then plans/);
  await app.pressButton('Write a plan');
  await page.getByRole('checkbox').click();
  await app.fillField('Then I', buildText(MAX_PLAN_ACTION_LENGTH));
  await app.pressButton('Save');
  await waitForToastToHide(app);
  await captureScreen(app, 'long-plans');
});
