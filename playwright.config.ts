import { defineConfig } from "@playwright/test";

import { getChromiumOptions } from "./dev/chromium";
import { APP_ORIGIN, LIVE_ORIGIN } from "./test/browser/support/origins";

const appUrl = new URL(APP_ORIGIN);
const liveUrl = new URL(LIVE_ORIGIN);

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: APP_ORIGIN,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: getChromiumOptions(),
    screenshot: "only-on-failure",
  },
  webServer: [
    {
      command: `sirv dist-test --single --quiet --host ${appUrl.hostname} --port ${appUrl.port}`,
      url: APP_ORIGIN,
    },
    {
      command: "npm run -s server",
      env: { HOST: liveUrl.hostname, PORT: liveUrl.port },
      url: `http://${liveUrl.host}/health`,
    },
  ],
});
