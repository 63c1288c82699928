import { test as unmonitoredTest } from "@playwright/test";

import { getBoardTotal } from "./support/boards";
import { expect, getButton, getRadio, getTextbox, openTab, test } from "./support/fixtures";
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

test("pressing the Roll tab on a board stays on the board", async ({ page }) => {
  await openScene(page, "Board");
  await openTab(page, "Roll");
  await getButton(page, "History").click();
  await expect(getHeading(page, "History")).toBeVisible();
});

test("the second tap of a double tap on Freeze does not reach Roll all", async ({ page }) => {
  await openScene(page, "Tally", { settings: { motion: "reduced" } });
  const totalText = await getBoardTotal(page).innerText();
  await getButton(page, "Freeze").hover();
  // Holds the guard's timeout, so that the result does not depend on the machine's speed.
  await page.evaluate(() => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delayMs) =>
      startTimer(callback, delayMs >= 300 ? 60_000 : delayMs);
  });

  for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
    await page.mouse.down();
    await page.mouse.up();
    await expect(getButton(page, "Roll all")).toBeVisible();
  }

  await getButton(page, "History").click();
  await expect(getButton(page, /, current$/)).toHaveAccessibleName(
    new RegExp(`^Freeze.*total ${totalText}`),
  );
});

test("a duplicate is in view, although the list was searched", async ({ page }) => {
  await openScene(page, "Events");
  await getTextbox(page, "Search events").fill("Full house");
  await getButton(page, "Options for Full house").click();
  await getButton(page, "Duplicate").click();
  await expect(getButton(page, /^Full house copy/)).toBeInViewport();
  await expect(getTextbox(page, "Search events")).toHaveValue("");
});
