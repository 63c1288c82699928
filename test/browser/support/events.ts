import { createCondition } from "@/core/conditions";

import { expect, getButton, getRadio, seedStorage } from "./fixtures";

export const SEVEN_EVENT = {
  name: "Seven",
  pool: [{ sides: 6, count: 2 }],
  condition: createCondition("totalEq", 7),
  trials: 100_000,
};

export async function openEvents(page, sampleData = {}) {
  await seedStorage(page, sampleData);
  await page.goto("/events");
}

export function getEventCards(page) {
  return page.getByRole("button", { name: / trials, / });
}

/** Ignores order, because the list recycles its elements. */
export async function expectEventCards(page, expectedTexts) {
  await expect(getEventCards(page)).toHaveCount(expectedTexts.length);
  for (const hasText of expectedTexts) {
    await expect(getEventCards(page).filter({ hasText })).toBeVisible();
  }
}

export async function chooseEventAction(page, eventName, actionLabel) {
  await getButton(page, `Options for ${eventName}`).click();
  await getButton(page, actionLabel).click();
}

export function getClauseCard(page, ordinal) {
  return page.getByRole("group", { name: `Condition ${ordinal}` });
}

export async function chooseConditionKind(page, title) {
  await page.getByRole("button", { name: /change condition$/ }).click();
  await getRadio(page, title).click();
}
