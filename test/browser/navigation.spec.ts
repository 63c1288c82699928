import { test as unmonitoredTest } from "@playwright/test";

import { expect, getButton, getRadio, openTab, test } from "./support/fixtures";
import { openScene } from "./support/scenes";

const getHeading = (page, name) => page.getByRole("heading", { name, exact: true });

test("each tab keeps its screen", async ({ page }) => {
  await openScene(page, "Board");
  await openTab(page, "Simulate");
  await getRadio(page, "Roll").click();
  await expect(getButton(page, "Roll all")).toBeVisible();
});

test("the browser's Back returns from a board to the list", async ({ page }) => {
  await openScene(page, "Boards");
  await page.getByRole("button", { name: /^Paladin smite/ }).click();
  await expect(page).toHaveTitle("Board · Pipwright");
  await page.goBack();
  await expect(getHeading(page, "Boards")).toBeVisible();
});

test("an unknown board's link leads back to the list", async ({ page }) => {
  await page.goto("/boards/unknown");
  await expect(page.getByText("This board is not here")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getHeading(page, "Boards")).toBeVisible();
});

test("Escape closes a sheet and returns the focus to its button", async ({ page }) => {
  await openScene(page, "Add die");
  await page.keyboard.press("Escape");
  await expect(page.getByText("How many")).toHaveCount(0);
  await expect(getButton(page, "Add die")).toBeFocused();
});

test("a tap outside a sheet closes it", async ({ page }) => {
  await openScene(page, "Add die");
  await getRadio(page, "D8").click();
  await page.mouse.click(195, 40);
  await expect(getButton(page, "Roll all")).toBeVisible();
});

test("a sheet closes when the browser's Back leaves its tab", async ({ page }) => {
  await page.goto("/stats");
  await openTab(page, "Roll");
  await getButton(page, "Create board").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.goBack();
  await expect(getHeading(page, "Stats")).toBeVisible();
});

unmonitoredTest("a render error offers a way back, and the boards are intact", async ({ page }) => {
  await openScene(page, "Totals");
  // The first-success view calls this while it renders.
  await page.evaluate(() => delete Math.log1p);
  await getRadio(page, "First success").click();
  await expect(page.getByText("Something went wrong")).toBeVisible();

  await getButton(page, "Back to boards").click();

  await expect(page.getByRole("button", { name: /Last total/ })).toHaveCount(3);
});
