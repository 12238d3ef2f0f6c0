import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const EXPORT_ADDRESS = '127.0.0.1:8090';

const PHONES = [
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
];

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://${EXPORT_ADDRESS}`,
    viewport: PHONES[0].viewport,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim(),
      args: ['--autoplay-policy=no-user-gesture-required'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    ...PHONES.map(({ viewport, insets }) => ({
      name: `screenshots-${viewport.width}x${viewport.height}`,
      testDir: 'tests/screenshots',
      timeout: 300_000,
      metadata: { insets },
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: {
    command: `serve dev/dist --single --no-clipboard --listen tcp://${EXPORT_ADDRESS}`,
    url: `http://${EXPORT_ADDRESS}`,
    env: { NO_UPDATE_CHECK: '1' },
  },
});
