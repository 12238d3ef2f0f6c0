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
