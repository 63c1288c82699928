import {
  getDice,
  getHistoryEntries,
  openRolls,
  openSeededBoard,
  readDice,
  readValues,
} from "./support/boards";
import { expect, getButton, getRadio, test } from "./support/fixtures";

test("tapping a step restores it and marks the later steps as undone", async ({ page }) => {
  await openSeededBoard(page, { count: 4, sides: 100 });
  const expectedDice = await readDice(page);
  await getButton(page, "Roll & sort").click();
  await getButton(page, "History").click();

  await getHistoryEntries(page).nth(1).click();

  await expect(getHistoryEntries(page).nth(0)).toHaveAccessibleName(/^Roll & sort, .*, undone$/);
  await expect(getHistoryEntries(page).nth(1)).toHaveAccessibleName(/^Roll all, .*, current$/);
  await getButton(page, "Back").click();
  await expect.poll(() => readDice(page)).toEqual(expectedDice);
});

test("dragging the slider travels through 200 steps, and the list follows", async ({ page }) => {
  await openSeededBoard(page, { count: 5, rollCount: 250 });
  await getButton(page, "History").click();
  await expect(page.getByText("Step 200 of 200")).toBeVisible();
  const { x, y, width, height } = await page.getByTestId("step-slider").boundingBox();

  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText("Step 1 of 200")).toBeVisible();
  await expect(page.getByRole("button", { name: /, current$/ })).toBeInViewport();
});

test("the log keeps the rolls that undo and the snapshot limit discard", async ({ page }) => {
  await openSeededBoard(page, { count: 5, rollCount: 250 });
  for (const name of ["Undo", "Undo", "Roll all"]) await getButton(page, name).click();
  await openRolls(page);
  await expect(page.getByText("251 rolls in all")).toBeVisible();
});

test("a roll opens to show its thrown dice and all of its kept dice", async ({ page }) => {
  await openSeededBoard(page, { count: 30 });
  await getDice(page).first().click();
  const [thrownName, ...keptNames] = (await readValues(page)).map((value) => `D6 ${value}`);
  await openRolls(page);

  await getHistoryEntries(page).first().click();

  const getGroupDice = (name) => page.getByRole("group", { name }).getByRole("img").first();
  await expect(getGroupDice("Thrown")).toHaveAccessibleName(thrownName);
  await expect(getGroupDice("Kept")).toHaveAccessibleName(keptNames.join(", "));
});

test("clearing the rolls asks first and keeps the steps", async ({ page }) => {
  await openSeededBoard(page, { count: 5, rollCount: 3 });
  await openRolls(page);
  await getButton(page, "Clear rolls").click();
  await getButton(page.getByRole("dialog", { name: "Clear 3 rolls?" }), "Clear rolls").click();

  await expect(page.getByText("No rolls yet")).toBeVisible();
  await getRadio(page, "Steps").click();
  await expect(page.getByText("Step 5 of 5")).toBeVisible();
});
