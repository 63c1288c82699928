import { test as baseTest, expect } from "@playwright/test";

import { createSampleStorage } from "@/dev/sampleStorage";
import { createSeededBytes } from "@/dev/standIns/seededBytes";

export { expect };

/** Every browser test also fails on a console error, a console warning or an uncaught exception. */
export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const problems = [];
    context.on("weberror", (webError) => problems.push(webError.error().message));
    context.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) problems.push(message.text());
    });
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
