import { listSeriousViolations } from '../browser/accessibility';
import { expect, test as browserTest } from '../browser/fixtures';

const MAX_FRAME_COUNT = 6;

/** Gives the page the safe-area insets of the project's phone. */
export const test = browserTest.extend({
  page: async ({ page }, provideFixture, { project }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: project.metadata.insets });
    await provideFixture(page);
  },
});

/** Saves the first frame that equals the previous one, or the last of a screen that keeps moving. */
async function saveStableFrame(page, path) {
  const options = { path, style: '[aria-label="Dev menu"] { display: none }' };
  let previousFrame = Buffer.alloc(0);
  for (let frameIndex = 0; frameIndex < MAX_FRAME_COUNT; frameIndex += 1) {
    const frame = await page.screenshot(options);
    if (frame.equals(previousFrame)) return;
    previousFrame = frame;
  }
}

/**
 * Checks the current screen with axe and saves it as screenshots/<size>/<name>.png. `fullHeight`
 * adds a picture of that height, for a screen that scrolls.
 */
export async function captureScreen({ page }, name, fullHeight) {
  const { width, height } = page.viewportSize();
  const pathPrefix = `screenshots/${width}x${height}/${name}`;
  await saveStableFrame(page, `${pathPrefix}.png`);
  expect.soft(await listSeriousViolations(page), name).toEqual([]);
  if (!fullHeight) return;
  await page.setViewportSize({ width, height: fullHeight });
  await saveStableFrame(page, `${pathPrefix}-full.png`);
  await page.setViewportSize({ width, height });
}

export function waitForToastToHide(app) {
  return expect(app.page.getByRole('alert')).toHaveCount(0);
}
