import { expect, test } from '../browser/fixtures';

test.beforeEach(async ({ app }) => {
  await app.signUp();
  await app.pressButton(/^Brain dump/);
  await app.getEditor().click();
});

async function reopenEditor(app) {
  await app.waitForText(/Saved$/);
  await app.page.reload();
}

test('markup, emoji, accents and right-to-left text stay text', async ({ app, page }) => {
  const text = '<img src=x onerror="console.error(1)"> <b>café</b> 🌗 שלום';
  await page.keyboard.insertText(text);

  await reopenEditor(app);

  await expect(app.getEditor()).toHaveText(text);
});

test('headings, lists and bold survive reopening', async ({ app, page }) => {
  async function typeWithFormat(format, text) {
    await app.getControl('switch', format).click();
    await expect(app.getControl('switch', format)).toBeChecked();
    await page.keyboard.type(text);
  }
  await page.keyboard.type('first line\n');
  await typeWithFormat('Heading', 'Monday\n');
  await typeWithFormat('Bulleted list', 'reply ');
  await typeWithFormat('Bold', 'today');

  await reopenEditor(app);

  await expect(app.getEditor().getByRole('heading')).toHaveText('Monday');
  await expect(app.getEditor().locator('li b')).toHaveText('today');
});
