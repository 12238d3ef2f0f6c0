import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Chromium itself logs each request that fails while a test has turned the network off. */
const OFFLINE_REQUEST_MESSAGE = 'net::ERR_INTERNET_DISCONNECTED';

/** Returns a time zone whose clock shows `hour` now, so that the app and server share real time. */
function findTimeZoneAtHour(hour) {
  const offset = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  return offset > 0 ? `Etc/GMT-${offset}` : `Etc/GMT+${-offset}`;
}

/** Provides `app` to a test, then fails the test if its page logged an error or a warning. */
async function provideWatchedApp(app, provideFixture) {
  const problems = [];
  app.page.on('pageerror', (error) => problems.push(error.stack));
  app.page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !message.text().includes(OFFLINE_REQUEST_MESSAGE))
      problems.push(message.text());
  });
  await provideFixture(app);
  expect(problems).toEqual([]);
}

export const test = baseTest.extend({
  timezoneId: findTimeZoneAtHour(9),

  app: ({ page, timezoneId }, provideFixture) =>
    provideWatchedApp(new AppDriver(page, timezoneId), provideFixture),

  /** Another browser profile with the same Apple account as `app`. */
  secondDevice: async ({ browser, app, timezoneId }, provideFixture) => {
    const page = await browser.newPage();
    await provideWatchedApp(new AppDriver(page, timezoneId, app.appleSub), provideFixture);
    await page.close();
  },
});

export { expect };
