import { listSeriousViolations } from '../browser/accessibility';
import { expect, test } from '../browser/fixtures';

const PATHS = [
  '/',
  '/log',
  '/library',
  '/dashboard',
  '/profile',
  '/hijack',
  '/dump',
  '/urge',
  '/plans',
  '/plan',
  '/triggers',
  '/insights',
  '/rituals/unclench',
  '/walkthrough/unclench',
  '/custom-ritual',
  '/about-you',
  '/restore',
  '/delete-account',
  '/support',
  '/privacy',
];

// `npm run screenshots` runs the same check on every state of every screen.
test('no screen has a serious axe finding', async ({ app, page }) => {
  test.slow();
  await app.signInAsSubscriber();
  const [report] = await app.listServerRecords('reports');

  for (const path of [...PATHS, `/insights/${report.id}`]) {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    expect.soft(await listSeriousViolations(page), path).toEqual([]);
  }
});

/** The browser has no system text size, so this applies one to every text inside `root`. */
function doubleTextSize(root) {
  for (const { style } of root.querySelectorAll('[style*="font-size"]:not([aria-hidden])')) {
    style.fontSize = `calc(${style.fontSize} * 2)`;
    style.lineHeight = `calc(${style.lineHeight} * 2)`;
  }
}

function countOverlappingPairs(elements) {
  const boxes = elements.map((element) => element.getBoundingClientRect());
  return boxes.flatMap((first, index) =>
    boxes
      .slice(index + 1)
      .filter(
        (second) =>
          first.left < second.right &&
          second.left < first.right &&
          first.top < second.bottom &&
          second.top < first.bottom,
      ),
  ).length;
}

test('case 16: the completion sheet works at 320 pt with doubled text', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.signUp();
  await app.pressButton('Done: Morning');
  const sheet = page.getByRole('dialog');
  await sheet.evaluate(doubleTextSize);

  for (const moodButton of await sheet.getByRole('radio').all()) {
    await moodButton.click();
    await expect(moodButton).toBeInViewport({ ratio: 0.99 });
  }
  expect(
    await sheet
      .locator('[role="radio"], [role="button"], [role="heading"], input')
      .evaluateAll(countOverlappingPairs),
  ).toBe(0);
  await app.pressButton('Save');
  await expect(app.getText('Morning · mood 5 to 5')).toBeVisible();
});
