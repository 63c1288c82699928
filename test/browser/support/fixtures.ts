import { test as baseTest, expect } from "@playwright/test";

import { createSampleStorage } from "@/dev/sampleStorage";
import { createSeededBytes } from "@/dev/standIns/seededBytes";

import { APP_ORIGIN, LIVE_ORIGIN } from "./origins";

export { expect };

/**
 * Returns a list that collects the context's uncaught exceptions, console errors and warnings, and
 * its connections to anything but the app's origin and the live server.
 */
export function monitorContext(context) {
  const problems = [];
  function checkUrl(url) {
    const isOwnOrigin = [APP_ORIGIN, LIVE_ORIGIN].includes(new URL(url).origin);
    if (!isOwnOrigin) problems.push(`Request to a third party: ${url}`);
  }
  context.on("request", (request) => checkUrl(request.url()));
  context.on("page", (page) => page.on("websocket", (socket) => checkUrl(socket.url())));
  context.on("weberror", (webError) => problems.push(webError.error().message));
  context.on("console", (message) => {
    if (["error", "warning"].includes(message.type())) problems.push(message.text());
  });
  return problems;
}

/** Every browser test also fails if `monitorContext` reports a problem. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const problems = monitorContext(context);
    await runTest(context);
    expect(problems).toEqual([]);
  },
});

/** Replaces the browser's random source with a seeded one, from the next page load. */
export async function fixRandomBytes(page, seed) {
  await page.addInitScript(`{
    const fillBytes = (${createSeededBytes})(${seed});
    crypto.getRandomValues = (target) => (fillBytes(target), target);
  }`);
}

/** Stores `sampleData` before the next page load only. Returns the ids of its boards and events. */
export async function seedStorage(page, sampleData) {
  const { values, ...ids } = await createSampleStorage(sampleData);
  await page.addInitScript(
    (entries) => {
      if (sessionStorage.getItem("seeded")) return;
      sessionStorage.setItem("seeded", "true");
      for (const [key, value] of entries) localStorage.setItem(key, value);
    },
    [...values],
  );
  return ids;
}

export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function getRadio(scope, name) {
  return scope.getByRole("radio", { name, exact: true });
}

export function getTextbox(scope, name) {
  return scope.getByRole("textbox", { name, exact: true });
}

export async function openTab(page, name) {
  await page.getByRole("tab", { name }).click();
}
