import { defineConfig } from "@playwright/test";

import { getChromiumOptions } from "./dev/chromium";

const WEB_PORT = 8173;
/** `npm run build:test` points the app at this port. */
const LIVE_PORT = 8174;

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${WEB_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: getChromiumOptions(),
    screenshot: "only-on-failure",
  },
  webServer: [
    {
      command: `npm run -s preview -- --host 127.0.0.1 --port ${WEB_PORT}`,
      port: WEB_PORT,
    },
    {
      command: "npm run -s server",
      env: { HOST: "127.0.0.1", PORT: String(LIVE_PORT) },
      url: `http://127.0.0.1:${LIVE_PORT}/health`,
    },
  ],
});
